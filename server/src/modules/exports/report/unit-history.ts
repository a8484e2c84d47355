import type { RecordFields } from '../../log/changes.js';
import {
  getRecord,
  type IncidentSummary,
  listRecords,
  type SummaryRecord,
} from '../../log/summary.js';

interface UnitWrite {
  unitOnSceneId: string;
  at: string;
  fields: RecordFields<'unitOnScene'>;
}

function listUnitWrites({ entries }: IncidentSummary): UnitWrite[] {
  return entries.flatMap(({ at, changes }) =>
    changes.flatMap(({ recordType, recordId, fields }) =>
      recordType === 'unitOnScene' ? [{ unitOnSceneId: recordId, at, fields }] : [],
    ),
  );
}

/**
 * Maps each assignment's id to the time that its unit stopped holding it. An assignment that lost
 * a conflict between two offline devices has no `endedAt`, so only the log has this time.
 */
export function mapAssignmentEndTimes(summary: IncidentSummary): Map<string, string> {
  const endTimesById = new Map<string, string>();
  const assignmentIdsByUnit = new Map<string, string | null>();
  for (const { unitOnSceneId, at, fields } of listUnitWrites(summary)) {
    if (fields.assignmentId === undefined) continue;
    const previousId = assignmentIdsByUnit.get(unitOnSceneId);
    if (previousId) endTimesById.set(previousId, at);
    // An undo gives a unit its earlier assignment again.
    if (fields.assignmentId) endTimesById.delete(fields.assignmentId);
    assignmentIdsByUnit.set(unitOnSceneId, fields.assignmentId);
  }
  return endTimesById;
}

/** Leaves out people who were taken off a unit before it first arrived, as CAD does en route. */
export function listPersonnel(summary: IncidentSummary): SummaryRecord<'crewMembership'>[] {
  const firstArrivalsByUnit = new Map<string, number>();
  for (const { unitOnSceneId, fields } of listUnitWrites(summary)) {
    if (!fields.arrivedAt || firstArrivalsByUnit.has(unitOnSceneId)) continue;
    firstArrivalsByUnit.set(unitOnSceneId, Date.parse(fields.arrivedAt));
  }
  return listRecords(summary, 'crewMembership').filter(({ unitOnSceneId, checkedOutAt }) => {
    const unit = getRecord(summary, 'unitOnScene', unitOnSceneId);
    if (!unit || !checkedOutAt) return true;
    return Date.parse(checkedOutAt) > (firstArrivalsByUnit.get(unit.id) ?? Infinity);
  });
}
