import { readCheckIns } from '@forum/core/features/wellness/check-ins';
import { deleteCheckIn } from '@forum/core/features/wellness/commands';
import { openScores } from '@forum/core/features/wellness/tables';
import { updateRow } from '@forum/core/sync/changes';
import { RefusalError } from '@forum/core/sync/errors';
import { deriveRowId } from '@forum/core/sync/ids';
import { forums, members as memberTable } from '@forum/core/sync/system-tables';
import { addDays, getPlainDate } from '@forum/core/time/plain-date';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { createScores, readGroupAverages, submitCheckIn } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const date = getPlainDate(Date.now(), 'Asia/Tokyo');
const closingTimeMs = Date.parse(`${addDays(date, 3)}T00:00+09:00`);
let members;

beforeEach(async () => {
  server.clock.setTime(Date.parse(`${date}T12:00+09:00`));
  members = await createTestForum(server, ['Ann', 'Ben', 'Cleo', 'Dev', 'Eve', 'Finn'], { timeZone: 'Asia/Tokyo' });
});
afterEach(() => Promise.all(members.map(({ client }) => client.close())));

async function submitCheckIns(memberIndexes, score, checkInDate = date) {
  for (const index of memberIndexes) await submitCheckIn(members[index], checkInDate, score);
}

async function submitDeletion(memberIndex) {
  await members[memberIndex].sync.execute(deleteCheckIn, { date });
  await members[memberIndex].sync.waitUntilSynced();
}

function viewFigure(viewedDate = date) {
  return readGroupAverages(members[0], viewedDate);
}

function commitChange(change) {
  return server.context.engine.commit(members[0].sync.forumId, () => ({ changes: [change] }));
}

async function runClosingJob(timeMs = closingTimeMs) {
  server.clock.setTime(timeMs);
  await server.runJob('close-wellness-days');
}

async function countOpenScores() {
  const text = 'select from wellness_open_scores where forum_id = $1';
  return (await server.db.pool.query(text, [members[0].sync.forumId])).rowCount;
}

describe('before a figure is shown', () => {
  test('the third check-in makes the average appear', async () => {
    await submitCheckIns([0, 1], 8);
    expect(await viewFigure()).toBeUndefined();

    await submitCheckIns([2], 5);
    expect(await viewFigure()).toEqual(createScores(7));
  });

  test('an overwrite counts once, with the later scores', async () => {
    await submitCheckIns([0, 1, 2], 8);
    await submitCheckIns([2], 2);

    expect(await viewFigure()).toEqual(createScores(6));
  });

  test('a deleted check-in does not count', async () => {
    await submitCheckIns([0, 1, 2], 8);
    await submitDeletion(2);

    expect(await viewFigure()).toBeUndefined();
  });

  test('scores that do not decrypt do not count', async () => {
    await submitCheckIns([0, 1, 2], 8);
    const rowId = deriveRowId(openScores, { memberId: members[2].memberId, date });
    await commitChange(updateRow(openScores, rowId, { encryptedScores: 'A'.repeat(48) }));

    expect(await viewFigure()).toBeUndefined();
  });

  test('the closing job stores no figure for an open day', async () => {
    await submitCheckIns([0, 1, 2], 8);
    await submitCheckIns([0], 8, addDays(date, -1));
    await runClosingJob(closingTimeMs - 600_000);
    await submitCheckIns([3], 4);

    expect(await viewFigure()).toEqual(createScores(7));
  });
});

describe('after a figure of three members is shown', () => {
  beforeEach(async () => {
    await submitCheckIns([0, 1, 2], 7);
    await viewFigure();
  });

  test('two more members do not change it, even at closing', async () => {
    await submitCheckIns([3, 4], 1);
    await runClosingJob();

    expect(await viewFigure()).toEqual(createScores(7));
  });

  test('three more members replace it', async () => {
    await submitCheckIns([3, 4, 5], 1);

    expect(await viewFigure()).toEqual(createScores(4));
  });

  test('closing applies the rule a last time', async () => {
    await submitCheckIns([3, 4, 5], 1);
    await runClosingJob();

    expect(await viewFigure()).toEqual(createScores(4));
  });

  test('a member who deletes and checks in again is not counted as new', async () => {
    await submitDeletion(2);
    await submitCheckIns([2, 3, 4], 1);

    expect(await viewFigure()).toEqual(createScores(7));
  });

  test('a member who leaves does not change it', async () => {
    const leftAt = new Date(server.clock.now()).toISOString();
    await commitChange(updateRow(memberTable, members[2].memberId, { active: false, displayName: null, leftAt }));

    expect(await viewFigure()).toEqual(createScores(7));
  });

  test('moving the forum to a western time zone does not reopen the closed day', async () => {
    await runClosingJob();
    await commitChange(updateRow(forums, members[0].sync.forumId, { timeZone: 'Pacific/Honolulu' }));
    await submitCheckIns([0, 1, 2], 1);

    expect(await viewFigure()).toEqual(createScores(7));
  });
});

test.each([
  ['a closed day', -3],
  ['a day that has not begun', 2],
])('a check-in for %s goes to the history alone', async (_, dayOffset) => {
  const checkInDate = addDays(date, dayOffset);
  await submitCheckIns([0, 1, 2], 7, checkInDate);

  expect(await countOpenScores()).toBe(0);
  expect(await viewFigure(checkInDate)).toBeUndefined();
  expect(await readCheckIns(members[0].sync, checkInDate, 1)).toHaveLength(1);
});

test.each(['0000-01-01', '2027-02-30', 'today'])('the route refuses the endDate "%s"', async (endDate) => {
  await expect(viewFigure(endDate)).rejects.toThrow(RefusalError);
});
