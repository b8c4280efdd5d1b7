import type { Sealer } from '../sealer';
import type { AnyTable, RawRow } from '../table';

/** Rows are stored as they arrive and opened at first read, so that receiving many rows costs no decryption. */
export interface Segment {
  opened: RawRow[];
  sealed: RawRow[];
}

export const EMPTY_SEGMENT: Segment = { opened: [], sealed: [] };

export function countSegmentRows({ opened, sealed }: Segment): number {
  return opened.length + sealed.length;
}

/** Returns `undefined` if a key is missing, a value fails authentication, or its content is invalid. */
async function openRow(sealer: Sealer, table: AnyTable, row: RawRow): Promise<RawRow | undefined> {
  const openedRow = { ...row };
  try {
    for (const [columnName, column] of table.sealedColumns) {
      const location = { tableName: table.name, rowId: row.id, columnName };
      openedRow[columnName] = column.schema.parse(await sealer.openValue(location, row[columnName] as string));
    }
    return openedRow;
  } catch {
    return undefined;
  }
}

/** Opens the rows that can be opened. The others stay sealed, in case their key arrives later. */
export async function openSegment(sealer: Sealer, table: AnyTable, segment: Segment): Promise<Segment> {
  const results = await Promise.all(segment.sealed.map((row) => openRow(sealer, table, row)));
  return {
    opened: [...segment.opened, ...results.filter((row) => row !== undefined)],
    sealed: segment.sealed.filter((_, index) => results[index] === undefined),
  };
}

/** Returns `segment` with each id in `edits` replaced by its received row, or removed for `null`. */
export function editSegment(table: AnyTable, segment: Segment, edits: ReadonlyMap<string, RawRow | null>): Segment {
  const opened = segment.opened.filter((row) => !edits.has(row.id));
  const sealed = segment.sealed.filter((row) => !edits.has(row.id));
  const destination = table.sealedColumns.length > 0 ? sealed : opened;
  for (const row of edits.values()) if (row) destination.push(row);
  return { opened, sealed };
}

/** Returns all rows of `segment`. A sealed column that did not open holds its fallback, or `undefined`. */
export function listSegmentRows(table: AnyTable, { opened, sealed }: Segment): readonly RawRow[] {
  if (sealed.length === 0) return opened;
  const fallbacks = Object.fromEntries(table.sealedColumns.map(([name, column]) => [name, column.options.fallback]));
  return [...opened, ...sealed.map((row) => ({ ...row, ...fallbacks }))];
}

export function isRowVisible(table: AnyTable, row: RawRow): boolean {
  return table.sealedColumns.every(([name]) => row[name] !== undefined);
}
