import pg from 'pg';
import { replaceDatabaseName } from './database-url';
import { SetupError } from './setup-error';

const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';
const URL_HINT = 'To use another server or login, set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/DATABASE';

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getSqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

function describeFailure(databaseUrl: string, error: unknown): string[] {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const sqlState = getSqlState(error);
  const reason = error instanceof Error && error.message ? error.message : 'connection refused';
  if (sqlState === INSUFFICIENT_PRIVILEGE) {
    return [
      `PostgreSQL does not let "${user}" create or use the database "${database}" (${reason}). Grant the right:`,
      `  sudo -u postgres psql -c 'alter role "${user}" createdb'`,
    ];
  }
  // A missing password fails in the driver's SASL exchange, which sets no SQLSTATE.
  if (sqlState?.startsWith(INVALID_AUTHORIZATION_CLASS) || reason.startsWith('SASL')) {
    return [
      `PostgreSQL refused the login of "${user}" (${reason}). If the role is missing, create it:`,
      `  sudo -u postgres createuser --createdb ${user}`,
    ];
  }
  if (sqlState) return [`PostgreSQL could not open or create the database "${database}" (${reason}).`];
  return [
    `PostgreSQL is not reachable at ${host}:${port} (${reason}). Start it:`,
    '  Linux: sudo systemctl start postgresql',
    '  macOS: brew services start postgresql',
  ];
}

/** Creates the database that `databaseUrl` names if it is missing. Throws `SetupError`. */
export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) throw new SetupError(`DATABASE_URL is not a URL.\n${URL_HINT}`);
  const { database = '' } = new pg.Client(databaseUrl);
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: unknown) => {
      if (getSqlState(error) !== INVALID_CATALOG_NAME) throw error;
      const statement = `create database ${pg.escapeIdentifier(database)}`;
      return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
    });
  } catch (error) {
    throw new SetupError([...describeFailure(databaseUrl, error), URL_HINT].join('\n'), { cause: error });
  }
}
