import { defineRoute } from '../../http/route.js';
import { getIncidentRow } from './access.js';
import { listIncidents } from './queries.js';
import {
  createdIncidentSchema,
  createIncidentRequestSchema,
  documentedCreateIncidentRequestSchema,
  incidentListQuerySchema,
  incidentListSchema,
  incidentParamsSchema,
  incidentSchema,
  toIncident,
} from './schemas.js';
import { createIncident } from './service.js';

export const incidentRoutes = [
  defineRoute({
    method: 'get',
    path: '/incidents',
    operationId: 'listIncidents',
    summary: 'List active incidents, then closed ones, newest first',
    access: 'member',
    query: incidentListQuerySchema,
    response: incidentListSchema,
    handle: ({ dependencies, session, query }) =>
      listIncidents(dependencies.database, session, query),
  }),

  defineRoute({
    method: 'post',
    path: '/incidents',
    operationId: 'createIncident',
    summary: 'Create an incident from its started entry. Idempotent by entry id.',
    access: 'member',
    body: createIncidentRequestSchema,
    documentedBody: documentedCreateIncidentRequestSchema,
    response: createdIncidentSchema,
    handle: ({ dependencies, session, body }) => createIncident(dependencies, session, body.entry),
  }),

  defineRoute({
    method: 'get',
    path: '/incidents/:incidentId',
    operationId: 'getIncident',
    summary: 'Read one incident',
    access: 'member',
    params: incidentParamsSchema,
    response: incidentSchema,
    async handle({ dependencies: { database }, session, params }) {
      return toIncident(await getIncidentRow(database, session, params.incidentId));
    },
  }),
];
