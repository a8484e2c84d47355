import { initializeRecord, updateRecord } from '../log/build-change.js';
import type { Change, RecordFields } from '../log/changes.js';
import type { IncidentSummary } from '../log/summary.js';
import type { UnitStatus } from './schemas.js';
import type { UnitRecord } from './unit-records.js';

type UnitFields = RecordFields<'unitOnScene'>;

const STATUS_TEXT: Record<UnitStatus, string> = {
  enroute: 'en route',
  onScene: 'on scene',
  assigned: 'assigned',
  available: 'available',
  staged: 'staged',
  rehab: 'in rehab',
  released: 'released',
};

export function describeStatus(callSign: string, status: UnitStatus): string {
  return `${callSign} ${STATUS_TEXT[status]}`;
}

/** Adds a unit without resetting it if a device added it first, or restores a deleted one. */
export function buildUnitAddition(
  summary: IncidentSummary,
  id: string,
  fields: UnitFields & { status: UnitStatus },
  at: string,
): Change {
  const isReleased = fields.status === 'released';
  const hasArrived = fields.status !== 'enroute' && !isReleased;
  // arrivedAt otherwise stays unwritten, so an arrival that a device adds still applies.
  const times = { ...(hasArrived && { arrivedAt: at }), ...(isReleased && { releasedAt: at }) };
  return summary.records.unitOnScene?.has(id)
    ? updateRecord('unitOnScene', id, { arrivedAt: null, ...times, ...fields, deletedAt: null })
    : initializeRecord('unitOnScene', id, { ...times, ...fields });
}

/** The times that go with a new status. They equal those that the app's status command writes. */
export function buildStatusFields(
  unit: UnitRecord,
  status: UnitStatus,
  crewIds: string[],
  at: string,
): UnitFields {
  if (status === 'released') return { status, releasedAt: at, releasedCrewIds: crewIds };
  if (status === 'enroute') return { status, enrouteAt: at, arrivedAt: null, releasedAt: null };
  const restartsTimer =
    status === 'rehab' || ['rehab', 'staged', 'released'].includes(unit.status ?? '');
  return {
    status,
    ...(!unit.arrivedAt && { arrivedAt: at, timerStartedAt: at }),
    ...(unit.status === 'released' && { releasedAt: null }),
    ...(restartsTimer && { timerStartedAt: at }),
  };
}

export interface Person {
  memberId: string | null;
  name: string;
  rank: string | null;
}

/** Puts a person on a unit, checking them in first if the incident has never had them. */
export function buildCrewPlacement(
  summary: IncidentSummary,
  membershipId: string,
  person: Person,
  unitOnSceneId: string,
): Change {
  const placement = { unitOnSceneId, checkedOutAt: null };
  return summary.records.crewMembership?.has(membershipId)
    ? updateRecord('crewMembership', membershipId, { ...placement, deletedAt: null })
    : initializeRecord('crewMembership', membershipId, { ...person, ...placement });
}
