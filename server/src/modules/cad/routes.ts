import { z } from 'zod';

import { defineRoute } from '../../http/route.js';
import { describeIncident } from '../incidents/describe-incident.js';
import { readIncomingMessage } from '../integrations/incoming.js';
import { recordIntegrationMessage } from '../integrations/queries.js';
import { departmentParamsSchema } from '../integrations/schemas.js';
import { previewDispatch } from './preview.js';
import { dispatchPreviewSchema, dispatchResultSchema, dispatchSchema } from './schemas.js';
import { receiveDispatch } from './service.js';

export const cadRoutes = [
  defineRoute({
    method: 'post',
    path: '/cad/:departmentId',
    operationId: 'postDispatch',
    summary: "Create or update an incident. The bearer token is the department's CAD key.",
    access: 'public',
    params: departmentParamsSchema,
    body: z.unknown(),
    documentedBody: dispatchSchema,
    response: dispatchResultSchema,
    async handle({ dependencies, params: { departmentId }, request }) {
      const integration = { departmentId, kind: 'cad' } as const;
      const dispatch = await readIncomingMessage(
        dependencies,
        integration,
        request,
        dispatchSchema,
      );
      return receiveDispatch(dependencies, departmentId, dispatch);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/cad/:departmentId/test',
    operationId: 'postTestDispatch',
    summary: 'Check the CAD key and a message, and show its matches. Creates no incident.',
    access: 'public',
    params: departmentParamsSchema,
    body: z.unknown(),
    documentedBody: dispatchSchema,
    response: dispatchPreviewSchema,
    async handle({ dependencies, params: { departmentId }, request }) {
      const { database, clock } = dependencies;
      const integration = { departmentId, kind: 'cad' } as const;
      const dispatch = await readIncomingMessage(
        dependencies,
        integration,
        request,
        dispatchSchema,
      );
      await recordIntegrationMessage(
        database,
        integration,
        `Test: ${describeIncident(dispatch)}`,
        clock.now(),
      );
      return previewDispatch(database, departmentId, dispatch);
    },
  }),
];
