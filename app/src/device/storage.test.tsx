import { openDatabaseSync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createStorage } from './storage';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** Runs the storage's SQL on a real SQLite engine, behind the expo-sqlite methods that it calls. */
async function createSqliteStorage() {
  const database = new (await initSqlJs()).Database();
  openDatabaseSync.mockReturnValue({
    execSync: (sql) => database.exec(sql),
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) =>
      (database.exec(sql, parameters)[0]?.values ?? []).map(([key, value]) => ({ key, value })),
    async withTransactionAsync(task) {
      database.exec('begin');
      try {
        await task();
        database.exec('commit');
      } catch (error) {
        database.exec('rollback');
        throw error;
      }
    },
  });
  return createStorage();
}

const ONE = Uint8Array.of(1);
const TWO = Uint8Array.of(2);
let storage;

beforeEach(async () => {
  storage = await createSqliteStorage();
});

test('getMany returns one entry per key, in the order of the keys', async () => {
  await storage.writeBatch(Object.entries({ a: ONE, b: TWO }));

  expect(await storage.getMany(['b', 'missing', 'a'])).toEqual([TWO, undefined, ONE]);
});

test('listKeys matches its prefix literally and sorts the keys', async () => {
  await storage.writeBatch(['a_/2', 'ab/1', 'A_/3', 'a_/1'].map((key) => [key, ONE]));

  expect(await storage.listKeys('a_/')).toEqual(['a_/1', 'a_/2']);
});

test('the last entry for a key in a batch wins', async () => {
  await storage.writeBatch([...Object.entries({ a: ONE, b: null }), ...Object.entries({ a: null, b: TWO })]);

  expect(await storage.getMany(['a', 'b'])).toEqual([undefined, TWO]);
});

test('a batch may exceed the parameter limit of one statement', async () => {
  const keys = Array.from({ length: 17_000 }, (_, index) => `row/${index}`);

  await storage.writeBatch(keys.map((key) => [key, ONE]));

  expect(await storage.getMany(keys)).not.toContain(undefined);
});

test('a failed batch changes nothing', async () => {
  await storage.writeBatch([['a', ONE]]);

  await expect(storage.writeBatch(Object.entries({ a: null, b: undefined }))).rejects.toBeDefined();

  expect(await storage.getMany(['a'])).toEqual([ONE]);
});

test('concurrent batches are applied in call order', async () => {
  await Promise.all([storage.writeBatch([['a', ONE]]), storage.writeBatch([['a', TWO]])]);

  expect(await storage.getMany(['a'])).toEqual([TWO]);
});

test('clear deletes every key', async () => {
  await storage.writeBatch([['a', ONE]]);

  await storage.clear();

  expect(await storage.listKeys('')).toEqual([]);
});
