import { createStore } from 'zustand/vanilla';

import type { AppStateAdapter } from '@/adapters/app-state/types';
import type { NetworkAdapter } from '@/adapters/network/types';
import { addAbortListener, type Subscribe } from '@/lib/async';
import { createEmitter } from '@/lib/emitter';
import type { ReadonlyStore } from '@/lib/readonly-store';

export interface ConnectionState {
  /** `connecting` lasts from app start until the first request settles. */
  status: 'connecting' | 'online' | 'offline';
}

/** Whether the server answers. Requests decide; network events only prompt an earlier attempt. */
export interface Connection {
  store: ReadonlyStore<ConnectionState>;
  setReachable(isReachable: boolean): void;
  /** Ends every backoff delay now. */
  requestRetry(): void;
  onRetryRequested: Subscribe;
  /** Fires when requests in flight are probably dead: after a network switch and on resume. */
  onSocketsInvalidated: Subscribe;
}

export function createConnection(
  { appState, network }: { appState: AppStateAdapter; network: NetworkAdapter },
  signal: AbortSignal,
): Connection {
  const store = createStore<ConnectionState>(() => ({ status: 'connecting' }));
  const retryRequested = createEmitter();
  const socketsInvalidated = createEmitter();

  function setReachable(isReachable: boolean): void {
    const status = isReachable ? 'online' : 'offline';
    if (status !== store.getState().status) store.setState({ status });
  }

  function restartRequests(): void {
    socketsInvalidated.emit();
    retryRequested.emit();
  }

  const unsubscribeNetwork = network.subscribe((isConnected) => {
    if (!isConnected) setReachable(false);
    restartRequests();
  });
  const unsubscribeAppState = appState.subscribe((isForeground) => {
    if (isForeground) restartRequests();
  });
  addAbortListener(signal, unsubscribeNetwork);
  addAbortListener(signal, unsubscribeAppState);

  return {
    store,
    setReachable,
    requestRetry: retryRequested.emit,
    onRetryRequested: retryRequested.subscribe,
    onSocketsInvalidated: socketsInvalidated.subscribe,
  };
}
