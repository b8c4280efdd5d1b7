import { PROTOCOL_VERSION, type AccessEndReason, type ChangesFrame, type Receipt, type ServerFrame } from '../protocol';
import { getSchemaHash } from '../replica/checkpoint';
import type { Replica } from '../replica/replica';
import type { SyncClientOptions, SyncStatus } from '../sync-client-types';
import { forums, type Forum } from '../system-tables';
import { CommandSender } from './command-sender';
import { ReconnectingSocket } from './reconnecting-socket';

export type LinkStatus = Pick<SyncStatus, 'connection' | 'hasStorageFailure'>;

interface LinkHandlers {
  onStatus: (status: Partial<LinkStatus>) => void;
  onClockOffset: (offset: number) => void;
  /** Called once the receipt and its rows are stored. */
  onReceipt: (receipt: Receipt) => void;
  onFlushed: (flushId: string) => void;
  onAccessEnded: (reason: AccessEndReason) => void;
}

/** The device's side of the sync protocol. Only the tab that holds the leader lock runs one. */
export class ServerLink {
  private readonly socket: ReconnectingSocket;
  /** Set from a 'ready' frame until the socket closes. */
  private sender: CommandSender | undefined;
  /** Frames are handled strictly in order, each after the previous one is stored. */
  private frameQueue: Promise<void> = Promise.resolve();
  /** Incremented to discard the queued frames, whose cursors would otherwise skip the rows of a failed one. */
  private queueGeneration = 0;
  private partialRows: ChangesFrame['rows'] = [];
  private waitingFlushIds: string[] = [];
  private activeFlush: { pingId: number; flushIds: string[] } | undefined;
  /** The ping that follows the latest 'ready' frame. */
  private readyPingId: number | undefined;
  private needsRebuild = false;

  constructor(
    private readonly options: SyncClientOptions,
    private readonly replica: Replica,
    private readonly handlers: LinkHandlers,
  ) {
    this.socket = new ReconnectingSocket(options.platform, {
      onOpen: () => this.enqueueTask(() => this.sendHello()),
      onFrame: (frame) => this.enqueueTask(() => this.handleFrame(frame)),
      onClose: () => {
        this.sender?.stop();
        this.enqueueTask(() => this.handleClose());
      },
      onClockOffset: handlers.onClockOffset,
    });
  }

  sendOutbox(): void {
    this.sender?.sendNext();
  }

  /** Calls `onFlushed` once everything that the server has committed by now is stored. Survives reconnections. */
  requestFlush(flushId: string): void {
    this.waitingFlushIds.push(flushId);
    this.sendFlush();
  }

  /** Resolves once the frame being stored, if any, is done. */
  close(): Promise<void> {
    this.queueGeneration += 1;
    this.sender?.stop();
    this.socket.close();
    return this.frameQueue;
  }

  private enqueueTask(task: () => Promise<void> | void): void {
    const { queueGeneration } = this;
    this.frameQueue = this.frameQueue.then(async () => {
      if (queueGeneration !== this.queueGeneration) return;
      try {
        await task();
      } catch (error) {
        if (queueGeneration !== this.queueGeneration) return;
        this.options.platform.logError('Storing a sync frame failed', error);
        this.queueGeneration += 1;
        this.handlers.onStatus({ hasStorageFailure: true });
        this.socket.reconnect();
      }
    });
  }

  private sendHello(): void {
    const { checkpoint, outbox, views } = this.replica;
    const isResumable = !this.needsRebuild && checkpoint?.schemaHash === getSchemaHash(this.options.registry);
    const forum = views.get(forums)?.[0] as Forum | undefined;
    this.socket.sendFrame({
      type: 'hello',
      protocolVersion: PROTOCOL_VERSION,
      token: this.options.getToken(),
      forumId: this.options.forumId,
      generation: isResumable ? checkpoint.generation : null,
      // Sent before a rebuild too: it reveals a restore, which often accompanies a change of version.
      cursor: checkpoint?.cursor ?? null,
      restoredAt: forum?.restoredAt,
      pendingCommandId: outbox.entries[0]?.stored.id ?? null,
    });
  }

  private async handleFrame(frame: ServerFrame): Promise<void> {
    switch (frame.type) {
      case 'partial-rows':
        this.partialRows.push(...frame.rows);
        return;
      case 'changes':
        return this.applyChanges({ ...frame, rows: [...this.partialRows.splice(0), ...frame.rows] });
      case 'backfill':
        await this.replica.applyBackfill(frame);
        return this.requestBackfill();
      case 'ready':
        return this.handleReady();
      case 'retry':
        if (frame.reason === 'outdated') this.handlers.onStatus({ connection: 'outdated' });
        return this.sender?.retryAfterBackoff();
      case 'pong':
        if (frame.id === this.readyPingId) return this.rebuildIfEvictedEarly(frame.serverTime);
        if (frame.id !== this.activeFlush?.pingId) return;
        this.activeFlush.flushIds.forEach(this.handlers.onFlushed);
        this.activeFlush = undefined;
        return this.sendFlush();
      case 'access-ended':
        void this.close();
        return this.handlers.onAccessEnded(frame.reason);
    }
  }

  private async applyChanges(frame: ChangesFrame): Promise<void> {
    await this.replica.applyChanges(frame);
    if (!frame.receipt) return;
    this.handlers.onReceipt(frame.receipt);
    if (this.sender) this.handlers.onStatus({ connection: 'online' });
    this.sender?.handleReceipt(frame.receipt);
  }

  /** A catch-up sends only rows that changed, so nothing but a rebuild brings evicted rows back. */
  private async rebuildIfEvictedEarly(serverTime: number): Promise<void> {
    const { queueGeneration } = this;
    const hasEvictedEarly = await this.replica.hasEvictedEarly(serverTime);
    const isClosed = queueGeneration !== this.queueGeneration;
    if (!hasEvictedEarly || isClosed) return;
    this.needsRebuild = true;
    this.queueGeneration += 1;
    this.socket.reconnect(0);
  }

  /** The server also sends 'ready' after a rebuild on an open socket, having dropped the requests in flight. */
  private handleReady(): void {
    this.resetSubscription();
    this.socket.resetBackoff();
    this.sender = new CommandSender(this.options, this.replica, {
      sendFrame: (frame) => this.socket.sendFrame(frame),
      onUnsendable: (receipt) =>
        this.enqueueTask(() => this.applyChanges({ type: 'changes', removals: [], rows: [], receipt })),
    });
    this.handlers.onStatus({ connection: 'online', hasStorageFailure: false });
    this.needsRebuild = false;
    this.readyPingId = this.socket.sendPing(false);
    this.sendOutbox();
    this.sendFlush();
    this.requestBackfill();
  }

  private handleClose(): void {
    this.resetSubscription();
    this.partialRows = [];
    this.handlers.onStatus({ connection: 'offline' });
  }

  private resetSubscription(): void {
    this.sender?.stop();
    this.sender = undefined;
    this.waitingFlushIds.push(...(this.activeFlush?.flushIds ?? []));
    this.activeFlush = undefined;
  }

  private sendFlush(): void {
    if (!this.sender || this.activeFlush || this.waitingFlushIds.length === 0) return;
    this.activeFlush = { pingId: this.socket.sendPing(true), flushIds: this.waitingFlushIds.splice(0) };
  }

  private requestBackfill(): void {
    const [bound] = Object.entries(this.replica.checkpoint?.backfillBounds ?? {});
    if (bound) this.socket.sendFrame({ type: 'backfill', table: bound[0], before: bound[1] });
  }
}
