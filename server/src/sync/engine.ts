import { randomUUID } from 'node:crypto';
import { refuseUnless } from '@forum/core/sync/errors';
import { sql } from 'kysely';
import { auditServerAction } from './audit';
import { CommitWriter } from './commit-writer';
import { Connection } from './connection';
import type {
  CommitPlan,
  DeviceDisconnection,
  Planner,
  ServerCommitPlan,
  SyncEngine,
  SyncEngineOptions,
} from './engine-types';
import type { ChannelDependencies, ForumChannel } from './forum-channel';
import { ForumChannels } from './forum-channels';
import { ForumHistory } from './history';
import { mergePlans } from './plan-command';
import { ProcessBus } from './process-bus';

const POLL_INTERVAL_MS = 5000;
const LIVENESS_INTERVAL_MS = 60_000;

async function commitServerPlan<Plan extends ServerCommitPlan>(
  channel: ForumChannel,
  planner: Planner<Plan>,
  setUp?: CommitPlan['inTransaction'],
): Promise<Plan> {
  let plan!: Plan;
  await channel.commit({
    commitId: randomUUID(),
    actorId: null,
    async createPlan(context) {
      plan = await planner(context);
      if (plan.changes.length === 0 && !plan.audit && !plan.inTransaction) return undefined;
      const auditPlan = { changes: auditServerAction(plan, context.now) };
      return mergePlans([{ changes: [], inTransaction: setUp }, plan, auditPlan]);
    },
  });
  return plan;
}

export async function createSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { db, registry, logger } = options;
  const connections = new Set<Connection>();
  const disconnectAll = (): void => connections.forEach((connection) => connection.disconnect());
  const closeDeviceSockets = (disconnection: DeviceDisconnection): void =>
    connections.forEach((connection) => connection.handleDeviceDisconnection(disconnection));

  const bus: ProcessBus = new ProcessBus(db, logger, {
    onAnnouncement: (announcement) => channels.handleAnnouncement(announcement),
    onDisconnection: closeDeviceSockets,
    // A revocation may have been missed, so every device authenticates again.
    onResumed: disconnectAll,
  });
  const dependencies: ChannelDependencies = {
    ...options,
    history: new ForumHistory(db.pool, registry),
    writer: new CommitWriter(db),
    bus,
  };
  const channels = new ForumChannels(dependencies);
  await bus.listen();

  /** Finds revocations whose notification was lost, as when a process dies between its update and its NOTIFY. */
  async function pollDevices(): Promise<void> {
    const deviceIds = [...connections].flatMap(({ deviceId }) => deviceId ?? []);
    if (deviceIds.length > 0) (await options.findDisconnections(deviceIds)).forEach(closeDeviceSockets);
  }

  const pollTimer = setInterval(() => {
    pollDevices().catch((error: unknown) => logger.warn({ err: error }, 'Polling devices failed'));
    channels.pollHeads().catch((error: unknown) => logger.warn({ err: error }, 'Polling forum versions failed'));
  }, POLL_INTERVAL_MS);
  const livenessTimer = setInterval(() => {
    for (const connection of connections) connection.checkLiveness();
  }, LIVENESS_INTERVAL_MS);

  return {
    acceptSocket(socket) {
      const connection = new Connection(socket, channels, dependencies);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
    },

    commit: (forumId, planner) =>
      channels.runExclusive(forumId, async (channel) => {
        await channel.refresh();
        refuseUnless(channel.head, 'The forum is closed.');
        return commitServerPlan(channel, planner);
      }),

    createForum: (forumId, planner) =>
      channels.runExclusive(forumId, (channel) =>
        commitServerPlan(channel, planner, async (transaction) => {
          await sql`insert into forum_versions values (${forumId}, 0, ${forumId})`.execute(transaction);
        }),
      ),

    deleteForum: (forumId, authorize) =>
      channels.runExclusive(forumId, async (channel) => {
        await channel.refresh();
        await authorize(channel.read);
        const text = 'delete from forum_versions where forum_id = $1 and version = $2';
        const { rowCount } = await db.pool.query(text, [forumId, channel.head?.version]);
        refuseUnless(rowCount === 1, 'The forum changed just now. Try again.');
        for (const subscriber of channel.subscribers) subscriber.endAccess('membership-ended');
        await bus.announceChange(forumId).catch((error: unknown) => {
          logger.warn({ err: error }, 'NOTIFY failed; other processes will find the deletion by polling');
        });
      }),

    async disconnectDevice(deviceId, reason = 'device-revoked') {
      closeDeviceSockets({ deviceId, reason });
      await bus.announceDisconnection({ deviceId, reason });
    },

    getSocketCount: () => connections.size,

    async close() {
      clearInterval(pollTimer);
      clearInterval(livenessTimer);
      disconnectAll();
      await channels.waitUntilIdle();
      await bus.close();
    },
  };
}
