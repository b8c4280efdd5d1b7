import type { FastifyBaseLogger } from 'fastify';

/** The jobs that run in this process. There is no queue, because a waiting job would hold its inputs in memory. */
export interface JobPool {
  /** Returns `false` if the pool is full. A job whose `id` is already running is not started again. */
  startJob: (id: string, run: (controller: AbortController) => Promise<void>) => boolean;
  /** Aborts the running jobs, and waits until they have ended. */
  close: () => Promise<void>;
}

export function createJobPool(maxJobCount: number, logger: FastifyBaseLogger): JobPool {
  const jobsById = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  return {
    startJob(id, run) {
      if (jobsById.has(id)) return true;
      if (jobsById.size >= maxJobCount) return false;
      const controller = new AbortController();
      const completion = run(controller)
        .catch((error: unknown) => logger.error({ err: error }, 'AI job failed'))
        .finally(() => jobsById.delete(id));
      jobsById.set(id, { controller, completion });
      return true;
    },
    async close() {
      const jobs = [...jobsById.values()];
      for (const { controller } of jobs) controller.abort();
      await Promise.all(jobs.map(({ completion }) => completion));
    },
  };
}
