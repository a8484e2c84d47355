import { listRecords } from '@/domain/log/records';
import type { IncidentRecord, IncidentState } from '@/domain/log/types';
import { isHighRisk, listUnitAssignments } from '@/domain/tasks/assignments';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import type { UnitSummary } from '@/domain/units/types';
import { getUnitSummary, listUnitsOnScene } from '@/domain/units/unit-summary';

export interface EvacuationRow {
  unitOnSceneId: string;
  name: string;
  lastLocation: string;
  headCount: number;
  emergency: UnitSummary['emergency'];
  /** Null while the crew is inside. */
  outAt: string | null;
}

export interface OpenEvacuation {
  id: string;
  orderedAt: string;
  rows: EvacuationRow[];
  outCount: number;
}

type Evacuation = IncidentRecord<'evacuation'>;
type EvacuationCrew = IncidentRecord<'evacuationCrew'>;

/** Returns when the unit entered the hazard zone. Changing tasks inside it is not an exit. */
function getEntryTime(state: IncidentState, unitOnSceneId: string): number {
  const assignments = listUnitAssignments(state, unitOnSceneId);
  // After a repair, the current assignment is not the latest one.
  const currentId = state.records.unitOnScene.get(unitOnSceneId)?.assignmentId;
  const currentIndex = assignments.findIndex(({ id }) => id === currentId);
  let enteredAt: string | undefined;
  for (const assignment of assignments.slice(0, currentIndex + 1).reverse()) {
    const isContinuous = enteredAt === undefined || assignment.endedAt === enteredAt;
    if (!isContinuous || !isHighRisk(state, assignment)) break;
    enteredAt = assignment.assignedAt;
  }
  return Date.parse(enteredAt ?? '');
}

/** Two offline devices can each order an evacuation. An exit after the order counts for both. */
function listCrewRecords(state: IncidentState, { id, orderedAt }: Evacuation): EvacuationCrew[] {
  const records = listRecords(state, 'evacuationCrew');
  const findExit = (unitId: string): EvacuationCrew | undefined =>
    records.find(
      ({ unitOnSceneId, outAt }) =>
        unitOnSceneId === unitId && outAt !== null && Date.parse(outAt) > Date.parse(orderedAt),
    );
  return records
    .filter(({ evacuationId }) => evacuationId === id)
    .map((record) => (record.outAt ? record : (findExit(record.unitOnSceneId) ?? record)));
}

function buildOpenEvacuation(
  state: IncidentState,
  evacuation: Evacuation,
): OpenEvacuation | undefined {
  if (evacuation.cancelledAt !== null) return undefined;

  const records = listCrewRecords(state, evacuation);
  const hazardZoneUnits = listUnitsOnScene(state).filter((unit) => unit.isInHazardZone);

  // A crew that another device sent in before the last one came out keeps the evacuation open.
  // One that goes in afterwards is new work.
  const outTimes = records.flatMap(({ outAt }) => (outAt === null ? [] : [Date.parse(outAt)]));
  const lastActivityTime = Math.max(Date.parse(evacuation.orderedAt), ...outTimes);
  const isOpen =
    records.some(({ outAt }) => outAt === null) ||
    hazardZoneUnits.some(({ id }) => getEntryTime(state, id) <= lastActivityTime);
  if (!isOpen) return undefined;

  const unitIds = new Set([
    ...records.map(({ unitOnSceneId }) => unitOnSceneId),
    ...hazardZoneUnits.map(({ id }) => id),
  ]);
  const rows = [...unitIds].map((unitOnSceneId): EvacuationRow => {
    const record = records.find((candidate) => candidate.unitOnSceneId === unitOnSceneId);
    const unit = getUnitSummary(state, unitOnSceneId);
    return {
      unitOnSceneId,
      name: unit?.callSign ?? record?.crewName ?? '',
      lastLocation: unit?.division?.name ?? record?.lastLocation ?? '',
      headCount: unit?.headCount ?? 0,
      emergency: unit?.emergency ?? null,
      outAt: unit?.isInHazardZone ? null : (record?.outAt ?? null),
    };
  });
  const outCount = rows.filter(({ outAt }) => outAt !== null).length;
  return { id: evacuation.id, orderedAt: evacuation.orderedAt, rows, outCount };
}

/** Lists the evacuations that still have a crew inside, oldest first. */
export const listOpenEvacuations = memoizeByState((state): readonly OpenEvacuation[] =>
  state.incident.status === 'active'
    ? listRecords(state, 'evacuation').flatMap((record) => buildOpenEvacuation(state, record) ?? [])
    : [],
);

/** Returns the latest evacuation that still has a crew inside. */
export function getOpenEvacuation(state: IncidentState): OpenEvacuation | undefined {
  return listOpenEvacuations(state).at(-1);
}
