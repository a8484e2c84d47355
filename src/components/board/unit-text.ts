import type { TFunction } from 'i18next';

import type { TimerLevel } from '@/domain/timers/unit-timer';
import type { Person, UnitGroup, UnitSummary } from '@/domain/units/types';
import { joinDetails } from '@/lib/join-details';
import { getLastName } from '@/lib/member-name';

/** What the unit is doing: its emergency, else its task, else its status. */
export function describeActivity(unit: UnitSummary, level: TimerLevel, t: TFunction): string {
  if (unit.emergency) return t(`board.emergency.${unit.emergency}`);
  if (unit.task) return unit.task.name;
  if (level === 'ready') return t('board.restComplete');
  return joinDetails(t(`board.status.${unit.status}`), unit.isExternal && t('board.mutualAid'));
}

export function listLastNames(people: readonly Pick<Person, 'name'>[]): string {
  return people.flatMap(({ name }) => (name ? [getLastName(name)] : [])).join(', ');
}

/** Everything that a card shows by color or icon, in words, for screen readers. */
export function describeUnit(unit: UnitSummary, level: TimerLevel, t: TFunction): string {
  return [
    unit.callSign,
    describeActivity(unit, level, t),
    unit.isInHazardZone && t('board.hazardZone'),
    unit.division?.name,
    t('board.people', { count: unit.headCount }),
    unit.workCycleCount > 1 && t('board.cycle', { count: unit.workCycleCount }),
    (level === 'warning' || level === 'alarm') && t(`board.timerLevel.${level}`),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeGroupCounts(group: UnitGroup, t: TFunction): string {
  const { division, onSceneCount, enrouteCount } = group;
  return joinDetails(
    onSceneCount > 0 &&
      t(division ? 'board.people' : 'board.group.onScene', { count: onSceneCount }),
    enrouteCount > 0 &&
      t(onSceneCount > 0 ? 'board.group.enroute' : 'board.group.peopleEnroute', {
        count: enrouteCount,
      }),
  );
}
