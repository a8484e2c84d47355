import type { Incident } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';

import { useClosedIncidents } from './use-closed-incidents';
import { useDepartmentServices } from './use-department-services';
import { useIncidentStates } from './use-incident-states';
import { useIsOnline } from './use-is-online';
import { useStoreSelector } from './use-store-selector';

export type ClosedIncident = Pick<
  Incident,
  'id' | 'type' | 'category' | 'address' | 'startedAt' | 'closedAt' | 'icName' | 'source'
>;

export interface IncidentList {
  /** Newest first, as is `closedIncidents`. Neither holds a simulation. */
  activeStates: IncidentState[];
  closedIncidents: ClosedIncident[];
  /** True while more rows may appear without any user action. */
  isLoading: boolean;
  /** True when rows may be missing because the server could not be asked. */
  hasError: boolean;
  loadMore: () => void;
  retry: () => void;
}

function matchesSearch({ type, address, icName }: ClosedIncident, search: string): boolean {
  const text = [type, address, icName].join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** The department's incidents. What the device holds overrides the server's rows. */
export function useIncidentList(search: string): IncidentList {
  const { incidents, sync } = useDepartmentServices();
  const isOnline = useIsOnline();
  const hasSnapshot = useStoreSelector(sync.store, (state) => state.hasSnapshot);
  const loadedIds = useStoreSelector(incidents.store, ({ states }) => new Set(states.keys()));
  const loadedStates = useIncidentStates((states) =>
    states.filter(({ incident }) => !incident.isSimulation && matchesSearch(incident, search)),
  );
  const server = useClosedIncidents(search);

  const serverRows = server.incidents.filter(
    (row) => !loadedIds.has(row.id) && matchesSearch(row, search),
  );
  const loadedRows = loadedStates
    .map(({ incident }) => incident)
    .filter(({ status }) => status === 'closed');
  const rowsById = new Map<string, ClosedIncident>(
    [...serverRows, ...loadedRows].map((row) => [row.id, row]),
  );

  return {
    activeStates: loadedStates.filter(({ incident }) => incident.status === 'active'),
    closedIncidents: [...rowsById.values()].sort(
      (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
    ),
    isLoading: server.isLoading || (!hasSnapshot && isOnline),
    hasError: server.hasError || (!hasSnapshot && !isOnline),
    loadMore: server.loadMore,
    retry: server.retry,
  };
}
