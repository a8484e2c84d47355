import { pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { departments } from './departments.js';
import { incidents } from './incidents.js';
import { templates } from './templates.js';

export const integrationKind = pgEnum('integration_kind', ['cad', 'eoc']);

export const integrationErrorCode = pgEnum('integration_error_code', [
  'invalidKey',
  'invalidMessage',
  'addressNotAllowed',
  'unreachable',
  'timedOut',
  'redirected',
  'keyRefused',
  'keyUnreadable',
  'errorResponse',
]);

/** A row exists while the integration is linked. */
export const integrations = pgTable(
  'integrations',
  {
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    kind: integrationKind().notNull(),
    /** Checks the key on incoming requests. */
    keyHash: text().notNull(),
    /** Only for the EOC, to which the server must also present the key. */
    encryptedKey: text(),
    url: text(),
    keySetAt: timestamptz().notNull(),
    lastMessageAt: timestamptz(),
    lastMessageText: text(),
    lastErrorAt: timestamptz(),
    lastErrorCode: integrationErrorCode(),
    lastErrorDetail: text(),
  },
  (table) => [primaryKey({ columns: [table.departmentId, table.kind] })],
);

export type IntegrationRow = typeof integrations.$inferSelect;

/** Call types that CAD has sent or an admin has entered. */
export const cadCallTypes = pgTable(
  'cad_call_types',
  {
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    /** Uppercase, with single spaces. */
    callType: text().notNull(),
    templateId: uuid().references(() => templates.id),
  },
  (table) => [primaryKey({ columns: [table.departmentId, table.callType] })],
);

/** Finds a request's incident by the request's id. Its fields are in that incident's log. */
export const resourceRequests = pgTable(
  'resource_requests',
  {
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    id: uuid().notNull(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id),
  },
  (table) => [primaryKey({ columns: [table.departmentId, table.id] })],
);
