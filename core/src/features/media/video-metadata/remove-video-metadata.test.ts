import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readSampleFile, SAMPLE_LATITUDE } from '../../../../../test/support/media';
import { createMemorySource } from '../byte-source';
import { UnusableFileError } from '../file-format';
import { removeVideoMetadata } from './remove-video-metadata';

describe.each([
  ['located.mp4', 'video/mp4'],
  ['located.mov', 'video/quicktime'],
  ['gps-track.mp4', 'video/mp4'],
  ['located.webm', 'video/webm'],
])('%s', async (fileName, mimeType) => {
  const original = await readSampleFile(fileName);
  const source = await removeVideoMetadata(createMemorySource(original), mimeType);
  const cleaned = Buffer.from(await source.readRange(0, source.byteCount));

  test('loses its location', () => {
    expect(original.includes(SAMPLE_LATITUDE)).toBe(true);
    expect(cleaned.includes(SAMPLE_LATITUDE)).toBe(false);
  });

  test('is still well formed: a second pass changes nothing', async () => {
    const secondPass = await removeVideoMetadata(createMemorySource(cleaned), mimeType);

    expect(cleaned.equals(await secondPass.readRange(0, original.length))).toBe(true);
  });

  test('reads the same wherever a chunk boundary falls', async () => {
    const property = fc.asyncProperty(fc.nat(original.length), async (boundary) =>
      cleaned.equals(
        Buffer.concat([await source.readRange(0, boundary), await source.readRange(boundary, original.length)]),
      ),
    );
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('with any byte corrupted, is processed or refused as unusable', async () => {
    const property = fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (offset, byte) => {
      const result = await removeVideoMetadata(createMemorySource(original.with(offset, byte)), mimeType).catch(
        (error) => error,
      );
      return result instanceof UnusableFileError || result.byteCount === original.length;
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test('a truncated MP4 is refused', async () => {
  const truncated = (await readSampleFile('located.mp4')).subarray(0, 1000);

  await expect(removeVideoMetadata(createMemorySource(truncated), 'video/mp4')).rejects.toThrow(UnusableFileError);
});

test("a camera's trailer after the last box is erased", async () => {
  const original = Buffer.concat([await readSampleFile('located.mp4'), Buffer.from(`GPS TRAILER ${SAMPLE_LATITUDE}`)]);
  const source = await removeVideoMetadata(createMemorySource(original), 'video/mp4');

  expect(Buffer.from(await source.readRange(0, source.byteCount)).includes(SAMPLE_LATITUDE)).toBe(false);
});
