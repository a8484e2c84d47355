import type { Change } from '@/api/generated/types.gen';
import { createRecord, updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { listRecords } from '@/domain/log/records';
import type { Command, IncidentState } from '@/domain/log/types';
import {
  buildCheckIn,
  getMembershipId,
  isPresent,
  type PersonInput,
} from '@/domain/staffing/person-changes';

import { normalizeCallSign } from './call-sign';
import { getCrewMemberKey } from './crew-keys';
import { buildStatusChanges, describeStatus } from './set-unit-status';
import type { UnitOnScene } from './types';
import { findActiveUnit, getUnitSummary } from './unit-summary';

export const ARRIVAL_STATUSES = ['onScene', 'enroute', 'staged'] as const;
export type ArrivalStatus = (typeof ARRIVAL_STATUSES)[number];

export interface UnitInput {
  /** The department's unit, or null for mutual aid. */
  unitId: string | null;
  callSign: string;
  type?: UnitOnScene['type'];
  agency?: string;
  crew: readonly PersonInput[];
}

function getUnitOnSceneId(
  state: IncidentState,
  { unitId, callSign }: Pick<UnitInput, 'unitId' | 'callSign'>,
): string {
  return deriveId(state.incidentId, 'unitOnScene', unitId ?? normalizeCallSign(callSign));
}

function buildUnitChanges(
  state: IncidentState,
  input: UnitInput,
  status: ArrivalStatus,
  at: string,
): Change[] {
  const id = getUnitOnSceneId(state, input);
  const releasedUnit = getUnitSummary(state, id);
  if (releasedUnit) return buildStatusChanges(state, releasedUnit, status, at);

  const wasUndone = state.records.unitOnScene.has(id);
  return [
    createRecord(state, 'unitOnScene', id, {
      unitId: input.unitId,
      callSign: input.callSign.trim(),
      type: input.type ?? 'other',
      isExternal: input.unitId === null,
      agency: input.agency?.trim() || null,
      status,
      // arrivedAt otherwise stays unwritten, so an arrival that another device adds still applies.
      ...(wasUndone && { arrivedAt: null }),
      ...(status === 'enroute' ? { enrouteAt: at } : { arrivedAt: at }),
    }),
  ];
}

/** A unit that returns with a crew leaves behind those who left with it and are not in that crew. */
function buildFormerCrewCheckOuts(
  state: IncidentState,
  unitOnSceneId: string,
  crewIds: readonly string[],
  at: string,
): Change[] {
  if (crewIds.length === 0) return [];
  return listRecords(state, 'crewMembership')
    .filter((person) => person.unitOnSceneId === unitOnSceneId && person.checkedOutAt === null)
    .filter(({ id }) => !isPresent(state, id) && !crewIds.includes(id))
    .map(({ id }) => updateRecord('crewMembership', id, { checkedOutAt: at }));
}

/**
 * Adds units with their crews in one entry, and brings released ones back. A unit that is already
 * on the incident is skipped, and a crew member who is already present stays where they are.
 */
export const addUnits: Command<{ units: readonly UnitInput[]; status: ArrivalStatus }> = (
  state,
  { units, status },
  { at },
) => {
  const changes: Change[] = [];
  const checkOuts: Change[] = [];
  const descriptions: string[] = [];
  const addedPersonIds = new Set<string>();

  for (const input of units) {
    const id = getUnitOnSceneId(state, input);
    const currentStatus = getUnitSummary(state, id)?.status ?? 'released';
    if (currentStatus !== 'released' || findActiveUnit(state, input.callSign)) continue;

    const crew = input.crew
      .map((person, index) => ({
        person,
        personId: getMembershipId(state, getCrewMemberKey(id, input.crew, index)),
      }))
      .filter(({ personId }) => !isPresent(state, personId) && !addedPersonIds.has(personId));
    crew.forEach(({ personId }) => addedPersonIds.add(personId));
    changes.push(
      ...buildUnitChanges(state, input, status, at),
      ...crew.map(({ person, personId }) => buildCheckIn(state, personId, person, id)),
    );
    checkOuts.push(
      ...buildFormerCrewCheckOuts(
        state,
        id,
        crew.map(({ personId }) => personId),
        at,
      ),
    );

    const name = input.agency ? `${input.callSign} (${input.agency})` : input.callSign;
    descriptions.push(describeStatus(name, status, crew.length));
  }

  if (changes.length === 0) return null;
  // Check-outs come first, so a former crew member who returns on another unit stays checked in.
  return { kind: 'unitAdded', text: descriptions.join('; '), changes: [...checkOuts, ...changes] };
};
