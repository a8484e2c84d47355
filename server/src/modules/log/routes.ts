import { z } from 'zod';

import { defineRoute } from '../../http/route.js';
import { getIncidentRow } from '../incidents/access.js';
import { incidentParamsSchema } from '../incidents/schemas.js';
import { listEntries } from './queries.js';
import {
  appendRequestSchema,
  appendResultSchema,
  documentedAppendRequestSchema,
  storedLogEntrySchema,
} from './schemas.js';
import { appendEntries } from './service.js';

export const logRoutes = [
  defineRoute({
    method: 'get',
    path: '/incidents/:incidentId/log',
    operationId: 'getIncidentLog',
    summary: "Read all of an incident's entries, in sequence order",
    access: 'member',
    params: incidentParamsSchema,
    response: z.object({ entries: z.array(storedLogEntrySchema) }),
    async handle({ dependencies: { database }, session, params }) {
      const incident = await getIncidentRow(database, session, params.incidentId);
      return { entries: await listEntries(database, incident) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/incidents/:incidentId/log',
    operationId: 'appendLogEntries',
    summary: 'Append entries. Idempotent by entry id; each entry is accepted or rejected alone.',
    access: 'member',
    params: incidentParamsSchema,
    body: appendRequestSchema,
    documentedBody: documentedAppendRequestSchema,
    response: z.object({ results: z.array(appendResultSchema) }),
    async handle({ dependencies, session, params, body }) {
      return {
        results: await appendEntries(dependencies, session, params.incidentId, body.entries),
      };
    },
  }),
];
