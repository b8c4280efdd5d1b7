import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const PRIVATE_ROW_COLUMNS = `
  member_id uuid not null,
  foreign key (forum_id, member_id) references members,
  check (audience is not distinct from array[member_id])`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'email_preferences',
    `${PRIVATE_ROW_COLUMNS},
     kind text not null check (kind in ('unread', 'meetings')),
     is_enabled boolean not null,
     unique (forum_id, member_id, kind)`,
  );

  await createForumTable(
    db,
    'update_read_markers',
    `${PRIVATE_ROW_COLUMNS},
     month text not null check (month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
     last_read_sequence bigint not null check (last_read_sequence >= 0),
     unique (forum_id, member_id, month)`,
  );

  // The email jobs' state. It is not synced, so they write it with plain SQL.
  await sql`
    create table email_states (
      forum_id uuid not null,
      member_id uuid not null,
      revision integer not null default 0,
      attempt_count integer not null default 0 check (attempt_count >= 0),
      retry_at timestamptz,
      checked_sequence bigint not null,
      unread_email_sent_at timestamptz,
      primary key (forum_id, member_id),
      foreign key (forum_id, member_id) references members on delete cascade
    );

    create table meeting_emails (
      forum_id uuid not null,
      member_id uuid not null,
      meeting_id uuid not null,
      meeting_date date not null,
      primary key (forum_id, member_id, meeting_id),
      foreign key (forum_id, member_id) references members on delete cascade,
      foreign key (forum_id, meeting_id) references meetings on delete cascade
    );

    create index on meetings (starts_at) where status = 'scheduled'`.execute(db);
}
