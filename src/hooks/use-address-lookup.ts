import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { lookUpAddress } from '@/api/generated/sdk.gen';
import type { AddressLookup } from '@/api/generated/types.gen';

import { useIsOnline } from './use-is-online';
import { useServices } from './use-services';
import { useSession } from './use-session';

const MIN_QUERY_LENGTH = 2;

export function isSearchableAddress(address: string): boolean {
  return address.trim().length >= MIN_QUERY_LENGTH;
}

/** Asks the server for `address` in the department's own data. Idle offline or with no address. */
export function useAddressLookup(address: string): UseQueryResult<AddressLookup> {
  const { apiClient } = useServices();
  const { department } = useSession();
  const isOnline = useIsOnline();
  const query = address.trim();
  return useQuery({
    queryKey: ['address', department.id, query],
    queryFn: async ({ signal }) =>
      (await lookUpAddress({ client: apiClient, query: { query }, signal })).data,
    enabled: isOnline && isSearchableAddress(query),
  });
}
