import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../test/support/database';
import { prepareDatabase } from './prepare-database';

let db;

beforeEach(async () => {
  db = await createTestDatabase();
  await db.pool.query('drop schema public cascade; create schema public');
});

afterEach(() => db.close());

test('seeds only on the first start', async () => {
  const seed = vi.fn();

  await prepareDatabase(db, seed);
  await prepareDatabase(db, seed);

  expect(seed).toHaveBeenCalledOnce();
});

test('discards the data of an interrupted seed and seeds again', async () => {
  const interruptedStart = prepareDatabase(db, async () => {
    await db.pool.query('create table partial_demo ()');
    throw new Error('interrupted');
  });
  await expect(interruptedStart).rejects.toThrow('interrupted');
  const seed = vi.fn();

  await prepareDatabase(db, seed);

  expect(seed).toHaveBeenCalledOnce();
  await expect(db.pool.query('select from partial_demo')).rejects.toThrow('does not exist');
});
