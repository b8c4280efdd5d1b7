import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { ensureDatabaseExists, runStatement } from './create-database';
import { getDevDatabaseUrl, replaceDatabaseName } from './database-url';

function reserveDatabaseUrl() {
  const name = `forum_test_${randomUUID().replaceAll('-', '')}`;
  const adminUrl = replaceDatabaseName(getDevDatabaseUrl(), 'postgres');
  onTestFinished(() => runStatement(adminUrl, `drop database if exists ${name}`));
  return replaceDatabaseName(adminUrl, name);
}

test('creates a missing database', async () => {
  const databaseUrl = reserveDatabaseUrl();

  await ensureDatabaseExists(databaseUrl);

  await expect(runStatement(databaseUrl, 'select 1')).resolves.toBeUndefined();
});

test('keeps the tables of an existing database', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await ensureDatabaseExists(databaseUrl);
  await runStatement(databaseUrl, 'create table notes ()');

  await ensureDatabaseExists(databaseUrl);

  await expect(runStatement(databaseUrl, 'select from notes')).resolves.toBeUndefined();
});

test('says how to start an unreachable PostgreSQL', async () => {
  const unusedPort = await getPort({ host: '127.0.0.1' });

  const result = ensureDatabaseExists(`postgresql://nora@127.0.0.1:${unusedPort}/forum`);

  await expect(result).rejects.toThrow(/not reachable.*systemctl start postgresql/s);
});

test('rejects a DATABASE_URL that is not a URL', async () => {
  await expect(ensureDatabaseExists('forum')).rejects.toThrow('DATABASE_URL is not a URL');
});
