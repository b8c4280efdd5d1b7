import { isInAudience } from '@forum/core/sync/guards';
import type { ChangesFrame, Cursor, Receipt, RowLocator } from '@forum/core/sync/protocol';
import type { AnyTable, Audience, RawRow } from '@forum/core/sync/table';
import { chunk } from 'es-toolkit/array';

const ROWS_PER_FRAME = 250;

/** `json` is encoded once and shared by every recipient. */
interface DeltaEntry {
  table: AnyTable;
  audience: Audience;
  json: string;
}

/** What changed in a forum up to `cursor`, for all audiences. */
export interface Delta {
  cursor: Cursor;
  rows: (DeltaEntry & { row: RawRow })[];
  removals: DeltaEntry[];
  /** Caches the frames of the viewers whom no entry names, which are identical. */
  commonFrames?: Buffer[];
}

export function createRowEntry(
  table: AnyTable,
  row: RawRow,
  json = JSON.stringify([table.name, row]),
): Delta['rows'][number] {
  return { table, row, audience: table.getAudience(row), json };
}

export function createRemovalEntry(table: AnyTable, locator: RowLocator, audience: Audience): DeltaEntry {
  return { table, audience, json: JSON.stringify([table.name, locator]) };
}

function listVisibleJson(entries: readonly DeltaEntry[], audienceIds: readonly string[]): string[] {
  return entries.filter((entry) => isInAudience(entry.audience, audienceIds)).map((entry) => entry.json);
}

function namesViewer(entries: readonly DeltaEntry[], audienceIds: readonly string[]): boolean {
  return entries.some(({ audience }) => audience !== null && isInAudience(audience, audienceIds));
}

/** Encodes the part of `delta` that `audienceIds` may see. Returns no frame if nothing concerns that viewer. */
export function encodeFrames(
  delta: Delta,
  audienceIds: readonly string[],
  fields: Pick<ChangesFrame, 'generation' | 'receipt'>,
): Buffer[] {
  const rowChunks = chunk(listVisibleJson(delta.rows, audienceIds), ROWS_PER_FRAME);
  const removals = listVisibleJson(delta.removals, audienceIds);
  if (rowChunks.length === 0 && removals.length === 0 && !fields.receipt) return [];

  const lastRows = rowChunks.pop() ?? [];
  const otherMembers = JSON.stringify({ cursor: delta.cursor, ...fields }).slice(1, -1);
  return [
    ...rowChunks.map((rows) => `{"type":"partial-rows","rows":[${rows.join()}]}`),
    `{"type":"changes",${otherMembers},"removals":[${removals.join()}],"rows":[${lastRows.join()}]}`,
  ].map((frame) => Buffer.from(frame));
}

/** Like `encodeFrames`, for a delta that goes to every subscriber of a forum. */
export function encodeLiveFrames(delta: Delta, audienceIds: readonly string[], receipt?: Receipt): Buffer[] {
  const isPersonal = receipt || namesViewer(delta.rows, audienceIds) || namesViewer(delta.removals, audienceIds);
  if (isPersonal) return encodeFrames(delta, audienceIds, { receipt });
  delta.commonFrames ??= encodeFrames(delta, [], {});
  return delta.commonFrames;
}
