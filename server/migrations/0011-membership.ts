import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table devices add column name text not null default 'Unknown device' check (char_length(name) <= 60);

    alter table invites
      add column vouched_member_id uuid check (vouched_member_id is null or max_uses = 1),
      add foreign key (forum_id, vouched_member_id) references members;

    alter table users
      add column recovery_secret_hash text,
      add column recovery_wrap text check ((recovery_wrap is null) = (recovery_secret_hash is null)),
      add column start_over_at timestamptz;
    create index on users (start_over_at) where start_over_at is not null;

    create table former_keyrings (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      sealed_keyring text not null,
      login_secret_hash text not null,
      password_wrap text not null,
      recovery_secret_hash text,
      recovery_wrap text check ((recovery_wrap is null) = (recovery_secret_hash is null))
    );
    create index on former_keyrings (user_id)`.execute(db);
}
