import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { incidents } from './incidents.js';

/** The token is stored unhashed, because every device of the department shows the same link. */
export const shareLinks = pgTable('share_links', {
  incidentId: uuid()
    .primaryKey()
    .references(() => incidents.id),
  token: text().notNull().unique(),
});
