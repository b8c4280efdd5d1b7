import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

const LEDGER_ENTRY_COLUMNS = `
  original_id uuid not null,
  revision integer not null check (revision >= 0 and (revision = 0) = (original_id = id)),
  status text not null check (status in ('current', 'replaced', 'voided')),
  kind text not null check (kind in ('expense', 'payment', 'dues', 'fine')),
  description text not null,
  date date not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  amount_minor integer not null check (amount_minor between 1 and 10000000),
  paid jsonb not null check (is_split_of(paid, amount_minor)),
  shares jsonb not null check (is_split_of(shares, amount_minor)),
  receipt_id uuid,
  author_id uuid not null,
  recorded_by_id uuid not null,
  recorded_at timestamptz not null,
  voided_by_id uuid check ((voided_by_id is not null) = (status = 'voided')),
  voided_at timestamptz check ((voided_at is not null) = (status = 'voided')),
  unique (forum_id, original_id, revision),
  foreign key (forum_id, original_id) references ledger_entries,
  foreign key (forum_id, author_id) references members,
  foreign key (forum_id, recorded_by_id) references members,
  foreign key (forum_id, voided_by_id) references members`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function is_split_of(amounts jsonb, total integer) returns boolean language sql immutable
    return (select coalesce(sum(value::bigint) = total and min(value::bigint) >= 0, false) from jsonb_each_text(amounts))
  `.execute(db);
  await createForumTable(db, 'ledger_entries', LEDGER_ENTRY_COLUMNS);
  await createForumTable(db, 'ledger_guests', 'name text not null');
}
