import type { ErasureHandler } from '../content-erasure';
import { mediaItems } from '../media/tables';
import { listMediaDeletions } from './deletion';

/** Receipts stay, because they are part of the forum's accounts. */
export const eraseUploads: ErasureHandler = async ({ read, actor }) => {
  const uploads = await read.listRows(mediaItems, { uploaderId: actor.id });
  const mediaIds = uploads.filter(({ purpose }) => purpose !== 'receipt').map(({ id }) => id);
  return listMediaDeletions(read, mediaIds);
};
