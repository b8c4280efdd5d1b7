import type { SyncClientOptions } from '../sync-client-types';

const OFFSET_KEY = 'sync/clock-offset';
/** Smaller changes are measurement noise, and would make a displayed timer jitter. */
const MIN_OFFSET_CHANGE_MS = 250;

/** Estimates the server's time. The offset is stored, so that the estimate survives a restart without a connection. */
export class ServerClock {
  private offset = 0;

  constructor(private readonly options: SyncClientOptions) {}

  async loadOffset(): Promise<void> {
    const [offset] = await this.options.storage.getMany([OFFSET_KEY]);
    if (typeof offset === 'number') this.offset = offset;
  }

  setOffset(offset: number): void {
    if (Math.abs(offset - this.offset) < MIN_OFFSET_CHANGE_MS) return;
    this.offset = offset;
    this.options.storage
      .writeBatch([[OFFSET_KEY, offset]])
      .catch((error: unknown) => this.options.platform.logError('Storing the clock offset failed', error));
  }

  getTime(): number {
    return this.options.platform.clock.now() + this.offset;
  }
}
