import type { Change } from '@/api/generated/types.gen';
import { createRecord, updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { getRecord } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';

import { getPersonLocation } from './people';

/** A roster member has an `id`. Anyone else has none, and may have no name either. */
export interface PersonInput {
  id?: string;
  name: string | null;
  rank?: string | null;
}

export function getMembershipId(state: IncidentState, memberId: string): string {
  return deriveId(state.incidentId, 'crewMembership', memberId);
}

export function isPresent(state: IncidentState, personId: string): boolean {
  const person = getRecord(state, 'crewMembership', personId);
  return person !== undefined && getPersonLocation(state, person).kind !== 'departed';
}

/** Also overrides a removal by a device that had not seen the move. */
export function buildMove(personId: string, unitOnSceneId: string | null): Change {
  return updateRecord('crewMembership', personId, {
    unitOnSceneId,
    checkedOutAt: null,
    deletedAt: null,
  });
}

/** Brings a person who is not present onto the incident, for the first time or again. */
export function buildCheckIn(
  state: IncidentState,
  personId: string,
  { id, name, rank }: PersonInput,
  unitOnSceneId: string | null,
): Change {
  if (getRecord(state, 'crewMembership', personId)) return buildMove(personId, unitOnSceneId);
  // Empty fields stay unwritten, so another device's name or unit for the same person applies.
  return createRecord(state, 'crewMembership', personId, {
    checkedOutAt: null,
    ...(id && { memberId: id }),
    ...(name && { name }),
    ...(rank && { rank }),
    ...((unitOnSceneId || state.records.crewMembership.has(personId)) && { unitOnSceneId }),
  });
}
