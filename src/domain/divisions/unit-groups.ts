import { listRecords } from '@/domain/log/records';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import { sumHeadCounts } from '@/domain/units/scene-counts';
import type { UnitGroup, UnitSummary } from '@/domain/units/types';
import { isOnScene } from '@/domain/units/unit-status';
import { listActiveUnits } from '@/domain/units/unit-summary';

/** The most units that one supervisor can manage. */
const MAX_SPAN_OF_CONTROL = 7;

/** One group per division in creation order, empty ones included, then the units in none. */
export const listUnitGroups = memoizeByState((state): readonly UnitGroup[] =>
  [...listRecords(state, 'division'), null].map((division) => {
    const units = listActiveUnits(state).filter((unit) => unit.division?.id === division?.id);
    const peopleWithoutUnitCount = division ? 0 : listPeopleWithoutUnit(state).length;
    return {
      division,
      units,
      onSceneCount: sumHeadCounts(units.filter(isOnScene)) + peopleWithoutUnitCount,
      enrouteCount: sumHeadCounts(units.filter((unit) => !isOnScene(unit))),
    };
  }),
);

export function exceedsSpanOfControl({ division, units }: UnitGroup): boolean {
  return division !== null && units.length > MAX_SPAN_OF_CONTROL;
}

function getRisk(unit: UnitSummary): number {
  return unit.emergency ? 2 : Number(unit.isInHazardZone);
}

/** The groups that have units. Emergencies come first, then the hazard zone, at both levels. */
export const listGroupsByRisk = memoizeByState((state): readonly UnitGroup[] => {
  const getGroupRisk = (group: UnitGroup): number => Math.max(...group.units.map(getRisk));
  return listUnitGroups(state)
    .filter((group) => group.units.length > 0)
    .map((group) => ({
      ...group,
      units: [...group.units].sort((first, second) => getRisk(second) - getRisk(first)),
    }))
    .sort((first, second) => getGroupRisk(second) - getGroupRisk(first));
});

/** The crews in the hazard zone or in trouble: emergencies first, then the longest on air. */
export const listUnitsAtRisk = memoizeByState((state): readonly UnitSummary[] =>
  listActiveUnits(state)
    .filter((unit) => getRisk(unit) > 0)
    .sort(
      (first, second) =>
        getRisk(second) - getRisk(first) ||
        Date.parse(first.timerStartedAt ?? '') - Date.parse(second.timerStartedAt ?? ''),
    ),
);
