import { useDepartmentServices } from './use-department-services';
import { useStoreSelector } from './use-store-selector';

/** False after a start with no server, until it answers or the user chooses "Work offline". */
export function useCanStartIncident(): boolean {
  const { writeAccess } = useDepartmentServices();
  return useStoreSelector(writeAccess.store, ({ isUnlocked }) => isUnlocked);
}
