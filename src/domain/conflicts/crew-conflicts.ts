import { updateRecord } from '@/domain/log/changes';
import type { EntryDraft, IncidentEntry, IncidentState } from '@/domain/log/types';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { describePeople } from '@/domain/staffing/describe-people';
import type { Person } from '@/domain/units/types';

import { listUnitAdditions } from './record-writes';
import { getRepairIdentity } from './repair-entry';

/** Returns the undo of the unit's latest addition, unless one of its additions still stands. */
function findAdditionUndo(state: IncidentState, unitId: string): IncidentEntry | undefined {
  const undos = listUnitAdditions(state, unitId).map(({ id }) =>
    state.entries.find(({ undoesEntryId }) => undoesEntryId === id),
  );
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

/** Brings back the people whom an undo removed on incomplete information. */
export function listCrewRepairs(state: IncidentState): EntryDraft[] {
  const deletedPeople = [...state.records.crewMembership.values()].filter(
    ({ deletedAt }) => deletedAt !== null,
  );
  return [
    ...listUndoneUnitRepairs(state, deletedPeople),
    ...listUndonePersonRepairs(state, deletedPeople),
  ];
}
