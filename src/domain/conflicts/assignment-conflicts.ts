import { updateRecord } from '@/domain/log/changes';
import { listRecords } from '@/domain/log/records';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { EntryDraft, IncidentEntry, IncidentState } from '@/domain/log/types';
import { findOpenHighRiskAssignment } from '@/domain/tasks/assignments';
import type { UnitOnScene } from '@/domain/units/types';

import { getRepairIdentity } from './repair-entry';

/** Returns undefined when `entry` does not write the unit's `assignmentId`. */
function getWrittenAssignmentId(entry: IncidentEntry, unitId: string): string | null | undefined {
  return entry.changes
    .map((change) =>
      change.recordType === 'unitOnScene' && change.recordId === unitId
        ? change.fields.assignmentId
        : undefined,
    )
    .findLast((assignmentId) => assignmentId !== undefined);
}

/** Returns the unit as it was just before an entry overwrote `assignmentId`. */
function findUnitBeforeOverwrite(
  { incidentId, entries }: IncidentState,
  unitId: string,
  assignmentId: string,
): UnitOnScene | undefined {
  const writtenIds = entries.map((entry) => getWrittenAssignmentId(entry, unitId));
  const assignedIndex = writtenIds.lastIndexOf(assignmentId);
  const overwriteIndex = writtenIds.findIndex(
    (id, index) => index > assignedIndex && id !== undefined,
  );
  if (assignedIndex === -1 || overwriteIndex === -1) return undefined;
  const previousState = reduceLogEntries(incidentId, entries.slice(0, overwriteIndex));
  return previousState.records.unitOnScene.get(unitId);
}

/**
 * A command that takes a unit off its task also ends the assignment. A high-risk assignment that
 * is still open was therefore overwritten by a device that had not seen it, and is restored.
 */
export function listAssignmentRepairs(state: IncidentState): EntryDraft[] {
  return listRecords(state, 'unitOnScene').flatMap((unit) => {
    const assignment = findOpenHighRiskAssignment(state, unit.id);
    const overwrite = unit.fieldWrites.assignmentId;
    if (!assignment || !overwrite || unit.assignmentId === assignment.id) return [];
    const previousUnit = findUnitBeforeOverwrite(state, unit.id, assignment.id);
    if (!previousUnit) return [];

    const { assignmentId, arrivedAt, timerStartedAt, divisionId } = previousUnit;
    const taskName = state.records.task.get(assignment.taskId)?.name;
    return {
      ...getRepairIdentity(state, assignment.id, overwrite),
      kind: 'unitStatusChanged',
      text: `${unit.callSign} kept on ${taskName}: another device changed it without seeing that task`,
      changes: [
        updateRecord('unitOnScene', unit.id, {
          status: 'assigned',
          releasedAt: null,
          assignmentId,
          arrivedAt,
          timerStartedAt,
          divisionId,
        }),
      ],
    };
  });
}
