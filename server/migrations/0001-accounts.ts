import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // A device outlives its user, so that it can still be told to wipe itself.
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique check (email = lower(email)),
      display_name text not null check (char_length(display_name) between 1 and 60),
      login_secret_hash text not null,
      key_verifier_hash text not null,
      password_wrap text not null,
      sealed_keyring text not null,
      created_at timestamptz not null
    );

    create table devices (
      id uuid primary key,
      user_id uuid references users on delete set null,
      is_unlocked boolean not null,
      created_at timestamptz not null,
      last_seen_at timestamptz not null,
      expired_at timestamptz,
      revoked_at timestamptz
    );
    create index on devices (user_id);

    create table email_codes (
      id text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table account_notices (
      id uuid primary key,
      encrypted_mail text not null,
      created_at timestamptz not null,
      last_attempt_at timestamptz not null
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    )`.execute(db);
}
