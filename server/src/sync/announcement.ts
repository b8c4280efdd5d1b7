import type { ChangesFrame, Cursor } from '@forum/core/sync/protocol';
import type { Registry } from '@forum/core/sync/registry';
import { createRowEntry, type Delta } from './delta';

/** A NOTIFY payload holds under 8,000 bytes, which include the message around its announcements. */
const MAX_BATCH_BYTES = 7800;

/** Tells other processes that a forum changed. A small commit travels with it, so that they need not read it. */
export interface Announcement {
  forumId: string;
  commit?: { previous: Cursor; cursor: Cursor; rows: ChangesFrame['rows'] };
}

/** Returns an `Announcement` as JSON. `delta` is one commit, and `previous` is the forum's head before it. */
export function encodeAnnouncement(forumId: string, previous?: Cursor, delta?: Delta): string {
  if (previous && delta?.removals.length === 0) {
    const cursors = JSON.stringify({ previous, cursor: delta.cursor }).slice(1, -1);
    const rows = delta.rows.map((entry) => entry.json).join();
    const json = `{"forumId":"${forumId}","commit":{${cursors},"rows":[${rows}]}}`;
    if (Buffer.byteLength(json) < MAX_BATCH_BYTES) return json;
  }
  return JSON.stringify({ forumId });
}

/** Returns the announced commit if it directly follows `head`. Otherwise the changes must be read from PostgreSQL. */
export function getAnnouncedDelta(
  { commit }: Announcement,
  head: Cursor | undefined,
  registry: Registry,
): Delta | undefined {
  if (!commit || commit.previous.commitId !== head?.commitId || commit.previous.version !== head.version)
    return undefined;
  const delta: Delta = { cursor: commit.cursor, rows: [], removals: [] };
  for (const [tableName, row] of commit.rows) {
    const table = registry.tables.get(tableName);
    if (table) delta.rows.push(createRowEntry(table, row));
  }
  return delta;
}

/** Splits encoded announcements, in order, into batches that each fit one NOTIFY. */
export function batchAnnouncements(announcements: readonly string[]): string[][] {
  const batches: string[][] = [];
  let freeBytes = 0;
  for (const announcement of announcements) {
    const byteCount = Buffer.byteLength(announcement) + ','.length;
    if (byteCount > freeBytes) {
      batches.push([]);
      freeBytes = MAX_BATCH_BYTES;
    }
    batches.at(-1)?.push(announcement);
    freeBytes -= byteCount;
  }
  return batches;
}
