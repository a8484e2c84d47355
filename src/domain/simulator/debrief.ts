import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import type { Scenario, ScenarioObjective } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import { getCurrentPar } from '@/domain/par/current-par';
import { listRitUnits } from '@/domain/tasks/rit';
import { getUnitTimer } from '@/domain/timers/unit-timer';
import { listActiveUnits, listUnitsOnScene } from '@/domain/units/unit-summary';

import { isActionDone } from './expected-action';
import { listPeriods, type Period } from './periods';
import { listDeliveredEvents } from './script';

export type Outcome = 'met' | 'late' | 'missed' | 'notReached';

interface Measurement {
  /** When the objective's clock started, in epoch milliseconds. Null if it never did. */
  startAt: number | null;
  /** How long the trainee took. Null if they never did it. */
  durationMs: number | null;
}

export interface ObjectiveResult extends Measurement {
  objective: ScenarioObjective;
  outcome: Outcome;
}

export interface Debrief {
  results: ObjectiveResult[];
  metCount: number;
  percent: number;
}

type StatePredicate = (state: IncidentState) => boolean;

const NOT_REACHED: Measurement = { startAt: null, durationMs: null };

/** Scores a run from its log alone. Ending early leaves objectives unmet. */
export function buildDebrief(state: IncidentState, scenario: Scenario): Debrief {
  const periods = listPeriods(state);
  const results = scenario.objectives.map((objective) => {
    const measurement = measureObjective(periods, objective, scenario);
    return { ...measurement, objective, outcome: getOutcome(measurement, objective) };
  });
  const metCount = results.filter(({ outcome }) => outcome === 'met').length;
  return { results, metCount, percent: Math.round((100 * metCount) / results.length) };
}

function getOutcome({ startAt, durationMs }: Measurement, objective: ScenarioObjective): Outcome {
  if (startAt === null) return 'notReached';
  if (durationMs === null) return 'missed';
  const limitSec = 'limitSec' in objective ? objective.limitSec : 0;
  return durationMs <= secondsToMilliseconds(limitSec) ? 'met' : 'late';
}

function measureObjective(
  periods: Period[],
  objective: ScenarioObjective,
  scenario: Scenario,
): Measurement {
  switch (objective.type) {
    case 'firstAssignment':
      return measureDelay(
        periods,
        (state) => listUnitsOnScene(state).length > 0,
        (state) => listActiveUnits(state).some((unit) => unit.task !== null),
      );
    case 'ritBeforeEntry':
      return measureDelay(periods, hasCrewInHazardZone, (state) => listRitUnits(state).length > 0);
    case 'response': {
      const cueIndex = scenario.script.findIndex(
        ({ event }) => 'cue' in event && event.cue === objective.cue,
      );
      return measureDelay(
        periods,
        (state) => listDeliveredEvents(state).length > cueIndex,
        (state, cueAt) => isActionDone(state, objective.action, cueAt),
      );
    }
    case 'parsOnTime':
      return measureSlowestPar(periods, isScriptComplete(periods, scenario));
    case 'redTimers':
      return measureLongestRedTimer(periods, isScriptComplete(periods, scenario));
  }
}

function isScriptComplete(periods: Period[], { script }: Scenario): boolean {
  return periods.some(({ state }) => listDeliveredEvents(state).length === script.length);
}

function hasCrewInHazardZone(state: IncidentState): boolean {
  return listUnitsOnScene(state).some((unit) => unit.isInHazardZone);
}

/** Measures from the first moment that `isStarted` holds to the next one that `isDone` holds. */
function measureDelay(
  periods: Period[],
  isStarted: StatePredicate,
  isDone: (state: IncidentState, startAt: number) => boolean,
): Measurement {
  const startIndex = periods.findIndex(({ state }) => isStarted(state));
  const startAt = periods[startIndex]?.startAt;
  if (startAt === undefined) return NOT_REACHED;
  const donePeriod = periods.slice(startIndex).find(({ state }) => isDone(state, startAt));
  return { startAt, durationMs: donePeriod ? donePeriod.startAt - startAt : null };
}

/** A run that completed no PAR misses the objective, unless it ended before one started. */
function measureSlowestPar(periods: Period[], isRunComplete: boolean): Measurement {
  const firstArrival = periods.find(({ state }) => listUnitsOnScene(state).length > 0);
  if (!firstArrival) return NOT_REACHED;
  const slowest = findLongestSpan(
    periods.flatMap(({ state, startAt, endAt }) => {
      const par = getCurrentPar(state);
      return par?.isOpen ? [{ key: par.check.id, startAt, endAt }] : [];
    }),
  );
  if (!slowest && !isRunComplete) return NOT_REACHED;

  const hasCompletedPar = periods.some(({ state }) => getCurrentPar(state)?.isOpen === false);
  return slowest && hasCompletedPar
    ? slowest
    : { startAt: (slowest ?? firstArrival).startAt, durationMs: null };
}

/** A run that ended early can miss the objective but cannot meet it by default. */
function measureLongestRedTimer(periods: Period[], isRunComplete: boolean): Measurement {
  const firstEntry = periods.find(({ state }) => hasCrewInHazardZone(state));
  if (!firstEntry) return NOT_REACHED;
  const longest = findLongestSpan(
    periods.flatMap(({ state, startAt, endAt }) =>
      listUnitsOnScene(state).flatMap((unit) => {
        const timer = getUnitTimer(unit, state.incident);
        // A crew in trouble cannot be relieved; the Mayday objectives cover it.
        if (
          !unit.isInHazardZone ||
          unit.emergency ||
          timer?.kind !== 'work' ||
          timer.alarmAt >= endAt
        )
          return [];
        return [
          {
            key: `${unit.id}:${timer.startedAt}`,
            startAt: Math.max(startAt, timer.alarmAt),
            endAt,
          },
        ];
      }),
    ),
  );
  return longest ?? (isRunComplete ? { startAt: firstEntry.startAt, durationMs: 0 } : NOT_REACHED);
}

/** Adds up the spans that share a key, and returns the longest total. */
function findLongestSpan(
  spans: { key: string; startAt: number; endAt: number }[],
): Measurement | undefined {
  const totalsByKey = new Map<string, { startAt: number; durationMs: number }>();
  for (const { key, startAt, endAt } of spans) {
    const total = totalsByKey.get(key) ?? { startAt, durationMs: 0 };
    totalsByKey.set(key, { ...total, durationMs: total.durationMs + endAt - startAt });
  }
  return [...totalsByKey.values()].sort((first, second) => second.durationMs - first.durationMs)[0];
}
