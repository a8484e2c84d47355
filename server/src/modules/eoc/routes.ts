import { z } from 'zod';

import { defineRoute } from '../../http/route.js';
import { readIncomingMessage } from '../integrations/incoming.js';
import { recordIntegrationMessage } from '../integrations/queries.js';
import { departmentParamsSchema } from '../integrations/schemas.js';
import {
  eocStatusReportSchema,
  requestParamsSchema,
  resourceRequestInputSchema,
  resourceRequestSchema,
} from './schemas.js';
import { cancelRequest, loadRequest, saveRequest } from './service.js';
import { describeRequest, recordEocReport } from './status.js';

export const eocRoutes = [
  defineRoute({
    method: 'post',
    path: '/eoc/requests',
    operationId: 'saveResourceRequest',
    summary: 'Save a draft, or queue a request for delivery to the EOC',
    access: 'member',
    body: resourceRequestInputSchema,
    response: resourceRequestSchema,
    handle: ({ dependencies, session, body }) => saveRequest(dependencies, session, body),
  }),

  defineRoute({
    method: 'get',
    path: '/eoc/requests/:requestId',
    operationId: 'getResourceRequest',
    summary: "Poll a request's status. Each change also reaches /sync as a log entry.",
    access: 'member',
    params: requestParamsSchema,
    response: resourceRequestSchema,
    handle: ({ dependencies, session, params }) =>
      loadRequest(dependencies, session, params.requestId),
  }),

  defineRoute({
    method: 'delete',
    path: '/eoc/requests/:requestId',
    operationId: 'cancelResourceRequest',
    summary: 'Cancel a request that the EOC does not have yet',
    access: 'member',
    params: requestParamsSchema,
    response: resourceRequestSchema,
    handle: ({ dependencies, session, params }) =>
      cancelRequest(dependencies, session, params.requestId),
  }),

  defineRoute({
    method: 'post',
    path: '/eoc/:departmentId/status',
    operationId: 'postEocStatus',
    summary: "Report a request's status. The bearer token is the department's EOC key.",
    access: 'public',
    params: departmentParamsSchema,
    body: z.unknown(),
    documentedBody: eocStatusReportSchema,
    response: resourceRequestSchema.pick({ id: true, status: true }),
    async handle({ dependencies, params: { departmentId }, request: httpRequest }) {
      const integration = { departmentId, kind: 'eoc' } as const;
      const report = await readIncomingMessage(
        dependencies,
        integration,
        httpRequest,
        eocStatusReportSchema,
      );
      const request = await recordEocReport(dependencies, departmentId, report.requestId, report);
      const text = `Request for ${describeRequest(request)} ${report.status}`;
      await recordIntegrationMessage(
        dependencies.database,
        integration,
        text,
        dependencies.clock.now(),
      );
      return { id: request.id, status: request.status };
    },
  }),
];
