import { randomUUID } from 'node:crypto';
import { openDatabase, type Database } from '@forum/server/db/database';
import { migrateDatabase } from '@forum/server/db/migrate';
import pg from 'pg';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/database-url';

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database on the server that `DATABASE_URL` names. Its `close` also drops it. */
export async function createEmptyTestDatabase(): Promise<Database> {
  const name = `forum_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name}`);
  const db = openDatabase(replaceDatabaseName(getDevDatabaseUrl(), name));
  return {
    ...db,
    async close() {
      await db.close();
      await runAdminStatement(`drop database ${name} with (force)`);
    },
  };
}

/** Like `createEmptyTestDatabase`, and migrated. */
export async function createTestDatabase(): Promise<Database> {
  const db = await createEmptyTestDatabase();
  await migrateDatabase(db);
  return db;
}
