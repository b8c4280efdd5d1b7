import type { Database } from '@forum/server/db/database';
import { CompiledQuery } from 'kysely';

/** Returns a function that puts the forum's rows back as they are now. */
export async function backUpForum({ pool, kysely }: Database, forumId: string) {
  const { rows: tables } = await pool.query(
    "select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'forum_id'",
  );
  const selects = tables.map(({ name }) => `(select json_agg(stored)::text from ${name} stored where forum_id = $1)`);
  const { rows } = await pool.query({ text: `select ${selects.join()}`, values: [forumId], rowMode: 'array' });
  const inserts = tables.map(
    ({ name }, index) =>
      `t${index} as (insert into ${name} select * from json_populate_recordset(null::${name}, $${index + 1}))`,
  );
  return () =>
    kysely.transaction().execute(async (transaction) => {
      await transaction.executeQuery(CompiledQuery.raw('delete from forum_versions where forum_id = $1', [forumId]));
      await transaction.executeQuery(CompiledQuery.raw(`with ${inserts.join()} select`, rows[0]));
    });
}
