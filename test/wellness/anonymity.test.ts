import { deleteCheckIn } from '@forum/core/features/wellness/commands';
import { groupTrendsRoute } from '@forum/core/features/wellness/routes';
import { checkIns, groupFigures, openScores } from '@forum/core/features/wellness/tables';
import { auditEvents } from '@forum/core/sync/system-tables';
import { DAY_MS, getPlainDate } from '@forum/core/time/plain-date';
import { difference, isEqual, mean, range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { openRawSocket } from '../support/raw-socket';
import { startTestServer } from '../support/server';
import { readGroupAverages, submitCheckIn } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const getToday = () => getPlainDate(server.clock.now(), 'UTC');

async function closeToday() {
  server.clock.advanceTime(3 * DAY_MS);
  await server.runJob('close-wellness-days');
}

describe('over random orders of check-ins, overwrites, deletions and views', () => {
  const MEMBER_COUNT = 9;
  const memberIndex = fc.noBias(fc.nat(MEMBER_COUNT - 1));
  const operation = fc.oneof(
    { weight: 6, arbitrary: fc.record({ type: fc.constant('save'), memberIndex, score: fc.constantFrom(1, 4, 10) }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('delete'), memberIndex }) },
    { weight: 4, arbitrary: fc.record({ type: fc.constant('view'), memberIndex }) },
  );
  const dayOperations = fc.array(operation, { minLength: 12, maxLength: 30 });

  /** Runs `operations`, closes the day, and returns each distinct figure with the scores saved when it first showed. */
  async function simulateDay(members, operations) {
    await Promise.all(members.map(({ client }) => client.renewSession()));
    const date = getToday();
    const scoreByMember = new Map();
    const figures = [];
    async function viewFigure(member) {
      const averages = await readGroupAverages(member, date);
      if (!isEqual(averages, figures.at(-1)?.averages))
        figures.push({ averages, scoreByMember: new Map(scoreByMember) });
    }

    for (const { type, memberIndex, score } of operations) {
      const member = members[memberIndex];
      if (type === 'view') {
        await viewFigure(member);
      } else if (type === 'save') {
        await submitCheckIn(member, date, score);
        scoreByMember.set(memberIndex, score);
      } else {
        await member.sync.execute(deleteCheckIn, { date });
        await member.sync.waitUntilSynced();
        scoreByMember.delete(memberIndex);
      }
    }
    await closeToday();
    const openScoreCount = (await server.db.pool.query('select from wellness_open_scores')).rowCount;
    await viewFigure(members[0]);
    return { figures, openScoreCount };
  }

  const createMembers = () =>
    createTestForum(
      server,
      range(MEMBER_COUNT).map((index) => `Member ${index}`),
    );

  test('any two figures shown for one day differ by at least three members', async () => {
    const members = await createMembers();
    let replacementCount = 0;

    await fc.assert(
      fc.asyncProperty(dayOperations, async (operations) => {
        const { figures } = await simulateDay(members, operations);
        const earlierMembers = [];
        for (const { averages, scoreByMember } of figures) {
          expect(Math.abs(averages.energy - mean([...scoreByMember.values()]))).toBeLessThanOrEqual(0.25);
          expect(difference([...scoreByMember.keys()], earlierMembers).length).toBeGreaterThanOrEqual(3);
          earlierMembers.push(...scoreByMember.keys());
        }
        replacementCount += figures.slice(1).length;
      }),
      { seed: 4, numRuns: 25 },
    );

    expect(replacementCount).toBeGreaterThanOrEqual(3);
  });

  test('a closed day leaves no readable score in the database', async () => {
    const members = await createMembers();

    await fc.assert(
      fc.asyncProperty(dayOperations, async (operations) => {
        expect((await simulateDay(members, operations)).openScoreCount).toBe(0);
      }),
      { seed: 4, numRuns: 8 },
    );
  });
});

describe('the Moderator', () => {
  const createMembers = () => createTestForum(server, ['Ann', 'Ben', 'Cleo', 'Dev']);

  function openSocketAs({ client, sync }) {
    return openRawSocket(server.url, { forumId: sync.forumId, token: client.session.getRecord().token });
  }

  /** Resolves once the server has answered every earlier frame or closed the socket. */
  async function flushSocket({ socket, receivedFrames }) {
    socket.send(JSON.stringify({ type: 'ping', id: 1, flush: true }));
    await expect.poll(() => receivedFrames.at(-1).type === 'pong' || socket.readyState === socket.CLOSED).toBe(true);
  }

  test('receives no frame when others check in, view trends or delete, or when the day closes', async () => {
    const [moderator, ...others] = await createMembers();
    const connection = await openSocketAs(moderator);
    const handshakeFrameCount = connection.receivedFrames.length;
    const date = getToday();

    for (const member of others) await submitCheckIn(member, date, 7);
    await readGroupAverages(others[0], date);
    await others[0].sync.execute(deleteCheckIn, { date });
    await others[0].sync.waitUntilSynced();
    await closeToday();
    await flushSocket(connection);

    expect(connection.receivedFrames.slice(handshakeFrameCount).map(({ type }) => type)).toEqual(['pong']);
  });

  test.each([checkIns, openScores, groupFigures, auditEvents])(
    'finds no check-in in a backfill of $name',
    async ({ name }) => {
      const [moderator, ...others] = await createMembers();
      const date = getToday();
      for (const member of others) await submitCheckIn(member, date, 7);
      await readGroupAverages(moderator, date);

      const connection = await openSocketAs(moderator);
      connection.socket.send(JSON.stringify({ type: 'backfill', table: name, before: Number.MAX_SAFE_INTEGER }));
      await flushSocket(connection);

      expect(JSON.stringify(connection.receivedFrames)).not.toMatch(/"date":|check_in\./);
    },
  );

  test('gets the same response for two check-ins as for none', async () => {
    const [moderator, ben, cleo] = await createMembers();
    const date = getToday();
    const readResponse = async () =>
      (await moderator.client.api.fetchRaw(`${groupTrendsRoute.path}?endDate=${date}`)).text();
    const expectedResponse = await readResponse();

    await submitCheckIn(ben, date, 7);
    await submitCheckIn(cleo, date, 2);

    expect(await readResponse()).toBe(expectedResponse);
  });
});
