import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CONNECTION_OPTIONS, type Database } from '../db/database';
import { encodeAnnouncement, parseAnnouncement, type Announcement } from './announcement';
import type { DeviceDisconnection } from './engine-types';

export const ANNOUNCEMENT_CHANNEL = 'forum_announcements';
const DISCONNECTION_CHANNEL = 'device_disconnections';
const RECONNECT_DELAY_MS = 500;

interface BusHandlers {
  onAnnouncement: (announcement: Announcement) => void;
  onDisconnection: (disconnection: DeviceDisconnection) => void;
  /** Called when listening resumes after an interruption, during which messages were lost. */
  onResumed: () => void;
}

/** Wakes the other server processes through LISTEN/NOTIFY. */
export class ProcessBus {
  private readonly processId = randomUUID();
  private listener: pg.Client | undefined;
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
    listener.on('notification', (notification) => this.handleNotification(notification));
    await listener.connect();
    await listener.query(`listen ${ANNOUNCEMENT_CHANNEL}; listen ${DISCONNECTION_CHANNEL}`);
  }

  /** Returns the NOTIFY payload for `text`. It starts with this process's id, so that the process ignores it. */
  createPayload(text: string): string {
    return this.processId + text;
  }

  /** For a change that is not a commit. A commit's own statement sends its announcement. */
  announceChange(forumId: string): Promise<void> {
    return this.sendNotification(ANNOUNCEMENT_CHANNEL, encodeAnnouncement(forumId));
  }

  announceDisconnection(disconnection: DeviceDisconnection): Promise<void> {
    return this.sendNotification(DISCONNECTION_CHANNEL, JSON.stringify(disconnection));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.listener?.end();
  }

  private async sendNotification(channel: string, text: string): Promise<void> {
    await this.db.pool.query('select pg_notify($1, $2)', [channel, this.createPayload(text)]);
  }

  private handleNotification({ channel, payload = '' }: pg.Notification): void {
    if (payload.startsWith(this.processId)) return;
    const text = payload.slice(this.processId.length);
    if (channel === ANNOUNCEMENT_CHANNEL) this.handlers.onAnnouncement(parseAnnouncement(text));
    else this.handlers.onDisconnection(JSON.parse(text) as DeviceDisconnection);
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt ends its client, which schedules the next one.
      this.listen().then(this.handlers.onResumed, () => this.listener?.end());
    }, RECONNECT_DELAY_MS);
  }
}
