import type { FilePart } from '@forum/core/keys/file-cipher';
import { RefusalError } from '@forum/core/sync/errors';
import { StorageFullError } from '../../blobs/blob-store';
import type { ServerServices } from '../../server-context';
import { findBlob, getBlobKey, type BlobAddress } from './blob-records';

/** Writes one sealed part of a reserved blob. Rejects with `RefusalError` if the store is full. */
export async function storePart(
  { db, blobs, logger }: ServerServices,
  address: BlobAddress,
  part: FilePart,
  payload: Uint8Array,
): Promise<void> {
  try {
    await blobs.writePart(getBlobKey(address), String(part), payload);
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    logger.error({ err: error }, 'Blob store is full');
    throw new RefusalError('The server has run out of space. Tell whoever runs it, then try again.');
  }
  // If the upload was cancelled during the write, no record is left that would lead to this part's erasure.
  const blob = await findBlob(db.kysely, address);
  if (!blob || blob.state === 'deleted') await blobs.deleteBlob(getBlobKey(address));
}
