import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../platform';
import { ServerClock } from './link/server-clock';
import { ServerLink, type LinkStatus } from './link/server-link';
import type { AccessEndReason, Receipt } from './protocol';
import { Replica } from './replica/replica';
import type { ChangedSegments } from './replica/segment-store';
import type { SyncClientOptions, SyncStatus } from './sync-client-types';
import type { AnyTable } from './table';

const CHANNEL = 'sync';

export type TabEvent =
  | { type: 'stored'; segments: ChangedSegments }
  | { type: 'status-requested' }
  | { type: 'status'; status: Partial<LinkStatus> }
  | { type: 'clock-offset'; offset: number }
  | { type: 'receipt'; receipt: Receipt }
  | { type: 'flush-requested' | 'flushed'; flushId: string };

/** Events of this tab alone, besides the ones that tabs share. */
export type LocalEvent = TabEvent | { type: 'published'; tables: ReadonlySet<AnyTable> } | { type: 'stopped' };

/** One tab's share of syncing. Every tab reads and enqueues; the holder of the leader lock also runs the socket. */
export class SyncTab {
  readonly replica: Replica;
  readonly clock: ServerClock;
  readonly status = createStore<SyncStatus>(() => ({
    connection: 'connecting',
    hasSnapshot: false,
    isBackfilling: false,
    hasStorageFailure: false,
    pendingCount: 0,
    refusedCommands: [],
  }));

  private readonly listeners = new Set<(event: LocalEvent) => void>();
  private readonly stopController = new AbortController();
  private link: ServerLink | undefined;
  private remoteEvents: Promise<void> = Promise.resolve();
  private hasFollowedLeader = false;

  constructor(private readonly options: SyncClientOptions) {
    this.clock = new ServerClock(options);
    this.replica = new Replica(options, {
      onPublished: (tables) => this.handlePublished(tables),
      onStored: (segments) => options.platform.tabs.broadcast(CHANNEL, { type: 'stored', segments }),
    });
  }

  get isStopped(): boolean {
    return this.stopController.signal.aborted;
  }

  async start(): Promise<void> {
    const { tabs } = this.options.platform;
    const { signal } = this.stopController;
    const initialLoad = Promise.all([this.replica.reload('all'), this.clock.loadOffset()]);
    const unsubscribe = tabs.subscribe(CHANNEL, (event) => {
      this.remoteEvents = this.remoteEvents
        .then(() => this.handleRemoteEvent(event as TabEvent))
        .catch((error: unknown) => this.logError('Reloading after a write by another tab failed', error));
    });
    signal.addEventListener('abort', unsubscribe);
    await initialLoad;

    tabs.broadcast(CHANNEL, { type: 'status-requested' });
    tabs
      .runExclusive('sync-leader', () => this.runAsLeader(), signal)
      .catch((error: unknown) => this.logError('Starting the sync connection failed', error));
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    this.notifyListeners({ type: 'stopped' });
    await this.link?.close();
  }

  subscribe(listener: (event: LocalEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Delivers `event` to every tab, this one included. */
  emitEvent(event: TabEvent): void {
    this.options.platform.tabs.broadcast(CHANNEL, event);
    this.handleEvent(event);
  }

  private async runAsLeader(): Promise<void> {
    const stopped = new Promise((resolve) => this.stopController.signal.addEventListener('abort', resolve));
    // The previous leader may have ended between a write and its broadcast.
    if (this.hasFollowedLeader || (await this.replica.isBehindStorage())) await this.replica.reload('all');
    if (this.isStopped) return;

    this.link = new ServerLink(this.options, this.replica, {
      onStatus: (status) => this.emitEvent({ type: 'status', status }),
      onClockOffset: (offset) => this.emitEvent({ type: 'clock-offset', offset }),
      onReceipt: (receipt) => this.emitEvent({ type: 'receipt', receipt }),
      onFlushed: (flushId) => this.emitEvent({ type: 'flushed', flushId }),
      onAccessEnded: (reason) => this.handleAccessEnded(reason),
    });
    await stopped;
    await this.link.close();
  }

  private handleAccessEnded(reason: AccessEndReason): void {
    this.updateStatus({ connection: 'offline' });
    void this.stop();
    this.options.onAccessEnded(reason);
  }

  private async handleRemoteEvent(event: TabEvent): Promise<void> {
    if (this.isStopped) return;
    if (event.type !== 'stored') return this.handleEvent(event);
    this.hasFollowedLeader = true;
    await this.replica.reload(event.segments);
  }

  private handleEvent(event: TabEvent): void {
    if (event.type === 'status') this.updateStatus(event.status);
    if (event.type === 'clock-offset') this.clock.setOffset(event.offset);
    if (event.type === 'flush-requested') this.link?.requestFlush(event.flushId);
    if (event.type === 'status-requested' && this.link) {
      const { connection, hasStorageFailure } = this.status.getState();
      this.emitEvent({ type: 'status', status: { connection, hasStorageFailure } });
    }
    this.notifyListeners(event);
  }

  private handlePublished(tables: ReadonlySet<AnyTable>): void {
    const { checkpoint, outbox } = this.replica;
    this.updateStatus({
      hasSnapshot: checkpoint !== undefined,
      isBackfilling: Object.keys(checkpoint?.backfillBounds ?? {}).length > 0,
      pendingCount: outbox.entries.length,
      refusedCommands: outbox.refusedCommands,
    });
    this.link?.sendOutbox();
    this.notifyListeners({ type: 'published', tables });
  }

  /** Leaves the state's identity alone if nothing changed, so that screens do not render on every frame. */
  private updateStatus(changes: Partial<SyncStatus>): void {
    const status = this.status.getState();
    const names = Object.keys(changes) as (keyof SyncStatus)[];
    if (names.some((name) => changes[name] !== status[name])) this.status.setState(changes);
  }

  private notifyListeners(event: LocalEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }

  private logError(message: string, error: unknown): void {
    if (!this.isStopped) this.options.platform.logError(message, error);
  }
}
