import { DAY_MS } from '@forum/core/time/plain-date';
import {
  BYTES_PER_MEGABYTE,
  findSizeRefusal,
  MAX_THUMBNAIL_BYTES,
  type UploadKind,
} from '@forum/core/features/media/limits';
import { RefusalError, refuseUnless } from '@forum/core/sync/errors';
import { sql, type Kysely } from 'kysely';
import type { Tables } from '../../db/database';
import { getInstant, type ServerServices } from '../../server-context';

export interface BlobAddress {
  forumId: string;
  /** The id of the media row. */
  id: string;
}

export interface BlobDescription extends BlobAddress {
  uploaderId: string;
  kind: UploadKind;
  byteCount: number;
}

export interface BlobRecord extends BlobDescription {
  /** Triggers on `media_items` set `'attached'` and `'deleted'`. */
  state: 'uploading' | 'complete' | 'attached' | 'deleted';
  /** When an upload counts as abandoned. */
  expiresAt: string | null;
}

declare module '../../db/database' {
  interface Tables {
    blobs: BlobRecord;
  }
}

/** A complete upload waits longer, because its command may be in the outbox of a device that went offline. */
export const UPLOAD_LIFETIMES_MS = { uploading: DAY_MS, complete: 7 * DAY_MS };

export function getBlobKey({ forumId, id }: BlobAddress): string {
  return `${forumId}/${id}`;
}

export function findBlob(db: Kysely<Tables>, { forumId, id }: BlobAddress): Promise<BlobRecord | undefined> {
  return db.selectFrom('blobs').selectAll().where('forumId', '=', forumId).where('id', '=', id).executeTakeFirst();
}

/** A file counts as at least the size limit of its thumbnail, so tiny files with large thumbnails fill the quota too. */
async function sumUsedBytes(db: Kysely<Tables>, forumId: string): Promise<number> {
  const { usedBytes } = await db
    .selectFrom('blobs')
    .select(sql<number>`sum(greatest(byte_count, ${MAX_THUMBNAIL_BYTES}::integer))`.as('usedBytes'))
    .where('forumId', '=', forumId)
    .where('state', '<>', 'deleted')
    .executeTakeFirstOrThrow();
  return usedBytes;
}

/** Records a new upload, or returns `false` if its id is taken. Refuses a file over its size limit or the quota. */
export async function reserveBlob({ db, clock, settings }: ServerServices, blob: BlobDescription): Promise<boolean> {
  const sizeRefusal = findSizeRefusal(blob.kind, blob.byteCount);
  if (sizeRefusal) throw new RefusalError(sizeRefusal);
  return db.kysely.transaction().execute(async (transaction) => {
    // Concurrent reservations of one forum must not each see room for themselves.
    await sql`select pg_advisory_xact_lock(hashtextextended(${`blob-quota/${blob.forumId}`}, 0))`.execute(transaction);
    if (await findBlob(transaction, blob)) return false;
    const expiresAt = getInstant(clock, UPLOAD_LIFETIMES_MS.uploading);
    await transaction
      .insertInto('blobs')
      .values({ ...blob, state: 'uploading', expiresAt })
      .execute();
    refuseUnless(
      (await sumUsedBytes(transaction, blob.forumId)) <= settings.FORUM_QUOTA_MB * BYTES_PER_MEGABYTE,
      'Your forum’s storage is full. Delete some photos or videos, then try again.',
    );
    return true;
  });
}

/** Sets the state of an upload in progress, and restarts its lifetime. */
export async function updateUploadState(
  { db, clock }: ServerServices,
  { forumId, id }: BlobAddress,
  state: keyof typeof UPLOAD_LIFETIMES_MS,
): Promise<void> {
  await db.kysely
    .updateTable('blobs')
    .set({ state, expiresAt: getInstant(clock, UPLOAD_LIFETIMES_MS[state]) })
    .where((where) => where.and({ forumId, id, state: 'uploading' }))
    .execute();
}
