import { groupBy } from 'es-toolkit/array';
import type { RecordWrite } from './build-commit';
import { ANNOUNCEMENT_CHANNEL } from './process-bus';

export interface Commit {
  /** The `receipts` row. The commit takes effect only if the forum is at `version - 1`. */
  receipt: { forum_id: string; id: string; version: number; actor_id: string | null; refusal: string | null };
  writes: RecordWrite[];
  /** The NOTIFY payload that announces the commit. It has no line break. */
  notification: string;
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

// The driver would escape every quote of a `text[]` parameter, so the payloads come as lines.
const NOTIFY_SQL = `
  select forum_id as id, pg_notify('${ANNOUNCEMENT_CHANNEL}', payload)
  from unnest($1, string_to_array($3, chr(10))) as notification (forum_id, payload)
  where forum_id = any(array(select forum_id from advanced))`;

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

/** Builds one statement that stores and announces commits of distinct forums, and returns each advanced forum's `id`. */
export function buildCommitQuery(commits: readonly Commit[]): { text: string; values: unknown[] } {
  const receipts = commits.map((commit) => commit.receipt);
  const notifications = commits.map((commit) => commit.notification).join('\n');
  const values: unknown[] = [receipts.map((receipt) => receipt.forum_id), JSON.stringify(receipts), notifications];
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
  return { text: `with ${clauses.join(',\n')} ${NOTIFY_SQL}`, values };
}
