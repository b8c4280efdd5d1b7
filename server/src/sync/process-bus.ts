import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CONNECTION_OPTIONS, type Database } from '../db/database';
import { batchAnnouncements, type Announcement } from './announcement';
import type { DeviceDisconnection } from './engine-types';

const CHANNEL = 'forum_sync';
const RECONNECT_DELAY_MS = 500;

interface BusMessage {
  announcements?: Announcement[];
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
  private readonly queuedAnnouncements: string[] = [];
  private listener: pg.Client | undefined;
  private activeFlush: Promise<void> | undefined;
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
    listener.on('notification', ({ payload = '' }) => {
      if (payload.startsWith(this.processId)) return;
      this.handlers.onMessage(JSON.parse(payload.slice(this.processId.length)) as BusMessage);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  /** `announcement` comes from `encodeAnnouncement`. */
  announceChange(announcement: string): void {
    this.queuedAnnouncements.push(announcement);
    this.activeFlush ??= this.flushAnnouncements();
  }

  publishMessage(message: BusMessage): Promise<void> {
    return this.sendNotifications([JSON.stringify(message)]);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.activeFlush;
    await this.listener?.end();
  }

  /** A payload is the sender's `processId`, then a `BusMessage` as JSON, which never contains a line break. */
  private async sendNotifications(messages: readonly string[]): Promise<void> {
    const text = `select pg_notify('${CHANNEL}', $1 || message) from unnest(string_to_array($2, chr(10))) message`;
    await this.db.pool.query({ name: 'notify', text, values: [this.processId, messages.join('\n')] });
  }

  /** Runs one statement at a time, which keeps the announcements in order and batches them under load. */
  private async flushAnnouncements(): Promise<void> {
    await setImmediate();
    while (this.queuedAnnouncements.length > 0) {
      const batches = batchAnnouncements(this.queuedAnnouncements.splice(0));
      try {
        await this.sendNotifications(batches.map((batch) => `{"announcements":[${batch.join()}]}`));
      } catch (error) {
        this.logger.warn({ err: error }, 'NOTIFY failed; other processes will find the commits by polling');
      }
    }
    this.activeFlush = undefined;
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt ends its client, which schedules the next one.
      this.listen().then(this.handlers.onResumed, () => this.listener?.end());
    }, RECONNECT_DELAY_MS);
  }
}
