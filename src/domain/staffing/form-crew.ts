import type { Change } from '@/api/generated/types.gen';
import { createRecord } from '@/domain/log/changes';
import type { Command, IncidentState } from '@/domain/log/types';
import type { UnitSummary } from '@/domain/units/types';
import { findActiveUnit, getPersonUnit } from '@/domain/units/unit-summary';

import { describePeople } from './describe-people';
import { listPeople } from './people';
import { buildMove } from './person-changes';
import { isInEmergency } from './staffing-commands';

export function suggestCrewCallSign(state: IncidentState): string {
  let crewNumber = 1;
  while (findActiveUnit(state, `Crew ${crewNumber}`)) crewNumber += 1;
  return `Crew ${crewNumber}`;
}

/** Of the working units that the people come from, the one whose air is the most at risk. */
function findSourceUnit(units: readonly (UnitSummary | undefined)[]): UnitSummary | undefined {
  const [source] = units
    .flatMap((unit) => (unit?.task ? [unit] : []))
    .sort(
      (first, second) =>
        Number(second.isInHazardZone) - Number(first.isInHazardZone) ||
        Date.parse(first.timerStartedAt ?? '') - Date.parse(second.timerStartedAt ?? ''),
    );
  return source;
}

/**
 * Forms a crew with no apparatus. People split from a working unit are still where they were and
 * on the same air, so the new crew takes over that unit's task, division and timer.
 */
export const formCrew: Command<{ callSign: string; personIds: readonly string[] }> = (
  state,
  input,
  { at, createId },
) => {
  const callSign = input.callSign.trim();
  const people = listPeople(state).filter(({ id }) => input.personIds.includes(id));
  if (people.some((person) => isInEmergency(state, person))) return null;
  if (callSign === '' || people.length === 0 || findActiveUnit(state, callSign)) return null;

  const source = findSourceUnit(people.map((person) => getPersonUnit(state, person)));
  const unitOnSceneId = createId();
  const assignmentId = createId();
  const assignmentChanges: Change[] = source?.task
    ? [
        createRecord(state, 'assignment', assignmentId, {
          unitOnSceneId,
          taskId: source.task.id,
          assignedAt: at,
        }),
      ]
    : [];
  return {
    kind: 'crewChanged',
    text: `${callSign} formed with ${describePeople(people)}${source ? `, split from ${source.callSign}` : ''}`,
    changes: [
      createRecord(state, 'unitOnScene', unitOnSceneId, {
        callSign,
        status: 'available',
        arrivedAt: at,
        ...(source && {
          status: 'assigned',
          assignmentId,
          divisionId: source.division?.id ?? null,
          timerStartedAt: source.timerStartedAt,
          workCycleCount: source.workCycleCount,
        }),
      }),
      ...assignmentChanges,
      ...people.map(({ id }) => buildMove(id, unitOnSceneId)),
    ],
  };
};
