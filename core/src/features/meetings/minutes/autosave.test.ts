import { expect, test, vi } from 'vitest';
import { DeviceStorageError, RefusalError } from '../../../sync/errors';
import { createMinutesAutosave } from './autosave';

function createAutosave() {
  let idCount = 0;
  const execute = vi.fn(async (_command: unknown, _args: unknown): Promise<void> => undefined);
  const onRejected = vi.fn();
  const autosave = createMinutesAutosave({ execute, generateId: () => `revision-${++idCount}` }, 'meeting', onRejected);
  return { autosave, execute, onRejected, listSaves: () => execute.mock.calls.map(([, args]) => args) };
}

test('consecutive keystrokes are saved once, without a flush', async () => {
  const { autosave, listSaves } = createAutosave();
  autosave.setBody('a', null);
  autosave.setBody('ab', null);
  await expect.poll(listSaves).toMatchObject([{ body: 'ab', baseRevisionId: null }]);
});

test('text typed during a save is based on that save', async () => {
  const { autosave, execute, listSaves } = createAutosave();
  execute.mockImplementationOnce(async () => autosave.setBody('ab', null));
  autosave.setBody('a', null);
  await autosave.flush();
  await autosave.flush();
  expect(listSaves()[1]).toMatchObject({ body: 'ab', baseRevisionId: 'revision-1' });
});

test('a draft keeps its base when another revision arrives', async () => {
  const { autosave, listSaves } = createAutosave();
  autosave.setBody('a', 'original');
  autosave.setBody('ab', 'from-another-device');
  await autosave.flush();
  expect(listSaves()).toMatchObject([{ baseRevisionId: 'original' }]);
});

test('a refused draft leaves the editor and is handed over', async () => {
  const { autosave, execute, onRejected } = createAutosave();
  execute.mockRejectedValue(new RefusalError('Another member has taken the pen.'));
  autosave.setBody('mine', null);
  await autosave.flush();
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ body: 'mine' }));
  expect(autosave.state.getState().draftBody).toBeNull();
});

test('a draft stays in the editor after a storage failure', async () => {
  const { autosave, execute } = createAutosave();
  const error = new DeviceStorageError();
  execute.mockRejectedValue(error);
  autosave.setBody('mine', null);
  await autosave.flush();
  expect(autosave.state.getState()).toEqual({ draftBody: 'mine', error });
});

test('closing hands over a draft that cannot be saved', async () => {
  const { autosave, execute, onRejected } = createAutosave();
  execute.mockRejectedValue(new DeviceStorageError());
  autosave.setBody('mine', null);
  await autosave.close();
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ body: 'mine' }));
});
