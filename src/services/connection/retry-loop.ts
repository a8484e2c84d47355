import { isAxiosError, isCancel } from 'axios';

import { createTimeoutSource, runInterruptible, waitForEvent } from '@/lib/async';

import type { Connection } from './connection';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 15_000;

/** Exponential backoff. Jitter keeps a department's devices from retrying in step. */
function getBackoffDelay(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Repeats `runStep` until `signal` aborts, with backoff after each failure and no attempt limit.
 * `runStep` must wait when it has no work. Its signal also aborts when the sockets are invalidated.
 */
export async function runRetryLoop(
  runStep: (signal: AbortSignal) => Promise<void>,
  connection: Connection,
  signal: AbortSignal,
): Promise<void> {
  let failureCount = 0;
  while (!signal.aborted) {
    try {
      await runInterruptible(runStep, connection.onSocketsInvalidated, signal);
      failureCount = 0;
    } catch (error) {
      if (isCancel(error)) continue;
      if (!isAxiosError(error)) console.warn('Background step failed and will be retried', error);
      failureCount += 1;
      const backoff = createTimeoutSource(getBackoffDelay(failureCount));
      await waitForEvent([backoff, connection.onRetryRequested], signal);
    }
  }
}
