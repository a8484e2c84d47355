import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';

export const departments = pgTable('departments', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timezone: text().notNull(),
  subscriptionActive: boolean().notNull().default(true),
  createdAt: timestamptz().notNull().defaultNow(),
});

export type DepartmentRow = typeof departments.$inferSelect;
