import { listRecords } from '@/domain/log/records';
import type { IncidentRecord, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import { groupBy } from '@/lib/group-by';

export type Assignment = IncidentRecord<'assignment'>;

const groupAssignmentsByUnit = memoizeByState((state) =>
  groupBy(listRecords(state, 'assignment'), ({ unitOnSceneId }) => unitOnSceneId),
);

/** Lists the unit's assignments, ended ones included, oldest first. */
export function listUnitAssignments(
  state: IncidentState,
  unitOnSceneId: string,
): readonly Assignment[] {
  return groupAssignmentsByUnit(state).get(unitOnSceneId) ?? [];
}

export function isHighRisk(state: IncidentState, { taskId }: Assignment): boolean {
  return state.records.task.get(taskId)?.riskLevel === 'high';
}

/** Returns the latest of the unit's high-risk assignments that no entry has ended. */
export function findOpenHighRiskAssignment(
  state: IncidentState,
  unitOnSceneId: string,
): Assignment | undefined {
  return listUnitAssignments(state, unitOnSceneId).findLast(
    (assignment) => assignment.endedAt === null && isHighRisk(state, assignment),
  );
}
