import { isInAudience } from '@forum/core/sync/guards';
import type { ChangesFrame, Cursor, RowLocator } from '@forum/core/sync/protocol';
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
}

export function createRowEntry(table: AnyTable, row: RawRow): Delta['rows'][number] {
  return { table, row, audience: table.getAudience(row), json: JSON.stringify([table.name, row]) };
}

export function createRemovalEntry(table: AnyTable, locator: RowLocator, audience: Audience): DeltaEntry {
  return { table, audience, json: JSON.stringify([table.name, locator]) };
}

/** Encodes the part of `delta` that `audienceIds` may see. Returns no frame if nothing concerns that viewer. */
export function encodeFrames(
  delta: Delta,
  audienceIds: readonly string[],
  fields: Pick<ChangesFrame, 'generation' | 'receipt'>,
): string[] {
  const selectVisible = (entries: DeltaEntry[]): string[] =>
    entries.filter((entry) => isInAudience(entry.audience, audienceIds)).map((entry) => entry.json);
  const rowChunks = chunk(selectVisible(delta.rows), ROWS_PER_FRAME);
  const removals = selectVisible(delta.removals);
  if (rowChunks.length === 0 && removals.length === 0 && !fields.receipt) return [];

  const lastRows = rowChunks.pop() ?? [];
  const otherMembers = JSON.stringify({ cursor: delta.cursor, ...fields }).slice(1, -1);
  return [
    ...rowChunks.map((rows) => `{"type":"partial-rows","rows":[${rows.join()}]}`),
    `{"type":"changes",${otherMembers},"removals":[${removals.join()}],"rows":[${lastRows.join()}]}`,
  ];
}
