import type { Change } from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import { listRecords } from '@/domain/log/records';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { EntryDraft, IncidentState } from '@/domain/log/types';
import {
  type Assignment,
  findOpenHighRiskAssignment,
  listUnitAssignments,
} from '@/domain/tasks/assignments';
import type { UnitOnScene } from '@/domain/units/types';

import { listRecordWrites } from './record-writes';
import { getRepairIdentity } from './repair-entry';

/** Returns the unit as it was just before an entry overwrote `assignmentId`. */
function findUnitBeforeOverwrite(
  state: IncidentState,
  unitId: string,
  assignmentId: string,
): UnitOnScene | undefined {
  const writes = listRecordWrites(state, 'unitOnScene', unitId).filter(
    ({ fields }) => fields.assignmentId !== undefined,
  );
  const assignedIndex = writes.findLastIndex(({ fields }) => fields.assignmentId === assignmentId);
  const overwrite = assignedIndex === -1 ? undefined : writes[assignedIndex + 1];
  if (!overwrite) return undefined;
  const earlierEntries = state.entries.slice(0, state.entries.indexOf(overwrite.entry));
  return reduceLogEntries(state.incidentId, earlierEntries).records.unitOnScene.get(unitId);
}

/** Ends the unit's later open assignments at their start: the crew never left for them. */
function buildOverriddenEnds(state: IncidentState, restoredAssignment: Assignment): Change[] {
  const assignments = listUnitAssignments(state, restoredAssignment.unitOnSceneId);
  return assignments
    .slice(assignments.indexOf(restoredAssignment) + 1)
    .filter(({ endedAt }) => endedAt === null)
    .map(({ id, assignedAt }) => updateRecord('assignment', id, { endedAt: assignedAt }));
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
        ...buildOverriddenEnds(state, assignment),
      ],
    };
  });
}
