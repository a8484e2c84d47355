import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { updateRecord } from '@/domain/log/changes';
import { getFieldWrite } from '@/domain/log/records';
import { isRepeatedTap } from '@/domain/log/repeated-tap';
import type { Command, IncidentRecord } from '@/domain/log/types';
import type { UnitSummary } from '@/domain/units/types';
import { getUnitSummary } from '@/domain/units/unit-summary';

export type TimerLimits = Pick<
  IncidentRecord<'incident'>,
  'unitTimerWarnMin' | 'unitTimerAlarmMin' | 'rehabMin'
>;

/** Times are epoch milliseconds. */
export type UnitTimer =
  | { kind: 'work'; startedAt: number; warningAt: number; alarmAt: number }
  | { kind: 'rest'; startedAt: number; readyAt: number }
  | { kind: 'staged'; startedAt: number };

export type TimerLevel = 'normal' | 'warning' | 'alarm' | 'neutral' | 'ready';

export function getUnitTimer(unit: UnitSummary, limits: TimerLimits): UnitTimer | null {
  if (unit.timerStartedAt === null) return null;
  const startedAt = Date.parse(unit.timerStartedAt);
  if (unit.status === 'staged') return { kind: 'staged', startedAt };
  if (unit.status === 'rehab') {
    return { kind: 'rest', startedAt, readyAt: startedAt + minutesToMilliseconds(limits.rehabMin) };
  }
  return {
    kind: 'work',
    startedAt,
    warningAt: startedAt + minutesToMilliseconds(limits.unitTimerWarnMin),
    alarmAt: startedAt + minutesToMilliseconds(limits.unitTimerAlarmMin),
  };
}

export function getTimerLevel(timer: UnitTimer | null, now: number): TimerLevel {
  if (timer === null || timer.kind === 'staged') return 'neutral';
  if (timer.kind === 'rest') return now >= timer.readyAt ? 'ready' : 'neutral';
  if (now >= timer.alarmAt) return 'alarm';
  return now >= timer.warningAt ? 'warning' : 'normal';
}

/** Returns the elapsed fraction of the work or rest period, from 0 to 1. */
export function getTimerProgress(timer: UnitTimer, now: number): number {
  if (timer.kind === 'staged') return 0;
  const endAt = timer.kind === 'work' ? timer.alarmAt : timer.readyAt;
  return Math.min(Math.max((now - timer.startedAt) / (endAt - timer.startedAt), 0), 1);
}

/** "Fresh air": restarts a work timer. For a crew that holds a task it begins the next cycle. */
export const resetUnitTimer: Command<{ unitOnSceneId: string }> = (
  state,
  input,
  { at, deviceTime },
) => {
  const unit = getUnitSummary(state, input.unitOnSceneId);
  const timer = unit && getUnitTimer(unit, state.incident);
  if (!unit || timer?.kind !== 'work') return null;
  const timerStart = getFieldWrite(state, 'unitOnScene', unit.id, 'timerStartedAt');
  if (isRepeatedTap(state, timerStart?.entryId, deviceTime)) return null;

  const workCycleCount = Math.max(unit.workCycleCount, 1) + 1;
  return {
    kind: 'timerReset',
    text: `${unit.callSign} on fresh air${unit.task ? `, cycle ${workCycleCount}` : ''}`,
    changes: [
      updateRecord('unitOnScene', unit.id, {
        timerStartedAt: at,
        ...(unit.task && { workCycleCount }),
      }),
    ],
  };
};
