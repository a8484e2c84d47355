import type { Change } from '@/api/generated/types.gen';
import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { Command, IncidentState } from '@/domain/log/types';
import {
  buildCheckIn,
  getMembershipId,
  isPresent,
  type PersonInput,
} from '@/domain/staffing/person-changes';

import { normalizeCallSign } from './call-sign';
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

export function getUnitOnSceneId(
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
  const descriptions: string[] = [];
  const addedPersonIds = new Set<string>();

  for (const input of units) {
    const id = getUnitOnSceneId(state, input);
    const currentStatus = getUnitSummary(state, id)?.status ?? 'released';
    if (currentStatus !== 'released' || findActiveUnit(state, input.callSign)) continue;
    changes.push(...buildUnitChanges(state, input, status, at));

    const previousPersonCount = addedPersonIds.size;
    input.crew.forEach((person, index) => {
      // Deriving the id from the seat keeps the head count when two devices add the same unit.
      const personId = getMembershipId(state, person.id ?? `${id}:${index}`);
      if (isPresent(state, personId) || addedPersonIds.has(personId)) return;
      addedPersonIds.add(personId);
      changes.push(buildCheckIn(state, personId, person, id));
    });

    const name = input.agency ? `${input.callSign} (${input.agency})` : input.callSign;
    descriptions.push(describeStatus(name, status, addedPersonIds.size - previousPersonCount));
  }

  return changes.length > 0 ? { kind: 'unitAdded', text: descriptions.join('; '), changes } : null;
};
