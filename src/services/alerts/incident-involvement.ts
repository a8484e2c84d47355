import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { IncidentState } from '@/domain/log/types';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { DepartmentServices } from '../create-department-services';

const OPENED_IDS_KEY = 'openedIncidentIds';
const MAX_OPENED_ID_COUNT = 50;

/**
 * `running`: this device has written to the incident, or its member is the IC.
 * `watching`: its dashboard is open. `visited`: its dashboard has been open before.
 */
export type Involvement = 'running' | 'watching' | 'visited';

export interface InvolvedIncident {
  state: IncidentState;
  involvement: Involvement;
}

/** Tracks which of the department's active incidents this device takes part in. */
export interface IncidentInvolvement {
  store: ReadonlyStore<{ openIncidentId: string | null }>;
  /** Marks the incident's dashboard as open, until the returned function is called. */
  trackOpenIncident(incidentId: string): () => void;
  listIncidents(): InvolvedIncident[];
}

export function createIncidentInvolvement({
  cache,
  incidents,
  storage,
  getSession,
}: DepartmentServices): IncidentInvolvement {
  const store = createStore<{ openIncidentId: string | null }>(() => ({ openIncidentId: null }));
  let openedIds = storage.read(OPENED_IDS_KEY, z.array(z.string())) ?? [];

  function getInvolvement({ incidentId, incident }: IncidentState): Involvement | null {
    // A partly downloaded log may lack the entries that end a timer or resolve an alert.
    if (incident.status !== 'active' || !cache.getSummary(incidentId)?.isComplete) return null;
    const isOpen = store.getState().openIncidentId === incidentId;
    // A drill that was left running must never be taken for a real alarm.
    if (incident.isSimulation && !isOpen) return null;
    if (incidents.hasLocalWrites(incidentId) || incident.icMemberId === getSession().member.id) {
      return 'running';
    }
    if (isOpen) return 'watching';
    return openedIds.includes(incidentId) ? 'visited' : null;
  }

  return {
    store,
    trackOpenIncident(incidentId) {
      const otherIds = openedIds.filter((id) => id !== incidentId);
      openedIds = [incidentId, ...otherIds].slice(0, MAX_OPENED_ID_COUNT);
      storage.tryWrite(OPENED_IDS_KEY, openedIds);
      store.setState({ openIncidentId: incidentId });
      return () => {
        if (store.getState().openIncidentId === incidentId)
          store.setState({ openIncidentId: null });
      };
    },
    listIncidents: () =>
      [...incidents.store.getState().states.values()].flatMap((state) => {
        const involvement = getInvolvement(state);
        return involvement ? [{ state, involvement }] : [];
      }),
  };
}
