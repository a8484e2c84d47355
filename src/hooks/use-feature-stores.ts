import type { FeatureStores } from '@/stores/feature-stores';

import { useSignedInContext } from './signed-in-provider';

export function useFeatureStores(): FeatureStores {
  return useSignedInContext().featureStores;
}
