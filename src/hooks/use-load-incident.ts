import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getApiError } from '@/api/errors';

import { useDepartmentServices } from './use-department-services';
import { useServices } from './use-services';
import { useStoreSelector } from './use-store-selector';

export interface IncidentLoad {
  status: 'ready' | 'loading' | 'offline' | 'notFound' | 'error';
  retry: () => void;
}

/** Brings an incident into memory: from the cache if it is there, otherwise from the server. */
export function useLoadIncident(incidentId: string): IncidentLoad {
  const { clock } = useServices();
  const { cache, downloader, incidents } = useDepartmentServices();
  const incident = useStoreSelector(incidents.store, ({ states }) => {
    const state = states.get(incidentId);
    return state && { isDeleted: state.incident.deletedAt !== null };
  });
  const isLoaded = incident !== undefined;

  const query = useQuery({
    queryKey: ['incidentLog', incidentId],
    enabled: !isLoaded,
    gcTime: 0,
    async queryFn({ signal }) {
      if (!incidents.loadState(incidentId)) await downloader.download(incidentId, signal);
      return null;
    },
  });

  useEffect(() => {
    if (isLoaded) cache.updateSummary(incidentId, { lastUsedAt: clock.getTime() });
  }, [cache, clock, incidentId, isLoaded]);

  function getStatus(): IncidentLoad['status'] {
    if (incident) return incident.isDeleted ? 'notFound' : 'ready';
    if (query.isPending || query.isFetching) return 'loading';
    if (!query.error) return 'notFound';
    return getApiError(query.error) ? 'error' : 'offline';
  }

  return { status: getStatus(), retry: () => void query.refetch() };
}
