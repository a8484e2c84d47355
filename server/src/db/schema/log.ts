import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Change } from '../../modules/log/changes.js';
import { timestamptz } from '../columns.js';
import { departments } from './departments.js';
import { incidents } from './incidents.js';

/** Matches entries that change the incident record. Queries repeat it to use the partial index. */
export const CHANGES_INCIDENT_RECORD = sql`changes @> '[{"recordType": "incident"}]'`;

/** Append-only: a trigger refuses UPDATE, DELETE and TRUNCATE. */
export const logEntries = pgTable(
  'log_entries',
  {
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    sequence: bigint({ mode: 'number' }).notNull(),
    id: uuid().notNull(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id),
    at: timestamptz().notNull(),
    deviceTime: timestamptz().notNull(),
    receivedAt: timestamptz().notNull(),
    /** No foreign key: a recovered entry may name a member that a restore removed. */
    memberId: uuid(),
    memberName: text(),
    uploaderMemberId: uuid(),
    kind: text().notNull(),
    text: text().notNull(),
    changes: jsonb().$type<Change[]>().notNull(),
    undoesEntryId: uuid(),
    isLate: boolean().notNull(),
    isRecovered: boolean().notNull(),
    signature: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.departmentId, table.sequence] }),
    uniqueIndex('log_entries_id_index').on(table.id, table.departmentId),
    index('log_entries_incident_index').on(table.incidentId, table.sequence),
    index('log_entries_incident_record_index').on(table.incidentId).where(CHANGES_INCIDENT_RECORD),
  ],
);

export type LogEntryRow = typeof logEntries.$inferSelect;
