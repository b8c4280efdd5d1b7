import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { openDatabase } from '../db/database';
import type { ServerContext } from '../server-context';
import type { PeriodicJob } from './periodic-job';

const RESTART_DELAY_MS = 2000;

export interface JobWorker {
  /** Waits for the running jobs. */
  stop: () => Promise<void>;
}

interface JobSource {
  context: ServerContext;
  jobs: readonly PeriodicJob[];
}

/** The error is not rethrown: graphile-worker would store its message, and the next scheduled run is the retry. */
async function runJob(job: PeriodicJob, context: ServerContext): Promise<void> {
  try {
    await job.run(context);
  } catch (error) {
    context.logger.error({ err: error, job: job.name }, 'Job failed');
  }
}

function startRunner({ context, jobs }: JobSource, pgPool: Pool): Promise<Runner> {
  return run({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a failure to record the end of a job is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level: string, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => runJob(job, context)])),
    parsedCronItems: parseCronItems(jobs.map(({ name, schedule }) => ({ task: name, match: schedule }))),
  });
}

/** Runs each job on its schedule, in only one of the processes that share the database. */
export function startJobWorker(source: JobSource): JobWorker {
  const { context } = source;
  // The runner keeps one connection checked out, which the timeout of the server's own pool would close.
  const queueDb = openDatabase(context.db.url);
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped(): Promise<void> {
    const runner = await startRunner(source, queueDb.pool);
    const stopRunner = (): void => void runner.stop().catch(logFailure);
    if (signal.aborted) stopRunner();
    signal.addEventListener('abort', stopRunner);
    await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
  }

  function logFailure(error: unknown): void {
    context.logger.error({ err: error }, 'Job runner failed');
  }

  /** A runner stops for good if the database is unreachable at the moment when a job ends. */
  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await runUntilStopped().catch(logFailure);
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
    await queueDb.close();
  }

  const supervision = superviseRunner();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
