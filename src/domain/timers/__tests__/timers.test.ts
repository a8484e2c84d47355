import { applyDraft, getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import { getTime } from '@dev/testing/builders/safety';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';

import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import { setUnitStatus } from '@/domain/units/set-unit-status';

import { listTimerEntries, planTimerAlerts } from '../timer-thresholds';
import { getTimerLevel, getUnitTimer, resetUnitTimer, type TimerLevel } from '../unit-timer';

const working = withUnit(buildIncidentWithTasks(), 'Engine 1', {
  task: 'Fire attack',
  at: getTimestamp(1),
});
const unitOnSceneId = getUnit(working, 'Engine 1').id;
const resting = runCommand(
  working,
  setUnitStatus,
  { unitOnSceneId, status: 'rehab' },
  { at: getTimestamp(5) },
);

function getLevel(state: IncidentState, minute: number): TimerLevel {
  return getTimerLevel(getUnitTimer(getUnit(state, 'Engine 1'), state.incident), getTime(minute));
}

function withTimerEntries(state: IncidentState, minute: number): IncidentState {
  return listTimerEntries(state, getTime(minute)).reduce(
    (next, draft) => applyDraft(next, draft),
    state,
  );
}

describe('timer level', () => {
  it.each([
    [9.99, 'normal'],
    [10, 'warning'],
    [19.99, 'warning'],
    [20, 'alarm'],
  ])('after %d minutes is %s', (elapsedMinutes, expected) => {
    expect(getLevel(working, 1 + elapsedMinutes)).toBe(expected);
  });

  it("follows the incident's limits", () => {
    const brushFire = buildIncidentWithTasks({ unitTimerWarnMin: 45, unitTimerAlarmMin: 60 });

    expect(getLevel(withUnit(brushFire, 'Engine 1'), 44)).toBe('normal');
  });

  it('stays neutral for a staged unit', () => {
    expect(getLevel(withUnit(buildIncidentWithTasks(), 'Engine 1', { status: 'staged' }), 90)).toBe(
      'neutral',
    );
  });

  it('turns ready after 20 minutes of rehab', () => {
    expect([getLevel(resting, 24.99), getLevel(resting, 25)]).toEqual(['neutral', 'ready']);
  });
});

describe('threshold entries', () => {
  it('carry the time of each threshold, however late they are written', () => {
    expect(listTimerEntries(working, getTime(50))).toMatchObject([
      { kind: 'timerWarning', at: getTimestamp(11), text: 'Engine 1 timer reached 10 minutes' },
      { kind: 'timerAlarm', at: getTimestamp(21), text: 'Engine 1 timer reached 20 minutes' },
    ]);
  });

  it('are written once', () => {
    expect(listTimerEntries(withTimerEntries(working, 21), getTime(30))).toEqual([]);
  });

  it('are one entry when two offline devices both write them', () => {
    const state = mergeStates(withTimerEntries(working, 21), withTimerEntries(working, 25));

    expect(state.entries.filter(({ kind }) => kind === 'timerAlarm')).toHaveLength(1);
  });

  it('are written again for the next work cycle', () => {
    const state = runCommand(
      withTimerEntries(working, 21),
      resetUnitTimer,
      { unitOnSceneId },
      { at: getTimestamp(22) },
    );

    expect(listTimerEntries(state, getTime(32))).toMatchObject([{ at: getTimestamp(32) }]);
  });

  it('are not repeated when Fresh air is undone', () => {
    const reset = runCommand(
      withTimerEntries(working, 21),
      resetUnitTimer,
      { unitOnSceneId },
      { at: getTimestamp(22) },
    );

    const state = runCommand(reset, undoEntry, { entryId: reset.entries.at(-1)?.id ?? '' });

    expect(listTimerEntries(state, getTime(23))).toEqual([]);
  });

  it('are written for a unit with no task', () => {
    expect(
      listTimerEntries(withUnit(buildIncidentWithTasks(), 'Engine 1'), getTime(11)),
    ).toHaveLength(1);
  });

  it('are not written for a unit in rehab', () => {
    expect(listTimerEntries(resting, getTime(90))).toEqual([]);
  });
});

describe('planned alerts', () => {
  it('cover both thresholds of an assigned unit', () => {
    expect(planTimerAlerts(working)).toMatchObject([
      { kind: 'timerWarning', at: getTime(11), subject: 'Engine 1' },
      { kind: 'timerAlarm', at: getTime(21), subject: 'Engine 1' },
    ]);
  });

  it('leave out a unit with no task', () => {
    expect(planTimerAlerts(withUnit(buildIncidentWithTasks(), 'Engine 1'))).toEqual([]);
  });

  it('leave out a unit in rehab', () => {
    expect(planTimerAlerts(resting)).toEqual([]);
  });
});

describe('Fresh air', () => {
  const reset = runCommand(working, resetUnitTimer, { unitOnSceneId }, { at: getTimestamp(18) });

  it('restarts the timer and begins the next cycle', () => {
    expect(getUnit(reset, 'Engine 1')).toMatchObject({
      timerStartedAt: getTimestamp(18),
      workCycleCount: 2,
    });
  });

  it('counts a double tap once', () => {
    expect(runCommand(reset, resetUnitTimer, { unitOnSceneId })).toBe(reset);
  });

  it('counts one cycle when two offline devices record it', () => {
    const otherDevice = runCommand(
      working,
      resetUnitTimer,
      { unitOnSceneId },
      { at: getTimestamp(19) },
    );

    expect(getUnit(mergeStates(reset, otherDevice), 'Engine 1').workCycleCount).toBe(2);
  });

  it('does not restart a rest', () => {
    expect(runCommand(resting, resetUnitTimer, { unitOnSceneId }, { at: getTimestamp(9) })).toBe(
      resting,
    );
  });
});
