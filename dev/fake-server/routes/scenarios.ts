import type { ListScenariosData, ScenarioList } from '@/api/generated/types.gen';

import { SCENARIOS } from '../../testing/builders/scenarios';
import { defineFakeRoute, type FakeRoute } from '../route';

export function createScenarioRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<ListScenariosData, ScenarioList>({
      method: 'GET',
      url: '/scenarios',
      hasEtag: true,
      handle: () => ({ scenarios: SCENARIOS }),
    }),
  ];
}
