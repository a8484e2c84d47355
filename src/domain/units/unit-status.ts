import { getRecord } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';

import type { Task, UnitOnScene, UnitStatus } from './types';

/** Dispatch reports `enroute` and `onScene` late and repeatedly, so neither ends a task. */
const STATUSES_THAT_KEEP_TASK: readonly UnitStatus[] = ['enroute', 'onScene', 'assigned'];

export function getUnitTask(state: IncidentState, unit: UnitOnScene): Task | null {
  if (!STATUSES_THAT_KEEP_TASK.includes(unit.status)) return null;
  const assignment = getRecord(state, 'assignment', unit.assignmentId);
  return getRecord(state, 'task', assignment?.taskId ?? null) ?? null;
}

/** Reconciles the stored status with the fields that other devices and CAD wrote beside it. */
export function getUnitStatus(state: IncidentState, unit: UnitOnScene): UnitStatus {
  if (getUnitTask(state, unit)) return 'assigned';
  if (unit.status === 'assigned') return 'available';
  if (unit.status === 'enroute' && unit.arrivedAt !== null) return 'onScene';
  // A release written without knowledge of a Mayday or a Missing must not hide that crew.
  const isActive = state.incident.status === 'active';
  if (unit.status === 'released' && isActive && getUnitEmergency(state, unit.id)) return 'onScene';
  return unit.status;
}

export function isOnScene(unit: { status: UnitStatus }): boolean {
  return unit.status !== 'enroute' && unit.status !== 'released';
}
