import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const MEMBER_MONTH_COLUMNS = `
  member_id uuid not null,
  month text not null check (month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
  foreign key (forum_id, member_id) references members`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'update_draft_revisions',
    `${MEMBER_MONTH_COLUMNS},
     entry text not null,
     check (audience is not distinct from array[member_id])`,
    { isPaged: true },
  );
  await sql`create index on update_draft_revisions (forum_id, member_id, month)`.execute(db);

  await createForumTable(
    db,
    'shared_updates',
    `${MEMBER_MONTH_COLUMNS},
     content text not null,
     shared_at timestamptz not null,
     edited_at timestamptz,
     unique (forum_id, member_id, month)`,
    { isPaged: true },
  );
}
