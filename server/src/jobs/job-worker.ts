import { Logger, parseCronItems, run } from 'graphile-worker';
import type { ServerContext } from '../server-context';
import type { PeriodicJob } from './periodic-job';

export interface JobWorker {
  /** Waits for the running jobs. */
  stop: () => Promise<void>;
}

/** The error is not rethrown: graphile-worker would store its message, and the next scheduled run is the retry. */
async function runJob(job: PeriodicJob, context: ServerContext): Promise<void> {
  try {
    await job.run(context);
  } catch (error) {
    context.logger.error({ err: error, job: job.name }, 'Job failed');
  }
}

/** Runs each job on its schedule, in only one of the processes that share the database. */
export async function startJobWorker(server: {
  context: ServerContext;
  jobs: readonly PeriodicJob[];
}): Promise<JobWorker> {
  const { context, jobs } = server;
  const runner = await run({
    pgPool: context.db.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(
      () => (level: string, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => runJob(job, context)])),
    parsedCronItems: parseCronItems(jobs.map(({ name, schedule }) => ({ task: name, match: schedule }))),
  });
  return { stop: () => runner.stop() };
}
