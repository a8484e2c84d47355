import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { listIncidents } from '@/api/generated/sdk.gen';
import type { Incident } from '@/api/generated/types.gen';

import { useDebouncedValue } from './use-debounced-value';
import { useFeatureStores } from './use-feature-stores';
import { useServices } from './use-services';
import { useStoreSelector } from './use-store-selector';

const SEARCH_DEBOUNCE_MS = 250;
const SEARCH_MAX_LENGTH = 200;

export interface ClosedIncidents {
  /** May hold duplicates, and rows that do not match the latest search yet. */
  incidents: Incident[];
  isLoading: boolean;
  /** True when the server could not be asked, so `incidents` may be incomplete. */
  hasError: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** The cached first page of closed incidents, extended by the server's search and later pages. */
export function useClosedIncidents(searchText: string): ClosedIncidents {
  const { apiClient: client } = useServices();
  const { closedIncidents } = useFeatureStores();
  const { data: firstPage, status } = useStoreSelector(closedIncidents.store, (state) => state);
  const typedSearch = searchText.trim().slice(0, SEARCH_MAX_LENGTH);
  const search = useDebouncedValue(typedSearch, SEARCH_DEBOUNCE_MS);
  const [isPaging, setIsPaging] = useState(false);

  const initialCursor = search ? null : (firstPage?.nextCursor ?? null);
  const isEnabled = search !== '' || (isPaging && initialCursor !== null);
  const query = useInfiniteQuery({
    queryKey: ['closedIncidents', search, initialCursor],
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    initialPageParam: initialCursor,
    async queryFn({ pageParam, signal }) {
      const filter = { search: search || undefined, cursor: pageParam ?? undefined };
      return (await listIncidents({ client, signal, query: { status: 'closed', ...filter } })).data;
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  const laterPages = isEnabled ? (query.data?.pages ?? []) : [];
  return {
    incidents: [firstPage, ...laterPages].flatMap((page) => page?.incidents ?? []),
    isLoading: status === 'loading' || query.isFetching || search !== typedSearch,
    hasError: status === 'error' || query.isError,
    loadMore() {
      setIsPaging(true);
      if (isEnabled && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    retry() {
      closedIncidents.refresh();
      if (isEnabled) void query.refetch();
    },
  };
}
