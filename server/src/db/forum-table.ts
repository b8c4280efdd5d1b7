import { sql, type Kysely } from 'kysely';

/**
 * Creates the table behind a `defineTable`, with the engine's columns and indexes. `columnsSql` lists the declared
 * columns in snake case, and constraints. A reference to another forum table includes the forum:
 * `foreign key (forum_id, owner_id) references members`. Released migrations call this, so its output never changes.
 */
export async function createForumTable(
  db: Kysely<unknown>,
  name: string,
  columnsSql: string,
  options: { isPaged?: boolean } = {},
): Promise<void> {
  await sql`
    create table ${sql.table(name)} (
      forum_id uuid not null references forum_versions on delete cascade,
      id uuid not null,
      version bigint not null,
      sequence bigint not null,
      audience uuid[],
      ${sql.raw(columnsSql)},
      primary key (forum_id, id)
    )`.execute(db);
  await sql`create index on ${sql.table(name)} (forum_id, version)`.execute(db);
  if (options.isPaged) await sql`create index on ${sql.table(name)} (forum_id, sequence)`.execute(db);
}
