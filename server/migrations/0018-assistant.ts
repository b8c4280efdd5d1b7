import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const OWNER_COLUMN = 'member_id uuid not null, foreign key (forum_id, member_id) references members';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'assistant_exchanges',
    `${OWNER_COLUMN}, created_at timestamptz not null, content text not null`,
    { isPaged: true },
  );
  await createForumTable(
    db,
    'assistant_memories',
    `${OWNER_COLUMN}, created_at timestamptz not null, fact text not null`,
  );
  await createForumTable(db, 'ai_consents', `${OWNER_COLUMN}, unique (forum_id, member_id)`);
  await createForumTable(
    db,
    'video_requests',
    `${OWNER_COLUMN},
     source_ids uuid[] not null check (cardinality(source_ids) > 0),
     prompt text not null,
     foreign key (forum_id, id) references media_items on delete cascade`,
  );
  await sql`create index on media_items (created_at) where generation_status = 'pending'`.execute(db);
}
