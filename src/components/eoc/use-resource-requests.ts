import { useMemo } from 'react';

import { listResourceRequests, type ResourceRequestItem } from '@/domain/eoc/resource-requests';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { parseUnsentWrite } from '@/services/eoc/request-writes';

/** The current incident's requests: those in its log, and those that only this device holds. */
export function useResourceRequests(): ResourceRequestItem[] {
  const { queue } = useDepartmentServices();
  const { requests, refusedWrites } = useStoreSelector(queue.store, (state) => ({
    requests: state.requests,
    refusedWrites: state.refusedWrites,
  }));
  const unsentWrites = useMemo(() => {
    // A request that the server refused has not reached the EOC either, so it stays in view.
    const refusedSaves = refusedWrites
      .flatMap((write) => (write.type === 'request' ? parseUnsentWrite(write.request) : []))
      .filter(({ type }) => type === 'save');
    return [...refusedSaves, ...requests.flatMap(parseUnsentWrite)];
  }, [refusedWrites, requests]);
  const state = useIncidentState((incidentState) => incidentState);
  return useMemo(() => listResourceRequests(state, unsentWrites), [state, unsentWrites]);
}
