import { partition } from 'es-toolkit/array/partition';
import type { Session } from '../../client/session';
import type { FilePart } from '../../keys/file-cipher';
import type { Bytes } from '../../platform';
import type { SyncClient } from '../../sync/sync-client-types';
import { BYTES_PER_MEGABYTE } from './limits';
import { mediaItems, type MediaFile } from './tables';

// Parts are cached as the server stores them: sealed under their file key. Each has an entry whose key holds its age
// and size, so eviction reads no payload, and tabs share no mutable index.

const PAYLOAD_PREFIX = 'media/payload/';
const ENTRY_PREFIX = 'media/entry/';

const CACHE_LIMITS = { thumbnailBytes: 150 * BYTES_PER_MEGABYTE, photoBytes: 250 * BYTES_PER_MEGABYTE };
const WRITES_PER_EVICTION = 32;

interface CacheEntry {
  key: string;
  fileId: string;
  part: string;
  byteCount: number;
}

const writeCounts = new WeakMap<Session, number>();

function getPayloadKey(fileId: string, part: number | string): string {
  return `${PAYLOAD_PREFIX}${fileId}/${part}`;
}

/** Returns the entries newest first. */
async function listEntries({ platform }: Session): Promise<CacheEntry[]> {
  const keys = await platform.storage.listKeys(ENTRY_PREFIX);
  return keys.reverse().map((key) => {
    const [fileId = '', part = '', byteCount] = key.split('/').slice(-3);
    return { key, fileId, part, byteCount: Number(byteCount) };
  });
}

async function deleteEntries({ platform }: Session, entries: readonly CacheEntry[]): Promise<void> {
  const keys = entries.flatMap(({ key, fileId, part }) => [key, getPayloadKey(fileId, part)]);
  if (keys.length > 0) await platform.storage.writeBatch(keys.map((key) => [key, null]));
}

function listEntriesOverLimit(entries: readonly CacheEntry[], maxBytes: number): CacheEntry[] {
  let totalBytes = 0;
  return entries.filter(({ byteCount }) => {
    totalBytes += byteCount;
    return totalBytes > maxBytes;
  });
}

/** Thumbnails have their own limit, so that viewing photos never empties the offline grid. */
export async function evictOldestParts(session: Session, limits = CACHE_LIMITS): Promise<void> {
  const [thumbnails, photoChunks] = partition(await listEntries(session), ({ part }) => part === 'thumbnail');
  await deleteEntries(session, [
    ...listEntriesOverLimit(thumbnails, limits.thumbnailBytes),
    ...listEntriesOverLimit(photoChunks, limits.photoBytes),
  ]);
}

/** Deletes the cached parts of files that have no row. Does nothing while rows are still arriving. */
export async function evictDeletedFiles(session: Session, sync: SyncClient): Promise<void> {
  const { hasSnapshot, isBackfilling } = sync.status.getState();
  if (!hasSnapshot || isBackfilling) return;
  const entries = await listEntries(session);
  if (entries.length === 0) return;
  const missingIds = new Set(entries.map(({ fileId }) => fileId));
  await sync.scanRows(mediaItems, (rows) => {
    for (const { id } of rows) missingIds.delete(id);
    return missingIds.size > 0;
  });
  await deleteEntries(
    session,
    entries.filter(({ fileId }) => missingIds.has(fileId)),
  );
}

export async function readCachedPart(
  { platform }: Session,
  fileId: string,
  part: FilePart,
): Promise<Bytes | undefined> {
  const [payload] = await platform.storage.getMany([getPayloadKey(fileId, part)]);
  return payload;
}

/** Caches a thumbnail or a photo's chunk, and ignores a video's chunk. It never rejects, as on a full device. */
export async function writeCachedPart(
  session: Session,
  file: MediaFile,
  part: FilePart,
  payload: Bytes,
): Promise<void> {
  const isCacheable = file.kind === 'photo' || part === 'thumbnail';
  if (!isCacheable || !session.getForumConnection()) return;
  const { storage, clock, logError } = session.platform;
  const writeCount = writeCounts.get(session) ?? 0;
  writeCounts.set(session, writeCount + 1);
  try {
    if (writeCount % WRITES_PER_EVICTION === 0) await evictOldestParts(session);
    await storage.writeBatch([
      [getPayloadKey(file.id, part), payload],
      [`${ENTRY_PREFIX}${new Date(clock.now()).toISOString()}/${file.id}/${part}/${payload.length}`, Uint8Array.of(0)],
    ]);
  } catch (error) {
    logError('Failed to cache a media part', error);
  }
}
