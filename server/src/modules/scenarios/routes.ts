import { defineRoute } from '../../http/route.js';
import { SCENARIOS } from './catalog.js';
import { scenarioListSchema } from './schemas.js';

export const scenarioRoutes = [
  defineRoute({
    method: 'get',
    path: '/scenarios',
    operationId: 'listScenarios',
    summary: 'List the simulator scenarios with their scripts and objectives',
    access: 'member',
    response: scenarioListSchema,
    hasEtag: true,
    handle: () => ({ scenarios: SCENARIOS }),
  }),
];
