import { and, desc, eq } from 'drizzle-orm';

import { runTransaction } from '../../db/database.js';
import { invitations, sessions } from '../../db/schema/auth.js';
import { members } from '../../db/schema/members.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, httpErrors } from '../../http/errors.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { matchLiveSessions, revokeSessions, type Session } from '../auth/sessions.js';
import { runThrottled } from '../auth/throttle.js';
import type { PasswordChange, SignedInDevice } from './schemas.js';

const MAX_PASSWORD_FAILURES = 10;

/** Also revokes the member's other sessions and any open reset code. */
export async function changePassword(
  dependencies: Dependencies,
  { id: sessionId, member }: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const limit = { key: `password change ${member.id}`, maxFailures: MAX_PASSWORD_FAILURES };
  const passwordHash = await runThrottled(dependencies, [limit], async () =>
    (await verifyPassword(member.passwordHash, currentPassword)) ? hashPassword(newPassword) : null,
  );
  // Not 401, which would sign the device out.
  if (passwordHash === null)
    throw new ApiError(400, 'wrongPassword', 'currentPassword is incorrect');

  await runTransaction(dependencies.database, async (transaction) => {
    await revokeSessions(transaction, member, dependencies.clock.now(), {
      exceptSessionId: sessionId,
    });
    await transaction.delete(invitations).where(eq(invitations.memberId, member.id));
    await transaction.update(members).set({ passwordHash }).where(eq(members.id, member.id));
  });
}

/** Lists the caller's device first, then the most recently used. */
export async function listDevices(
  { database, clock }: Dependencies,
  session: Session,
): Promise<SignedInDevice[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.memberId, session.member.id), matchLiveSessions(clock.now())))
    .orderBy(desc(eq(sessions.id, session.id)), desc(sessions.lastUsedAt));
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    name: deviceName,
    signedInAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    isCurrent: id === session.id,
  }));
}

export async function revokeDevice(
  { database, clock }: Dependencies,
  { member }: Session,
  sessionId: string,
): Promise<void> {
  const revokedCount = await runTransaction(database, (transaction) =>
    revokeSessions(transaction, member, clock.now(), { onlySessionId: sessionId }),
  );
  if (revokedCount === 0) throw httpErrors.notFound('Session', sessionId);
}
