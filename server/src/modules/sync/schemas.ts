import { z } from 'zod';

import { idSchema, timeSchema } from '../../lib/schemas.js';
import { storedLogEntrySchema } from '../log/schemas.js';
import { cursorSchema } from './cursor.js';

/** Below the 30-second idle timeout that is common in proxies. */
const MAX_WAIT_SECONDS = 25;

export const syncQuerySchema = z.object({
  cursor: cursorSchema,
  waitSeconds: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_WAIT_SECONDS)
    .default(MAX_WAIT_SECONDS)
    .describe('The longest time to wait for a change. An empty response may come sooner.'),
});

export const syncResponseSchema = z
  .object({
    cursor: z.string(),
    entries: z.array(storedLogEntrySchema).describe('In sequence order.'),
    hasMore: z.boolean(),
    deletedIncidentIds: z.array(idSchema),
    resourceVersions: z
      .record(z.string(), z.number())
      .describe('Fetch a resource again when its version differs. Absent until it first changes.'),
    serverTime: timeSchema,
  })
  .meta({ id: 'SyncResponse' });

export type SyncResponse = z.infer<typeof syncResponseSchema>;
