import { getAudienceIds } from '@forum/core/sync/guards';
import {
  PROTOCOL_VERSION,
  type AccessEndReason,
  type ClientFrame,
  type CommandFrame,
  type HelloFrame,
  type Receipt,
} from '@forum/core/sync/protocol';
import type { WebSocket } from 'ws';
import { encodeFrames, encodeLiveFrames, type Delta } from './delta';
import type { CommandOutcome, DeviceDisconnection } from './engine-types';
import { executeCommand } from './execute-command';
import type { ChannelDependencies, ForumChannel, Subscriber } from './forum-channel';
import type { ForumChannels } from './forum-channels';
import { FrameSocket } from './frame-socket';
import { BACKFILL_PAGE_SIZE } from './history';
import { RetryError } from './plan-command';
import { advanceViewer, getGeneration, readCatchUp, type Viewer } from './subscription';

const HELLO_TIMEOUT_MS = 10_000;

type SubscriptionRequest = Pick<HelloFrame, 'forumId' | 'cursor' | 'generation' | 'restoredAt' | 'pendingCommandId'>;

/** The server's side of one device's socket. */
export class Connection implements Subscriber {
  private readonly socket: FrameSocket;
  private readonly helloTimer: NodeJS.Timeout;
  private forumId: string | undefined;
  private identity: { userId: string; deviceId: string } | undefined;
  /** Set only while the device may receive rows and send commands. */
  private viewer: Viewer | undefined;

  constructor(
    webSocket: WebSocket,
    private readonly channels: ForumChannels,
    private readonly dependencies: ChannelDependencies,
  ) {
    this.socket = new FrameSocket(webSocket, (frame) => this.handleFrame(frame).catch(this.handleFailure));
    this.helloTimer = setTimeout(() => this.socket.reject('No hello frame'), HELLO_TIMEOUT_MS);
    webSocket.on('close', () => {
      clearTimeout(this.helloTimer);
      if (this.forumId) void channels.runExclusive(this.forumId, (channel) => channel.subscribers.delete(this));
    });
  }

  /** `undefined` until the socket is authenticated. */
  get deviceId(): string | undefined {
    return this.identity?.deviceId;
  }

  deliverDelta(delta: Delta, receipt?: Receipt): void {
    if (!this.viewer) return;
    const viewer = advanceViewer(this.viewer, delta);
    if (!viewer.actor.active) {
      if (receipt) this.sendReceipt(receipt);
      this.endAccess('membership-ended');
    } else if (viewer !== this.viewer && getGeneration(viewer) !== getGeneration(this.viewer)) {
      this.viewer = undefined;
      const pendingCommandId = receipt?.commandId ?? null;
      const request = { forumId: viewer.forum.id, cursor: null, generation: null, pendingCommandId };
      this.subscribe(request).catch(this.handleFailure);
    } else {
      this.viewer = viewer;
      this.socket.sendEncodedFrames(encodeLiveFrames(delta, getAudienceIds(viewer), receipt));
    }
  }

  endAccess(reason: AccessEndReason): void {
    this.viewer = undefined;
    this.socket.sendFrame({ type: 'access-ended', reason });
    this.socket.close();
  }

  disconnect(): void {
    this.viewer = undefined;
    this.socket.terminate();
  }

  handleDeviceDisconnection({ deviceId, reason }: DeviceDisconnection): void {
    if (this.identity?.deviceId === deviceId) this.endAccess(reason);
    // An authentication in progress may have read the device before it was revoked.
    else if (this.forumId && !this.identity && this.socket.isOpen) this.disconnect();
  }

  checkLiveness(): void {
    this.socket.checkLiveness();
  }

  private readonly handleFailure = (error: unknown): void => {
    this.dependencies.logger.error({ err: error, forumId: this.forumId }, 'Sync connection failed');
    this.disconnect();
  };

