import type { Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'constitution_versions',
    `number integer not null check (number >= 1),
     articles text not null,
     change_note text not null,
     author_id uuid not null,
     published_at timestamptz not null,
     unique (forum_id, number),
     foreign key (forum_id, author_id) references members`,
  );

  await createForumTable(
    db,
    'constitution_signatures',
    `version_id uuid not null,
     member_id uuid not null,
     signed_at timestamptz not null,
     unique (forum_id, version_id, member_id),
     foreign key (forum_id, version_id) references constitution_versions,
     foreign key (forum_id, member_id) references members`,
  );
}
