import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { sendMessage } from '@forum/core/features/chat/commands';
import { downloadContent, downloadPart } from '@forum/core/features/media/download';
import { evictDeletedFiles, evictOldestParts, readCachedPart } from '@forum/core/features/media/part-cache';
import { deleteVaultItems } from '@forum/core/features/vault/commands';
import { CHUNK_BYTES } from '@forum/core/keys/file-cipher';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, createTestPhoto, createTestVideo, readStoredFiles, uploadTestMedia } from '../support/media';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const [ann, ben, cleo] = await createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz']);
const { session } = ben.client;

async function addViewedPhoto() {
  const photo = await addTestVaultItem(ann, createTestPhoto('a photo'));
  await downloadContent(session, photo);
  await vi.waitUntil(() => readCachedPart(session, photo.id, 0));
  return photo;
}

test("another forum's token cannot read a file", async () => {
  const [outsider] = await createTestForum(server, ['Olga Other']);

  await expect(downloadContent(outsider.client.session, await addTestVaultItem(ann))).rejects.toThrow(
    'no longer there',
  );
});

test('another member cannot read an upload that has no row yet', async () => {
  await expect(downloadContent(session, await uploadTestMedia(ann))).rejects.toThrow('no longer there');
});

test("a direct thread's photo is served to its recipient and not to the Moderator", async () => {
  const media = { ...(await uploadTestMedia(cleo)), recipientId: ben.memberId };
  await cleo.sync.execute(sendMessage, { id: cleo.sync.generateId(), recipientId: ben.memberId, body: 'Look', media });
  await cleo.sync.waitUntilSynced();

  expect(await downloadContent(session, media)).toHaveLength(media.byteCount);
  await expect(downloadContent(ann.client.session, media)).rejects.toThrow('no longer there');
});

test('a chunk that the store swapped for another is refused', async () => {
  const video = await addTestVaultItem(ann, createTestVideo(randomBytes(2 * CHUNK_BYTES)));
  const [firstChunk] = await readStoredFiles(server, `${video.id}/0`);
  const [secondChunk] = await readStoredFiles(server, `${video.id}/1`);
  await writeFile(firstChunk.filePath, secondChunk.content);

  await expect(downloadContent(session, video)).rejects.toMatchObject({ name: 'OperationError' });
});

test('a file whose last chunk is missing from the store is refused', async () => {
  const video = await addTestVaultItem(ann, createTestVideo(randomBytes(2 * CHUNK_BYTES)));
  const [lastChunk] = await readStoredFiles(server, `${video.id}/1`);
  await rm(lastChunk.filePath);

  await expect(downloadContent(session, video)).rejects.toThrow('no longer there');
});

describe("the device's cache", () => {
  test('serves a viewed photo offline', async () => {
    const photo = await addViewedPhoto();
    vi.spyOn(ben.platform.network, 'fetch').mockRejectedValue(new TypeError('fetch failed'));

    expect(Buffer.from(await downloadContent(session, photo)).toString()).toBe('a photo');
  });

  test('holds a photo sealed', async () => {
    const { id } = await addViewedPhoto();

    expect(Buffer.from(await readCachedPart(session, id, 0)).includes('a photo')).toBe(false);
  });

  test("holds none of a video's chunks", async () => {
    const video = await addTestVaultItem(ann, createTestVideo());
    await downloadContent(session, video);
    await downloadPart(session, video, 'thumbnail');
    await vi.waitUntil(() => readCachedPart(session, video.id, 'thumbnail'));

    expect(await readCachedPart(session, video.id, 0)).toBeUndefined();
  });

  test('drops a photo when its row is deleted, and keeps the others', async () => {
    const [deleted, kept] = [await addViewedPhoto(), await addViewedPhoto()];
    await ann.sync.execute(deleteVaultItems, { ids: [deleted.id] });
    await ann.sync.waitUntilSynced();
    await ben.sync.waitUntilSynced();

    await evictDeletedFiles(session, ben.sync);

    expect(await readCachedPart(session, deleted.id, 0)).toBeUndefined();
    expect(await readCachedPart(session, kept.id, 0)).toBeDefined();
  });

  test('drops the oldest photos beyond its limit', async () => {
    const older = await addViewedPhoto();
    server.clock.setTime(server.clock.now() + 1000);
    const newer = await addViewedPhoto();
    const photoBytes = (await readCachedPart(session, newer.id, 0)).length;

    await evictOldestParts(session, { thumbnailBytes: Infinity, photoBytes });

    expect(await readCachedPart(session, older.id, 0)).toBeUndefined();
    expect(await readCachedPart(session, newer.id, 0)).toBeDefined();
  });
});