  private async handleFrame(frame: ClientFrame): Promise<void> {
    if (frame.type === 'hello') return this.handleHello(frame);
    if (frame.type === 'ping' && !frame.flush) return this.sendPong(frame.id);
    if (!this.forumId || !this.identity) return this.socket.reject('Not authenticated');

    await this.channels.runExclusive(this.forumId, async (channel) => {
      // While it resubscribes, a connection drops requests. The device repeats them after the next 'ready' frame.
      if (!this.viewer) return;
      if (frame.type === 'command') return this.handleCommand(channel, this.viewer, frame);
      if (frame.type === 'backfill') return this.sendBackfillPage(this.viewer, frame.table, frame.before);
      await channel.refresh();
      if (this.viewer) this.sendPong(frame.id);
    });
  }

  private async handleHello(hello: HelloFrame): Promise<void> {
    if (this.forumId) return this.socket.reject('Repeated hello frame');
    clearTimeout(this.helloTimer);
    if (hello.protocolVersion !== PROTOCOL_VERSION) {
      // The socket stays open, so that the device reports an outdated app and not a lost connection.
      return this.socket.sendFrame({ type: 'retry', reason: 'outdated' });
    }
    this.forumId = hello.forumId;
    const authentication = await this.dependencies.authenticate(hello.token);
    if ('failure' in authentication) return this.endAccess(authentication.failure);
    this.identity = authentication;
    this.socket.allowLargeFrames();
    await this.subscribe(hello);
  }

  private subscribe(request: SubscriptionRequest): Promise<void> {
    const { history } = this.dependencies;
    const { forumId, pendingCommandId } = request;
    return this.channels.runExclusive(forumId, async (channel) => {
      if (!this.identity || !this.socket.isOpen) return;
      const catchUp = await readCatchUp(history, channel, this.identity.userId, request);
      if (!catchUp) return this.endAccess('membership-ended');

      const { viewer, delta, isRebuild } = catchUp;
      const receipt = pendingCommandId
        ? await history.findReceipt(forumId, viewer.actor.id, pendingCommandId, delta.cursor.version)
        : undefined;
      if (!this.socket.isOpen) return;
      const generation = isRebuild ? getGeneration(viewer) : undefined;
      this.viewer = viewer;
      channel.subscribers.add(this);
      this.socket.sendEncodedFrames(encodeFrames(delta, getAudienceIds(viewer), { generation, receipt }));
      this.socket.sendFrame({ type: 'ready' });
      // If another process committed during the read, its announcements would take this device back to older rows.
      if (delta.cursor.version !== channel.head?.version) await channel.refresh();
    });
  }

  private async handleCommand(channel: ForumChannel, { actor }: Viewer, frame: CommandFrame): Promise<void> {
    const startTime = performance.now();
    let outcome: CommandOutcome = 'receipt';
    try {
      const receipt = await executeCommand(this.dependencies, channel, { sender: this, actorId: actor.id }, frame);
      if (receipt && this.viewer) this.sendReceipt(receipt);
    } catch (error) {
      if (!(error instanceof RetryError)) this.dependencies.logger.error({ err: error }, 'Command failed');
      outcome = error instanceof RetryError ? error.reason : 'unavailable';
      this.socket.sendFrame({ type: 'retry', reason: outcome });
    }
    this.dependencies.observeCommand?.(outcome, performance.now() - startTime);
  }

  /** Runs in the forum's queue, so a page is never older than a change sent before it. */
  private async sendBackfillPage(viewer: Viewer, tableName: string, before: number): Promise<void> {
    const { history, registry } = this.dependencies;
    const table = registry.tables.get(tableName);
    const rows =
      table?.loading === 'paged' ? await history.readPage(viewer.forum.id, table, getAudienceIds(viewer), before) : [];
    this.socket.sendFrame({ type: 'backfill', table: tableName, rows, isLast: rows.length < BACKFILL_PAGE_SIZE });
  }

  private sendReceipt(receipt: Receipt): void {
    this.socket.sendFrame({ type: 'changes', removals: [], rows: [], receipt });
  }

  private sendPong(id: number): void {
    this.socket.sendFrame({ type: 'pong', id, serverTime: this.dependencies.clock.now() });
  }
}
