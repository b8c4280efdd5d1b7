import type { Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'parking_items',
    `text text not null,
     is_urgent boolean not null,
     is_important boolean not null,
     status text not null check (status in ('open', 'in_progress', 'done', 'dropped')),
     assignee_id uuid,
     due_date date,
     meeting_id uuid,
     author_id uuid not null,
     created_at timestamptz not null,
     foreign key (forum_id, assignee_id) references members,
     foreign key (forum_id, meeting_id) references meetings,
     foreign key (forum_id, author_id) references members`,
  );
}
