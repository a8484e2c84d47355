import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { getApiError, getPermanentError } from '@/api/errors';
import { addAbortListener, waitForEvent } from '@/lib/async';
import { createEmitter } from '@/lib/emitter';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { Connection } from '../connection/connection';
import { runRetryLoop } from '../connection/retry-loop';
import type { VersionedStorage } from '../storage/versioned-storage';
import type { SyncLoop } from '../sync/sync-loop';

const LOAD_TIMEOUT_MS = 60_000;

interface LoadOptions {
  client: ApiClient;
  headers: Record<string, string>;
  signal: AbortSignal;
  timeout: number;
}

export interface ResourceDefinition<Data> {
  /** The storage key, and the key of the resource in the sync response's `resourceVersions`. */
  name: string;
  /** Validates the cached value at app start. */
  schema: z.ZodType<Data>;
  /** Calls the generated SDK function with `options`. */
  load: (options: LoadOptions) => Promise<AxiosResponse<Data>>;
}

export interface ResourceState<Data> {
  data: Data | undefined;
  /** `ready` whenever there is data: a failed refresh keeps what is on screen. */
  status: 'loading' | 'ready' | 'error';
}

/** A server document that is kept on disk and revalidated by ETag whenever it may have changed. */
export interface CachedResource<Data> {
  store: ReadonlyStore<ResourceState<Data>>;
  refresh(): void;
  /** Applies a change that the server has accepted, ahead of the refresh that will confirm it. */
  update(applyChange: (data: Data) => Data): void;
}

export interface ResourceDependencies {
  client: ApiClient;
  connection: Connection;
  storage: VersionedStorage;
  sync: SyncLoop;
}

export function openCachedResource<Data>(
  { name, schema, load }: ResourceDefinition<Data>,
  { client, connection, storage, sync }: ResourceDependencies,
  signal: AbortSignal,
): CachedResource<Data> {
  const cached = storage.read(name, z.object({ data: schema, etag: z.string().optional() }));
  const store = createStore<ResourceState<Data>>(() => ({
    data: cached?.data,
    status: cached ? 'ready' : 'loading',
  }));
  const refreshRequested = createEmitter();
  let etag = cached?.etag;
  let isStale = true;

  function setData(data: Data, nextEtag?: string): void {
    etag = nextEtag;
    storage.tryWrite(name, { data, etag });
    store.setState({ data, status: 'ready' });
  }

  function requestRefresh(): void {
    isStale = true;
    refreshRequested.emit();
  }

  async function revalidateData(stepSignal: AbortSignal): Promise<void> {
    if (!isStale) return waitForEvent([refreshRequested.subscribe], stepSignal);
    isStale = false;
    const previousData = store.getState().data;
    try {
      const headers: Record<string, string> = etag ? { 'If-None-Match': etag } : {};
      const response = await load({
        client,
        headers,
        signal: stepSignal,
        timeout: LOAD_TIMEOUT_MS,
      });
      // A response that was in flight during `update` may predate that change.
      if (store.getState().data === previousData) setData(response.data, response.headers.etag);
    } catch (error) {
      if (getApiError(error)?.status === 304) return;
      if (previousData === undefined && !stepSignal.aborted) store.setState({ status: 'error' });
      if (getPermanentError(error)) return;
      isStale = true;
      throw error;
    }
  }

  const unsubscribe = sync.store.subscribe((state, previousState) => {
    if (state.resourceVersions[name] !== previousState.resourceVersions[name]) requestRefresh();
  });
  addAbortListener(signal, unsubscribe);
  void runRetryLoop(revalidateData, connection, signal);

  return {
    store,
    refresh() {
      requestRefresh();
      connection.requestRetry();
    },
    update(applyChange) {
      const { data } = store.getState();
      if (data !== undefined) setData(applyChange(data));
      requestRefresh();
    },
  };
}
