import { and, eq, type SQL } from 'drizzle-orm';

import type { Config } from '../../config.js';
import { type QueryExecutor, runTransaction } from '../../db/database.js';
import { departments } from '../../db/schema/departments.js';
import { members } from '../../db/schema/members.js';
import type { Dependencies } from '../../dependencies.js';
import { toDepartment } from '../departments/schemas.js';
import { toMember } from '../members/schemas.js';
import { notifyResourceChanged } from '../sync/notifications.js';
import { consumeInvitation, findInvitedMemberId } from './invitations.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type {
  AcceptInvitationRequest,
  Device,
  NewSession,
  SessionProfile,
  SignInRequest,
} from './schemas.js';
import { type Account, createSession, revokeSessions } from './sessions.js';

async function findActiveAccount(executor: QueryExecutor, condition: SQL): Promise<Account | null> {
  const [account] = await executor
    .select({ member: members, department: departments })
    .from(members)
    .innerJoin(departments, eq(departments.id, members.departmentId))
    .where(and(condition, eq(members.isActive, true)));
  return account ?? null;
}

export function toSessionProfile({ member, department }: Account, config: Config): SessionProfile {
  return {
    member: toMember(member),
    department: toDepartment(department),
    mapboxAccessToken: config.mapboxAccessToken,
  };
}

export async function startSession(
  { database, clock, config }: Dependencies,
  account: Account,
  device: Device,
): Promise<NewSession> {
  const token = await createSession(database, account, device, clock.now());
  return { token, ...toSessionProfile(account, config) };
}

export async function verifyCredentials(
  executor: QueryExecutor,
  { email, password }: SignInRequest,
): Promise<Account | null> {
  const account = await findActiveAccount(executor, eq(members.email, email));
  const isMatch = await verifyPassword(account?.member.passwordHash ?? null, password);
  return isMatch ? account : null;
}

/** Sets the invited member's password. A code also serves as a reset, so it ends every session. */
export async function redeemInvitation(
  { database, clock }: Dependencies,
  { code, password }: AcceptInvitationRequest,
): Promise<Account | null> {
  const now = clock.now();
  const memberId = await findInvitedMemberId(database, code, now);
  const account =
    memberId === null ? null : await findActiveAccount(database, eq(members.id, memberId));
  if (!account) return null;
  const passwordHash = await hashPassword(password);

  return runTransaction(database, async (transaction) => {
    await notifyResourceChanged(transaction, account.department.id, 'settings');
    if (!(await consumeInvitation(transaction, code, now))) return null;
    await transaction
      .update(members)
      .set({ passwordHash })
      .where(eq(members.id, account.member.id));
    await revokeSessions(transaction, account.member, now);
    return { ...account, member: { ...account.member, passwordHash } };
  });
}
