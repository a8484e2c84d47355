import { randomInt } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { invitations } from '../../db/schema/auth.js';
import { hashToken } from '../../lib/tokens.js';

/** Crockford's base 32, which omits the letters that read as digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;
const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60_000;

export interface Invitation {
  code: string;
  expiresAt: Date;
}

function createCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
function hashCode(code: string): string {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return hashToken(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}

/** Issues a one-time code that sets the member's password. It replaces any earlier code. */
export async function createInvitation(
  transaction: Transaction,
  memberId: string,
  now: Date,
): Promise<Invitation> {
  const code = Array.from({ length: CODE_GROUP_COUNT }, createCodeGroup).join('-');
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

/** Deletes the invitation and returns its member's id, or null if `code` is not valid at `now`. */
export async function consumeInvitation(
  transaction: Transaction,
  code: string,
  now: Date,
): Promise<string | null> {
  const [invitation] = await transaction
    .delete(invitations)
    .where(and(eq(invitations.codeHash, hashCode(code)), gt(invitations.expiresAt, now)))
    .returning();
  return invitation?.memberId ?? null;
}
