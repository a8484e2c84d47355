import type { Settings } from '@/api/generated/types.gen';

import { useDepartmentServices } from './use-department-services';
import { useStoreSelector } from './use-store-selector';

/** Selects from the cached department settings, with queued edits applied. */
export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStoreSelector(useDepartmentServices().settings.store, ({ data }) => selector(data));
}
