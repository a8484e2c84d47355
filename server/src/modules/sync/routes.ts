import { defineRoute } from '../../http/route.js';
import { loadSnapshot, toSyncResponse } from './pages.js';
import { syncQuerySchema, syncResponseSchema } from './schemas.js';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync/snapshot',
    operationId: 'getSyncSnapshot',
    summary: "Read the active incidents' entries and a cursor to continue from",
    access: 'member',
    response: syncResponseSchema,
    async handle({ dependencies: { database, clock }, session }) {
      const page = await loadSnapshot(database, session.departmentId);
      return toSyncResponse(page, session.member.id, clock.now());
    },
  }),

  defineRoute({
    method: 'get',
    path: '/sync',
    operationId: 'getSyncChanges',
    summary: 'Long-poll for changes after a cursor. Answers 410 after a database restore.',
    access: 'member',
    query: syncQuerySchema,
    response: syncResponseSchema,
    async handle({ dependencies: { changeFeed, clock }, session, query }) {
      const timeoutMs = query.waitSeconds * 1000;
      const page = await changeFeed.waitForPage(session.departmentId, query.cursor, timeoutMs);
      return toSyncResponse(page, session.member.id, clock.now());
    },
  }),
];
