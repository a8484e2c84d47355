import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { startSharing, stopSharing } from '@/api/generated/sdk.gen';

import { useServices } from './use-services';
import { SHARED_INCIDENTS_QUERY_KEY } from './use-shared-incidents';

/** `mutate(true)` starts sharing and `mutate(false)` stops it. Pending until the list reloads. */
export function useSetSharing(incidentId: string): UseMutationResult<void, Error, boolean> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (isShared: boolean) => {
      const options = { client: apiClient, path: { incidentId } };
      await (isShared ? startSharing(options) : stopSharing(options));
    },
    onSuccess: async () => {
      // Invalidating alone would reuse a first load that began before the change.
      await queryClient.cancelQueries({ queryKey: SHARED_INCIDENTS_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: SHARED_INCIDENTS_QUERY_KEY });
    },
  });
}
