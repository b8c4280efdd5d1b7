import type { Bytes, KeyValueStorage } from '@forum/core/platform';
import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

/** Each row binds two parameters, of the 32,766 that SQLite allows in a statement. */
const ROWS_PER_STATEMENT = 500;
/** Sorts after every ASCII character. */
const KEY_RANGE_END = '\u0080';

async function writeEntries(database: SQLiteDatabase, values: Map<string, Bytes | null>): Promise<void> {
  const deletedKeys = [...values.keys()].filter((key) => values.get(key) === null);
  if (deletedKeys.length > 0) {
    await database.runAsync('delete from entries where key in (select value from json_each(?))', [
      JSON.stringify(deletedKeys),
    ]);
  }
  const upserts = [...values].filter(([, value]) => value !== null);
  for (const rows of chunk(upserts, ROWS_PER_STATEMENT)) {
    const placeholders = rows.map(() => '(?, ?)').join(', ');
    await database.runAsync(`insert or replace into entries (key, value) values ${placeholders}`, rows.flat());
  }
}

export function createStorage(): KeyValueStorage {
  const database = openDatabaseSync('private-forum.db');
  database.execSync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists entries (key text primary key, value blob not null);
  `);
  // All calls share one connection, so a statement issued during a transaction would become part of it.
  const mutex = new Mutex();

  return {
    getMany: (keys) =>
      mutex.runExclusive(async () => {
        const rows = await database.getAllAsync<{ key: string; value: Bytes }>(
          'select key, value from entries where key in (select value from json_each(?))',
          [JSON.stringify(keys)],
        );
        const values = new Map(rows.map((row) => [row.key, row.value]));
        return keys.map((key) => values.get(key));
      }),
    listKeys: (prefix) =>
      mutex.runExclusive(async () => {
        const rows = await database.getAllAsync<{ key: string }>(
          'select key from entries where key >= ? and key < ? order by key',
          [prefix, prefix + KEY_RANGE_END],
        );
        return rows.map((row) => row.key);
      }),
    writeBatch: (entries) =>
      mutex.runExclusive(() => database.withTransactionAsync(() => writeEntries(database, new Map(entries)))),
    clear: () => mutex.runExclusive(() => database.execAsync('delete from entries; vacuum;')),
  };
}
