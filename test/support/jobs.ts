import type { Database } from '@forum/server/db/database';
import { vi } from 'vitest';

/** Queues one run of a periodic job, once a job worker has created its schema. */
export async function addJob(db: Database, name: string): Promise<void> {
  await vi.waitFor(() => db.pool.query('select graphile_worker.add_job($1)', [name]), {
    timeout: 50_000,
    interval: 200,
  });
}
