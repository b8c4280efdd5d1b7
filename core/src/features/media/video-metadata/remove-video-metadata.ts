import type { ByteSource } from '../byte-source';
import { DAMAGED_FILE_MESSAGE, UnusableFileError } from '../file-format';
import { applyErasures } from './erasure';
import { listMp4Erasures } from './mp4-metadata';
import { listWebmErasures } from './webm-metadata';

/** Returns the video without its location and other metadata. It is neither re-encoded nor read into memory. */
export async function removeVideoMetadata(source: ByteSource, mimeType: string): Promise<ByteSource> {
  const listErasures = mimeType === 'video/webm' ? listWebmErasures : listMp4Erasures;
  try {
    return applyErasures(source, await listErasures(source));
  } catch (error) {
    throw error instanceof RangeError ? new UnusableFileError(DAMAGED_FILE_MESSAGE, { cause: error }) : error;
  }
}
