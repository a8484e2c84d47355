import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { runTransaction } from '../../db/database.js';
import { createLogger } from '../../lib/logger.js';
import { useTestServer } from '../../testing/test-server.js';
import { defineJob } from '../job.js';
import { openJobQueue } from '../job-queue.js';

const POLL_OPTIONS = { timeout: 20_000 };
const server = useTestServer();
const logger = createLogger('silent');

/** Starts a queue for one job, and records the label of each run. */
async function startQueue(handleLabel: (label: string) => Promise<void> = () => Promise.resolve()) {
  const startedLabels: string[] = [];
  const job = defineJob({
    name: `test-${randomUUID()}`,
    data: z.object({ label: z.string() }),
    handle({ label }) {
      startedLabels.push(label);
      return handleLabel(label);
    },
  });
  const { database } = server.dependencies;
  const queue = await openJobQueue(database, [job], logger);
  onTestFinished(queue.close);
  queue.startWorkers({ ...server.dependencies, logger });

  function enqueueLabel(
    label: string,
    { runAt = new Date(0), isRolledBack = false } = {},
  ): Promise<void> {
    return runTransaction(database, async (transaction) => {
      await queue.enqueue(transaction, job, { label }, runAt);
      if (isRolledBack) await transaction.execute(sql`rollback`);
    });
  }
  return { startedLabels, enqueueLabel };
}

test('runs only the jobs that are committed and due', async () => {
  const { startedLabels, enqueueLabel } = await startQueue();

  await enqueueLabel('rolled back', { isRolledBack: true });
  await enqueueLabel('future', { runAt: new Date('2999-01-01') });
  await enqueueLabel('due');

  await expect.poll(() => startedLabels, POLL_OPTIONS).toEqual(['due']);
});

test('retries a job that rejects', async () => {
  const { startedLabels, enqueueLabel } = await startQueue(
    vi.fn().mockRejectedValueOnce(new Error('first attempt')),
  );

  await enqueueLabel('retried');

  await expect.poll(() => startedLabels, POLL_OPTIONS).toEqual(['retried', 'retried']);
});

test('a job that hangs does not delay a later one', async () => {
  let finishSlowJob = (): void => undefined;
  const slowJob = new Promise<void>((resolve) => (finishSlowJob = resolve));
  const { startedLabels, enqueueLabel } = await startQueue(() => slowJob);
  onTestFinished(finishSlowJob);
  await enqueueLabel('slow');
  await expect.poll(() => startedLabels, POLL_OPTIONS).toEqual(['slow']);

  await enqueueLabel('later');

  await expect.poll(() => startedLabels, POLL_OPTIONS).toEqual(['slow', 'later']);
});

test('the worker carries on when the database fails as a job finishes', async () => {
  const querySpy = vi.spyOn(server.dependencies.database.$client, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const failQuery = (): never => {
    throw new Error('Connection terminated');
  };
  const { startedLabels, enqueueLabel } = await startQueue((label) => {
    // The next two queries record the job's completion, and then its failure.
    if (label === 'interrupted')
      querySpy.mockImplementationOnce(failQuery).mockImplementationOnce(failQuery);
    return Promise.resolve();
  });
  await enqueueLabel('interrupted');
  await expect.poll(() => startedLabels, POLL_OPTIONS).toEqual(['interrupted']);

  await enqueueLabel('next');

  await expect.poll(() => startedLabels, POLL_OPTIONS).toContain('next');
});
