import { listRecords } from '@/domain/log/records';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import { sumHeadCounts } from '@/domain/units/scene-counts';
import type { UnitGroup } from '@/domain/units/types';
import { isOnScene } from '@/domain/units/unit-status';
import { listActiveUnits } from '@/domain/units/unit-summary';

/** The most units that one supervisor can manage. */
export const MAX_SPAN_OF_CONTROL = 7;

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
