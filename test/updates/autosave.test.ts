import { saveDraft } from '@forum/core/features/updates/commands';
import { draftRevisions } from '@forum/core/features/updates/tables';
import { DeviceStorageError } from '@forum/core/sync/errors';
import { auditEvents } from '@forum/core/sync/system-tables';
import { expect, test, vi } from 'vitest';
import { createForum, server, setNetworkMode } from '../meetings/support/forum-fixture';
import { restartTestMember } from '../support/forum';
import { openEditor, saveValues } from './support';

async function listSavedValues({ sync }) {
  return (await sync.listRows(draftRevisions)).map(({ entry }) => entry.value);
}

test('typed text is saved without a call to flush', async () => {
  const [nora] = await createForum();

  (await openEditor(nora)).setValues({ topic: 'Succession' });

  await expect.poll(() => listSavedValues(nora)).toEqual(['Succession']);
});

test('text typed while a save is in flight replaces that save', async () => {
  const [nora] = await createForum();
  const editor = await openEditor(nora);
  const { execute } = nora.sync;
  vi.spyOn(nora.sync, 'execute').mockImplementationOnce(async (command, args) => {
    await execute(command, args);
    editor.setValues({ topic: 'Succession' });
  });

  await saveValues(editor, { topic: 'Succ' });
  await editor.flush();
  await nora.sync.waitUntilSynced();

  expect(await listSavedValues(nora)).toEqual(['Succession']);
});

test('offline autosaves are coalesced to the last value of each field', async () => {
  const [nora] = await createForum();
  const editor = await openEditor(nora);
  setNetworkMode(nora, 'offline');

  for (let count = 1; count <= 10; count++) {
    await saveValues(editor, { topic: `Topic ${count}` });
    await saveValues(editor, { 'family.peak': `Peak ${count}` });
  }
  const { pendingCount } = nora.sync.status.getState();
  setNetworkMode(nora, 'online');
  await nora.sync.waitUntilSynced();

  expect(pendingCount).toBe(2);
  expect(await listSavedValues(nora)).toEqual(['Topic 10', 'Peak 10']);
});

test('an offline draft survives a restart', async () => {
  const [nora] = await createForum();
  setNetworkMode(nora, 'offline');
  await saveValues(await openEditor(nora), { topic: 'Succession' });

  const editor = await openEditor(await restartTestMember(server, nora));

  expect(editor.state.getState().values.topic).toBe('Succession');
});

test('autosaves write one private audit event per clock hour', async () => {
  const [nora] = await createForum();
  const editor = await openEditor(nora);

  for (const topic of ['S', 'Su', 'Suc', 'Succ']) {
    await saveValues(editor, { topic });
    await nora.sync.waitUntilSynced();
  }

  const events = await nora.sync.listRows(auditEvents, { action: saveDraft.name });
  const clockHours = new Set(events.map(({ at }) => at.slice(0, 13)));
  expect(events[0].isPrivate).toBe(true);
  expect(events).toHaveLength(clockHours.size);
});

test('text stays in the editor after a storage failure, and a retry saves it', async () => {
  const [nora] = await createForum();
  const editor = await openEditor(nora);
  const writeBatch = vi.spyOn(nora.platform.storage, 'writeBatch').mockRejectedValue(new Error('Disk full'));

  await saveValues(editor, { topic: 'Succession' });
  const failedState = editor.state.getState();
  writeBatch.mockRestore();
  await editor.flush();

  expect(failedState).toMatchObject({ values: { topic: 'Succession' }, error: expect.any(DeviceStorageError) });
  expect(await listSavedValues(nora)).toEqual(['Succession']);
});

test('a field that is too long to save does not block the other fields', async () => {
  const [nora] = await createForum();
  const editor = await openEditor(nora);

  await saveValues(editor, { topic: 'x'.repeat(50_001), 'family.peak': 'The coast' });

  expect(editor.state.getState().isDirty).toBe(true);
  expect(await listSavedValues(nora)).toEqual(['The coast']);
});
