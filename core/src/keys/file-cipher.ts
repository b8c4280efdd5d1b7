import type { Bytes, CryptoProvider } from '../platform';
import { decodeBase64Url, encodeJson } from './encoding';
import { createCipher } from './primitives';

/** Part of the stored format. */
const FORMAT_LABEL = 'private-forum/1/file';

/** Plaintext bytes in every chunk but the last. Part of the stored format. */
export const CHUNK_BYTES = 1024 * 1024;

/** The nonce and tag of one sealed part. */
export const PART_OVERHEAD_BYTES = 28;

/** A chunk's index, or the file's thumbnail. */
export type FilePart = number | 'thumbnail';

export interface SealedFile {
  id: string;
  fileKey: string;
  /** The size of the plaintext, without the thumbnail. */
  byteCount: number;
}

export interface FileCipher {
  sealPart: (part: FilePart, plaintext: Bytes) => Promise<Bytes>;
  /** Rejects if `payload` was altered, or was sealed as another part, for another file or for another size. */
  openPart: (part: FilePart, payload: Bytes) => Promise<Bytes>;
}

export function listChunkIndexes(byteCount: number): number[] {
  return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTES) }, (_, index) => index);
}

export function listFileParts(byteCount: number): FilePart[] {
  return ['thumbnail', ...listChunkIndexes(byteCount)];
}

/** Returns the plaintext offsets of a chunk. `end` is exclusive. */
export function getChunkRange(byteCount: number, index: number): [start: number, end: number] {
  return [index * CHUNK_BYTES, Math.min((index + 1) * CHUNK_BYTES, byteCount)];
}

/** Each part is bound to `byteCount`, and so to the chunk count: a truncated file does not open. */
export async function createFileCipher(
  crypto: Omit<CryptoProvider, 'deriveArgon2id'>,
  { id, fileKey, byteCount }: SealedFile,
): Promise<FileCipher> {
  const cipher = await createCipher(crypto, decodeBase64Url(fileKey));
  const encodeBinding = (part: FilePart): Bytes => encodeJson([FORMAT_LABEL, id, part, byteCount]);
  return {
    sealPart: (part, plaintext) => cipher.encrypt(plaintext, encodeBinding(part)),
    openPart: (part, payload) => cipher.decrypt(payload, encodeBinding(part)),
  };
}
