import type { ExpectedAction } from '@/api/generated/types.gen';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getDeployedRitTaskId, listRitUnits } from '@/domain/tasks/rit';
import { listUnitsOnScene } from '@/domain/units/unit-summary';

function hasDeployedRit(state: IncidentState): boolean {
  const deployedTaskId = getDeployedRitTaskId(state);
  return listRecords(state, 'assignment').some(({ taskId }) => taskId === deployedTaskId);
}

/**
 * Whether the trainee has answered a radio call made at `cueAt`. Being ready beforehand counts,
 * but recording something before it was reported does not.
 */
export function isActionDone(state: IncidentState, action: ExpectedAction, cueAt: number): boolean {
  switch (action.type) {
    case 'assignTask':
      return listUnitsOnScene(state).some((unit) => unit.task?.name === action.taskName);
    case 'markBenchmark':
      return listRecords(state, 'benchmark').some(
        ({ kind, reachedAt }) =>
          kind === action.benchmarkName && reachedAt !== null && Date.parse(reachedAt) >= cueAt,
      );
    case 'recordVictims':
      return listRecords(state, 'victim').length >= action.victimCount;
    case 'transportVictims':
      return (
        listRecords(state, 'victim').filter(({ status }) => status === 'transported').length >=
        action.victimCount
      );
    case 'writeEntry':
      return state.entries.some(
        ({ kind, at }) =>
          kind === action.kind && (action.isEarlyAllowed || Date.parse(at) >= cueAt),
      );
    case 'deployRit':
      return hasDeployedRit(state);
    case 'replaceRit':
      return hasDeployedRit(state) && listRitUnits(state).length > 0;
  }
}
