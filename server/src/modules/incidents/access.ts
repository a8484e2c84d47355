import type { QueryExecutor, Transaction } from '../../db/database.js';
import type { IncidentRow } from '../../db/schema/incidents.js';
import { httpErrors } from '../../http/errors.js';
import { listDeviceMembers, type Session } from '../auth/sessions.js';
import { lockDepartmentLog } from '../log/storage.js';
import { assertIncidentNotDeleted, isIncidentVisible } from './permissions.js';
import { findIncidentRow } from './queries.js';

/** Throws 404 for an incident that is unknown, deleted or not visible to the session's member. */
export async function getIncidentRow(
  executor: QueryExecutor,
  { departmentId, member }: Session,
  incidentId: string,
): Promise<IncidentRow> {
  const incident = await findIncidentRow(executor, departmentId, incidentId);
  if (!incident || !isIncidentVisible(incident, member.id)) {
    throw httpErrors.notFound('Incident', incidentId);
  }
  assertIncidentNotDeleted(incident);
  return incident;
}

/** Like `getIncidentRow`, and no other writer can change the incident's log until commit. */
export async function lockIncident(
  transaction: Transaction,
  session: Session,
  incidentId: string,
): Promise<IncidentRow> {
  await lockDepartmentLog(transaction, session.departmentId);
  return getIncidentRow(transaction, session, incidentId);
}

/**
 * A device's queue survives sign-out, so a session uploads to any incident that is visible to a
 * member who has signed in on its device.
 */
export async function canUploadToIncident(
  executor: QueryExecutor,
  session: Session,
  incident: IncidentRow,
): Promise<boolean> {
  if (isIncidentVisible(incident, session.member.id)) return true;
  const deviceMembers = await listDeviceMembers(executor, session);
  return deviceMembers.some(({ id }) => isIncidentVisible(incident, id));
}
