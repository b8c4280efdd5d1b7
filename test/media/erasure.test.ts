import { mediaItems } from '@forum/core/features/media/tables';
import { createMediaUpload } from '@forum/core/features/media/upload';
import { addVaultItem, deleteVaultItems } from '@forum/core/features/vault/commands';
import { deleteRow } from '@forum/core/sync/changes';
import { DAY_MS } from '@forum/core/time/plain-date';
import { StorageFullError } from '@forum/server/blobs/blob-store';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, createTestPhoto, readStoredFiles, uploadTestMedia } from '../support/media';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

let member;
beforeEach(async () => {
  [member] = await createTestForum(server, ['Ann Archer']);
});

async function countPartsAfterErasure({ dayCount = 0 } = {}) {
  server.clock.setTime(server.clock.now() + dayCount * DAY_MS);
  await server.runJob('erase-unused-blobs');
  return (await readStoredFiles(server, member.sync.forumId)).length;
}

async function addAndDeleteItem() {
  const { id } = await addTestVaultItem(member);
  await member.sync.execute(deleteVaultItems, { ids: [id] });
  await member.sync.waitUntilSynced();
}

test('a file that has a row never expires', async () => {
  await addTestVaultItem(member);

  expect(await countPartsAfterErasure({ dayCount: 20 })).toBe(2);
});

test('a row deleted by a command loses its file', async () => {
  await addAndDeleteItem();

  expect(await countPartsAfterErasure()).toBe(0);
});

test('a row deleted by the server loses its file', async () => {
  const { id } = await addTestVaultItem(member);
  await server.context.engine.commit(member.sync.forumId, () => ({ changes: [deleteRow(mediaItems, id)] }));

  expect(await countPartsAfterErasure()).toBe(0);
});

test('a closed forum loses its files and its unfinished uploads', async () => {
  await addTestVaultItem(member);
  await uploadTestMedia(member);
  await server.context.engine.deleteForum(member.sync.forumId, async () => undefined);

  expect(await countPartsAfterErasure()).toBe(0);
});

test('an erasure that fails is repeated by the next run', async () => {
  await addAndDeleteItem();
  vi.spyOn(server.context.blobs, 'deleteBlob').mockRejectedValueOnce(new Error('Store is unreachable'));

  expect(await countPartsAfterErasure()).toBe(2);
  expect(await countPartsAfterErasure()).toBe(0);
});

test('an incomplete upload is erased after a day', async () => {
  vi.spyOn(server.context.blobs, 'writePart').mockRejectedValueOnce(new StorageFullError());
  await expect(uploadTestMedia(member)).rejects.toThrow();

  expect(await countPartsAfterErasure()).toBe(1);
  expect(await countPartsAfterErasure({ dayCount: 1 })).toBe(0);
});

test('a complete upload without a row is erased after seven days', async () => {
  await uploadTestMedia(member);

  expect(await countPartsAfterErasure({ dayCount: 6 })).toBe(2);
  expect(await countPartsAfterErasure({ dayCount: 1 })).toBe(0);
});

test('a cancelled upload is erased at once', async () => {
  const upload = createMediaUpload(member.client.session, createTestPhoto());
  const { id } = await upload.sendParts();

  await upload.discardParts();

  expect(await readStoredFiles(server, id)).toEqual([]);
});

test('cancelling does not erase a file that has a row', async () => {
  const upload = createMediaUpload(member.client.session, createTestPhoto());
  await member.sync.execute(addVaultItem, { media: await upload.sendParts(), albumId: null });

  await upload.discardParts();

  expect(await countPartsAfterErasure()).toBe(2);
});
