import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { deviceListSchema, passwordChangeSchema } from './schemas.js';
import { changePassword, listDevices, revokeDevice } from './service.js';

export const accountRoutes = [
  defineRoute({
    method: 'put',
    path: '/account/password',
    operationId: 'changePassword',
    summary: "Change the caller's password and revoke their other sessions",
    access: 'member',
    body: passwordChangeSchema,
    handle: ({ dependencies, session, body }) => changePassword(dependencies, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/account/devices',
    operationId: 'listDevices',
    summary: "List the caller's sessions",
    access: 'member',
    response: deviceListSchema,
    handle: async ({ dependencies, session }) => ({
      devices: await listDevices(dependencies, session),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/devices/:id',
    operationId: 'revokeDevice',
    summary: "Revoke one of the caller's sessions",
    access: 'member',
    params: idParamsSchema,
    handle: ({ dependencies, session, params }) => revokeDevice(dependencies, session, params.id),
  }),
];
