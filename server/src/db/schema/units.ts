import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { departments } from './departments.js';
import { members } from './members.js';

export const ACTIVE_CALL_SIGN_INDEX = 'units_active_call_sign_index';

export const unitType = pgEnum('unit_type', [
  'engine',
  'ladder',
  'rescue',
  'medic',
  'chief',
  'tender',
  'brush',
  'other',
]);

export const units = pgTable(
  'units',
  {
    id: uuid().primaryKey(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    callSign: text().notNull(),
    type: unitType().notNull(),
    capacity: integer().notNull(),
    isRetired: boolean().notNull().default(false),
  },
  (table) => [
    index('units_department_index').on(table.departmentId),
    uniqueIndex(ACTIVE_CALL_SIGN_INDEX)
      .on(table.departmentId, sql`lower(${table.callSign})`)
      .where(sql`not ${table.isRetired}`),
  ],
);

export const unitDefaultCrew = pgTable(
  'unit_default_crew',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.memberId] })],
);
