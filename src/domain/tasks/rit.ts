import { createRecord, updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { Command, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import type { Task, UnitSummary } from '@/domain/units/types';
import { getUnitSummary, listUnitsOnScene } from '@/domain/units/unit-summary';

import { buildAssignmentChanges } from './assign-task';
import { listTasks } from './tasks';

export function getRitTask(state: IncidentState): Task | undefined {
  return listTasks(state).find((task) => task.isRit);
}

/** Lists the crews standing by. A crew that is in trouble itself cannot rescue anyone. */
export const listRitUnits = memoizeByState((state): readonly UnitSummary[] =>
  listUnitsOnScene(state).filter((unit) => unit.task?.isRit && unit.emergency === null),
);

/** True when crews are in the hazard zone, the template has a RIT task and nobody holds it. */
export function isRitMissing(state: IncidentState): boolean {
  return (
    getRitTask(state) !== undefined &&
    listRitUnits(state).length === 0 &&
    listUnitsOnScene(state).some((unit) => unit.isInHazardZone)
  );
}

export function getDeployedRitTaskId(state: IncidentState): string {
  return deriveId(state.incidentId, 'task', 'ritDeployed');
}

/** Sends a standing-by crew into the hazard zone. It goes on air now, so its timer restarts. */
export const deployRit: Command<{ unitOnSceneId: string }> = (
  state,
  { unitOnSceneId },
  context,
) => {
  const unit = getUnitSummary(state, unitOnSceneId);
  if (!unit?.task?.isRit) return null;

  const taskId = getDeployedRitTaskId(state);
  return {
    kind: 'taskAssigned',
    text: `${unit.callSign} deployed as RIT`,
    changes: [
      createRecord(state, 'task', taskId, {
        name: 'RIT deployed',
        riskLevel: 'high',
        position: unit.task.position,
      }),
      ...buildAssignmentChanges(state, unit, taskId, context),
      updateRecord('unitOnScene', unit.id, { timerStartedAt: context.at }),
    ],
  };
};
