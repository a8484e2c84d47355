import { getRecord, listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import type { Person } from '@/domain/units/types';
import { getUnitStatus } from '@/domain/units/unit-status';

export type PersonLocation =
  { kind: 'unit'; unitOnSceneId: string } | { kind: 'noUnit' } | { kind: 'departed' };

const NO_PEOPLE: readonly Person[] = [];

/** Every person has exactly one location, whatever order the entries were merged in. */
export function getPersonLocation(state: IncidentState, person: Person): PersonLocation {
  // A person with their own Mayday or Missing answers for themselves, whatever another device did.
  const isActive = state.incident.status === 'active';
  if (isActive && getUnitEmergency(state, person.id)) return { kind: 'noUnit' };
  if (person.checkedOutAt !== null) return { kind: 'departed' };
  const unit = getRecord(state, 'unitOnScene', person.unitOnSceneId);
  if (!unit) return { kind: isActive ? 'noUnit' : 'departed' };
  if (getUnitStatus(state, unit) !== 'released') return { kind: 'unit', unitOnSceneId: unit.id };
  // A person whom another device moved onto the unit, unseen by the release, is still on scene.
  const hasLeftWithUnit = unit.releasedCrewIds?.includes(person.id) ?? true;
  return { kind: hasLeftWithUnit || !isActive ? 'departed' : 'noUnit' };
}

const groupPeopleByUnit = memoizeByState((state) => {
  const peopleByUnitId = new Map<string | null, Person[]>();
  for (const person of listRecords(state, 'crewMembership')) {
    const location = getPersonLocation(state, person);
    if (location.kind === 'departed') continue;
    const unitId = location.kind === 'unit' ? location.unitOnSceneId : null;
    peopleByUnitId.set(unitId, [...(peopleByUnitId.get(unitId) ?? []), person]);
  }
  return peopleByUnitId;
});

export function listCrew(state: IncidentState, unitOnSceneId: string): readonly Person[] {
  return groupPeopleByUnit(state).get(unitOnSceneId) ?? NO_PEOPLE;
}

export function listPeopleWithoutUnit(state: IncidentState): readonly Person[] {
  return groupPeopleByUnit(state).get(null) ?? NO_PEOPLE;
}

/** Lists everyone who is on scene or en route, with or without a unit. */
export const listPeople = memoizeByState((state): readonly Person[] =>
  [...groupPeopleByUnit(state).values()].flat(),
);
