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

/** By default, a connection attempt never times out, and TCP probes a silent peer only after two hours. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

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

/**
 * Closes a connection that stays checked out for `timeoutMs`, which rejects its query. pg's `query_timeout` is unsafe:
 * it can return a connection to the pool inside a transaction, where later writes would succeed and never commit.
 */
function limitCheckoutTime(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs),
    ),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

/** `timeoutMs` bounds each query or transaction. Without it, one may take any time. */
export function openDatabase(url: string, timeoutMs?: number): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: url,
    types: createTypeParsers(),
    // Otherwise a process that is cut off in a transaction keeps its locks, and blocks the other processes.
    idle_in_transaction_session_timeout: timeoutMs,
  });
  if (timeoutMs !== undefined) limitCheckoutTime(pool, timeoutMs);
  // A broken connection rejects its query and leaves the pool. Without listeners it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const kysely = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { url, pool, kysely, close: () => pool.end() };
}
