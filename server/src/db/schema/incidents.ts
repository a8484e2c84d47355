import {
  bigint,
  boolean,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { RecordFields } from '../../modules/log/changes.js';
import { timestamptz } from '../columns.js';
import { departments } from './departments.js';

/** Declared in this order so that the descending incident list starts with active incidents. */
export const incidentStatus = pgEnum('incident_status', ['closed', 'active']);
export const incidentSource = pgEnum('incident_source', ['manual', 'cad', 'simulation']);

/**
 * A projection of each incident's log, updated in the transaction that appends to it. Member and
 * template ids have no foreign keys: a recovered entry may name a row that a restore removed.
 */
export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    type: text().notNull(),
    category: text().$type<NonNullable<RecordFields<'incident'>['category']>>().notNull(),
    templateId: uuid(),
    address: text().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    startedAt: timestamptz().notNull(),
    closedAt: timestamptz(),
    status: incidentStatus().notNull(),
    icMemberId: uuid(),
    icName: text(),
    source: incidentSource().notNull(),
    isSimulation: boolean().notNull(),
    isShared: boolean().notNull(),
    createdByMemberId: uuid(),
    /** The sequence of the entry that closed the incident; null while it is active. */
    closedSequence: bigint({ mode: 'number' }),
    deletedAt: timestamptz(),
  },
  (table) => [
    index('incidents_list_index').on(table.departmentId, table.status, table.startedAt, table.id),
  ],
);

export type IncidentRow = typeof incidents.$inferSelect;
