import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readSampleFile } from '../../../../test/support/media';
import { createMemorySource } from './byte-source';
import { detectFileFormat } from './file-format';

async function detectMimeType(content) {
  return (await detectFileFormat(createMemorySource(content)))?.mimeType;
}

test.each(['jpeg', 'png', 'gif', 'webp', 'avif'])('detects a %s photo', async (format) => {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });

  expect(await detectMimeType(await picture.toFormat(format).toBuffer())).toBe(`image/${format}`);
});

test.each([
  ['photo.heic', 'image/heic'],
  ['located.mp4', 'video/mp4'],
  ['located.mov', 'video/quicktime'],
  ['located.webm', 'video/webm'],
])('detects %s', async (fileName, expected) => {
  expect(await detectMimeType(await readSampleFile(fileName))).toBe(expected);
});

test.each(['', '%PDF-1.7', '<svg xmlns=', '\0\0\0\x20ftypM4A '])('detects no format in %j', async (text) => {
  expect(await detectMimeType(Buffer.from(text))).toBeUndefined();
});
