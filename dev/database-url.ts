import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const SOCKET_DIRECTORY = '/var/run/postgresql';

/** Returns `DATABASE_URL`, or else the `private_forum_dev` database on the server that `psql` would connect to. */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const url = new URL(`postgresql://localhost:${PGPORT}/private_forum_dev`);
  url.username = PGUSER ?? userInfo().username;
  // Linux packages of PostgreSQL accept a login without a password on their Unix socket only.
  const host = PGHOST ?? (existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT}`) ? SOCKET_DIRECTORY : undefined);
  if (host) url.searchParams.set('host', host);
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
