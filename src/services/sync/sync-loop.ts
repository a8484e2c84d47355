import { isCancel } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { getApiError } from '@/api/errors';
import { getSyncChanges, getSyncSnapshot } from '@/api/generated/sdk.gen';
import type { SyncResponse } from '@/api/generated/types.gen';
import { addAbortListener, runInterruptible, type Subscribe } from '@/lib/async';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { Connection } from '../connection/connection';
import { runRetryLoop } from '../connection/retry-loop';
import { applySyncPage } from './apply-sync-page';
import {
  recoverEntries,
  type RecoveryDependencies,
  retryEntriesRefusedByRestore,
} from './recover-entries';
import type { SyncPosition } from './sync-position';

const LONG_POLL_SECONDS = 20;
const RESPONSE_TIMEOUT_MS = 10_000;
/** A snapshot or a page of missed entries can be megabytes. */
const CATCH_UP_TIMEOUT_MS = 60_000;

export interface SyncState {
  /** True while the device is connected and has read every entry that the server holds. */
  isInSync: boolean;
  /** False until the first snapshot: before it, no incidents does not mean that none exist. */
  hasSnapshot: boolean;
  /** Changes when the named resource does. Empty until the first response since app start. */
  resourceVersions: Readonly<Record<string, number>>;
}

export interface SyncLoop {
  store: ReadonlyStore<SyncState>;
}

interface SyncLoopDependencies extends RecoveryDependencies {
  client: ApiClient;
  connection: Connection;
  syncPosition: SyncPosition;
  /** Called when a database restore is detected, before the position is reset. */
  onRestoreDetected: () => void;
}

/** Long-polls the department's log into the cache until `signal` aborts. */
export function startSyncLoop(dependencies: SyncLoopDependencies, signal: AbortSignal): SyncLoop {
  const { client, connection, syncPosition } = dependencies;
  const store = createStore<SyncState>(() => ({
    isInSync: false,
    hasSnapshot: syncPosition.getCursor() !== undefined,
    resourceVersions: {},
  }));
  let hasFailed = false;

  const onWentOffline: Subscribe = (listener) =>
    connection.store.subscribe(({ status }) => status === 'offline' && listener());

  async function fetchPage(
    cursor: string | undefined,
    stepSignal: AbortSignal,
  ): Promise<SyncResponse> {
    const options = { client, signal: stepSignal, timeout: CATCH_UP_TIMEOUT_MS };
    if (cursor === undefined) return (await getSyncSnapshot(options)).data;
    if (!store.getState().isInSync) {
      return (await getSyncChanges({ ...options, query: { cursor, waitSeconds: 0 } })).data;
    }
    // When another request finds the server unreachable, check at once instead of waiting on.
    const query = { cursor, waitSeconds: LONG_POLL_SECONDS };
    const timeout = LONG_POLL_SECONDS * 1000 + RESPONSE_TIMEOUT_MS;
    const { data } = await runInterruptible(
      (pollSignal) => getSyncChanges({ client, query, timeout, signal: pollSignal }),
      onWentOffline,
      stepSignal,
    );
    return data;
  }

  async function recoverFromRestore(stepSignal: AbortSignal): Promise<void> {
    store.setState({ isInSync: false });
    await recoverEntries(dependencies, stepSignal);
    dependencies.onRestoreDetected();
    syncPosition.reset();
  }

  async function syncNextPage(stepSignal: AbortSignal): Promise<void> {
    const cursor = syncPosition.getCursor();
    const expectedIds = syncPosition.listReceipts();
    const page = await fetchPage(cursor, stepSignal).catch((error: unknown) => {
      if (getApiError(error)?.status === 410) return null;
      throw error;
    });
    if (!page) return recoverFromRestore(stepSignal);

    const isSnapshot = cursor === undefined;
    await applySyncPage(dependencies, page, { isSnapshot, signal: stepSignal });
    if (isSnapshot || page.deletedIncidentIds.length > 0) syncPosition.removeReceipts(expectedIds);
    syncPosition.advance(page.cursor, page.entries);

    const receipts = new Set(syncPosition.listReceipts());
    if (!page.hasMore && expectedIds.some((entryId) => receipts.has(entryId))) {
      return recoverFromRestore(stepSignal);
    }
    if (!page.hasMore && !store.getState().isInSync) retryEntriesRefusedByRestore(dependencies);
    const { resourceVersions } = page;
    store.setState({ isInSync: !page.hasMore, hasSnapshot: true, resourceVersions });
  }

  async function runStep(stepSignal: AbortSignal): Promise<void> {
    try {
      await syncNextPage(stepSignal);
    } catch (error) {
      hasFailed ||= !isCancel(error);
      store.setState({ isInSync: false });
      throw error;
    }
    // The server is back, so uploads need not wait out their backoff.
    if (hasFailed) connection.requestRetry();
    hasFailed = false;
  }

  const markOutOfSync = (): void => store.setState({ isInSync: false });
  addAbortListener(signal, connection.onSocketsInvalidated(markOutOfSync));
  void runRetryLoop(runStep, connection, signal);
  return { store };
}
