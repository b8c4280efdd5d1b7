import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'forum_rosters',
    `epoch integer not null check (epoch >= 1),
     created_by uuid not null,
     sealed_roster text not null,
     unique (forum_id, epoch),
     foreign key (forum_id, created_by) references members`,
  );

  await createForumTable(
    db,
    'forum_key_copies',
    `member_id uuid not null,
     epoch integer not null,
     sealed_key text not null,
     unique (forum_id, member_id, epoch),
     foreign key (forum_id, member_id) references members,
     foreign key (forum_id, epoch) references forum_rosters (forum_id, epoch)`,
  );

  await createForumTable(
    db,
    'member_cards',
    `member_id uuid not null,
     epoch integer not null,
     sealed_card text not null,
     created_at timestamptz not null,
     foreign key (forum_id, member_id) references members,
     foreign key (forum_id, epoch) references forum_rosters (forum_id, epoch)`,
  );

  await createForumTable(
    db,
    'invites',
    `created_by uuid not null,
     created_at timestamptz not null,
     expires_at timestamptz not null,
     max_uses integer not null check (max_uses >= 1),
     use_count integer not null check (use_count between 0 and max_uses),
     revoked_at timestamptz,
     epoch integer not null,
     foreign key (forum_id, created_by) references members`,
  );

  await createForumTable(
    db,
    'invite_codes',
    `member_id uuid not null,
     code text not null,
     foreign key (forum_id, member_id) references members,
     foreign key (forum_id, id) references invites`,
  );

  await sql`
    create table invite_secrets (
      lookup_hash text primary key,
      forum_id uuid not null references forum_versions on delete cascade,
      invite_id uuid not null,
      encrypted_key text not null,
      unique (forum_id, invite_id)
    )`.execute(db);
}
