import { and, eq, isNotNull, ne } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import { invitations } from '../../db/schema/auth.js';
import { MEMBER_EMAIL_INDEX, type MemberRow, members } from '../../db/schema/members.js';
import { httpErrors } from '../../http/errors.js';
import { auditSettingsWrite } from '../audit/service.js';
import { createInvitation } from '../auth/invitations.js';
import { revokeSessions } from '../auth/sessions.js';
import { hasRecord } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { memberErrors } from './errors.js';
import type { Invitation, MemberPatch, NewMember } from './request-schemas.js';
import { type Member, toMember } from './schemas.js';

export async function listMembers(
  executor: QueryExecutor,
  departmentId: string,
): Promise<Member[]> {
  const rows = await executor
    .select()
    .from(members)
    .where(eq(members.departmentId, departmentId))
    .orderBy(members.name, members.id);
  return rows.map(toMember);
}

async function getMemberRow(
  { transaction, departmentId }: SettingsWrite,
  id: string,
): Promise<MemberRow> {
  const [row] = await transaction
    .select()
    .from(members)
    .where(and(eq(members.departmentId, departmentId), eq(members.id, id)));
  if (!row) throw httpErrors.notFound('Member', id);
  return row;
}

async function updateMemberRow(
  { transaction }: SettingsWrite,
  id: string,
  columns: Partial<MemberRow>,
): Promise<void> {
  try {
    await transaction.update(members).set(columns).where(eq(members.id, id));
  } catch (error) {
    throw isUniqueViolation(error, MEMBER_EMAIL_INDEX) ? memberErrors.emailInUse() : error;
  }
}

/** An admin who cannot sign in does not count: the department would be locked out. */
async function assertOtherAdminExists(
  { transaction, departmentId }: SettingsWrite,
  id: string,
): Promise<void> {
  const otherAdminCount = await transaction.$count(
    members,
    and(
      eq(members.departmentId, departmentId),
      ne(members.id, id),
      eq(members.role, 'admin'),
      eq(members.isActive, true),
      isNotNull(members.passwordHash),
    ),
  );
  if (otherAdminCount === 0) throw memberErrors.lastAdmin(id);
}

async function revokeAccess({ transaction, now }: SettingsWrite, member: MemberRow): Promise<void> {
  await revokeSessions(transaction, member, now);
  await transaction.delete(invitations).where(eq(invitations.memberId, member.id));
}

export async function createMember(write: SettingsWrite, member: NewMember): Promise<void> {
  if (await hasRecord(write, members, member.id)) return;
  await write.transaction.insert(members).values({ ...member, departmentId: write.departmentId });
  if (member.role !== 'member') {
    await auditSettingsWrite(write, 'access', `Added ${member.name} as an ${member.role}`);
  }
}

export async function updateMember(
  write: SettingsWrite,
  id: string,
  patch: MemberPatch,
): Promise<void> {
  const previous = await getMemberRow(write, id);
  const { name, rank, role, isActive } = { ...previous, ...patch };
  if (previous.role === 'admin' && (role !== 'admin' || !isActive)) {
    await assertOtherAdminExists(write, id);
  }
  await updateMemberRow(write, id, { name, rank, role, isActive });

  if (role !== previous.role) {
    await auditSettingsWrite(write, 'access', `Changed ${name} from ${previous.role} to ${role}`);
  }
  if (isActive !== previous.isActive) {
    if (!isActive) await revokeAccess(write, previous);
    await auditSettingsWrite(
      write,
      'access',
      `${isActive ? 'Reactivated' : 'Deactivated'} ${name}`,
    );
  }
}

/** Also resets a password. The old password and its sessions work until the code is used. */
export async function inviteMember(
  write: SettingsWrite,
  id: string,
  email: string,
): Promise<Invitation> {
  const member = await getMemberRow(write, id);
  if (!member.isActive) throw memberErrors.memberInactive(id);
  await updateMemberRow(write, id, { email });
  const { code, expiresAt } = await createInvitation(write.transaction, id, write.now);
  const action = member.passwordHash === null ? 'Invited' : 'Issued a password reset code for';
  await auditSettingsWrite(write, 'access', `${action} ${member.name} (${email})`);
  return { code, expiresAt: expiresAt.toISOString() };
}
