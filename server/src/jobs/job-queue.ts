import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database, Transaction } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';
import { runWorker } from './job-worker.js';

const MAINTENANCE_INTERVAL_SECONDS = 30;
/** A job whose process died is retried after `expireInSeconds`. */
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 1, retryBackoff: true, expireInSeconds: 30 };

export interface JobQueue {
  /** Queues `job` to run at `runAt`, if and only if `transaction` commits. */
  enqueue: <Data extends object>(
    transaction: Transaction,
    job: Job<Data>,
    data: Data,
    runAt: Date,
  ) => Promise<void>;
  startWorkers: (dependencies: Dependencies) => void;
  close: () => Promise<void>;
}

function toPgBossDatabase({ $client }: Database | Transaction): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) };
}

export async function openJobQueue(
  database: Database,
  jobs: Job[],
  logger: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: toPgBossDatabase(database),
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.warn({ error }, 'Job queue operation failed'));
  await boss.start();
  for (const job of jobs) await boss.createQueue(job.name);

  const shutdown = new AbortController();
  let workers: Promise<void>[] = [];

  return {
    async enqueue(transaction, job, data, runAt) {
      const options = { ...RETRY_OPTIONS, startAfter: runAt, db: toPgBossDatabase(transaction) };
      const jobId = await boss.send(job.name, data, options);
      if (jobId === null) throw new Error(`Job ${job.name} is not listed in modules/index.ts`);
    },
    startWorkers(dependencies) {
      workers = jobs.map((job) => runWorker(boss, job, dependencies, shutdown.signal));
    },
    async close() {
      shutdown.abort();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}
