import { readCheckIns, saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { deleteCheckIn } from '@forum/core/features/wellness/commands';
import { addDays, getPlainDate } from '@forum/core/time/plain-date';
import { afterAll, expect, test } from 'vitest';
import { ZodError } from 'zod';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { createScores, submitCheckIn } from './support';

const server = await startTestServer();
afterAll(() => server.close());
const today = getPlainDate(server.clock.now(), 'UTC');

test('saving again on a date overwrites the check-in', async () => {
  const [ann] = await createTestForum(server, ['Ann']);

  await submitCheckIn(ann, today, 3, 'Morning');
  await submitCheckIn(ann, today, 8, 'Evening');

  expect(await readCheckIns(ann.sync, today, 7)).toEqual([{ date: today, scores: createScores(8), note: 'Evening' }]);
});

test('history holds the dates of its period in date order, whatever the order of creation', async () => {
  const [ann] = await createTestForum(server, ['Ann']);

  for (const dayOffset of [0, -7, -2, 1, -6]) await submitCheckIn(ann, addDays(today, dayOffset), 5);

  const history = await readCheckIns(ann.sync, today, 7);
  expect(history.map(({ date }) => date)).toEqual([addDays(today, -6), addDays(today, -2), today]);
});

test('deleting removes only the check-in of the actor', async () => {
  const [ann, ben] = await createTestForum(server, ['Ann', 'Ben']);
  await submitCheckIn(ann, today, 5);
  await submitCheckIn(ben, today, 5);

  await ann.sync.execute(deleteCheckIn, { date: today, memberId: ben.memberId });
  await ann.sync.waitUntilSynced();
  await ben.sync.waitUntilSynced();

  expect(await readCheckIns(ann.sync, today, 1)).toEqual([]);
  expect(await readCheckIns(ben.sync, today, 1)).toHaveLength(1);
});

test.each([
  ['a score of 0', { scores: createScores(0) }],
  ['a score of 11', { scores: createScores(11) }],
  ['a fractional score', { scores: createScores(5.5) }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }],
  ['a date that does not exist', { date: '2027-02-30' }],
])('%s is rejected', async (_, overrides) => {
  const [ann] = await createTestForum(server, ['Ann']);
  const checkIn = { date: today, scores: createScores(5), note: '', ...overrides };

  await expect(saveCheckIn(ann.sync, checkIn)).rejects.toThrow(ZodError);
});

test('a note of 500 characters is stored at its largest encoded size', async () => {
  const [ann] = await createTestForum(server, ['Ann']);
  const note = '\u0001'.repeat(500);

  await submitCheckIn(ann, today, 10, note);

  expect(await readCheckIns(ann.sync, today, 1)).toMatchObject([{ note }]);
});

test.each([
  ['check_ins', 'entry'],
  ['wellness_open_scores', 'encrypted_scores'],
])('the length of %s.%s does not depend on the scores', async (tableName, columnName) => {
  const [ann] = await createTestForum(server, ['Ann']);
  await submitCheckIn(ann, addDays(today, -1), 1);
  await submitCheckIn(ann, today, 10);

  const text = `select count(*) as count from ${tableName} where forum_id = $1 group by length(${columnName})`;
  expect((await server.db.pool.query(text, [ann.sync.forumId])).rows).toEqual([{ count: 2 }]);
});
