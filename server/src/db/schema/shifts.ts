import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { departments } from './departments.js';
import { members } from './members.js';
import { units } from './units.js';

/** A group of members who work the same days, such as "A shift". */
export const platoons = pgTable(
  'platoons',
  {
    id: uuid().primaryKey(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    label: text().notNull(),
  },
  (table) => [index('platoons_department_index').on(table.departmentId)],
);

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    label: text().notNull(),
    startsAt: timestamptz().notNull(),
    endsAt: timestamptz().notNull(),
    platoonId: uuid().references(() => platoons.id),
    /** When false, the shift uses its platoon's assignments. */
    hasOwnAssignments: boolean().notNull(),
  },
  (table) => [
    index('shifts_department_end_index').on(table.departmentId, table.endsAt),
    check('shifts_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);

const assignmentColumns = {
  memberId: uuid()
    .notNull()
    .references(() => members.id),
  unitId: uuid().references(() => units.id),
  position: integer().notNull(),
};

export const platoonAssignments = pgTable(
  'platoon_assignments',
  {
    platoonId: uuid()
      .notNull()
      .references(() => platoons.id),
    ...assignmentColumns,
  },
  (table) => [primaryKey({ columns: [table.platoonId, table.memberId] })],
);

export const shiftAssignments = pgTable(
  'shift_assignments',
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    ...assignmentColumns,
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.memberId] })],
);
