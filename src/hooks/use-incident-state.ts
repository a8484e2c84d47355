import type { IncidentState } from '@/domain/log/types';

import { useIncidentContext } from './incident-context';
import { useStoreSelector } from './use-store-selector';

export function useIncidentState<Selection>(
  selector: (state: IncidentState) => Selection,
): Selection {
  return useStoreSelector(useIncidentContext().store, selector);
}
