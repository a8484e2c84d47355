import { setTimeout as delay } from 'node:timers/promises';

import type PgBoss from 'pg-boss';

import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';

const POLLING_INTERVAL_MS = 1000;
const MAX_CONCURRENT_JOBS = 50;

/** Never rejects. A job whose outcome cannot be recorded expires, and then runs again. */
async function runJob(
  boss: PgBoss,
  job: Job,
  { id, data }: PgBoss.Job<unknown>,
  dependencies: Dependencies,
): Promise<void> {
  const { logger } = dependencies;
  try {
    await job.handle(job.data.parse(data), dependencies);
    await boss.complete(job.name, id);
  } catch (error) {
    logger.error({ error, jobName: job.name }, 'Job failed');
    await boss.fail(job.name, id).catch(() => undefined);
  }
}

/**
 * Runs due jobs until `signal` aborts, then waits for those in progress. pg-boss's own `work` is
 * unsuitable: it leaves an unhandled rejection, which ends the process, if PostgreSQL goes down as
 * a job finishes, and one slow job, such as an EOC that hangs, would delay every department's.
 */
export async function runWorker(
  boss: PgBoss,
  job: Job,
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const runs = new Set<Promise<void>>();
  while (!signal.aborted) {
    const batchSize = MAX_CONCURRENT_JOBS - runs.size;
    // `fetch` returns an empty list while the database is unreachable.
    const dueJobs = batchSize > 0 ? await boss.fetch(job.name, { batchSize }) : [];
    for (const dueJob of dueJobs) {
      const run = runJob(boss, job, dueJob, dependencies).finally(() => runs.delete(run));
      runs.add(run);
    }
    await delay(POLLING_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
  await Promise.all(runs);
}
