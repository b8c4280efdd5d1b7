import type { Database } from '@forum/server/db/database';

/** Returns every stored row as text: of the whole database, or of the tables keyed by forum for `forumId` alone. */
export async function dumpDatabase({ pool }: Database, forumId?: string): Promise<string> {
  const { rows: tables } = await pool.query(
    `select distinct format('%I.%I', table_schema, table_name) as name from information_schema.columns
     where table_schema not in ('pg_catalog', 'information_schema') and ($1 or column_name = 'forum_id')`,
    [forumId === undefined],
  );
  const condition = forumId === undefined ? '' : 'where forum_id = $1';
  const selects = tables.map(({ name }) => `select stored_row::text as line from ${name} stored_row ${condition}`);
  const { rows } = await pool.query(`${selects.join(' union all ')} order by line`, forumId ? [forumId] : []);
  return rows.map(({ line }) => line).join('\n');
}
