import type { ServerContext } from '../server-context';

export interface PeriodicJob {
  /** Letters, digits and hyphens. */
  name: string;
  /** A five-field cron expression, in UTC. */
  schedule: string;
  /** Idempotent, and catches up on missed runs. It reads the time from `context.clock`. */
  run: (context: ServerContext) => Promise<void>;
}
