import type { SettingsState } from '@/services/resources/settings-resource';

import { useDepartmentServices } from './use-department-services';
import { useStoreSelector } from './use-store-selector';

/** `ready` once the settings have loaded on this device. Until then they are empty. */
export function useSettingsStatus(): SettingsState['status'] {
  return useStoreSelector(useDepartmentServices().settings.store, ({ status }) => status);
}
