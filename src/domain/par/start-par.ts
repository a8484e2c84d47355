import type { Change } from '@/api/generated/types.gen';
import { createRecord } from '@/domain/log/changes';
import type { Command, IncidentState } from '@/domain/log/types';
import { buildCrewFields, listCrews } from '@/domain/safety/crews';

import { getCurrentPar } from './current-par';
import { getParResultId, type ParCheck } from './par-results';

/** Builds a PAR in which every crew is pending. Empty when nobody is on scene. */
export function buildParStart(
  state: IncidentState,
  { id, reason, startedAt }: Pick<ParCheck, 'id' | 'reason' | 'startedAt'>,
): Change[] {
  const results = listCrews(state).map((crew) =>
    createRecord(state, 'parResult', getParResultId(state, id, crew.id), {
      ...buildCrewFields(crew),
      parCheckId: id,
      state: 'pending',
      wasInHazardZone: crew.group === 'hazardZone',
      expectedCount: crew.headCount,
    }),
  );
  if (results.length === 0) return [];
  return [createRecord(state, 'parCheck', id, { startedAt, reason }), ...results];
}

/** Log text for the size of a PAR that starts now: "9 crews". */
export function describeCrewCount(state: IncidentState): string {
  const crewCount = listCrews(state).length;
  return `${crewCount} ${crewCount === 1 ? 'crew' : 'crews'}`;
}

export const startPar: Command<void> = (state, _input, { at, createId }) => {
  if (getCurrentPar(state)?.isOpen) return null;
  const changes = buildParStart(state, { id: createId(), reason: 'manual', startedAt: at });
  if (changes.length === 0) return null;
  return { kind: 'parStarted', text: `PAR started for ${describeCrewCount(state)}`, changes };
};
