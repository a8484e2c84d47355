import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { departments } from './departments.js';

export const memberRole = pgEnum('member_role', ['admin', 'officer', 'member']);

export const MEMBER_EMAIL_INDEX = 'members_active_email_index';

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    name: text().notNull(),
    rank: text().notNull().default(''),
    role: memberRole().notNull().default('member'),
    /** Lowercase. Identifies the member at sign-in, so it is unique across departments. */
    email: text(),
    /** Null until the member accepts an invitation. */
    passwordHash: text(),
    isActive: boolean().notNull().default(true),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index('members_department_index').on(table.departmentId),
    uniqueIndex(MEMBER_EMAIL_INDEX)
      .on(table.email)
      .where(sql`is_active`),
  ],
);

export type MemberRow = typeof members.$inferSelect;
