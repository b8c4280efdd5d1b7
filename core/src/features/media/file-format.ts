import { RefusalError } from '../../sync/errors';
import type { ByteSource } from './byte-source';

/** A file that no retry can upload. `message` is shown to the member. */
export class UnusableFileError extends RefusalError {
  override name = 'UnusableFileError';
}

export const DAMAGED_FILE_MESSAGE = 'This file is damaged, or in a format that this device cannot open.';

/** Each pattern is tested in order against the file's first bytes, read as Latin-1. */
const FILE_FORMATS = [
  { kind: 'photo', mimeType: 'image/jpeg', pattern: /^\xff\xd8\xff/ },
  { kind: 'photo', mimeType: 'image/png', pattern: /^\x89PNG/ },
  { kind: 'photo', mimeType: 'image/gif', pattern: /^GIF8[79]a/ },
  { kind: 'photo', mimeType: 'image/webp', pattern: /^RIFF.{4}WEBP/s },
  { kind: 'photo', mimeType: 'image/avif', pattern: /^.{4}ftypavi[fs]/s },
  { kind: 'photo', mimeType: 'image/heic', pattern: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s },
  { kind: 'video', mimeType: 'video/quicktime', pattern: /^.{4}(ftypqt|moov|mdat|wide)/s },
  { kind: 'video', mimeType: 'video/mp4', pattern: /^.{4}ftyp(?!M4[AB]|crx)/s },
  // eslint-disable-next-line no-control-regex -- the EBML signature starts with a control character
  { kind: 'video', mimeType: 'video/webm', pattern: /^\x1a\x45\xdf\xa3/ },
] as const;

const SIGNATURE_BYTES = 16;

export type FileFormat = (typeof FILE_FORMATS)[number];

/** Identifies a file by its content, because its name and declared type may be wrong. */
export async function detectFileFormat(source: ByteSource): Promise<FileFormat | undefined> {
  const signature = String.fromCharCode(...(await source.readRange(0, SIGNATURE_BYTES)));
  return FILE_FORMATS.find(({ pattern }) => pattern.test(signature));
}
