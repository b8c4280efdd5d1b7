import type { ChangesFrame, Cursor } from '@forum/core/sync/protocol';
import type { Registry } from '@forum/core/sync/registry';
import { createRowEntry, type Delta } from './delta';

/** A NOTIFY payload holds under 8,000 bytes, which include the sender's process id. */
const MAX_ANNOUNCEMENT_BYTES = 7900;
/** `JSON.stringify` escapes every tab and line break. */
const FIELD_SEPARATOR = '\t';

interface AnnouncementHeader {
  forumId: string;
  commit?: { previous: Cursor; cursor: Cursor };
}

/** Tells other processes that a forum changed. A small commit travels with it, so that they need not read it. */
export interface Announcement {
  header: AnnouncementHeader;
  /** Each row of the commit, as the JSON that devices receive. */
  encodedRows: string[];
}

/** `delta` is one commit, and `previous` is the forum's head before it. The result has no line break. */
export function encodeAnnouncement(forumId: string, previous?: Cursor, delta?: Delta): string {
  if (previous && delta?.removals.length === 0) {
    const header: AnnouncementHeader = { forumId, commit: { previous, cursor: delta.cursor } };
    const text = [JSON.stringify(header), ...delta.rows.map((entry) => entry.json)].join(FIELD_SEPARATOR);
    if (Buffer.byteLength(text) < MAX_ANNOUNCEMENT_BYTES) return text;
  }
  return JSON.stringify({ forumId });
}

export function parseAnnouncement(text: string): Announcement {
  const [encodedHeader = '', ...encodedRows] = text.split(FIELD_SEPARATOR);
  return { header: JSON.parse(encodedHeader) as AnnouncementHeader, encodedRows };
}

/** Returns the announced commit if it directly follows `head`. Otherwise the changes must be read from PostgreSQL. */
export function getAnnouncedDelta(
  { header: { commit }, encodedRows }: Announcement,
  head: Cursor | undefined,
  registry: Registry,
): Delta | undefined {
  if (!commit || commit.previous.commitId !== head?.commitId || commit.previous.version !== head.version)
    return undefined;
  const delta: Delta = { cursor: commit.cursor, rows: [], removals: [] };
  for (const json of encodedRows) {
    const [tableName, row] = JSON.parse(json) as ChangesFrame['rows'][number];
    const table = registry.tables.get(tableName);
    if (table) delta.rows.push(createRowEntry(table, row, json));
  }
  return delta;
}
