import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApiError } from '@/api/errors';
import { getSharedDashboard } from '@/api/generated/sdk.gen';
import type { SharedDashboard } from '@/api/generated/types.gen';

import { useServices } from './use-services';

const POLL_INTERVAL_MS = 3000;

/** Polls a share link. The data becomes null, and polling stops, once the link no longer works. */
export function useSharedDashboard(token: string): UseQueryResult<SharedDashboard | null> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['sharedDashboard', token],
    queryFn: async ({ signal }) => {
      try {
        return (await getSharedDashboard({ client: apiClient, path: { token }, signal })).data;
      } catch (error) {
        // The server throttles only links that no longer work, so a 429 means the same as a 404.
        const code = getApiError(error)?.code;
        if (code === 'linkNotFound' || code === 'tooManyAttempts') return null;
        throw error;
      }
    },
    refetchInterval: ({ state }) => state.data !== null && POLL_INTERVAL_MS,
    // A revoked link must not show its last dashboard when it is opened again.
    gcTime: 0,
  });
}
