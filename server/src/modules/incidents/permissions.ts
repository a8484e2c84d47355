import type { IncidentRow } from '../../db/schema/incidents.js';
import type { MemberRow } from '../../db/schema/members.js';
import { httpErrors } from '../../http/errors.js';
import { hasRole } from '../auth/roles.js';
import { logErrors } from '../log/errors.js';

/** A simulation is private to the member who runs it. To anyone else it does not exist. */
export function isIncidentVisible(
  { isSimulation, createdByMemberId }: Pick<IncidentRow, 'isSimulation' | 'createdByMemberId'>,
  memberId: string,
): boolean {
  return !isSimulation || createdByMemberId === memberId;
}

/** Throws 403 unless `member` is the IC, an officer, an admin, or runs this simulation. */
export function assertCanCommand(
  incident: IncidentRow,
  member: Pick<MemberRow, 'id' | 'role'>,
  action: string,
): void {
  const isTrainee = incident.isSimulation && incident.createdByMemberId === member.id;
  if (incident.icMemberId === member.id || isTrainee || hasRole(member, 'officer')) return;
  throw httpErrors.forbidden(`Only the IC, an officer or an admin may ${action}`);
}

export function assertIncidentActive(incident: IncidentRow): void {
  if (incident.status === 'closed') throw logErrors.incidentClosed(incident.id);
}

export function assertIncidentNotDeleted(incident: IncidentRow): void {
  if (incident.deletedAt) throw logErrors.incidentDeleted(incident.id);
}
