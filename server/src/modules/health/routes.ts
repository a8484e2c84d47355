import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { httpErrors } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answer 200 when the database does, and 503 otherwise',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle({ dependencies: { database, logger } }) {
      await database.execute(sql`select 1`).catch((error: unknown) => {
        logger.warn({ error }, 'Health check query failed');
        throw httpErrors.databaseUnavailable();
      });
      return { status: 'ok' as const };
    },
  }),
];
