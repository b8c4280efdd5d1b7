import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const PAIR_COLUMNS = `
  presenter_id uuid not null,
  coach_id uuid check (coach_id <> presenter_id),
  foreign key (forum_id, presenter_id) references members,
  foreign key (forum_id, coach_id) references members`;

export async function up(db: Kysely<unknown>): Promise<void> {
  // parking_item_id has no foreign key, because a deep dive is kept when its parking item is deleted.
  await createForumTable(
    db,
    'deep_dives',
    `${PAIR_COLUMNS},
     parking_item_id uuid not null,
     topic text not null,
     confidentiality text not null check (confidentiality in ('forum', 'presenter', 'meeting')),
     meeting_id uuid,
     agenda_item_id uuid check ((agenda_item_id is null) = (meeting_id is null)),
     planner_id uuid not null,
     unique (forum_id, parking_item_id),
     unique (forum_id, agenda_item_id),
     foreign key (forum_id, meeting_id) references meetings,
     foreign key (forum_id, agenda_item_id) references agenda_items,
     foreign key (forum_id, planner_id) references members`,
  );

  await createForumTable(
    db,
    'deep_dive_note_revisions',
    `${PAIR_COLUMNS},
     deep_dive_id uuid not null,
     note_id uuid not null,
     section text not null check (section in ('background', 'feelings', 'options', 'request')),
     position integer not null check (position >= 0),
     text text not null,
     author_id uuid not null,
     check (audience is not distinct from array_remove(array[presenter_id, coach_id], null)),
     foreign key (forum_id, deep_dive_id) references deep_dives,
     foreign key (forum_id, author_id) references members`,
  );
  await sql`create index on deep_dive_note_revisions (forum_id, deep_dive_id)`.execute(db);
}
