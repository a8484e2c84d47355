import type { EmergencyPanelState } from '@/stores/emergency/emergency-panel-store';

import { useFeatureStores } from './use-feature-stores';
import { useStoreSelector } from './use-store-selector';

export function useEmergencyPanel<Selected>(
  selector: (state: EmergencyPanelState) => Selected,
): Selected {
  return useStoreSelector(useFeatureStores().emergencyPanel, selector);
}
