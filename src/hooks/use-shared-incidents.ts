import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listSharedIncidents } from '@/api/generated/sdk.gen';
import type { SharedIncident } from '@/api/generated/types.gen';

import { useServices } from './use-services';

export const SHARED_INCIDENTS_QUERY_KEY = ['sharedIncidents'];

const POLL_INTERVAL_MS = 5000;

/** The department's working links, kept current while `isVisible`. */
export function useSharedIncidents(isVisible: boolean): UseQueryResult<SharedIncident[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: SHARED_INCIDENTS_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await listSharedIncidents({ client: apiClient, signal })).data.incidents,
    enabled: isVisible,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
