import { groupBy } from 'es-toolkit/array';
import type { RecordWrite } from './build-commit';

export interface Commit {
  /** The `receipts` row. The commit takes effect only if the forum is at `version - 1`. */
  receipt: { forum_id: string; id: string; version: number; actor_id: string | null; refusal: string | null };
  writes: RecordWrite[];
}

// Forums are locked in id order, so that the groups of two processes cannot deadlock.
const ADVANCE_VERSIONS_SQL = `
  locked as (select forum_id from forum_versions where forum_id = any($1) order by forum_id for no key update),
  advanced as (
    update forum_versions head set version = receipt.version, commit_id = receipt.id
    from json_populate_recordset(null::receipts, $2) receipt
    where head.forum_id = any(array(select forum_id from locked))
      and head.forum_id = receipt.forum_id and head.version = receipt.version - 1
    returning receipt.*),
  stored_receipts as (insert into receipts select * from advanced)`;

function buildWriteSql({ tableName, operation, record }: RecordWrite, parameter: string): string {
  const source = `(select * from json_populate_recordset(null::"${tableName}", ${parameter})
    where forum_id = any(array(select forum_id from advanced)))`;
  const isSameRow = 'target.forum_id = source.forum_id and target.id = source.id';
  switch (operation) {
    case 'insert':
      return `insert into "${tableName}" ${source}`;
    case 'update': {
      const assignments = Object.keys(record).map((name) => `"${name}" = source."${name}"`);
      return `update "${tableName}" target set ${assignments.join(', ')} from ${source} source where ${isSameRow}`;
    }
    case 'delete':
      return `delete from "${tableName}" target using ${source} source where ${isSameRow}`;
  }
}

/** Builds one statement that stores commits of distinct forums and returns the `id` of each forum that advanced. */
export function buildCommitQuery(commits: readonly Commit[]): { text: string; values: unknown[] } {
  const receipts = commits.map((commit) => commit.receipt);
  const values: unknown[] = [receipts.map((receipt) => receipt.forum_id), JSON.stringify(receipts)];
  const clauses = [ADVANCE_VERSIONS_SQL];

  const writesByClause = groupBy(
    commits.flatMap((commit) => commit.writes),
    (write): string => `${write.operation}_${write.tableName}`,
  );
  for (const clauseName of Object.keys(writesByClause).sort()) {
    const writes = writesByClause[clauseName] as [RecordWrite, ...RecordWrite[]];
    values.push(JSON.stringify(writes.map((write) => write.record)));
    clauses.push(`${clauseName} as (${buildWriteSql(writes[0], `$${values.length}`)})`);
  }
  return { text: `with ${clauses.join(',\n')} select forum_id as id from advanced`, values };
}
