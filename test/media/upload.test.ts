import { randomBytes, randomUUID } from 'node:crypto';
import { downloadContent } from '@forum/core/features/media/download';
import { BYTES_PER_MEGABYTE } from '@forum/core/features/media/limits';
import { continueUploadRoute } from '@forum/core/features/media/routes';
import { createMediaUpload } from '@forum/core/features/media/upload';
import { addVaultItem } from '@forum/core/features/vault/commands';
import { CHUNK_BYTES, PART_OVERHEAD_BYTES } from '@forum/core/keys/file-cipher';
import { ConnectionRequiredError, RefusalError } from '@forum/core/sync/errors';
import { StorageFullError } from '@forum/server/blobs/blob-store';
import { UPLOAD_URL_LIFETIME_MS } from '@forum/server/features/media/upload-routes';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, createTestPhoto, createTestVideo, readStoredFiles, uploadTestMedia } from '../support/media';
import { startTestServer } from '../support/server';

const server = await startTestServer({ settings: { FORUM_QUOTA_MB: '600' } });
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);

function startUpload({ client }, body = { kind: 'photo', byteCount: 10 }, id = randomUUID()) {
  return client.api.call(continueUploadRoute, { params: { id }, body });
}

async function getChunkUrl(member) {
  return (await startUpload(member)).targets.find(({ part }) => part === 0).url;
}

function putChunk({ client }, url, plaintextBytes = 10) {
  const headers = { 'content-type': 'application/octet-stream' };
  return client.api.fetchRaw(url, { method: 'PUT', headers, body: randomBytes(plaintextBytes + PART_OVERHEAD_BYTES) });
}

describe('an upload that loses its connection', () => {
  const content = randomBytes(6 * CHUNK_BYTES + 17);

  /** Lets three of the eight parts through, then restores the network once the upload has failed. */
  async function interruptUpload() {
    let putCount = 0;
    const fetchSpy = vi.spyOn(ann.platform.network, 'fetch').mockImplementation((url, init) => {
      if (init.method === 'PUT') putCount += 1;
      return putCount > 3 ? Promise.reject(new TypeError('fetch failed')) : fetch(url, init);
    });
    const upload = createMediaUpload(ann.client.session, createTestVideo(content));
    await expect(upload.sendParts()).rejects.toThrow(ConnectionRequiredError);
    return { upload, fetchSpy: fetchSpy.mockReset() };
  }

  test('resumes to identical bytes', async () => {
    const { upload } = await interruptUpload();

    const media = await upload.sendParts();
    await ann.sync.execute(addVaultItem, { media, albumId: null });

    expect(content.equals(await downloadContent(ben.client.session, media))).toBe(true);
  });

  test('sends only the missing parts when it resumes', async () => {
    const { upload, fetchSpy } = await interruptUpload();

    await upload.sendParts();

    expect(fetchSpy.mock.calls.filter(([, init]) => init.method === 'PUT')).toHaveLength(5);
  });
});

test('a 480 MB video is read one chunk at a time', async () => {
  const readRange = vi.fn(async (start, end) => new Uint8Array(end - start));
  const video = { ...createTestVideo(), content: { byteCount: 480 * BYTES_PER_MEGABYTE, readRange } };
  const upload = createMediaUpload(ann.client.session, video);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.04 && controller.abort();

  await expect(upload.sendParts({ signal: controller.signal, onProgress })).rejects.toThrow();
  await upload.discardParts();

  expect(new Set(readRange.mock.calls.map(([start, end]) => end - start))).toEqual(new Set([CHUNK_BYTES]));
  expect(readRange.mock.calls.length).toBeLessThan(30);
});

test('no stored file holds a run of its plaintext or a media signature', async () => {
  const jpeg = Buffer.concat([Buffer.from('ffd8ffe000104a464946', 'hex'), Buffer.alloc(2 * CHUNK_BYTES, 'pixel')]);
  const { id } = await addTestVaultItem(ann, createTestPhoto(jpeg, jpeg.subarray(0, 1000)));
  const storedFiles = await readStoredFiles(server, id);

  expect(storedFiles).toHaveLength(4);
  expect(
    storedFiles.some(({ content }) => content.includes(jpeg.subarray(0, 10)) || content.includes('pixelpixel')),
  ).toBe(false);
});

describe('the server refuses', () => {
  test.each([
    ['photo', 25],
    ['video', 500],
  ])('a %s one byte over %i MB', async (kind, megabytes) => {
    const byteCount = megabytes * BYTES_PER_MEGABYTE + 1;

    await expect(startUpload(ann, { kind, byteCount })).rejects.toThrow(`A ${kind} can be up to ${megabytes} MB.`);
  });

  test('one of two concurrent uploads that together exceed the quota', async () => {
    const [member] = await createTestForum(server, ['Quinn Quota']);
    const body = { kind: 'video', byteCount: 400 * BYTES_PER_MEGABYTE };

    const results = await Promise.allSettled([startUpload(member, body), startUpload(member, body)]);

    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      expect.stringContaining('storage is full'),
    ]);
  });

  test('an upload URL that has expired', async () => {
    const url = await getChunkUrl(ann);
    await putChunk(ann, url);

    server.clock.setTime(server.clock.now() + UPLOAD_URL_LIFETIME_MS);

    await expect(putChunk(ann, url)).rejects.toThrow('took too long');
  });

  test('an upload URL whose expiry was changed', async () => {
    const url = (await getChunkUrl(ann)).replace('expiresAt=', 'expiresAt=1');

    await expect(putChunk(ann, url)).rejects.toThrow(RefusalError);
  });

  test("an upload URL with another forum's token", async () => {
    const [outsider] = await createTestForum(server, ['Olga Other']);

    await expect(putChunk(outsider, await getChunkUrl(ann))).rejects.toThrow(RefusalError);
  });

  test('a chunk that is larger than declared', async () => {
    await expect(putChunk(ann, await getChunkUrl(ann), 11)).rejects.toThrow('did not arrive whole');
  });

  test('a row for an upload with a missing chunk', async () => {
    const media = { ...(await uploadTestMedia(ann)), id: randomUUID() };
    const body = { kind: 'photo', byteCount: media.byteCount };
    const { targets } = await startUpload(ann, body, media.id);
    await putChunk(ann, targets.find(({ part }) => part === 'thumbnail').url);
    await startUpload(ann, body, media.id);

    await expect(ann.sync.execute(addVaultItem, { media, albumId: null })).rejects.toThrow(RefusalError);
  });

  test("a row for another member's upload", async () => {
    const media = await uploadTestMedia(ann);

    await expect(ben.sync.execute(addVaultItem, { media, albumId: null })).rejects.toThrow(RefusalError);
  });
});

test('a full disk gives a clear error, and the upload completes once there is room', async () => {
  const upload = createMediaUpload(ann.client.session, createTestPhoto());
  vi.spyOn(server.context.blobs, 'writePart').mockRejectedValueOnce(new StorageFullError());

  await expect(upload.sendParts()).rejects.toThrow('The server has run out of space.');
  await expect(upload.sendParts()).resolves.toMatchObject({ kind: 'photo' });
});
