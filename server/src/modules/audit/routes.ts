import { defineRoute } from '../../http/route.js';
import { auditPageSchema, auditQuerySchema } from './schemas.js';
import { listAuditEvents } from './service.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/audit-events',
    operationId: 'listAuditEvents',
    summary: 'List deletions and changes to access and partners, newest first',
    access: 'admin',
    query: auditQuerySchema,
    response: auditPageSchema,
    handle: ({ dependencies, session, query }) =>
      listAuditEvents(dependencies.database, session.member.departmentId, query),
  }),
];
