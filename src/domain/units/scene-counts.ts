import type { IncidentState } from '@/domain/log/types';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';

import { memoizeByState } from './memoize-by-state';
import type { UnitSummary } from './types';
import { listActiveUnits, listUnitsOnScene } from './unit-summary';

/** Every count but `unitCount` is a number of people. */
export interface SceneCounts {
  unitCount: number;
  onSceneCount: number;
  hazardZoneCount: number;
  enrouteCount: number;
}

export function sumHeadCounts(units: readonly UnitSummary[]): number {
  return units.reduce((total, unit) => total + unit.headCount, 0);
}

export const getSceneCounts = memoizeByState((state: IncidentState): SceneCounts => {
  const units = listUnitsOnScene(state);
  return {
    unitCount: units.length,
    onSceneCount: sumHeadCounts(units) + listPeopleWithoutUnit(state).length,
    hazardZoneCount: sumHeadCounts(units.filter((unit) => unit.isInHazardZone)),
    enrouteCount: sumHeadCounts(listActiveUnits(state).filter((unit) => unit.status === 'enroute')),
  };
});
