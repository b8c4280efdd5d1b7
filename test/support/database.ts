import { randomUUID } from 'node:crypto';
import { openDatabase, type Database } from '@forum/server/db/database';
import { migrateDatabase } from '@forum/server/db/migrate';
import pg from 'pg';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates and migrates a database on the server that `DATABASE_URL` names. Its `close` also drops it. */
export async function createTestDatabase(): Promise<Database> {
  const name = `forum_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name}`);
  const db = openDatabase(getDatabaseUrl(name));
  await migrateDatabase(db);
  return {
    ...db,
    async close() {
      await db.close();
      await runAdminStatement(`drop database ${name} with (force)`);
    },
  };
}
