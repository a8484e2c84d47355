import type { Change } from '@/api/generated/types.gen';
import { createRecord, updateRecord } from '@/domain/log/changes';
import { getRecord } from '@/domain/log/records';
import type { Command, CommandContext, IncidentState } from '@/domain/log/types';
import {
  buildArrivalFields,
  buildAssignmentEnd,
  buildStatusChanges,
} from '@/domain/units/set-unit-status';
import type { UnitSummary } from '@/domain/units/types';
import { getUnitSummary } from '@/domain/units/unit-summary';

import { listTaskHolders } from './tasks';

export interface AssignTaskInput {
  unitOnSceneId: string;
  taskId: string;
  /** Confirms that the unit joins those that already hold the task. */
  isShared?: boolean;
  /** Confirms that the unit takes the task over from this holder. */
  relievedUnitId?: string;
}

/** The timer restarts only for a unit with no task: from task to task the air keeps running. */
export function buildAssignmentChanges(
  state: IncidentState,
  unit: UnitSummary,
  taskId: string,
  { at, createId }: CommandContext,
): Change[] {
  const assignmentId = createId();
  return [
    ...buildAssignmentEnd(state, unit.id, at),
    createRecord(state, 'assignment', assignmentId, {
      unitOnSceneId: unit.id,
      taskId,
      assignedAt: at,
    }),
    updateRecord('unitOnScene', unit.id, {
      status: 'assigned',
      assignmentId,
      ...buildArrivalFields(unit, at),
      ...(!unit.task && { timerStartedAt: at, workCycleCount: unit.workCycleCount + 1 }),
    }),
  ];
}

/** True when the task is held by other units and not yet by `unitOnSceneId`. */
export function needsConfirmation(
  state: IncidentState,
  { unitOnSceneId, taskId }: AssignTaskInput,
): boolean {
  const holders = listTaskHolders(state, taskId);
  return holders.length > 0 && holders.every((holder) => holder.id !== unitOnSceneId);
}

export const assignTask: Command<AssignTaskInput> = (state, input, context) => {
  const unit = getUnitSummary(state, input.unitOnSceneId);
  const task = getRecord(state, 'task', input.taskId);
  if (!unit || !task || unit.status === 'released' || unit.task?.id === task.id) return null;
  if (needsConfirmation(state, input) && !input.isShared && !input.relievedUnitId) return null;

  const relieved = listTaskHolders(state, task.id).find(({ id }) => id === input.relievedUnitId);
  const clauses = [
    `${unit.callSign} assigned ${task.name}`,
    unit.division?.name,
    relieved && `relieving ${relieved.callSign}`,
  ];
  return {
    kind: 'taskAssigned',
    text: clauses.filter(Boolean).join(', '),
    changes: [
      ...(relieved ? buildStatusChanges(state, relieved, 'available', context.at) : []),
      ...buildAssignmentChanges(state, unit, task.id, context),
    ],
  };
};
