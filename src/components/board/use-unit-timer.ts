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
}

/** Re-renders its caller when the timer changes color, not on every tick. */
export function useUnitTimer(unit: UnitSummary): UnitTimerState {
  const timer = useIncidentState((state) => getUnitTimer(unit, state.incident));
  const level = useNow((now) => getTimerLevel(timer, now));
  return { timer, level };
}
