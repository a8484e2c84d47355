import { type ReactElement, type ReactNode, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';

import type { IncidentState } from '@/domain/log/types';

import { IncidentContext, type IncidentContextValue } from './incident-context';
import { FrozenTimeContext } from './use-now';

interface IncidentSnapshotProviderProps {
  state: IncidentState;
  /** Epoch milliseconds at which every timer stands still. Without it, timers run. */
  frozenTime?: number;
  children: ReactNode;
}

/** Shows a given state read-only, for replay and shared dashboards. Needs no session. */
export function IncidentSnapshotProvider({
  state,
  frozenTime,
  children,
}: IncidentSnapshotProviderProps): ReactElement {
  const value = useMemo<IncidentContextValue>(
    () => ({ store: createStore(() => state), isReadOnly: true, runCommand: () => null }),
    [state],
  );
  const timeStore = useMemo(
    () => (frozenTime === undefined ? null : createStore(() => frozenTime)),
    [frozenTime],
  );
  return (
    <IncidentContext value={value}>
      <FrozenTimeContext value={timeStore}>{children}</FrozenTimeContext>
    </IncidentContext>
  );
}
