import { getRecord, listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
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

function getAssignmentTime(state: IncidentState, unitOnSceneId: string): number {
  const assignmentId = getRecord(state, 'unitOnScene', unitOnSceneId)?.assignmentId ?? null;
  return Date.parse(getRecord(state, 'assignment', assignmentId)?.assignedAt ?? '');
}

function findOpenEvacuation(state: IncidentState): OpenEvacuation | undefined {
  const evacuation = listRecords(state, 'evacuation').at(-1);
  if (!evacuation || evacuation.cancelledAt !== null) return undefined;

  const records = listRecords(state, 'evacuationCrew').filter(
    ({ evacuationId }) => evacuationId === evacuation.id,
  );
  const hazardZoneUnits = listUnitsOnScene(state).filter((unit) => unit.isInHazardZone);

  // A crew that another device sent in before the last one came out keeps the evacuation open.
  // One that goes in afterwards is new work.
  const outTimes = records.flatMap(({ outAt }) => (outAt === null ? [] : [Date.parse(outAt)]));
  const lastActivityTime = Math.max(Date.parse(evacuation.orderedAt), ...outTimes);
  const isOpen =
    records.some(({ outAt }) => outAt === null) ||
    hazardZoneUnits.some(({ id }) => getAssignmentTime(state, id) <= lastActivityTime);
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

const getCachedEvacuation = memoizeByState((state) => ({
  evacuation: state.incident.status === 'active' ? findOpenEvacuation(state) : undefined,
}));

/** Returns the latest evacuation for as long as one of its crews is inside. */
export function getOpenEvacuation(state: IncidentState): OpenEvacuation | undefined {
  return getCachedEvacuation(state).evacuation;
}
