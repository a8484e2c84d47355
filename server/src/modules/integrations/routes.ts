import { z } from 'zod';

import { getPublicUrl } from '../../http/request.js';
import { defineRoute } from '../../http/route.js';
import { deleteCallType, listCallTypes, mapCallType } from '../cad/call-types.js';
import { previewDispatch } from '../cad/preview.js';
import { dispatchPreviewRequestSchema, dispatchPreviewSchema } from '../cad/schemas.js';
import { sendTestMessage } from '../eoc/delivery.js';
import { runSettingsWrite } from '../settings/settings-write.js';
import { findIntegration, toIntegration } from './queries.js';
import {
  cadLinkSchema,
  callTypeMappingSchema,
  callTypeSchema,
  eocLinkSchema,
  eocTestResultSchema,
  integrationKindSchema,
  integrationsSchema,
} from './schemas.js';
import { linkCad, linkEoc, unlinkIntegration } from './service.js';

export const integrationRoutes = [
  defineRoute({
    method: 'get',
    path: '/integrations',
    operationId: 'getIntegrations',
    summary: 'Read the state of the CAD and EOC links. Keys are never returned.',
    access: 'admin',
    response: integrationsSchema,
    async handle({ dependencies: { database, config }, session: { departmentId }, request }) {
      const cad = await findIntegration(database, { departmentId, kind: 'cad' });
      const eoc = await findIntegration(database, { departmentId, kind: 'eoc' });
      const publicUrl = getPublicUrl(request, config);
      return {
        cad: cad && toIntegration(cad),
        eoc: eoc && toIntegration(eoc),
        dispatchUrl: `${publicUrl}/cad/${departmentId}`,
        eocStatusUrl: `${publicUrl}/eoc/${departmentId}/status`,
        callTypes: await listCallTypes(database, departmentId),
      };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/integrations/cad',
    operationId: 'linkCad',
    summary: 'Link CAD, or replace its key',
    access: 'admin',
    body: cadLinkSchema,
    handle: (context) => runSettingsWrite(context, (write) => linkCad(write, context.body.key)),
  }),

  defineRoute({
    method: 'put',
    path: '/integrations/eoc',
    operationId: 'linkEoc',
    summary: 'Link the EOC, or replace its address and key',
    access: 'admin',
    body: eocLinkSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) =>
        linkEoc(write, context.dependencies.config, context.body),
      ),
  }),

  defineRoute({
    method: 'delete',
    path: '/integrations/:kind',
    operationId: 'unlinkIntegration',
    summary: 'Unlink CAD or the EOC and erase its key',
    access: 'admin',
    params: z.object({ kind: integrationKindSchema }),
    handle: (context) =>
      runSettingsWrite(context, (write) => unlinkIntegration(write, context.params.kind)),
  }),

  defineRoute({
    method: 'post',
    path: '/integrations/cad/test',
    operationId: 'testCad',
    summary: 'Show how a call type and call signs would be matched. Creates no incident.',
    access: 'admin',
    body: dispatchPreviewRequestSchema,
    response: dispatchPreviewSchema,
    handle: ({ dependencies, session, body }) =>
      previewDispatch(dependencies.database, session.departmentId, body),
  }),

  defineRoute({
    method: 'post',
    path: '/integrations/eoc/test',
    operationId: 'testEoc',
    summary: 'Send a test message to the EOC',
    access: 'admin',
    response: eocTestResultSchema,
    async handle({ dependencies, session }) {
      return { failure: await sendTestMessage(dependencies, session.department) };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/integrations/cad/call-types',
    operationId: 'mapCallType',
    summary: 'Choose the template for a CAD call type; null leaves the choice to the IC',
    access: 'admin',
    body: callTypeMappingSchema,
    handle: (context) => runSettingsWrite(context, (write) => mapCallType(write, context.body)),
  }),

  defineRoute({
    method: 'delete',
    path: '/integrations/cad/call-types',
    operationId: 'deleteCallType',
    summary: 'Remove a call type and its mapping',
    access: 'admin',
    query: z.object({ callType: callTypeSchema }),
    handle: (context) =>
      runSettingsWrite(context, (write) => deleteCallType(write, context.query.callType)),
  }),
];
