import type { Scenario } from '@/api/generated/types.gen';

import { useFeatureStores } from './use-feature-stores';
import { useIncidentState } from './use-incident-state';
import { useStoreSelector } from './use-store-selector';

/** The current incident's scenario. Undefined for a real incident and until scenarios load. */
export function useScenario(): Scenario | undefined {
  const scenarioId = useIncidentState(({ incident }) => incident.scenarioId);
  return useStoreSelector(useFeatureStores().simulator.scenarios.store, ({ data }) =>
    data?.scenarios.find(({ id }) => id === scenarioId),
  );
}
