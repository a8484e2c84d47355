import { and, eq } from 'drizzle-orm';

import { type Database, getOnlyRow, runTransaction } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import { departments } from '../../db/schema/departments.js';
import { MEMBER_EMAIL_INDEX, members } from '../../db/schema/members.js';
import { syncStates } from '../../db/schema/sync.js';
import { httpErrors } from '../../http/errors.js';
import { recordAuditEvent } from '../audit/service.js';
import { createInvitation } from '../auth/invitations.js';
import { notifyResourceChanged } from '../sync/notifications.js';
import { seedBuiltInTemplates } from '../templates/service.js';

export interface NewDepartment {
  name: string;
  timezone: string;
  adminName: string;
  adminEmail: string;
}

export interface IssuedInvitation {
  departmentId: string;
  invitationCode: string;
}

/** Creates a subscribed department with the built-in templates, and invites its first admin. */
export async function createDepartment(
  database: Database,
  { name, timezone, adminName, adminEmail }: NewDepartment,
  now: Date,
): Promise<IssuedInvitation> {
  try {
    return await runTransaction(database, async (transaction) => {
      const { id: departmentId } = getOnlyRow(
        await transaction.insert(departments).values({ name, timezone }).returning(),
      );
      await transaction.insert(syncStates).values({ departmentId });
      await seedBuiltInTemplates(transaction, departmentId);
      const admin = getOnlyRow(
        await transaction
          .insert(members)
          .values({ departmentId, name: adminName, email: adminEmail, role: 'admin' })
          .returning(),
      );
      const { code } = await createInvitation(transaction, admin.id, now);
      return { departmentId, invitationCode: code };
    });
  } catch (error) {
    if (!isUniqueViolation(error, MEMBER_EMAIL_INDEX)) throw error;
    throw httpErrors.conflict(`adminEmail ${adminEmail} already belongs to a member`);
  }
}

/** For a department whose only admin has lost their password or let their first code expire. */
export function inviteMemberAsProvider(
  database: Database,
  email: string,
  now: Date,
): Promise<IssuedInvitation> {
  return runTransaction(database, async (transaction) => {
    const [member] = await transaction
      .select()
      .from(members)
      .where(and(eq(members.email, email), eq(members.isActive, true)));
    if (!member) throw httpErrors.notFound('Active member', email);
    const { departmentId } = member;
    const { code } = await createInvitation(transaction, member.id, now);
    const text = `The provider issued a sign-in code for ${member.name}`;
    await recordAuditEvent(transaction, {
      departmentId,
      actorMemberId: null,
      at: now,
      category: 'access',
      text,
    });
    return { departmentId, invitationCode: code };
  });
}

export async function setSubscription(
  database: Database,
  departmentId: string,
  subscriptionActive: boolean,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await notifyResourceChanged(transaction, departmentId, 'settings');
    const updatedRows = await transaction
      .update(departments)
      .set({ subscriptionActive })
      .where(eq(departments.id, departmentId))
      .returning({ id: departments.id });
    if (updatedRows.length === 0) throw httpErrors.notFound('Department', departmentId);
  });
}
