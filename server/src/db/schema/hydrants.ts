import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { departments } from './departments.js';
import { preplans } from './preplans.js';

export const hydrants = pgTable(
  'hydrants',
  {
    id: uuid().primaryKey().defaultRandom(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    /** The latest import that listed this hydrant. */
    preplanId: uuid()
      .notNull()
      .references(() => preplans.id, { onDelete: 'cascade' }),
    /** Identifies the hydrant across imports, by its position in the file. Edits never change it. */
    importKey: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** Null for an untested hydrant. */
    gpm: integer(),
    label: text().notNull(),
    address: text().notNull(),
    normalizedAddress: text().notNull(),
    comment: text().notNull(),
    isInService: boolean().notNull(),
    /** Set by an admin. An import never returns such a hydrant to service. */
    isMarkedOutOfService: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('hydrants_import_key_idx').on(table.departmentId, table.importKey),
    index('hydrants_preplan_idx').on(table.preplanId),
  ],
);
