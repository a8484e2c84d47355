import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getIntegrations } from '@/api/generated/sdk.gen';
import type { Integrations } from '@/api/generated/types.gen';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';

const QUERY_KEY = 'integrations';
/** An admin watches this screen while a vendor sends test messages. */
const REFETCH_INTERVAL_MS = 5000;

export function useIntegrations(): UseQueryResult<Integrations> {
  const { apiClient } = useServices();
  const departmentId = useSession().department.id;
  return useQuery({
    queryKey: [QUERY_KEY, departmentId],
    queryFn: async ({ signal }) => (await getIntegrations({ client: apiClient, signal })).data,
    enabled: useIsOnline(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useRefreshIntegrations(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}
