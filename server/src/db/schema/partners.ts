import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { departments } from './departments.js';

/** A department has at most one outstanding code. */
export const partnerCodes = pgTable('partner_codes', {
  departmentId: uuid()
    .primaryKey()
    .references(() => departments.id),
  codeHash: text().notNull().unique(),
  expiresAt: timestamptz().notNull(),
});

/** The requester redeemed the issuer's code. The partnership is active once the issuer confirms. */
export const partnerships = pgTable(
  'partnerships',
  {
    id: uuid().primaryKey().defaultRandom(),
    issuerDepartmentId: uuid()
      .notNull()
      .references(() => departments.id),
    requesterDepartmentId: uuid()
      .notNull()
      .references(() => departments.id),
    confirmedAt: timestamptz(),
  },
  (table) => [
    index('partnerships_issuer_index').on(table.issuerDepartmentId),
    index('partnerships_requester_index').on(table.requesterDepartmentId),
  ],
);
