import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { members } from './members.js';

/** Revoked rows are kept: they prove that a member once signed in on a device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    /** Never returned by the API: presenting it lets a session upload that device's entries. */
    deviceId: text(),
    deviceName: text(),
    wasSubscribedAtSignIn: boolean().notNull(),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz().notNull(),
    revokedAt: timestamptz(),
  },
  (table) => [index('sessions_member_index').on(table.memberId)],
);

/** A member has at most one open invitation; accepting it deletes the row. */
export const invitations = pgTable('invitations', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  codeHash: text().notNull().unique('invitations_code_hash_unique'),
  expiresAt: timestamptz().notNull(),
});

/** Failure counters for throttling, shared by all server processes. */
export const failedAttempts = pgTable(
  'failed_attempts',
  {
    keyHash: text().primaryKey(),
    failureCount: integer().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('failed_attempts_expiry_index').on(table.expiresAt)],
);
