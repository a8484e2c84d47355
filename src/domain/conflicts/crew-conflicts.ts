import { updateRecord } from '@/domain/log/changes';
import { getRecord, listRecords } from '@/domain/log/records';
import type { EntryDraft, FieldWrite, IncidentEntry, IncidentState } from '@/domain/log/types';
import { listOpenMaydays, listOpenMissingAlerts } from '@/domain/safety/open-emergencies';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { describePeople } from '@/domain/staffing/describe-people';
import type { Person, UnitOnScene } from '@/domain/units/types';

import { getRepairIdentity } from './repair-entry';

function isUnitAddition({ changes, undoesEntryId }: IncidentEntry, unitId: string): boolean {
  return (
    !undoesEntryId &&
    changes.some(
      (change) =>
        change.recordType === 'unitOnScene' && change.recordId === unitId && change.fields.callSign,
    )
  );
}

/** Returns the undo of the unit's latest addition, unless one of its additions still stands. */
function findAdditionUndo({ entries }: IncidentState, unitId: string): IncidentEntry | undefined {
  const undos = entries
    .filter((entry) => isUnitAddition(entry, unitId))
    .map(({ id }) => entries.find(({ undoesEntryId }) => undoesEntryId === id));
  return undos.includes(undefined) ? undefined : undos.at(-1);
}

/** A unit that another device is using outlives the undo of its addition, and so must its crew. */
function listUndoneUnitRepairs(state: IncidentState, deletedPeople: Person[]): EntryDraft[] {
  return [...state.records.unitOnScene.values()].flatMap((unit) => {
    const isDeleted = unit.deletedAt !== null;
    const deletedCrew = deletedPeople.filter(({ unitOnSceneId }) => unitOnSceneId === unit.id);
    const isInUse = isDeleted ? getUnitEmergency(state, unit.id) !== null : deletedCrew.length > 0;
    const undo = isInUse ? findAdditionUndo(state, unit.id) : undefined;
    if (!undo) return [];

    const changes = [
      ...(isDeleted ? [updateRecord('unitOnScene', unit.id, { deletedAt: null })] : []),
      ...deletedCrew
        .filter(({ fieldWrites }) => fieldWrites.deletedAt?.entryId === undo.id)
        .map(({ id }) => updateRecord('crewMembership', id, { deletedAt: null })),
    ];
    if (changes.length === 0) return [];
    return {
      ...getRepairIdentity(state, unit.id, { entryId: undo.id, at: undo.at }),
      kind: 'crewChanged',
      text: `${unit.callSign} kept with its crew: one device undid adding it while another was using it`,
      changes,
    };
  });
}

function listUndonePersonRepairs(state: IncidentState, deletedPeople: Person[]): EntryDraft[] {
  return deletedPeople.flatMap((person) => {
    const deletion = person.fieldWrites.deletedAt;
    if (!deletion || getUnitEmergency(state, person.id) === null) return [];
    return {
      ...getRepairIdentity(state, person.id, deletion),
      kind: 'crewChanged',
      text: `${describePeople([person])} kept on scene: their check-in was undone during a Mayday or Missing`,
      changes: [updateRecord('crewMembership', person.id, { deletedAt: null })],
    };
  });
}

function isEarlierWrite(first: FieldWrite | undefined, second: FieldWrite): boolean {
  return first !== undefined && Date.parse(first.at) < Date.parse(second.at);
}

/** Neither a device nor CAD writes such a check-out when it holds the whole log. */
function findCheckOutConflict(
  state: IncidentState,
  unit: UnitOnScene,
  checkOut: FieldWrite,
): string | undefined {
  const followsEmergency = [...listOpenMaydays(state), ...listOpenMissingAlerts(state)].some(
    ({ unitOnSceneId, fieldWrites }) =>
      unitOnSceneId === unit.id && isEarlierWrite(fieldWrites.unitOnSceneId, checkOut),
  );
  if (followsEmergency) return 'another device checked them out during a Mayday or Missing';

  const followsArrival =
    unit.arrivedAt !== null && isEarlierWrite(unit.fieldWrites.arrivedAt, checkOut);
  const isRemovedByCad =
    followsArrival &&
    state.entries.findLast(({ id }) => id === checkOut.entryId)?.memberId === null;
  return isRemovedByCad ? 'dispatch removed them after the unit had arrived' : undefined;
}

function listCheckOutRepairs(state: IncidentState): EntryDraft[] {
  return listRecords(state, 'crewMembership').flatMap((person) => {
    const checkOut = person.checkedOutAt === null ? undefined : person.fieldWrites.checkedOutAt;
    const unit = getRecord(state, 'unitOnScene', person.unitOnSceneId);
    const conflict = checkOut && unit && findCheckOutConflict(state, unit, checkOut);
    if (!conflict) return [];
    return {
      ...getRepairIdentity(state, person.id, checkOut),
      kind: 'crewChanged',
      text: `${describePeople([person])} kept on ${unit.callSign}: ${conflict}`,
      changes: [updateRecord('crewMembership', person.id, { checkedOutAt: null })],
    };
  });
}

/** Brings back the people whom an undo or a check-out removed on incomplete information. */
export function listCrewRepairs(state: IncidentState): EntryDraft[] {
  const deletedPeople = [...state.records.crewMembership.values()].filter(
    ({ deletedAt }) => deletedAt !== null,
  );
  return [
    ...listUndoneUnitRepairs(state, deletedPeople),
    ...listUndonePersonRepairs(state, deletedPeople),
    ...listCheckOutRepairs(state),
  ];
}
