import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database, Transaction } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';

const POLLING_INTERVAL_SECONDS = 1;
/** pg-boss waits one polling interval after each job, so workers bound a queue's throughput. */
const BATCH_SIZE = 20;
const MAINTENANCE_INTERVAL_SECONDS = 30;
const STOP_TIMEOUT_MS = 15_000;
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
  startWorkers: (dependencies: Dependencies) => Promise<void>;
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

  async function runJob(
    job: Job,
    { id, data }: PgBoss.Job,
    dependencies: Dependencies,
  ): Promise<void> {
    try {
      await job.handle(job.data.parse(data), dependencies);
    } catch (error) {
      logger.error({ error, jobName: job.name }, 'Job failed');
      // Failing it here, rather than by rejecting, leaves the rest of its batch unaffected.
      await boss.fail(job.name, id);
    }
  }

  return {
    async enqueue(transaction, job, data, runAt) {
      const options = { ...RETRY_OPTIONS, startAfter: runAt, db: toPgBossDatabase(transaction) };
      const jobId = await boss.send(job.name, data, options);
      if (jobId === null) throw new Error(`Job ${job.name} is not listed in modules/index.ts`);
    },
    async startWorkers(dependencies) {
      const options = { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS, batchSize: BATCH_SIZE };
      for (const job of jobs) {
        await boss.work<object>(job.name, options, async (batch) => {
          await Promise.all(batch.map((queuedJob) => runJob(job, queuedJob, dependencies)));
        });
      }
    },
    close: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
