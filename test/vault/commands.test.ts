import { sendMessage } from '@forum/core/features/chat/commands';
import { mediaItems } from '@forum/core/features/media/tables';
import {
  addTags,
  addVaultItem,
  createAlbum,
  deleteAlbum,
  deleteVaultItems,
  moveVaultItems,
} from '@forum/core/features/vault/commands';
import { mediaTags } from '@forum/core/features/vault/tables';
import { afterAll, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, createTestPhoto, uploadTestMedia } from '../support/media';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const [moderator, ben, cleo] = await createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz']);

async function executeAndSync({ sync }, command, args) {
  await sync.waitUntilSynced();
  await sync.execute(command, args);
  await sync.waitUntilSynced();
  await cleo.sync.waitUntilSynced();
}

async function addAlbum(member) {
  const id = member.sync.generateId();
  await executeAndSync(member, createAlbum, { id, name: 'Retreat' });
  return id;
}

function addTag(member, mediaId, name) {
  return executeAndSync(member, addTags, { tags: [{ id: member.sync.generateId(), mediaId, name }] });
}

test.each([
  ['uploader', ben],
  ['Moderator', moderator],
])('the %s deletes an item', async (_, member) => {
  const { id } = await addTestVaultItem(ben);

  await executeAndSync(member, deleteVaultItems, { ids: [id] });

  expect(await cleo.sync.getRow(mediaItems, id)).toBeUndefined();
});

test("a member cannot delete another's item", async () => {
  const { id } = await addTestVaultItem(ben);

  await expect(executeAndSync(cleo, deleteVaultItems, { ids: [id] })).rejects.toThrow('Only the member who added');
});

test("a member cannot delete another's album", async () => {
  await expect(cleo.sync.execute(deleteAlbum, { id: await addAlbum(ben) })).rejects.toThrow(
    'Only the member who created',
  );
});

test('deleting an item removes its tags from every device', async () => {
  const { id } = await addTestVaultItem(ben);
  await addTag(cleo, id, 'lake');

  await executeAndSync(ben, deleteVaultItems, { ids: [id] });

  expect(await cleo.sync.listRows(mediaTags, { mediaId: id })).toEqual([]);
});

test('deleting an album keeps its items', async () => {
  const albumId = await addAlbum(ben);
  const { id } = await addTestVaultItem(ben, createTestPhoto(), albumId);

  await executeAndSync(ben, deleteAlbum, { id: albumId });

  expect(await cleo.sync.getRow(mediaItems, id)).toMatchObject({ albumId: null });
});

test('an upload to an album that was deleted meanwhile is kept', async () => {
  const albumId = await addAlbum(ben);
  await executeAndSync(ben, deleteAlbum, { id: albumId });

  const { id } = await addTestVaultItem(cleo, createTestPhoto(), albumId);

  expect(await cleo.sync.getRow(mediaItems, id)).toMatchObject({ albumId: null });
});

test('adding the same upload twice succeeds', async () => {
  const media = await addTestVaultItem(ben);

  await expect(ben.sync.execute(addVaultItem, { media, albumId: null })).resolves.toBeUndefined();
});

test('two members who tag an item at once both keep their tags', async () => {
  const { id } = await addTestVaultItem(ben);

  await Promise.all([addTag(ben, id, 'lake'), addTag(moderator, id, 'hike')]);

  const tags = await cleo.sync.listRows(mediaTags, { mediaId: id });
  expect(tags.map(({ name }) => name).sort()).toEqual(['hike', 'lake']);
});

test('a selection that includes a deleted item still moves the rest', async () => {
  const albumId = await addAlbum(ben);
  const { id } = await addTestVaultItem(ben);

  await executeAndSync(ben, moveVaultItems, { ids: [ben.sync.generateId(), id], albumId });

  expect(await cleo.sync.getRow(mediaItems, id)).toMatchObject({ albumId });
});

test('a vault command does not reach a chat image', async () => {
  const media = await uploadTestMedia(ben);
  await executeAndSync(ben, sendMessage, { id: ben.sync.generateId(), recipientId: null, body: 'Look', media });

  await expect(executeAndSync(moderator, deleteVaultItems, { ids: [media.id] })).rejects.toThrow('no longer there');
});
