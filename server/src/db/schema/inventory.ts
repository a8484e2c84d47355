import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { departments } from './departments.js';
import { partnerships } from './partners.js';

export const inventoryItems = pgTable(
  'inventory_items',
  {
    id: uuid().primaryKey(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    name: text().notNull(),
    qty: integer().notNull(),
  },
  (table) => [index('inventory_items_department_index').on(table.departmentId)],
);

/** Ending a partnership cascades here, so a share cannot outlive it. */
export const inventoryShares = pgTable(
  'inventory_shares',
  {
    itemId: uuid()
      .notNull()
      .references(() => inventoryItems.id, { onDelete: 'cascade' }),
    partnershipId: uuid()
      .notNull()
      .references(() => partnerships.id, { onDelete: 'cascade' }),
    partnerDepartmentId: uuid()
      .notNull()
      .references(() => departments.id),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.partnerDepartmentId] }),
    index('inventory_shares_partner_index').on(table.partnerDepartmentId),
  ],
);
