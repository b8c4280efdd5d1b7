import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit/array';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CONNECTION_OPTIONS, type Database } from '../db/database';
import type { DeviceDisconnection } from './engine-types';

const CHANNEL = 'forum_sync';
const ANNOUNCE_DELAY_MS = 10;
const RECONNECT_DELAY_MS = 500;
/** A NOTIFY payload holds under 8,000 bytes. */
const FORUM_IDS_PER_NOTIFICATION = 150;

interface BusMessage {
  forumIds?: string[];
  disconnection?: DeviceDisconnection;
}

interface BusHandlers {
  onMessage: (message: BusMessage) => void;
  /** Called when listening resumes after an interruption, during which messages were lost. */
  onResumed: () => void;
}

/** Wakes the other server processes through LISTEN/NOTIFY, after the commit: NOTIFY inside it serializes writers. */
export class ProcessBus {
  private readonly processId = randomUUID();
  private readonly changedForumIds = new Set<string>();
  private listener: pg.Client | undefined;
  private announceTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly db: Database,
    private readonly logger: FastifyBaseLogger,
    private readonly handlers: BusHandlers,
  ) {}

  async listen(): Promise<void> {
    const listener = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: this.db.url });
    this.listener = listener;
    listener.on('error', (error) => this.logger.warn({ err: error }, 'LISTEN connection failed'));
    listener.once('end', () => this.scheduleReconnect());
    listener.on('notification', ({ payload = '{}' }) => {
      const { processId, ...message } = JSON.parse(payload) as BusMessage & { processId: string };
      if (processId !== this.processId) this.handlers.onMessage(message);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  announceChange(forumId: string): void {
    this.changedForumIds.add(forumId);
    this.announceTimer ??= setTimeout(() => void this.flushChanges(), ANNOUNCE_DELAY_MS);
  }

  async publishMessage(message: BusMessage): Promise<void> {
    const payload = JSON.stringify({ processId: this.processId, ...message });
    await this.db.pool.query('select pg_notify($1, $2)', [CHANNEL, payload]);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.flushChanges();
    await this.listener?.end();
  }

  private async flushChanges(): Promise<void> {
    clearTimeout(this.announceTimer);
    this.announceTimer = undefined;
    const batches = chunk([...this.changedForumIds], FORUM_IDS_PER_NOTIFICATION);
    this.changedForumIds.clear();
    try {
      for (const forumIds of batches) await this.publishMessage({ forumIds });
    } catch (error) {
      this.logger.warn({ err: error }, 'NOTIFY failed; other processes will find the commits by polling');
    }
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt ends its client, which schedules the next one.
      this.listen().then(this.handlers.onResumed, () => this.listener?.end());
    }, RECONNECT_DELAY_MS);
  }
}
