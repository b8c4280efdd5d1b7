import { messageReactions, messages } from '@forum/core/features/chat/tables';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { auditEvents } from '@forum/core/sync/system-tables';
import { MODERATOR_AUDIENCE_ID } from '@forum/core/sync/table';
import { difference } from 'es-toolkit/array';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDeployment, type Deployment } from './deployment';
import { getMessageBody } from './workload';
import { createWriters } from './writer';

const WRITER_COUNT = 8;
const SERVER_SETTINGS = { DATABASE_TIMEOUT_SECONDS: '5' };

async function replaceOldestServer(deployment: Deployment, signal: NodeJS.Signals) {
  await deployment.listRunningServers()[0].stop(signal);
  await deployment.startServer(SERVER_SETTINGS);
}

const FAULTS: Record<string, (deployment: Deployment) => Promise<void> | void> = {
  'sockets are dropped': ({ loadBalancer }) => loadBalancer.dropConnections(),
  'sockets lose a reply': ({ loadBalancer }) => loadBalancer.dropConnectionsAtNextReply(),
  'sockets stall': ({ loadBalancer }) => loadBalancer.stallConnections(),
  async 'the database link is cut'({ databaseProxy }) {
    const expectedConnectionCount = databaseProxy.getConnectionCount() + 20;
    databaseProxy.setRefusing(true);
    databaseProxy.dropConnections();
    await expect.poll(databaseProxy.getConnectionCount).toBeGreaterThan(expectedConnectionCount);
    databaseProxy.setRefusing(false);
  },
  'the database link loses a reply': ({ databaseProxy }) => databaseProxy.dropConnectionsAtNextReply(),
  'a server process is killed': (deployment) => replaceOldestServer(deployment, 'SIGKILL'),
  'a server process is shut down': (deployment) => replaceOldestServer(deployment, 'SIGTERM'),
  'the database link stalls': ({ databaseProxy }) => databaseProxy.stallConnections(),
};

/** One phase per fault, one without a fault, and one in which the clients are killed. */
const PHASE_COUNT = Object.keys(FAULTS).length + 2;

/** Defines tests that run in order: the writers work through each fault, and then the outcome is checked. */
export function defineDurabilitySuite({
  serverCount,
  commandCount,
}: {
  serverCount: number;
  commandCount: number;
}): void {
  const commandsPerPhase = commandCount / PHASE_COUNT;
  const batchSize = commandsPerPhase / WRITER_COUNT;
  let deployment: Deployment;
  let writers;

  const queryRows = async (text: string, values = []) => (await deployment.db.pool.query(text, values)).rows;
  const readForumVersion = async () => (await queryRows('select version from forum_versions'))[0].version;

  beforeAll(async () => {
    deployment = await createDeployment();
    await Promise.all(Array.from({ length: serverCount }, () => deployment.startServer(SERVER_SETTINGS)));
    writers = await createWriters(deployment, WRITER_COUNT);
    await Promise.all(writers.map((writer) => writer.writeCommands(batchSize)));
  });
  afterAll(() => deployment.close());

  test.each(Object.entries(FAULTS))('writing resumes after %s', async (_description, injectFault) => {
    const startVersion = await readForumVersion();
    const writing = Promise.all(writers.map((writer) => writer.writeCommands(batchSize)));
    await expect.poll(readForumVersion).toBeGreaterThan(startVersion + commandsPerPhase / 10);

    await injectFault(deployment);
    await writing;

    expect(await readForumVersion()).toBe(startVersion + commandsPerPhase);
  });

  test('writing resumes after each client is killed in a storage write', async () => {
    await Promise.all(
      writers.map((writer, index) =>
        writer.writeCommandsWithCrash(batchSize, {
          // A phase's first write stores a command. Later ones also store receipts and other members' rows.
          remainingWriteCount: Math.floor(index / 2) * 10,
          isWriteStored: index % 2 === 0,
        }),
      ),
    );

    expect(writers.flatMap((writer) => writer.listAcknowledged())).toHaveLength(commandCount);
  });

  describe('after all faults', () => {
    let replicas;
    beforeAll(async () => {
      replicas = await Promise.all(writers.map((writer) => writer.openReplica()));
    });

    test('every acknowledged command was applied exactly once, in order', async () => {
      for (const { memberId, listAttempted, listAcknowledged } of writers) {
        const events = await queryRows(
          `select action || ' ' || target_id as line from audit_events
           where actor_id = $1 and action similar to '(message|parking_item).%' order by sequence`,
          [memberId],
        );
        // A command whose `execute` was interrupted may or may not have been stored.
        const interruptedLines = difference(listAttempted(), listAcknowledged());
        const appliedLines = events.map(({ line }) => line);

        expect(difference(appliedLines, interruptedLines)).toEqual(listAcknowledged());
        expect(new Set(appliedLines).size).toBe(appliedLines.length);
      }
    });

    test('no command was refused', () => {
      expect(replicas.flatMap((sync) => sync.status.getState().refusedCommands)).toEqual([]);
    });

    test.each([messages, messageReactions, parkingItems, auditEvents])(
      'every replica of $name equals the database',
      async (table) => {
        for (const [index, sync] of replicas.entries()) {
          const audienceIds = index === 0 ? [sync.memberId, MODERATOR_AUDIENCE_ID] : [sync.memberId];
          const expectedRows = await queryRows(
            `select id, version from ${table.name} where audience is null or audience && $1 order by sequence`,
            [audienceIds],
          );

          expect((await sync.listRows(table)).map(({ id, version }) => ({ id, version }))).toEqual(expectedRows);
        }
      },
    );

    test('every replica shows the latest text of each message', async () => {
      const rows = (await Promise.all(replicas.map((sync) => sync.listRows(messages)))).flat();

      expect(rows.filter(({ id, body, editedAt }) => body !== getMessageBody(id, editedAt !== null))).toEqual([]);
    });

    test('no server process has crashed', () => {
      expect(deployment.listRunningServers()).toHaveLength(serverCount);
    });
  });
}
