import { listIncidents } from '@/api/generated/sdk.gen';
import type { IncidentList } from '@/api/generated/types.gen';
import { zIncidentList } from '@/api/generated/zod.gen';
import type { IncidentState } from '@/domain/log/types';
import { addAbortListener } from '@/lib/async';
import type { CachedResource } from '@/services/resources/cached-resource';

import type { FeatureStoreContext } from '../feature-store-context';

/** True when the server's row for a closed incident changed, or a row came or went. */
function hasClosedRowChanged(previous: IncidentState, current: IncidentState | undefined): boolean {
  if (!current) return true;
  return (
    current !== previous && [previous, current].some(({ incident }) => incident.status === 'closed')
  );
}

/** The most recent closed incidents, kept on disk so that the list also shows offline. */
export function createClosedIncidentsResource({
  departmentServices: { incidents, resources },
  signal,
}: FeatureStoreContext): CachedResource<IncidentList> {
  const resource = resources.open({
    name: 'closedIncidents',
    schema: zIncidentList,
    load: (options) => listIncidents({ ...options, query: { status: 'closed' } }),
  });

  const unsubscribe = incidents.store.subscribe(({ states }, { states: previousStates }) => {
    const hasChanged = [...previousStates].some(([incidentId, previous]) =>
      hasClosedRowChanged(previous, states.get(incidentId)),
    );
    if (hasChanged) resource.refresh();
  });
  addAbortListener(signal, unsubscribe);
  return resource;
}
