import { randomUUID } from 'node:crypto';
import { registry } from '@forum/core/registry';
import { insertRow } from '@forum/core/sync/changes';
import { members } from '@forum/core/sync/system-tables';
import { toSnakeCase } from '@forum/server/sync/table-sql';
import { afterAll, describe, expect, test } from 'vitest';
import { dumpDatabase } from '../support/database-dump';
import { createTestForum, createTestUser } from '../support/forum';
import { readStoredFiles } from '../support/media';
import { openRawSocket } from '../support/raw-socket';
import { startTestServer } from '../support/server';
import { recordScenario } from './support/record-scenario';
import { findMarkers, type Scenario } from './support/scenario';
import { isCallTo } from './support/traffic-recorder';

// These tests walk every table, command and route, so a new feature fails them until it has a scenario.

const server = await startTestServer({ settings: { LOG_LEVEL: 'debug' } });
afterAll(() => server.close());

const scenarios = import.meta.glob<Scenario>('./scenarios/*.ts', { eager: true, import: 'scenario' });
const recordings = [];
for (const [path, scenario] of Object.entries(scenarios)) {
  recordings.push({ path, ...(await recordScenario(server, scenario)) });
}

const tables = [...registry.tables.values()];
const acceptedCommands = recordings.flatMap((recording) => recording.acceptedCommands);
const memberRoutes = server.routes.filter((route) => route.access === 'member');

function getToken({ client }) {
  return client.session.getRecord().token;
}

/** Each returns the outsider's token and the forums that their socket will name. */
const outsiderFactories = {
  'a signed-out caller': async (forumId) => ({ token: '', claimedForumIds: [forumId] }),

  async 'the Moderator of another forum'(forumId) {
    const [moderator] = await createTestForum(server, ['Olga Other']);
    return { token: getToken(moderator), claimedForumIds: [forumId, moderator.sync.forumId] };
  },

  async 'a former member'(forumId) {
    const user = await createTestUser(server, 'Fred Former');
    const member = { id: randomUUID(), userId: user.client.state.getState().account.id, displayName: null };
    await server.context.engine.commit(forumId, ({ now }) => ({
      changes: [insertRow(members, { ...member, active: false, joinedAt: now, leftAt: now, syncGeneration: 0 })],
    }));
    return { token: getToken(user), claimedForumIds: [forumId] };
  },
};

test.each(tables)('table $name has exactly its declared columns in PostgreSQL', async ({ name, columnNames }) => {
  const { fields } = await server.db.pool.query(`select * from "${name}" limit 0`);
  const expectedNames = [
    'forum_id',
    'id',
    'version',
    'sequence',
    'audience',
    ...columnNames.map((column) => toSnakeCase(column)),
  ];

  expect(fields.map((field) => field.name).sort()).toEqual(expectedNames.sort());
});

describe('audit', () => {
  test.each([...registry.commands.values()])('command $name is audited as it declares', async ({ name, audit }) => {
    const commandIds = [...new Set(acceptedCommands.filter((frame) => frame.name === name).map(({ id }) => id))];
    const { rows } = await server.db.pool.query(
      `select count(event.id) as count from receipts receipt
       left join audit_events event on (event.forum_id, event.version, event.actor_id, event.action)
         = (receipt.forum_id, receipt.version, receipt.actor_id, $2)
       where receipt.id = any($1) group by receipt.id, receipt.version order by receipt.version`,
      [commandIds, name],
    );
    const eventCounts = rows.map(({ count }) => count).slice(0, audit.frequency === 'hourly' ? 1 : undefined);

    expect(eventCounts, 'a scenario must run this command').not.toEqual([]);
    expect(new Set(eventCounts)).toEqual(new Set([audit === 'none' ? 0 : 1]));
  });

  test.each(["update audit_events set action = 'x'", 'delete from audit_events', 'truncate audit_events'])(
    'PostgreSQL refuses: %s',
    async (statement) => {
      await expect(server.db.pool.query(statement)).rejects.toThrow('append-only');
    },
  );
});

