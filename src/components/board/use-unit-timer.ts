import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import {
  getTimerLevel,
  getUnitTimer,
  type TimerLevel,
  type UnitTimer,
} from '@/domain/timers/unit-timer';
import type { UnitSummary } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useNow } from '@/hooks/use-now';

interface UnitTimerState {
  timer: UnitTimer | null;
  level: TimerLevel;
  /** True from one hour on, when the timer's text is wider. */
  hasHours: boolean;
}

/** Re-renders its caller when the timer changes color, not on every tick. */
export function useUnitTimer(unit: UnitSummary): UnitTimerState {
  const timer = useIncidentState((state) => getUnitTimer(unit, state.incident));
  const level = useNow((now) => getTimerLevel(timer, now));
  const hasHours = useNow(
    (now) => timer !== null && now - timer.startedAt >= hoursToMilliseconds(1),
  );
  return { timer, level, hasHours };
}
