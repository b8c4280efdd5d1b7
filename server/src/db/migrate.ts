import { readdir } from 'node:fs/promises';
import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);

/** Kysely's `FileMigrationProvider` imports from outside a test runner's TypeScript loader, so it cannot be used. */
async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_URL)) {
    if (!fileName.endsWith('.ts')) continue;
    migrations[fileName.replace(/\.ts$/, '')] = (await import(new URL(fileName, MIGRATIONS_URL).href)) as Migration;
  }
  return migrations;
}

/** Applies the pending migrations. Kysely holds an advisory lock, so processes may start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db: db.kysely, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