describe('sealed text', () => {
  const sealedColumns = tables.flatMap((table) => table.sealedColumns.map(([name]) => `${table.name}.${name}`));
  const textlessColumns = Object.values(scenarios).flatMap((scenario) => scenario.textlessColumns ?? []);

  test('every sealed column is written with marked text', () => {
    const coveredColumns = [...recordings.flatMap((recording) => recording.markedColumns), ...textlessColumns];

    expect(sealedColumns.filter((column) => !coveredColumns.includes(column))).toEqual([]);
  });

  test('leaves no trace in the database', async () => {
    expect(findMarkers(await dumpDatabase(server.db))).toEqual([]);
  });

  test('leaves no trace in the stored files', async () => {
    const storedFiles = await readStoredFiles(server);

    expect(storedFiles).not.toEqual([]);
    expect(findMarkers(storedFiles.map(({ content }) => content.toString('latin1')).join())).toEqual([]);
  });

  test('leaves no trace in the logs', () => {
    expect(server.logs).not.toEqual([]);
    expect(findMarkers(server.logs.join())).toEqual([]);
  });

  test('leaves no trace on the wire', () => {
    const traffic = recordings.flatMap(({ sentFrames, receivedFrames, httpCalls }) => [
      ...sentFrames,
      ...receivedFrames,
      ...httpCalls.flatMap(({ url, requestText, responseText }) => [url, requestText, responseText]),
    ]);

    expect(findMarkers(traffic.join())).toEqual([]);
  });
});

describe('routes', () => {
  test.each(server.routes.filter((route) => route.access !== 'public'))(
    '$method $path refuses a signed-out caller',
    async ({ method, path }) => {
      const response = await fetch(server.url + path.replace(/:\w+/g, randomUUID()), { method });

      expect(response.status).toBe(401);
    },
  );

  test('every member route is called by a scenario', () => {
    const calls = recordings.flatMap((recording) => recording.httpCalls).filter((call) => call.isOk);
    const uncalledRoutes = memberRoutes.filter((route) => !calls.some((call) => isCallTo(route, call)));

    expect(uncalledRoutes.map(({ method, path }) => `${method} ${path}`)).toEqual([]);
  });
});

describe.each(recordings)('replaying the traffic of $path', (recording) => {
  const { forumId, moderatorUserId, acceptedCommands, httpCalls } = recording;
  const memberCalls = httpCalls.filter((call) => call.isOk && memberRoutes.some((route) => isCallTo(route, call)));

  async function replayCall({ url, init }, token) {
    const headers = new Headers(init.headers);
    headers.set('authorization', `Bearer ${token}`);
    return (await fetch(url, { method: init.method, body: init.body, headers })).text();
  }

  /** Returns the frames that the server sent back. */
  async function replayCommands(claimedForumId, token) {
    const { sendCommand, receivedFrames } = await openRawSocket(server.url, { forumId: claimedForumId, token });
    for (const command of acceptedCommands) await sendCommand(command);
    return receivedFrames;
  }

  describe.each(Object.entries(outsiderFactories))('as %s', (_, createOutsider) => {
    test('reads none of the responses that members got', async () => {
      const { token } = await createOutsider(forumId);
      const leakedUrls = [];
      for (const call of memberCalls.filter(({ init }) => (init.method ?? 'GET') === 'GET')) {
        if ((await replayCall(call, token)) === call.responseText) leakedUrls.push(call.url);
      }

      expect(leakedUrls).toEqual([]);
    });

    test('neither receives nor changes a row of the forum', async () => {
      const { token, claimedForumIds } = await createOutsider(forumId);
      const expectedDump = await dumpDatabase(server.db, forumId);
      for (const call of memberCalls) await replayCall(call, token);
      const frames = await Promise.all(claimedForumIds.map((claimedForumId) => replayCommands(claimedForumId, token)));

      expect(JSON.stringify(frames)).not.toContain(moderatorUserId);
      expect(await dumpDatabase(server.db, forumId)).toBe(expectedDump);
    });
  });
});
