import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentState } from '@/domain/log/types';
import type { ReadonlyStore } from '@/lib/readonly-store';
import type { IncidentLogs } from '@/services/incidents/incident-logs';

/** One incident's state. It keeps the last state after a deletion, until its screen unmounts. */
export function createIncidentStore(
  incidents: IncidentLogs,
  incidentId: string,
): ReadonlyStore<IncidentState> {
  let lastState = reduceLogEntries(incidentId, []);

  function getState(): IncidentState {
    lastState = incidents.store.getState().states.get(incidentId) ?? lastState;
    return lastState;
  }

  return {
    getState,
    getInitialState: getState,
    subscribe: (listener) =>
      incidents.store.subscribe(({ states }, previous) => {
        const state = states.get(incidentId);
        const previousState = previous.states.get(incidentId);
        if (state && state !== previousState) listener(state, previousState ?? state);
      }),
  };
}
