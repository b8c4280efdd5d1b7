import { partition } from 'es-toolkit/array/partition';
import { deriveId } from '../ids';
import { MAX_CHANGES_PER_COMMIT, type BackfillFrame, type ChangesFrame, type Cursor } from '../protocol';
import type { Registry } from '../registry';

export const CHECKPOINT_KEY = 'sync/checkpoint';

/** How much of the forum the stored rows cover. It is written in the same batch as the rows. */
export interface Checkpoint {
  schemaHash: string;
  generation: string;
  cursor: Cursor;
  /** For each paged table that is not complete: the lowest `sequence` from which the device holds every row. */
  backfillBounds: Record<string, number>;
}

/** Identifies the tables and columns that this version of the app stores. A different hash calls for a rebuild. */
export function getSchemaHash({ tables }: Registry): string {
  return deriveId(...[...tables.values()].map((table) => [table.name, table.loading, table.columnNames].join()).sort());
}

export function advanceCheckpoint(
  checkpoint: Checkpoint | undefined,
  { generation, cursor }: ChangesFrame,
  registry: Registry,
): Checkpoint | undefined {
  if (!cursor) return checkpoint;
  if (generation === undefined) return checkpoint && { ...checkpoint, cursor };
  const nextSequence = (cursor.version + 1) * MAX_CHANGES_PER_COMMIT;
  const pagedTables = [...registry.tables.values()].filter((table) => table.loading === 'paged');
  const [firstTables, otherTables] = partition(pagedTables, (table) => table.backfillFirst);
  const backfillBounds = Object.fromEntries(
    [...firstTables, ...otherTables].map((table) => [table.name, nextSequence]),
  );
  return { schemaHash: getSchemaHash(registry), generation, cursor, backfillBounds };
}

/** Moves the table to the end of `backfillBounds`, so that requesting the first entry takes the tables in turn. */
export function advanceBackfill(checkpoint: Checkpoint, { table, rows, isLast }: BackfillFrame): Checkpoint {
  const bounds = Object.entries(checkpoint.backfillBounds).filter(([name]) => name !== table);
  const oldestRow = rows.at(-1);
  if (oldestRow && !isLast) bounds.push([table, oldestRow.sequence]);
  return { ...checkpoint, backfillBounds: Object.fromEntries(bounds) };
}
