import type { Database } from '@forum/server/db/database';
import { migrateDatabase } from '@forum/server/db/migrate';

/** Created only in an empty database, and dropped when seeding completes. */
const MARKER_TABLE = 'demo_seeding_in_progress';

async function migrateAndSeed(db: Database, seed: () => Promise<void>): Promise<void> {
  const { rows } = await db.pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const wasInterrupted = rows.some((row) => row.tablename === MARKER_TABLE);
  if (rows.length > 0 && !wasInterrupted) return migrateDatabase(db);

  if (wasInterrupted) await db.pool.query('drop schema public cascade; create schema public');
  await db.pool.query(`create table ${MARKER_TABLE} ()`);
  await migrateDatabase(db);
  await seed();
  await db.pool.query(`drop table ${MARKER_TABLE}`);
}

/** Migrates `db`, and calls `seed` if it was empty. The data of an interrupted `seed` is discarded and seeded again. */
export async function prepareDatabase(db: Database, seed: () => Promise<void>): Promise<void> {
  // The lock keeps a second dev server from taking a running seed for an interrupted one.
  const lockConnection = await db.pool.connect();
  try {
    await lockConnection.query('select pg_advisory_lock(hashtext($1))', [MARKER_TABLE]);
    await migrateAndSeed(db, seed);
  } finally {
    // `true` closes the connection, which releases the lock.
    lockConnection.release(true);
  }
}
