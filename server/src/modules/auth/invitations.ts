import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import { invitations } from '../../db/schema/auth.js';
import { createCode, hashCode } from '../../lib/one-time-code.js';

const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60_000;

export interface Invitation {
  code: string;
  expiresAt: Date;
}

/** Issues a one-time code that sets the member's password. It replaces any earlier code. */
export async function createInvitation(
  transaction: Transaction,
  memberId: string,
  now: Date,
): Promise<Invitation> {
  const code = createCode();
  const values = {
    codeHash: hashCode(code),
    expiresAt: new Date(now.getTime() + INVITATION_LIFETIME_MS),
  };
  await transaction
    .insert(invitations)
    .values({ memberId, ...values })
    .onConflictDoUpdate({ target: invitations.memberId, set: values });
  return { code, expiresAt: values.expiresAt };
}

function matchValidCode(code: string, now: Date): SQL | undefined {
  return and(eq(invitations.codeHash, hashCode(code)), gt(invitations.expiresAt, now));
}

export async function findInvitedMemberId(
  executor: QueryExecutor,
  code: string,
  now: Date,
): Promise<string | null> {
  const [invitation] = await executor.select().from(invitations).where(matchValidCode(code, now));
  return invitation?.memberId ?? null;
}

/** Deletes the invitation. Returns false if `code` is no longer valid. */
export async function consumeInvitation(
  transaction: Transaction,
  code: string,
  now: Date,
): Promise<boolean> {
  const deletedRows = await transaction
    .delete(invitations)
    .where(matchValidCode(code, now))
    .returning();
  return deletedRows.length > 0;
}
