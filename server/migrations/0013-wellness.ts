import type { Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const MEMBER_DATE_COLUMNS = `
  member_id uuid not null,
  date date not null,
  unique (forum_id, member_id, date),
  foreign key (forum_id, member_id) references members`;

const GROUP_FIGURE_COLUMNS = `
  date date not null,
  averages jsonb not null check (jsonb_typeof(averages) = 'object'),
  counted_member_ids uuid[] check (cardinality(counted_member_ids) >= 3),
  unique (forum_id, date)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(db, 'check_ins', `${MEMBER_DATE_COLUMNS}, entry text not null`, { isPaged: true });
  await createForumTable(db, 'wellness_open_scores', `${MEMBER_DATE_COLUMNS}, encrypted_scores text not null`);
  await createForumTable(db, 'wellness_group_figures', GROUP_FIGURE_COLUMNS);
}
