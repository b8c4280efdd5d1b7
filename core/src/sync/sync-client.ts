import { parseArgs } from './args';
import { createClosableStorage } from './closable-storage';
import { ConnectionRequiredError, RefusalError } from './errors';
import { generateId } from './ids';
import type { Receipt } from './protocol';
import type { OutboxEntry } from './replica/outbox';
import { createQueries } from './replica/queries';
import type { SyncClient, SyncClientOptions, SyncStatus } from './sync-client-types';
import { SyncTab, type LocalEvent } from './sync-tab';

/** How long a command that cannot be queued waits for a dropped connection to return. */
const RECONNECT_TIMEOUT_MS = 3000;

/** Resolves at the first event for which `isDone` holds. Rejects if the tab stops first. */
function waitForEvent(tab: SyncTab, isDone: (event: LocalEvent) => boolean): Promise<void> {
  return new Promise((resolve, reject) => {
    if (tab.isStopped) return reject(new ConnectionRequiredError());
    const unsubscribe = tab.subscribe((event) => {
      if (event.type === 'stopped') reject(new ConnectionRequiredError());
      else if (isDone(event)) resolve();
      else return;
      unsubscribe();
    });
  });
}

async function waitForStatus(tab: SyncTab, isDone: (status: SyncStatus) => boolean): Promise<void> {
  if (!isDone(tab.status.getState())) await waitForEvent(tab, () => isDone(tab.status.getState()));
}

/** Enqueues `entry` and resolves to its receipt, or to `undefined` if the connection stays down. */
function sendAndWait(tab: SyncTab, entry: OutboxEntry): Promise<Receipt | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  return new Promise<Receipt | undefined>((resolve, reject) => {
    unsubscribe = tab.subscribe((event) => {
      if (event.type === 'stopped') reject(new ConnectionRequiredError());
      if (event.type === 'receipt' && event.receipt.commandId === entry.stored.id) resolve(event.receipt);
      if (tab.status.getState().connection === 'online') {
        clearTimeout(timer);
        timer = undefined;
      } else {
        timer ??= setTimeout(() => resolve(undefined), RECONNECT_TIMEOUT_MS);
      }
    });
    tab.replica.enqueue(entry).catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe?.();
  });
}

/** A command that cannot be queued also passes through the outbox, so that it follows the commands before it. */
async function executeOnline(tab: SyncTab, entry: OutboxEntry): Promise<void> {
  await waitForStatus(tab, (status) => status.connection !== 'connecting');
  if (tab.isStopped || tab.status.getState().connection !== 'online') throw new ConnectionRequiredError();
  const receipt = await sendAndWait(tab, entry);
  if (!receipt) {
    await tab.replica.discardCommand(entry.stored.id);
    throw new ConnectionRequiredError();
  }
  if (receipt.refusal !== null) throw new RefusalError(receipt.refusal);
}

/** Opens a member's forum from the device's storage, and syncs it in the background. */
export async function openSyncClient(options: SyncClientOptions): Promise<SyncClient> {
  const { platform, registry, forumId, memberId } = options;
  const storage = createClosableStorage(options.storage);
  const tab = new SyncTab({ ...options, storage });
  await tab.start();

  return {
    ...createQueries(tab.replica),
    forumId,
    memberId,
    status: tab.status,
    generateId: () => generateId(platform.crypto),
    getServerTime: () => tab.clock.getTime(),
    dismissRefusedCommand: (commandId) => tab.replica.discardCommand(commandId),
    evictRows: (rows, dueTime) => tab.replica.evictRows(rows, dueTime),

    async execute(command, args) {
      const { name } = command;
      if (!registry.commands.has(name)) throw new Error(`Command "${name}" is not in the registry`);
      const call = { command, ...parseArgs(command, args, memberId) };
      const issuedAt = new Date(tab.clock.getTime()).toISOString();
      const entry = { stored: { id: generateId(platform.crypto), name, args, issuedAt }, call };
      await (command.offline === 'queue' ? tab.replica.enqueue(entry) : executeOnline(tab, entry));
    },

    subscribeToTable: (table, listener) =>
      tab.subscribe((event) => {
        if (event.type === 'published' && event.tables.has(table)) listener();
      }),

    async waitUntilSynced() {
      await waitForStatus(tab, (status) => status.connection === 'online' && status.pendingCount === 0);
      const flushId = generateId(platform.crypto);
      const flushed = waitForEvent(tab, (event) => event.type === 'flushed' && event.flushId === flushId);
      tab.emitEvent({ type: 'flush-requested', flushId });
      await flushed;
      await waitForStatus(tab, (status) => !status.isBackfilling);
    },

    async close() {
      await tab.stop();
      await storage.close();
    },
  };
}
