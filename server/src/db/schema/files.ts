import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytea, timestamptz } from '../columns.js';
import { departments } from './departments.js';

export const files = pgTable('files', {
  id: uuid().primaryKey().defaultRandom(),
  departmentId: uuid()
    .notNull()
    .references(() => departments.id),
  contentType: text().notNull(),
  content: bytea().notNull(),
  createdAt: timestamptz().notNull().defaultNow(),
});
