import type { Change } from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import type { Command, IncidentState, RecordFields } from '@/domain/log/types';
import { listUnitAssignments } from '@/domain/tasks/assignments';

import type { UnitStatus, UnitSummary } from './types';
import { isOnScene } from './unit-status';
import { getUnitSummary, listActiveUnits } from './unit-summary';

/** A unit becomes `assigned` only through `assignTask`. */
export type SettableStatus = Exclude<UnitStatus, 'assigned'>;

const STATUS_LOG_TEXT: Record<SettableStatus, string> = {
  enroute: 'en route',
  onScene: 'on scene',
  available: 'available',
  staged: 'staged',
  rehab: 'in rehab',
  released: 'released',
};

export function describeStatus(callSign: string, status: SettableStatus, headCount = 0): string {
  return `${callSign} ${STATUS_LOG_TEXT[status]}${headCount > 0 ? ` with ${headCount}` : ''}`;
}

/** Also ends an assignment that another device's replaced unseen, at the time it was replaced. */
export function buildAssignmentEnd(state: IncidentState, unitId: string, at: string): Change[] {
  const currentId = state.records.unitOnScene.get(unitId)?.assignmentId;
  return listUnitAssignments(state, unitId).flatMap(({ id, endedAt }, index, assignments) => {
    if (endedAt !== null) return [];
    const replacedAt = id === currentId ? undefined : assignments[index + 1]?.assignedAt;
    return updateRecord('assignment', id, { endedAt: replacedAt ?? at });
  });
}

/** The fields that put an en route or released unit on scene. */
export function buildArrivalFields(unit: UnitSummary, at: string): RecordFields<'unitOnScene'> {
  if (unit.status === 'enroute') return { arrivedAt: at, timerStartedAt: at };
  if (unit.status === 'released') return { releasedAt: null, timerStartedAt: at };
  return {};
}

function buildStatusFields(
  unit: UnitSummary,
  status: SettableStatus,
  at: string,
): RecordFields<'unitOnScene'> {
  if (status === 'released') {
    return { releasedAt: at, releasedCrewIds: unit.crew.map(({ id }) => id), divisionId: null };
  }
  if (status === 'enroute') return { enrouteAt: at, arrivedAt: null, releasedAt: null };

  const isResting = status === 'staged' || status === 'rehab';
  // Rehab times the rest. A neutral timer that takes colors again must not start past its limits.
  const isTimerRestarted =
    status === 'rehab' || unit.status === 'rehab' || unit.status === 'staged';
  return {
    ...buildArrivalFields(unit, at),
    ...(isTimerRestarted && { timerStartedAt: at }),
    ...(isResting && unit.task && { divisionId: null }),
  };
}

/** Every way of changing a status goes through here, so each gives the same state. */
export function buildStatusChanges(
  state: IncidentState,
  unit: UnitSummary,
  status: SettableStatus,
  at: string,
): Change[] {
  return [
    updateRecord('unitOnScene', unit.id, {
      status,
      assignmentId: null,
      ...buildStatusFields(unit, status, at),
    }),
    ...buildAssignmentEnd(state, unit.id, at),
  ];
}

/** Releases every unit and ends every assignment, for the entry that closes an incident. */
export function buildReleaseChanges(state: IncidentState, at: string): Change[] {
  return listActiveUnits(state).flatMap((unit) => buildStatusChanges(state, unit, 'released', at));
}

/** A unit with an open Mayday or Missing stays on scene until that is resolved. */
export function canSetStatus(unit: UnitSummary, status: SettableStatus): boolean {
  return unit.emergency === null || isOnScene({ status });
}

export const setUnitStatus: Command<{ unitOnSceneId: string; status: SettableStatus }> = (
  state,
  { unitOnSceneId, status },
  { at },
) => {
  const unit = getUnitSummary(state, unitOnSceneId);
  if (!unit || unit.status === status || !canSetStatus(unit, status)) return null;

  const isArrival = !isOnScene(unit) && isOnScene({ status });
  const text = describeStatus(unit.callSign, status, isArrival ? unit.headCount : 0);
  return {
    kind: 'unitStatusChanged',
    text: unit.task ? `${text}, ${unit.task.name} ended` : text,
    changes: buildStatusChanges(state, unit, status, at),
  };
};
