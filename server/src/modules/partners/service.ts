import { addDays } from 'date-fns';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import { departments } from '../../db/schema/departments.js';
import { partnerCodes, partnerships } from '../../db/schema/partners.js';
import { httpErrors } from '../../http/errors.js';
import { createCode, hashCode } from '../../lib/one-time-code.js';
import { auditSettingsWrite, recordAuditEvent } from '../audit/service.js';
import { runThrottled } from '../auth/throttle.js';
import {
  runSettingsWrite,
  type SettingsWrite,
  type WriteRequest,
} from '../settings/settings-write.js';
import { partnerErrors } from './errors.js';
import { listPartners } from './queries.js';
import type { Partner, PartnerCode } from './schemas.js';

const CODE_LIFETIME_DAYS = 7;
const MAX_CODE_FAILURES = 10;

/** Records a change in both departments. The partner is not told which member made it. */
async function auditBothDepartments(
  write: SettingsWrite,
  partnerDepartmentId: string,
  ownText: string,
  partnerText: string,
): Promise<void> {
  await auditSettingsWrite(write, 'partner', ownText);
  await recordAuditEvent(write.transaction, {
    departmentId: partnerDepartmentId,
    actorMemberId: null,
    at: write.now,
    category: 'partner',
    text: partnerText,
  });
}

async function getPartner({ dependencies, session }: WriteRequest, id: string): Promise<Partner> {
  const partners = await listPartners(dependencies.database, session.departmentId);
  const partner = partners.find((candidate) => candidate.id === id);
  if (!partner) throw httpErrors.notFound('Partnership', id);
  return partner;
}

function matchLiveCode(code: string, now: Date): SQL | undefined {
  return and(eq(partnerCodes.codeHash, hashCode(code)), gt(partnerCodes.expiresAt, now));
}

/** Replaces the department's earlier code. */
export async function createPartnerCode({
  dependencies,
  session,
}: WriteRequest): Promise<PartnerCode> {
  const code = createCode();
  const expiresAt = addDays(dependencies.clock.now(), CODE_LIFETIME_DAYS);
  const columns = { codeHash: hashCode(code), expiresAt };
  await dependencies.database
    .insert(partnerCodes)
    .values({ departmentId: session.departmentId, ...columns })
    .onConflictDoUpdate({ target: partnerCodes.departmentId, set: columns });
  return { code, expiresAt: expiresAt.toISOString() };
}

async function findIssuer(
  { dependencies, session }: WriteRequest,
  code: string,
): Promise<{ id: string; name: string }> {
  const limit = { key: `partner code ${session.departmentId}`, maxFailures: MAX_CODE_FAILURES };
  const issuer = await runThrottled(dependencies, [limit], async () => {
    const [row] = await dependencies.database
      .select({ id: departments.id, name: departments.name })
      .from(partnerCodes)
      .innerJoin(departments, eq(departments.id, partnerCodes.departmentId))
      .where(matchLiveCode(code, dependencies.clock.now()));
    return row ?? null;
  });
  if (!issuer) throw partnerErrors.invalidCode();
  if (issuer.id === session.departmentId) throw partnerErrors.ownCode();
  return issuer;
}

/** Redeems another department's code. Nothing can be shared until that department confirms. */
export async function requestPartnership(request: WriteRequest, code: string): Promise<void> {
  const issuer = await findIssuer(request, code);

  async function insertPartnership(write: SettingsWrite): Promise<void> {
    const { transaction, departmentId, now } = write;
    const partners = await listPartners(transaction, departmentId);
    if (partners.some((partner) => partner.departmentId === issuer.id)) {
      throw partnerErrors.alreadyPartner(issuer.id);
    }
    const consumedRows = await transaction
      .delete(partnerCodes)
      .where(matchLiveCode(code, now))
      .returning();
    if (consumedRows.length === 0) throw partnerErrors.invalidCode();
    await transaction
      .insert(partnerships)
      .values({ issuerDepartmentId: issuer.id, requesterDepartmentId: departmentId });
    await auditBothDepartments(
      write,
      issuer.id,
      `Asked to partner with ${issuer.name}`,
      `${request.session.department.name} asked to partner`,
    );
  }
  await runSettingsWrite(request, insertPartnership, [issuer.id]);
}

export async function confirmPartnership(request: WriteRequest, id: string): Promise<void> {
  const partner = await getPartner(request, id);
  if (partner.status === 'awaitingTheirConfirmation') {
    throw httpErrors.forbidden('Only the department that issued the code can confirm');
  }

  async function setConfirmed(write: SettingsWrite): Promise<void> {
    const confirmedRows = await write.transaction
      .update(partnerships)
      .set({ confirmedAt: write.now })
      .where(and(eq(partnerships.id, id), isNull(partnerships.confirmedAt)))
      .returning();
    if (confirmedRows.length === 0) return;
    await auditBothDepartments(
      write,
      partner.departmentId,
      `Confirmed ${partner.name} as a partner`,
      `${request.session.department.name} confirmed the partnership`,
    );
  }
  await runSettingsWrite(request, setConfirmed, [partner.departmentId]);
}

/** Either department may end a partnership or a request. Every share between them ends with it. */
export async function endPartnership(request: WriteRequest, id: string): Promise<void> {
  const partner = await getPartner(request, id);

  async function deletePartnership(write: SettingsWrite): Promise<void> {
    const [row] = await write.transaction
      .delete(partnerships)
      .where(eq(partnerships.id, id))
      .returning();
    if (!row) return;
    const subject = row.confirmedAt ? 'partnership' : 'partner request';
    await auditBothDepartments(
      write,
      partner.departmentId,
      `Ended the ${subject} with ${partner.name}`,
      `${request.session.department.name} ended the ${subject}`,
    );
  }
  await runSettingsWrite(request, deletePartnership, [partner.departmentId]);
}
