import { getRecord } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';

import type { Task, UnitOnScene, UnitStatus } from './types';

/**
 * A unit holds a task until its assignment ends. Dispatch writes only `status`, so its report
 * never takes a working crew off the board.
 */
export function getUnitTask(state: IncidentState, unit: UnitOnScene): Task | null {
  if (state.incident.status === 'closed') return null;
  const assignment = getRecord(state, 'assignment', unit.assignmentId);
  if (assignment?.endedAt !== null) return null;
  // The task may be deleted: another device can undo its addition after it was assigned.
  return state.records.task.get(assignment.taskId) ?? null;
}

/** Reconciles the stored status with the fields that other devices and CAD wrote beside it. */
export function getUnitStatus(state: IncidentState, unit: UnitOnScene): UnitStatus {
  // Also covers a unit from an entry that arrived after the close.
  if (state.incident.status === 'closed') return 'released';
  if (getUnitTask(state, unit)) return 'assigned';
  if (unit.status === 'assigned') return 'available';
  if (unit.status === 'enroute' && unit.arrivedAt !== null) return 'onScene';
  // A status written without knowledge of a Mayday or a Missing must not hide that crew.
  if (!isOnScene(unit) && getUnitEmergency(state, unit.id)) return 'onScene';
  return unit.status;
}

export function isOnScene(unit: { status: UnitStatus }): boolean {
  return unit.status !== 'enroute' && unit.status !== 'released';
}
