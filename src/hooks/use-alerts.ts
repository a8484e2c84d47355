import type { AlertPreferencesState } from '@/stores/alerts/alert-preferences-store';
import type { AlertsState } from '@/stores/alerts/alerts-store';

import { useFeatureStores } from './use-feature-stores';
import { useStoreSelector } from './use-store-selector';

export function useAlerts<Selection>(selector: (state: AlertsState) => Selection): Selection {
  return useStoreSelector(useFeatureStores().alerts, selector);
}

export function useAlertPreferences(): AlertPreferencesState {
  return useStoreSelector(useFeatureStores().alertPreferences, (state) => state);
}
