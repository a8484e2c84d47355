import { deriveId } from '../../lib/derive-id.js';
import { listOpenEmergencies } from '../log/emergencies.js';
import {
  getRecord,
  type IncidentSummary,
  listRecords,
  type SummaryRecord,
} from '../log/summary.js';

export type UnitRecord = SummaryRecord<'unitOnScene'>;
export type PersonRecord = SummaryRecord<'crewMembership'>;

/** The id that a device also derives: from the roster unit, or else from the call sign. */
export function deriveUnitOnSceneId(
  incidentId: string,
  unitId: string | null,
  callSign: string,
): string {
  const callSignKey = callSign.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
  return deriveId(incidentId, 'unitOnScene', unitId ?? callSignKey);
}

/** `personKey` is the member's id for anyone on the roster. */
export function deriveMembershipId(incidentId: string, personKey: string): string {
  return deriveId(incidentId, 'crewMembership', personKey);
}

export function listCrew(summary: IncidentSummary, unitOnSceneId: string): PersonRecord[] {
  return listRecords(summary, 'crewMembership').filter(
    (person) => person.unitOnSceneId === unitOnSceneId && !person.checkedOutAt,
  );
}

export function getTaskName(summary: IncidentSummary, unit: UnitRecord): string | undefined {
  const assignment = getRecord(summary, 'assignment', unit.assignmentId);
  return getRecord(summary, 'task', assignment?.taskId)?.name;
}

export function hasOpenEmergency(summary: IncidentSummary, unitOnSceneId: string): boolean {
  return listOpenEmergencies(summary).some(
    (emergency) => emergency.unitOnSceneId === unitOnSceneId,
  );
}
