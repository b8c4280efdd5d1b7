import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const ROLE_COLUMN = `role text not null check (role in ('moderator_of_meeting', 'timekeeper', 'scribe', 'treasurer'))`;

const EXERCISE_COLUMNS = `
  title text not null,
  instructions text not null,
  duration_minutes integer not null check (duration_minutes between 1 and 720),
  is_round boolean not null`;

const COLUMNS_BY_TABLE = {
  meetings: `
    title text not null,
    location text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    time_zone text not null,
    status text not null check (status in ('scheduled', 'in_progress', 'ended', 'minutes_locked', 'cancelled')),
    scheduler_id uuid not null,
    is_agenda_approved boolean not null,
    agenda_revision integer not null,
    revision integer not null,
    foreign key (forum_id, scheduler_id) references members`,

  role_assignments: `
    meeting_id uuid not null,
    ${ROLE_COLUMN},
    member_id uuid not null,
    is_manual boolean not null,
    unique (forum_id, meeting_id, role),
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, member_id) references members`,

  role_settings: `
    ${ROLE_COLUMN},
    is_enabled boolean not null,
    pinned_member_id uuid,
    unique (forum_id, role),
    foreign key (forum_id, pinned_member_id) references members`,

  rotation_participants: `
    member_id uuid not null,
    is_exempt boolean not null,
    changed_at timestamptz not null,
    unique (forum_id, member_id),
    foreign key (forum_id, member_id) references members`,

  exercise_templates: `
    ${EXERCISE_COLUMNS},
    author_id uuid not null,
    foreign key (forum_id, author_id) references members`,

  agenda_items: `
    ${EXERCISE_COLUMNS},
    meeting_id uuid not null,
    position integer not null check (position >= 0),
    presenter_id uuid,
    author_id uuid not null,
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, presenter_id) references members,
    foreign key (forum_id, author_id) references members`,

  meeting_minutes: `
    meeting_id uuid not null,
    body text not null,
    revision_id uuid not null,
    pen_holder_id uuid,
    saved_at timestamptz not null,
    locked_at timestamptz,
    unique (forum_id, meeting_id),
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, pen_holder_id) references members`,

  minutes_addenda: `
    meeting_id uuid not null,
    text text not null,
    author_id uuid not null,
    created_at timestamptz not null,
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, author_id) references members`,

  action_items: `
    meeting_id uuid not null,
    text text not null,
    owner_id uuid,
    due_date date,
    done_at timestamptz,
    foreign key (forum_id, meeting_id) references meetings,
    foreign key (forum_id, owner_id) references members`,
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [tableName, columnsSql] of Object.entries(COLUMNS_BY_TABLE)) {
    await createForumTable(db, tableName, columnsSql);
  }
  await sql`create index on agenda_items (forum_id, meeting_id)`.execute(db);
}
