import type { ApiClient } from '@/api/client';
import { getApiError, getPermanentError } from '@/api/errors';
import { appendLogEntries, createIncident } from '@/api/generated/sdk.gen';
import type { StoredLogEntry } from '@/api/generated/types.gen';
import { waitForEvent } from '@/lib/async';

import type { Connection } from '../connection/connection';
import { runRetryLoop } from '../connection/retry-loop';
import type { IncidentLogs } from '../incidents/incident-logs';
import type { SyncPosition } from '../sync/sync-position';
import { type Batch, selectBatch } from './select-batch';
import type { QueuedRequest, Refusal, RequestWrite } from './types';
import type { WriteQueue } from './write-queue';
import type { WriteReview } from './write-review';

/** The offline banner shows after this long. The request continues: a weak link may finish it. */
const SLOW_UPLOAD_MS = 8000;
const UPLOAD_TIMEOUT_MS = 45_000;

interface UploaderDependencies {
  client: ApiClient;
  connection: Connection;
  incidents: IncidentLogs;
  queue: WriteQueue;
  review: WriteReview;
  syncPosition: SyncPosition;
  /** Called before the request leaves the queue. */
  onRequestAccepted: (request: QueuedRequest) => void;
}

/** Uploads the queue in order, one request at a time, until `signal` aborts. */
export function runUploader(
  dependencies: UploaderDependencies,
  signal: AbortSignal,
): Promise<void> {
  const { client, connection, incidents, queue, review, syncPosition } = dependencies;

  function acceptEntries(entries: StoredLogEntry[]): void {
    // Sync delivers a tombstone in place of a deleted incident's entries.
    syncPosition.addReceipts(
      entries.filter(
        ({ incidentId }) => incidents.loadState(incidentId)?.incident.deletedAt === null,
      ),
    );
    incidents.addStoredEntries(entries);
  }

  async function sendRequest(
    { id, request }: RequestWrite,
    stepSignal: AbortSignal,
  ): Promise<void> {
    const { method, url, body } = request;
    try {
      await client.request({ method, url, body, signal: stepSignal, timeout: UPLOAD_TIMEOUT_MS });
    } catch (error) {
      const isAlreadyDeleted = method === 'DELETE' && getApiError(error)?.status === 404;
      if (!isAlreadyDeleted) throw error;
    }
    dependencies.onRequestAccepted(request);
    queue.remove([id]);
  }

  async function sendBatch(batch: Batch, stepSignal: AbortSignal): Promise<void> {
    if (batch.type === 'request') return sendRequest(batch.writes[0], stepSignal);

    const options = { client, signal: stepSignal, timeout: UPLOAD_TIMEOUT_MS };
    if (batch.type === 'start') {
      const { data } = await createIncident({ ...options, body: { entry: batch.writes[0].entry } });
      return acceptEntries([data.entry]);
    }

    const { data } = await appendLogEntries({
      ...options,
      path: { incidentId: batch.incidentId },
      body: { entries: batch.writes.map((write) => write.entry) },
    });
    const refusals = new Map<string, Refusal>();
    const acceptedEntries: StoredLogEntry[] = [];
    for (const result of data.results) {
      if (result.status === 'accepted') acceptedEntries.push(result.entry);
      else refusals.set(result.id, result.error);
    }
    acceptEntries(acceptedEntries);
    review.refuse(refusals);
  }

  async function uploadNextBatch(stepSignal: AbortSignal): Promise<void> {
    const batch = selectBatch(queue.iteratePending());
    if (!batch) return waitForEvent([queue.store.subscribe], stepSignal);

    const slowUploadTimeout = setTimeout(() => connection.setReachable(false), SLOW_UPLOAD_MS);
    try {
      await sendBatch(batch, stepSignal);
    } catch (error) {
      const permanentError = getPermanentError(error);
      if (!permanentError) throw error;
      const refusal = { code: permanentError.code, message: permanentError.message };
      review.refuse(new Map(batch.writes.map(({ id }) => [id, refusal])));
    } finally {
      clearTimeout(slowUploadTimeout);
    }
    // Without this, a response that omits an entry's result would be repeated with no backoff.
    if (queue.iteratePending().next().value === batch.writes[0]) {
      throw new Error(`The upload response has no result for write ${batch.writes[0]?.id}`);
    }
  }

  return runRetryLoop(uploadNextBatch, connection, signal);
}
