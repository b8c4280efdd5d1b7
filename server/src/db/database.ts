import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

/** The tables that Kysely queries. Each module adds its own by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- extended by declaration merging
export interface Tables {}

export interface Database {
  url: string;
  pool: pg.Pool;
  kysely: Kysely<Tables>;
  close: () => Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 10_000;

/** Dates stay `YYYY-MM-DD`, instants become ISO strings and `bigint` becomes `number`, as in `core`. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return types;
}

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types: createTypeParsers(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A broken connection rejects its query and leaves the pool. Without listeners it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const kysely = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { url, pool, kysely, close: () => pool.end() };
}
