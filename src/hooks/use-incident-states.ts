import type { IncidentState } from '@/domain/log/types';

import { useDepartmentServices } from './use-department-services';
import { useStoreSelector } from './use-store-selector';

/**
 * Selects from the undeleted incidents in memory, newest first: every active one, and the closed
 * ones used since app start. Includes simulations.
 */
export function useIncidentStates<Selection>(
  selector: (states: IncidentState[]) => Selection,
): Selection {
  return useStoreSelector(useDepartmentServices().incidents.store, ({ states }) =>
    selector(
      [...states.values()]
        .filter(({ incident }) => incident.deletedAt === null)
        .sort(
          (first, second) =>
            Date.parse(second.incident.startedAt) - Date.parse(first.incident.startedAt),
        ),
    ),
  );
}
