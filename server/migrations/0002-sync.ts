import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table forum_versions (
      forum_id uuid primary key,
      version bigint not null,
      commit_id uuid not null
    ) with (fillfactor = 50);

    create table receipts (
      forum_id uuid not null references forum_versions on delete cascade,
      id uuid not null,
      version bigint not null,
      actor_id uuid,
      refusal text,
      primary key (forum_id, id)
    );

    create table tombstones (
      forum_id uuid not null references forum_versions on delete cascade,
      version bigint not null,
      table_name text not null,
      row_id uuid not null,
      sequence bigint not null,
      partition text not null,
      audience uuid[],
      primary key (forum_id, version, table_name, row_id)
    )`.execute(db);

  await createForumTable(
    db,
    'members',
    `user_id uuid,
     display_name text check (char_length(display_name) between 1 and 60),
     active boolean not null,
     joined_at timestamptz not null,
     left_at timestamptz,
     sync_generation integer not null,
     unique (user_id, forum_id)`,
  );
  await sql`create unique index members_one_active_membership on members (user_id) where active`.execute(db);

  await createForumTable(
    db,
    'forums',
    `name text not null check (char_length(name) <= 60),
     time_zone text not null,
     moderator_id uuid not null,
     created_at timestamptz not null,
     epoch integer not null check (epoch >= 1),
     key_rotation_required boolean not null,
     restored_at timestamptz,
     check (id = forum_id),
     foreign key (forum_id, moderator_id) references members`,
  );

  await createForumTable(
    db,
    'audit_events',
    `actor_id uuid not null,
     action text not null,
     target_id uuid,
     is_private boolean not null,
     at timestamptz not null`,
    { isPaged: true },
  );

  // Closing a forum deletes its forum_versions row first; that cascade is the only permitted deletion.
  await sql`
    create function reject_audit_event_change() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' and not exists (select from forum_versions where forum_id = old.forum_id) then
        return old;
      end if;
      raise exception 'audit_events is append-only: % is not permitted', tg_op;
    end $$;

    create trigger append_only before update or delete on audit_events
      for each row execute function reject_audit_event_change();
    create trigger no_truncate before truncate on audit_events
      for each statement execute function reject_audit_event_change()`.execute(db);
}
