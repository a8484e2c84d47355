import { bigint, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { departments } from './departments.js';

/** Writers lock their department's row, so log sequences become visible in increasing order. */
export const syncStates = pgTable('sync_states', {
  departmentId: uuid()
    .primaryKey()
    .references(() => departments.id),
  lastSequence: bigint({ mode: 'number' }).notNull().default(0),
  resourceVersions: jsonb().$type<Record<string, number>>().notNull().default({}),
});
