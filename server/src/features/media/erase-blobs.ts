import { getInstant, type ServerServices } from '../../server-context';
import { getBlobKey, type BlobAddress } from './blob-records';

/** The record goes last, so that an interrupted erasure is repeated. */
async function eraseBlob({ db, blobs }: ServerServices, { forumId, id }: BlobAddress): Promise<void> {
  await blobs.deleteBlob(getBlobKey({ forumId, id }));
  await db.kysely
    .deleteFrom('blobs')
    .where((where) => where.and({ forumId, id, state: 'deleted' }))
    .execute();
}

/** Erases the member's upload, unless a media row refers to it. */
export async function discardUpload(
  services: ServerServices,
  { forumId, id, uploaderId }: BlobAddress & { uploaderId: string },
): Promise<void> {
  const { numUpdatedRows } = await services.db.kysely
    .updateTable('blobs')
    .set({ state: 'deleted', expiresAt: null })
    .where((where) => where.and({ forumId, id, uploaderId }))
    .where('state', '<>', 'attached')
    .executeTakeFirst();
  if (numUpdatedRows > 0) await eraseBlob(services, { forumId, id });
}

/** Erases the files of deleted rows and of abandoned uploads. */
export async function eraseUnusedBlobs(services: ServerServices): Promise<void> {
  const { db, clock, logger } = services;
  await db.kysely
    .updateTable('blobs')
    .set({ state: 'deleted', expiresAt: null })
    .where('state', 'in', ['uploading', 'complete'])
    .where('expiresAt', '<=', getInstant(clock))
    .execute();
  const deletedBlobs = await db.kysely
    .selectFrom('blobs')
    .select(['forumId', 'id'])
    .where('state', '=', 'deleted')
    .execute();
  for (const blob of deletedBlobs) {
    await eraseBlob(services, blob).catch((error: unknown) => logger.error({ err: error }, 'Failed to erase a blob'));
  }
}
