import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations. Kysely holds an advisory lock, so processes may start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATIONS_DIRECTORY });
  const { error } = await new Migrator({ db: db.kysely, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
