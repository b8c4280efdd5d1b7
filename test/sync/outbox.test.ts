import { ConnectionRequiredError, DeviceStorageError } from '@forum/core/sync/errors';
import { expect, test, vi } from 'vitest';
import { addNote, getCount, listNoteTexts, startEngineFixture, syncDevices } from './support/engine-fixture';
import {
  deleteNote,
  drafts,
  editNote,
  incrementCounter,
  notes,
  saveDraft,
  setModerator,
} from './support/fixture-feature';

const { createForum } = await startEngineFixture();
const increment = { name: 'total', amount: 1 };

test('a queued command shows at once as a pending row, and survives a restart', async () => {
  const [ann] = (await createForum(1)).devices;
  ann.network.setMode('offline');
  await addNote(ann, { text: 'Written offline' });
  await ann.restart();

  expect(await ann.sync.listRows(notes)).toMatchObject([{ text: 'Written offline', pending: true }]);
});

test('a command whose receipt was lost is applied once', async () => {
  const [ann, ben] = (await createForum(2)).devices;
  ann.network.setMode('drop-replies');
  await ann.sync.execute(incrementCounter, increment);
  await expect.poll(() => getCount(ben)).toBe(1);
  await ann.restart();
  ann.network.setMode('online');
  await syncDevices([ann, ben]);

  expect([getCount(ann), getCount(ben)]).toEqual([1, 1]);
});

test('a refused command keeps its text, and later commands are sent', async () => {
  const [ann, ben] = (await createForum(2)).devices;
  const { id } = await addNote(ann);
  await syncDevices([ann, ben]);
  ben.network.setMode('offline');
  await ben.sync.execute(editNote, { id, isShared: true, text: 'Too late' });
  await addNote(ben, { text: 'Next' });
  await ann.sync.execute(deleteNote, { id });
  await ann.sync.waitUntilSynced();
  ben.network.setMode('online');
  await syncDevices([ann, ben]);

  expect(ben.sync.status.getState().refusedCommands).toMatchObject([
    { reason: 'It is no longer there.', texts: ['Too late'] },
  ]);
  expect(await listNoteTexts(ann)).toEqual(['Next']);
});

test('a command that violates a database constraint is refused', async () => {
  const [ann] = (await createForum(1)).devices;
  await ann.sync.execute(incrementCounter, { name: 'total', amount: -1 });
  await ann.sync.waitUntilSynced();

  expect(ann.sync.status.getState().refusedCommands).toHaveLength(1);
  expect(getCount(ann)).toBe(0);
});

test('consecutive autosaves behind the head of the outbox are coalesced', async () => {
  const [ann] = (await createForum(1)).devices;
  ann.network.setMode('offline');
  for (const text of ['a', 'ab', 'abc', 'abcd']) await ann.sync.execute(saveDraft, { text });
  expect(ann.sync.status.getState().pendingCount).toBe(2);

  ann.network.setMode('online');
  await ann.sync.waitUntilSynced();
  expect(await ann.sync.listRows(drafts)).toMatchObject([{ text: 'abcd' }]);
});

test('a command that needs a connection is rejected offline and not queued', async () => {
  const [ann, ben] = (await createForum(2)).devices;
  ann.network.setMode('offline');
  await expect.poll(() => ann.sync.status.getState().connection).toBe('offline');

  await expect(ann.sync.execute(setModerator, { moderatorId: ben.memberId })).rejects.toThrow(ConnectionRequiredError);
  expect(ann.sync.status.getState().pendingCount).toBe(0);
});

test('a command that needs a connection rejects with the refusal of the server', async () => {
  const [, ben] = (await createForum(2)).devices;

  await expect(ben.sync.execute(setModerator, { moderatorId: ben.memberId })).rejects.toThrow(
    'Only the Moderator can hand over.',
  );
});

test('a command that cannot be stored is rejected and has no effect', async () => {
  const [ann] = (await createForum(1)).devices;
  vi.spyOn(ann.storage, 'writeBatch').mockRejectedValue(new Error('Quota exceeded'));

  await expect(ann.sync.execute(incrementCounter, increment)).rejects.toThrow(DeviceStorageError);
  expect(getCount(ann)).toBe(0);
});

test('rows that could not be stored are received again', async () => {
  const [ann, ben] = (await createForum(2)).devices;
  const writeBatch = vi.spyOn(ben.storage, 'writeBatch').mockRejectedValue(new Error('Quota exceeded'));
  await addNote(ann, { text: 'First' });
  await expect.poll(() => ben.sync.status.getState().hasStorageFailure).toBe(true);
  writeBatch.mockRestore();
  await addNote(ann, { text: 'Second' });
  await syncDevices([ann, ben]);

  expect(await listNoteTexts(ben)).toEqual(['First', 'Second']);
});

test('two tabs writing at once neither lose nor double a command', async () => {
  const [firstTab] = (await createForum(1)).devices;
  const tabs = [firstTab, await firstTab.openTab()];
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => tabs[index % 2].sync.execute(incrementCounter, increment)),
  );
  await syncDevices(tabs);

  expect(tabs.map(getCount)).toEqual([20, 20]);
});

test('a second tab sends the outbox of a leader tab that closed', async () => {
  const [firstTab, ben] = (await createForum(2)).devices;
  await firstTab.openTab();
  firstTab.network.setMode('offline');
  await firstTab.sync.execute(incrementCounter, increment);
  await firstTab.sync.close();

  await expect.poll(() => getCount(ben)).toBe(1);
});
