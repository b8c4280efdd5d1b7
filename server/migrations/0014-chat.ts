import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Inserting a message is the hot path, so this table adds no foreign key: `message.sent` checks both members.
  await createForumTable(
    db,
    'messages',
    `thread_id text not null,
     sender_id uuid not null,
     recipient_id uuid,
     body text not null,
     sent_at timestamptz not null,
     edited_at timestamptz,
     expires_at timestamptz,
     reply_to_id uuid,
     media_id uuid,
     reactor_ids uuid[] not null,
     check ((thread_id = 'forum') = (recipient_id is null) and (thread_id = 'forum') = (audience is null))`,
    { isPaged: true },
  );
  await sql`create index on messages (expires_at) where expires_at is not null`.execute(db);

  await createForumTable(
    db,
    'message_reactions',
    `message_id uuid not null,
     member_id uuid not null,
     recipient_id uuid,
     emoji text not null,
     unique (forum_id, message_id, member_id),
     foreign key (forum_id, message_id) references messages,
     foreign key (forum_id, member_id) references members,
     foreign key (forum_id, recipient_id) references members`,
    { isPaged: true },
  );

  await createForumTable(
    db,
    'thread_settings',
    `thread_id text not null,
     changed_by uuid not null,
     recipient_id uuid check ((thread_id = 'forum') = (recipient_id is null)),
     changed_at timestamptz not null,
     retention_days integer check (retention_days in (1, 7, 30, 90)),
     unique (forum_id, thread_id),
     foreign key (forum_id, changed_by) references members,
     foreign key (forum_id, recipient_id) references members`,
  );

  await createForumTable(
    db,
    'read_markers',
    `member_id uuid not null,
     thread_id text not null,
     last_read_sequence bigint not null check (last_read_sequence >= 0),
     unique (forum_id, member_id, thread_id),
     foreign key (forum_id, member_id) references members`,
  );
}
