import { defineRoute } from '../../http/route.js';
import { addressLookupSchema, addressQuerySchema } from './schemas.js';
import { lookUpAddress } from './service.js';

export const addressRoutes = [
  defineRoute({
    method: 'get',
    path: '/addresses',
    operationId: 'lookUpAddress',
    summary: "Resolve an address from the department's plans, overlays and hydrants",
    access: 'member',
    query: addressQuerySchema,
    response: addressLookupSchema,
    handle: ({ dependencies, session, query }) =>
      lookUpAddress(dependencies.database, session.member.departmentId, query.query),
  }),
];
