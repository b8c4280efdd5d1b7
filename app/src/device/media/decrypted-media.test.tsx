import { CHUNK_BYTES } from '@forum/core/keys/file-cipher';
import { Directory, File, Paths } from 'expo-file-system';
import { createImageUri, createVideoUri, prepareDecryptedMedia } from './decrypted-media';

const VIDEO = { mimeType: 'video/mp4', byteCount: 3 * CHUNK_BYTES, readChunk: async (index) => Uint8Array.of(index) };

beforeEach(prepareDecryptedMedia);

test('releasing an image deletes its file', () => {
  const { uri, release } = createImageUri(Uint8Array.of(1));
  expect(new File(uri).exists).toBe(true);

  release();

  expect(new File(uri).exists).toBe(false);
});

test('a file that was never released is deleted at the next start', () => {
  const { uri } = createImageUri(Uint8Array.of(1));

  prepareDecryptedMedia();

  expect(new File(uri).exists).toBe(false);
});

test("a video's chunks are written in order", async () => {
  const { uri } = await createVideoUri(VIDEO);

  expect([...(await new File(uri).bytes())]).toEqual([0, 1, 2]);
});

test('an interrupted video leaves no file', async () => {
  const readChunk = jest.fn().mockResolvedValueOnce(Uint8Array.of(0)).mockRejectedValue(new Error('aborted'));

  await expect(createVideoUri({ ...VIDEO, readChunk })).rejects.toThrow('aborted');

  expect(new Directory(Paths.cache, 'decrypted-media').list()).toEqual([]);
});
