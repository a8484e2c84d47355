import type { PlannedAlert } from '@/domain/alerts/types';
import { deriveId } from '@/domain/log/derive-id';
import { getRecord } from '@/domain/log/records';
import type { EntryDraft, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import type { UnitSummary } from '@/domain/units/types';
import { listUnitsOnScene } from '@/domain/units/unit-summary';

import { getUnitTimer } from './unit-timer';

interface Threshold {
  id: string;
  kind: 'timerWarning' | 'timerAlarm';
  at: number;
  minutes: number;
  unit: UnitSummary;
}

function listUnitThresholds(state: IncidentState, unit: UnitSummary): Threshold[] {
  const { unitTimerWarnMin, unitTimerAlarmMin } = state.incident;
  const timer = getUnitTimer(unit, state.incident);
  if (timer?.kind !== 'work') return [];

  // The start time identifies the entry that started the timer, and survives an undone restart.
  const buildThreshold = (kind: Threshold['kind'], at: number, minutes: number): Threshold => {
    return {
      id: deriveId(state.incidentId, kind, unit.id, timer.startedAt),
      kind,
      at,
      minutes,
      unit,
    };
  };
  return [
    buildThreshold('timerWarning', timer.warningAt, unitTimerWarnMin),
    buildThreshold('timerAlarm', timer.alarmAt, unitTimerAlarmMin),
  ];
}

/** A split crew inherits a running timer, whose earlier thresholds belong to its source unit. */
function precedesArrival(state: IncidentState, { unit, at }: Threshold): boolean {
  const arrivedAt = getRecord(state, 'unitOnScene', unit.id)?.arrivedAt;
  return arrivedAt ? at < Date.parse(arrivedAt) : false;
}

const listThresholds = memoizeByState((state) =>
  state.incident.status === 'active'
    ? listUnitsOnScene(state)
        .flatMap((unit) => listUnitThresholds(state, unit))
        .filter((threshold) => !precedesArrival(state, threshold))
    : [],
);

const getEntryIds = memoizeByState((state) => new Set(state.entries.map(({ id }) => id)));

/** Returns an entry for each color change up to `now` that the log does not hold yet. */
export function listTimerEntries(state: IncidentState, now: number): EntryDraft[] {
  return listThresholds(state).flatMap(({ id, kind, at, minutes, unit }) => {
    if (at > now || getEntryIds(state).has(id)) return [];
    const text = `${unit.callSign} timer reached ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
    return [{ id, kind, at: new Date(at).toISOString(), text, changes: [] }];
  });
}

/** A work timer sounds only for a unit that holds a task. */
export function planTimerAlerts(state: IncidentState): PlannedAlert[] {
  return listThresholds(state)
    .filter(({ unit }) => unit.task !== null)
    .map(({ id, kind, at, unit }) => ({ id, kind, at, subject: unit.callSign }));
}
