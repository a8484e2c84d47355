import { createStore } from 'zustand/vanilla';

import { addAbortListener } from '@/lib/async';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { Connection } from '../connection/connection';
import type { IncidentLogs } from './incident-logs';

export interface WriteAccessState {
  /** True once the server has answered since app start, or the user chose "Work offline". */
  isUnlocked: boolean;
}

/** An app that starts with no server is read-only, except in incidents it was writing to. */
export interface WriteAccess {
  store: ReadonlyStore<WriteAccessState>;
  canWrite(incidentId: string): boolean;
  unlock(): void;
}

export function createWriteAccess(
  connection: Connection,
  incidents: IncidentLogs,
  signal: AbortSignal,
): WriteAccess {
  const store = createStore<WriteAccessState>(() => ({ isUnlocked: false }));
  const unlockWrites = (): void => store.setState({ isUnlocked: true });

  function unlockIfOnline(): void {
    if (connection.store.getState().status === 'online') unlockWrites();
  }

  unlockIfOnline();
  addAbortListener(signal, connection.store.subscribe(unlockIfOnline));

  return {
    store,
    canWrite: (incidentId) => store.getState().isUnlocked || incidents.hasLocalWrites(incidentId),
    unlock: unlockWrites,
  };
}
