import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { httpErrors } from '../../http/errors.js';
import type { Session } from '../auth/sessions.js';
import { lockIncident } from '../incidents/access.js';
import { assertIncidentActive } from '../incidents/permissions.js';
import { updateRecord } from '../log/build-change.js';
import type { Change } from '../log/changes.js';
import { loadIncidentSummary } from '../log/queries.js';
import { appendServerEntry } from '../log/server-entries.js';
import { getRecord, type IncidentSummary } from '../log/summary.js';
import type { Member } from '../members/schemas.js';
import { listMembers } from '../members/service.js';
import type { Unit } from '../units/schemas.js';
import { listUnits } from '../units/service.js';
import {
  buildCrewPlacement,
  buildStatusFields,
  buildUnitAddition,
  describeStatus,
} from './changes.js';
import type { SceneUnitResult, SceneUnitUpdate, UnitStatus } from './schemas.js';
import {
  deriveMembershipId,
  deriveUnitOnSceneId,
  hasOpenEmergency,
  listCrew,
  type UnitRecord,
} from './unit-records.js';

function buildStatusChanges(
  summary: IncidentSummary,
  unit: UnitRecord,
  status: UnitStatus,
  at: string,
): Change[] {
  if (status === unit.status) return [];
  if ((status === 'released' || status === 'enroute') && hasOpenEmergency(summary, unit.id)) {
    throw httpErrors.conflict(
      `status cannot be ${status} while the unit has an open Mayday or Missing`,
    );
  }
  const crewIds = listCrew(summary, unit.id).map(({ id }) => id);
  const isResting = status === 'staged' || status === 'rehab';
  const leavesDivision = status === 'released' || (isResting && Boolean(unit.assignmentId));
  return [
    updateRecord('unitOnScene', unit.id, {
      ...buildStatusFields(unit, status, crewIds, at),
      assignmentId: null,
      ...(leavesDivision && { divisionId: null }),
    }),
    ...(unit.assignmentId ? [updateRecord('assignment', unit.assignmentId, { endedAt: at })] : []),
  ];
}

function buildAddition(
  summary: IncidentSummary,
  unitOnSceneId: string,
  { id: unitId, callSign, type }: Unit,
  status: UnitStatus,
  at: string,
): Change {
  const fields = { unitId, callSign, type, status, isExternal: false };
  const times = status === 'enroute' ? { enrouteAt: at } : {};
  return buildUnitAddition(summary, unitOnSceneId, { ...fields, ...times }, at);
}

function buildCrewChanges(
  summary: IncidentSummary,
  unitOnSceneId: string,
  crew: Member[],
): Change[] {
  const currentCrew = listCrew(summary, unitOnSceneId);
  const removals = currentCrew
    .filter(({ memberId }) => memberId && !crew.some(({ id }) => id === memberId))
    .map(({ id }) => updateRecord('crewMembership', id, { unitOnSceneId: null }));
  const additions = crew
    .filter(({ id }) => !currentCrew.some(({ memberId }) => memberId === id))
    .map(({ id: memberId, name, rank }) => {
      const membershipId = deriveMembershipId(summary.incidentId, memberId);
      return buildCrewPlacement(summary, membershipId, { memberId, name, rank }, unitOnSceneId);
    });
  return [...removals, ...additions];
}

function selectMembers(roster: Member[], memberIds: string[]): Member[] {
  return [...new Set(memberIds)].map((memberId) => {
    const member = roster.find(({ id }) => id === memberId);
    if (!member) throw httpErrors.notFound('Member', memberId);
    return member;
  });
}

/** Writes one entry that gives the unit `update`'s status and crew, or none if it has them. */
export function updateSceneUnit(
  dependencies: Dependencies,
  session: Session,
  { incidentId, unitId }: { incidentId: string; unitId: string },
  update: SceneUnitUpdate,
): Promise<SceneUnitResult> {
  const { departmentId, member } = session;
  return runTransaction(dependencies.database, async (transaction) => {
    const incident = await lockIncident(transaction, session, incidentId);
    assertIncidentActive(incident);
    const summary = await loadIncidentSummary(transaction, incident);
    const at = dependencies.clock.now().toISOString();

    const [rosterUnit] = await listUnits(transaction, departmentId, unitId);
    const unitOnSceneId = rosterUnit ? deriveUnitOnSceneId(incidentId, unitId, '') : unitId;
    const unit = getRecord(summary, 'unitOnScene', unitOnSceneId);
    const status = update.status ?? unit?.status ?? 'onScene';
    if (status === 'assigned' && unit?.status !== 'assigned') {
      throw httpErrors.invalidRequest('status becomes assigned only by assigning a task');
    }

    const statusChanges: Change[] = [];
    if (unit) statusChanges.push(...buildStatusChanges(summary, unit, status, at));
    else if (rosterUnit)
      statusChanges.push(buildAddition(summary, unitOnSceneId, rosterUnit, status, at));
    else throw httpErrors.notFound('Unit', unitId);

    const crew =
      update.crewMemberIds &&
      selectMembers(await listMembers(transaction, departmentId), update.crewMemberIds);
    const crewChanges = crew ? buildCrewChanges(summary, unitOnSceneId, crew) : [];
    if (statusChanges.length + crewChanges.length === 0) return { unitOnSceneId, entry: null };

    const callSign = unit?.callSign ?? rosterUnit?.callSign ?? '';
    const crewText = crew?.map(({ name }) => name).join(', ') || 'no roster members';
    const statusKind = unit ? 'unitStatusChanged' : 'unitAdded';
    const entry = await appendServerEntry(transaction, dependencies, incident, {
      author: member,
      at,
      kind: statusChanges.length > 0 ? statusKind : 'crewChanged',
      text: describeStatus(callSign, status) + (crewChanges.length > 0 ? ` with ${crewText}` : ''),
      changes: [...statusChanges, ...crewChanges],
    });
    return { unitOnSceneId, entry };
  });
}
