import type { Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const MEETING_MEMBER_COLUMNS = `
  meeting_id uuid not null,
  member_id uuid not null,
  unique (forum_id, meeting_id, member_id),
  foreign key (forum_id, meeting_id) references meetings,
  foreign key (forum_id, member_id) references members`;

const COLUMNS_BY_TABLE = {
  // agenda_item_id has no foreign key, because an item can be removed from the agenda while its timer runs.
  meeting_timers: `
    meeting_id uuid not null,
    meeting_started_at timestamptz not null,
    completed_item_ids uuid[] not null,
    turn_index integer not null check (turn_index >= 0),
    turn_started_at timestamptz not null,
    turn_starter_id uuid not null,
    agenda_item_id uuid,
    speaker_ids uuid[] not null,
    speaker_index integer not null check (speaker_index between 0 and greatest(cardinality(speaker_ids) - 1, 0)),
    duration_seconds integer not null check (duration_seconds >= 0),
    ends_at timestamptz not null,
    paused_at timestamptz,
    unique (forum_id, meeting_id),
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, turn_starter_id) references members`,

  meeting_rsvps: `
    is_attending boolean not null,
    ${MEETING_MEMBER_COLUMNS}`,

  attendance_marks: `
    status text not null check (status in ('present', 'late', 'absent')),
    ${MEETING_MEMBER_COLUMNS}`,

  date_polls: `
    title text not null,
    location text not null,
    time_zone text not null,
    options jsonb not null check (jsonb_array_length(options) >= 2),
    meeting_id uuid,
    author_id uuid not null,
    status text not null check (status in ('open', 'decided', 'withdrawn')),
    chosen_index integer check (chosen_index between 0 and jsonb_array_length(options) - 1),
    check ((status = 'decided') = (chosen_index is not null)),
    check (status <> 'decided' or meeting_id is not null),
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, author_id) references members`,

  poll_votes: `
    poll_id uuid not null,
    option_index integer not null check (option_index >= 0),
    member_id uuid not null,
    answer text not null check (answer in ('yes', 'if_need_be', 'no')),
    unique (forum_id, poll_id, option_index, member_id),
    foreign key (forum_id, poll_id) references date_polls,
    foreign key (forum_id, member_id) references members`,
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [tableName, columnsSql] of Object.entries(COLUMNS_BY_TABLE)) {
    await createForumTable(db, tableName, columnsSql);
  }
}
