import { updateRecord } from '@/domain/log/changes';
import { getRecord } from '@/domain/log/records';
import type { Command, IncidentState } from '@/domain/log/types';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import type { Person } from '@/domain/units/types';
import { getPersonUnit, getUnitSummary } from '@/domain/units/unit-summary';

import { describePeople } from './describe-people';
import { listPeople } from './people';
import {
  buildCheckIn,
  buildMove,
  getMembershipId,
  isPresent,
  type PersonInput,
} from './person-changes';

function isValidDestination(state: IncidentState, unitOnSceneId: string | null): boolean {
  const status = getUnitSummary(state, unitOnSceneId)?.status ?? 'released';
  return unitOnSceneId === null || status !== 'released';
}

/** A crew stays as it is, and on the board, while a Mayday or a Missing is open for it. */
export function isInEmergency(state: IncidentState, person: Person): boolean {
  const crewIds = [person.id, getPersonUnit(state, person)?.id];
  return crewIds.some((crewId) => crewId && getUnitEmergency(state, crewId));
}

/** Checks a person in to a unit, or with no unit when `unitOnSceneId` is null. */
export const checkInPerson: Command<{ person: PersonInput; unitOnSceneId: string | null }> = (
  state,
  { person, unitOnSceneId },
  { createId },
) => {
  const personId = person.id ? getMembershipId(state, person.id) : createId();
  if (isPresent(state, personId) || !isValidDestination(state, unitOnSceneId)) return null;

  const unit = getUnitSummary(state, unitOnSceneId);
  return {
    kind: 'personCheckedIn',
    text: `${describePeople([person])} checked in${unit ? ` to ${unit.callSign}` : ''}`,
    changes: [
      buildCheckIn(state, personId, person, unitOnSceneId),
      // Someone saw this person, which overrides a default crew that another device or CAD wrote.
      updateRecord('crewMembership', personId, {
        checkedOutAt: null,
        ...(unit && { unitOnSceneId }),
      }),
    ],
  };
};

export const movePerson: Command<{ personId: string; unitOnSceneId: string | null }> = (
  state,
  { personId, unitOnSceneId },
) => {
  const person = listPeople(state).find(({ id }) => id === personId);
  if (!person || isInEmergency(state, person)) return null;
  if (!isValidDestination(state, unitOnSceneId)) return null;
  const source = getPersonUnit(state, person);
  const destination = getUnitSummary(state, unitOnSceneId);
  if (source === destination) return null;

  const origin = source ? ` from ${source.callSign}` : '';
  return {
    kind: 'crewChanged',
    text: `${describePeople([person])} moved${origin} to ${destination?.callSign ?? 'no unit'}`,
    changes: [buildMove(personId, unitOnSceneId)],
  };
};

export const checkOutPerson: Command<{ personId: string }> = (state, { personId }, { at }) => {
  const person = listPeople(state).find(({ id }) => id === personId);
  if (!person || isInEmergency(state, person)) return null;
  const unit = getPersonUnit(state, person);
  return {
    kind: 'personCheckedOut',
    text: `${describePeople([person])} checked out${unit ? ` from ${unit.callSign}` : ''}`,
    changes: [updateRecord('crewMembership', personId, { checkedOutAt: at })],
  };
};

/** Names a person who is not on the roster. */
export const namePerson: Command<{ personId: string; name: string }> = (state, input) => {
  const person = getRecord(state, 'crewMembership', input.personId);
  const name = input.name.trim();
  if (!person || person.memberId !== null || name === '' || name === person.name) return null;
  const unit = getPersonUnit(state, person);
  return {
    kind: 'crewChanged',
    text: `${describePeople([person])}${unit ? ` on ${unit.callSign}` : ''} identified as ${name}`,
    // Another device may have removed this person as an unnamed duplicate.
    changes: [updateRecord('crewMembership', person.id, { name, deletedAt: null })],
  };
};
