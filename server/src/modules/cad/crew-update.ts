import { updateRecord } from '../log/build-change.js';
import { getRecord, type IncidentSummary } from '../log/summary.js';
import { buildCrewPlacement } from '../scene-units/changes.js';
import { listCrew } from '../scene-units/unit-records.js';
import type { UnitReport } from './unit-reports.js';
import { combineUpdates, type DispatchUpdate } from './update.js';

/** Returns the ids of the people whom a member has placed, and of the units they joined or left. */
function collectMemberEditedIds(summary: IncidentSummary): Set<string> {
  const editedIds = new Set<string>();
  const unitIdsByPerson = new Map<string, string | null>();
  for (const { memberId, changes } of summary.entries) {
    for (const change of changes) {
      if (change.recordType !== 'crewMembership') continue;
      const previousUnitId = unitIdsByPerson.get(change.recordId) ?? null;
      const { unitOnSceneId = previousUnitId } = change.fields;
      unitIdsByPerson.set(change.recordId, unitOnSceneId);
      if (memberId === null) continue;
      for (const id of [change.recordId, previousUnitId, unitOnSceneId]) if (id) editedIds.add(id);
    }
  }
  return editedIds;
}

/**
 * Staffs the reported units. CAD never changes a crew that a member has changed, and takes a person
 * off a unit only before it arrives: after that, only the IC can tell who is on the fireground.
 */
export function buildCrewUpdate(
  summary: IncidentSummary,
  reports: UnitReport[],
  at: string,
): DispatchUpdate {
  const editedIds = collectMemberEditedIds(summary);
  const namedIds = new Set(reports.flatMap(({ crew }) => [...(crew?.keys() ?? [])]));
  const placedIds = new Set<string>();

  function canPlace(personId: string, isNamed: boolean): boolean {
    if (editedIds.has(personId) || placedIds.has(personId)) return false;
    // The duty roster is a guess, so it yields to a crew that CAD names.
    if (!isNamed && namedIds.has(personId)) return false;
    const person = getRecord(summary, 'crewMembership', personId);
    if (!person || person.checkedOutAt) return true;
    const currentStatus = getRecord(summary, 'unitOnScene', person.unitOnSceneId)?.status;
    return isNamed && (currentStatus === 'enroute' || currentStatus === 'released');
  }

  function buildUnitCrewUpdate(report: UnitReport): DispatchUpdate[] {
    const { unitOnSceneId, callSign } = report;
    const unit = getRecord(summary, 'unitOnScene', unitOnSceneId);
    const crew = report.crew ?? (unit ? undefined : report.crewOnDuty);
    if (!crew || editedIds.has(unitOnSceneId) || unit?.status === 'released') return [];

    const currentCrew = unit ? listCrew(summary, unitOnSceneId) : [];
    const additions = [...crew].filter(
      ([id]) =>
        !currentCrew.some((person) => person.id === id) && canPlace(id, crew === report.crew),
    );
    for (const [id] of additions) placedIds.add(id);
    const removals =
      unit?.status === 'enroute' ? currentCrew.filter(({ id }) => !namedIds.has(id)) : [];

    const changes = [
      ...additions.map(([id, person]) => buildCrewPlacement(summary, id, person, unitOnSceneId)),
      ...removals.map(({ id }) => updateRecord('crewMembership', id, { checkedOutAt: at })),
    ];
    const descriptions = [
      ...additions.map(([, { name }]) => `${name} added to ${callSign}`),
      ...removals.map(({ name }) => `${name ?? 'One person'} removed from ${callSign}`),
    ];
    // A new unit's first crew shows on its card, and would bury the rest of the entry's text.
    return [{ changes, descriptions: unit ? descriptions : [] }];
  }

  return combineUpdates(reports.flatMap(buildUnitCrewUpdate));
}
