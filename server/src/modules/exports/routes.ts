import { defineRoute } from '../../http/route.js';
import { incidentParamsSchema } from '../incidents/schemas.js';
import { exportQuerySchema, FILE_TYPES } from './schemas.js';
import { exportIncident } from './service.js';

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/export/:incidentId',
    operationId: 'exportIncident',
    summary: "Download an incident's report or log, in the department's time zone",
    access: 'member',
    params: incidentParamsSchema,
    query: exportQuerySchema,
    response: {
      contentTypes: [...new Set(Object.values(FILE_TYPES).map((type) => type.contentType))],
    },
    handle: ({ dependencies, session, params, query }) =>
      exportIncident(dependencies, session, params.incidentId, query.format),
  }),
];
