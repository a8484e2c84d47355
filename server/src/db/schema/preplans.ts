import { doublePrecision, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { departments } from './departments.js';
import { files } from './files.js';

export const preplanKind = pgEnum('preplan_kind', ['hydrants', 'plan', 'overlay']);
export const overlayType = pgEnum('overlay_type', [
  'streets',
  'buildings',
  'parks',
  'addresses',
  'other',
]);

/** One uploaded file: a hydrant import, a PDF building plan or a GeoJSON overlay. */
export const preplans = pgTable(
  'preplans',
  {
    id: uuid().primaryKey().defaultRandom(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    kind: preplanKind().notNull(),
    name: text().notNull(),
    address: text().notNull().default(''),
    normalizedAddress: text().notNull().default(''),
    lat: doublePrecision(),
    lon: doublePrecision(),
    hazardNote: text().notNull().default(''),
    overlayType: overlayType(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    byteCount: integer().notNull(),
    /** Pages of a plan, features of an overlay, or hydrants that still belong to an import. */
    itemCount: integer().notNull(),
    uploadedAt: timestamptz().notNull(),
  },
  (table) => [index('preplans_department_idx').on(table.departmentId)],
);

/** The addresses found in an overlay's features, for address lookup. */
export const overlayAddresses = pgTable(
  'overlay_addresses',
  {
    preplanId: uuid()
      .notNull()
      .references(() => preplans.id, { onDelete: 'cascade' }),
    address: text().notNull(),
    normalizedAddress: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [index('overlay_addresses_preplan_idx').on(table.preplanId)],
);
