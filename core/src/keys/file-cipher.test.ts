import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeCrypto } from '../../../dev/node-platform';
import { generateKey } from './derivation';
import { CHUNK_BYTES, createFileCipher, getChunkRange, listChunkIndexes, PART_OVERHEAD_BYTES } from './file-cipher';

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const file = { id: 'first', fileKey: generateKey(nodeCrypto), byteCount: 3 * CHUNK_BYTES };
const cipher = await createFileCipher(nodeCrypto, file);
const payload = await cipher.sealPart(1, PLAINTEXT);

test('a sealed part opens to its plaintext', async () => {
  expect(await cipher.openPart(1, payload)).toEqual(PLAINTEXT);
});

test('sealing adds PART_OVERHEAD_BYTES', () => {
  expect(payload).toHaveLength(PLAINTEXT.length + PART_OVERHEAD_BYTES);
});

test.each([0, 'thumbnail'])('chunk 1 does not open as part %s', async (part) => {
  await expect(cipher.openPart(part, payload)).rejects.toThrow();
});

test.each([
  ['id', { id: 'second' }],
  ['key', { fileKey: generateKey(nodeCrypto) }],
  ['chunk count', { byteCount: 2 * CHUNK_BYTES }],
])('a part does not open for a file with another %s', async (_, difference) => {
  const otherCipher = await createFileCipher(nodeCrypto, { ...file, ...difference });

  await expect(otherCipher.openPart(1, payload)).rejects.toThrow();
});

test('the chunks of any file are contiguous and cover it', () => {
  const property = fc.property(fc.integer({ min: 1, max: 20 * CHUNK_BYTES }), (byteCount) => {
    const ranges = listChunkIndexes(byteCount).map((index) => getChunkRange(byteCount, index));

    expect([0, ...ranges.map(([, end]) => end)]).toEqual([...ranges.map(([start]) => start), byteCount]);
  });
  fc.assert(property, { seed: 1 });
});
