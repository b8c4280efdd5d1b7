import { applyChange, type Change } from '@forum/core/sync/changes';
import { refuseUnless } from '@forum/core/sync/errors';
import { MAX_CHANGES_PER_COMMIT, type Cursor } from '@forum/core/sync/protocol';
import { getPartition, type AnyTable, type Audience, type RawRow } from '@forum/core/sync/table';
import type { Pool } from 'pg';
import { createRemovalEntry, createRowEntry, type Delta } from './delta';
import { buildSelectSql, toDatabaseRecord } from './table-sql';

export interface RecordWrite {
  tableName: string;
  operation: 'insert' | 'update' | 'delete';
  record: Record<string, unknown>;
}

interface RowTransition {
  table: AnyTable;
  before: RawRow | undefined;
  after: RawRow | undefined;
}

function getRowKey(table: AnyTable, id: string): string {
  return `${table.name}/${id}`;
}

/** Reads the rows that `changes` modify. Inserts are not read: the primary key rejects a duplicate. */
async function readStoredRows(pool: Pool, forumId: string, changes: readonly Change[]): Promise<Map<string, RawRow>> {
  const modifications = changes.filter((change) => change.type !== 'insert');
  const storedRows = new Map<string, RawRow>();
  for (const table of new Set(modifications.map((change) => change.table))) {
    const ids = modifications.filter((change) => change.table === table).map((change) => change.id);
    const { rows } = await pool.query<RawRow>(`${buildSelectSql(table)} and id = any($2)`, [forumId, ids]);
    for (const row of rows) storedRows.set(getRowKey(table, row.id), row);
  }
  return storedRows;
}

/** Reduces `changes` to one transition per row, because one SQL statement can write a row only once. */
function foldChanges(changes: readonly Change[], storedRows: Map<string, RawRow>, version: number): RowTransition[] {
  const transitions = new Map<string, RowTransition>();
  let newRowCount = 0;
  for (const change of changes) {
    const key = getRowKey(change.table, change.id);
    const before = storedRows.get(key);
    const transition = transitions.get(key) ?? { table: change.table, before, after: before };
    const sequence = before?.sequence ?? version * MAX_CHANGES_PER_COMMIT + newRowCount;
    const after = applyChange(transition.after, change, { version, sequence });
    if (after && !transition.after) newRowCount += 1;
    transitions.set(key, { ...transition, after });
  }
  refuseUnless(newRowCount <= MAX_CHANGES_PER_COMMIT, 'That adds too much at once.');
  return [...transitions.values()];
}

function isNarrowed(before: Audience, after: Audience): boolean {
  return after !== null && (before === null || before.some((id) => !after.includes(id)));
}

/** Turns row changes into the records to store and the delta to deliver. */
export async function buildCommit(
  pool: Pool,
  forumId: string,
  cursor: Cursor,
  changes: readonly Change[],
): Promise<{ writes: RecordWrite[]; delta: Delta }> {
  const { version } = cursor;
  const writes: RecordWrite[] = [];
  const delta: Delta = { cursor, rows: [], removals: [] };

  for (const { table, before, after } of foldChanges(changes, await readStoredRows(pool, forumId, changes), version)) {
    if (after) {
      const record = toDatabaseRecord(forumId, table, after);
      writes.push({ tableName: table.name, operation: before ? 'update' : 'insert', record });
      delta.rows.push(createRowEntry(table, after));
    } else if (before) {
      writes.push({ tableName: table.name, operation: 'delete', record: { forum_id: forumId, id: before.id } });
    }

    if (before && (!after || isNarrowed(table.getAudience(before), table.getAudience(after)))) {
      const { id, sequence } = before;
      const audience = table.getAudience(before);
      const partition = getPartition(table, before);
      const record = { forum_id: forumId, version, table_name: table.name, row_id: id, sequence, partition, audience };
      writes.push({ tableName: 'tombstones', operation: 'insert', record });
      delta.removals.push(createRemovalEntry(table, { id, sequence, partition }, audience));
    }
  }
  return { writes, delta };
}
