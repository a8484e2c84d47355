import { bigint, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { departments } from './departments.js';
import { members } from './members.js';

export const auditCategory = pgEnum('audit_category', [
  'deletion',
  'access',
  'partner',
  'integration',
]);

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    at: timestamptz().notNull(),
    /** Null when a partner department acted. */
    actorMemberId: uuid().references(() => members.id),
    category: auditCategory().notNull(),
    text: text().notNull(),
  },
  (table) => [index('audit_events_department_index').on(table.departmentId, table.id)],
);
