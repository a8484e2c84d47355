import { getRecord, listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { getPersonLocation, listCrew } from '@/domain/staffing/people';

import { normalizeCallSign } from './call-sign';
import { memoizeByState } from './memoize-by-state';
import type { Person, UnitOnScene, UnitSummary } from './types';
import { getUnitStatus, getUnitTask, isOnScene } from './unit-status';

const latestSummaryByUnit = new WeakMap<UnitOnScene, UnitSummary>();

function buildUnitSummary(state: IncidentState, unit: UnitOnScene): UnitSummary {
  const { id, unitId, callSign, type, isExternal, agency, workCycleCount, lat, lon } = unit;
  const status = getUnitStatus(state, unit);
  const task = getUnitTask(state, unit);
  const crew = listCrew(state, id);
  return {
    id,
    unitId,
    callSign,
    type,
    isExternal,
    agency,
    workCycleCount,
    lat,
    lon,
    status,
    crew,
    headCount: crew.length,
    task,
    division: getRecord(state, 'division', unit.divisionId) ?? null,
    isInHazardZone: task?.riskLevel === 'high',
    timerStartedAt: isOnScene({ status }) ? (unit.timerStartedAt ?? unit.arrivedAt) : null,
    emergency: getUnitEmergency(state, id),
  };
}

/** Compares the values that come from records other than the unit's own. */
function hasSameReferences(first: UnitSummary, second: UnitSummary): boolean {
  return (
    first.status === second.status &&
    first.task === second.task &&
    first.division === second.division &&
    first.emergency === second.emergency &&
    first.headCount === second.headCount &&
    first.crew.every((person, index) => person === second.crew[index])
  );
}

const mapSummariesById = memoizeByState((state) => {
  const summariesById = new Map<string, UnitSummary>();
  for (const unit of listRecords(state, 'unitOnScene')) {
    const previous = latestSummaryByUnit.get(unit);
    const next = buildUnitSummary(state, unit);
    const summary = previous && hasSameReferences(previous, next) ? previous : next;
    latestSummaryByUnit.set(unit, summary);
    summariesById.set(unit.id, summary);
  }
  return summariesById;
});

/** Also returns a released unit. */
export function getUnitSummary(
  state: IncidentState,
  unitOnSceneId: string | null,
): UnitSummary | undefined {
  return unitOnSceneId === null ? undefined : mapSummariesById(state).get(unitOnSceneId);
}

/** Lists the units that are en route or on scene, in the order they were added. */
export const listActiveUnits = memoizeByState((state): readonly UnitSummary[] =>
  [...mapSummariesById(state).values()].filter((unit) => unit.status !== 'released'),
);

/** Lists the units that have arrived and are not released, in the order they were added. */
export const listUnitsOnScene = memoizeByState((state): readonly UnitSummary[] =>
  listActiveUnits(state).filter(isOnScene),
);

export const listReleasedUnits = memoizeByState((state): readonly UnitSummary[] =>
  [...mapSummariesById(state).values()].filter((unit) => unit.status === 'released'),
);

export function findActiveUnit(state: IncidentState, callSign: string): UnitSummary | undefined {
  const key = normalizeCallSign(callSign);
  return listActiveUnits(state).find((unit) => normalizeCallSign(unit.callSign) === key);
}

/** Returns undefined for a person who has no unit or has left. */
export function getPersonUnit(state: IncidentState, person: Person): UnitSummary | undefined {
  const location = getPersonLocation(state, person);
  return location.kind === 'unit' ? getUnitSummary(state, location.unitOnSceneId) : undefined;
}
