import { applyDraft, getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';

import { closeIncident } from '@/domain/closing/close-incident';
import { updateRecord } from '@/domain/log/changes';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { declareMayday } from '@/domain/mayday/mayday-commands';

import { getSceneCounts } from '../scene-counts';
import { type SettableStatus, setUnitStatus } from '../set-unit-status';
import { listActiveUnits } from '../unit-summary';

const working = withUnit(buildIncidentWithTasks(), 'Engine 1', {
  crew: ['Ana Ortiz', 'Sam Bell'],
  task: 'Fire attack',
  division: 'Floor 1',
  at: getTimestamp(5),
});
const unitOnSceneId = getUnit(working, 'Engine 1').id;

function withStatus(state: IncidentState, status: SettableStatus, minute = 15): IncidentState {
  return runCommand(state, setUnitStatus, { unitOnSceneId, status }, { at: getTimestamp(minute) });
}

it.each<SettableStatus>(['available', 'staged', 'rehab', 'released', 'enroute'])(
  'ends the assignment with exactly one entry when the unit becomes %s',
  (status) => {
    const state = withStatus(working, status);

    expect(state.entries).toHaveLength(working.entries.length + 1);
    expect(getUnit(state, 'Engine 1')).toMatchObject({ status, task: null, isInHazardZone: false });
    expect(listRecords(state, 'assignment')).toMatchObject([{ endedAt: getTimestamp(15) }]);
  },
);

it('writes nothing when the unit already has the status', () => {
  const state = withStatus(working, 'rehab');

  expect(withStatus(state, 'rehab', 16)).toBe(state);
});

it('starts the timer when an en route unit arrives', () => {
  const enroute = withUnit(buildIncidentWithTasks(), 'Engine 1', { status: 'enroute' });

  expect(getUnit(withStatus(enroute, 'onScene', 7), 'Engine 1').timerStartedAt).toBe(
    getTimestamp(7),
  );
});

it('keeps the timer running when a task ends', () => {
  expect(getUnit(withStatus(working, 'available'), 'Engine 1').timerStartedAt).toBe(
    getTimestamp(5),
  );
});

it('times the rest from the start of rehab', () => {
  expect(getUnit(withStatus(working, 'rehab'), 'Engine 1').timerStartedAt).toBe(getTimestamp(15));
});

it('restarts the timer when a rested unit becomes available', () => {
  const state = withStatus(withStatus(working, 'rehab'), 'available', 40);

  expect(getUnit(state, 'Engine 1').timerStartedAt).toBe(getTimestamp(40));
});

it('takes a crew that goes to rehab out of its division', () => {
  expect(getUnit(withStatus(working, 'rehab'), 'Engine 1').division).toBeNull();
});

it('takes the crew off the scene with a released unit', () => {
  expect(getSceneCounts(withStatus(working, 'released')).onSceneCount).toBe(0);
});

it.each(['enroute', 'onScene', 'staged', 'released'] as const)(
  'keeps a working crew in the hazard zone when dispatch reports it %s',
  (status) => {
    const changes = [updateRecord('unitOnScene', unitOnSceneId, { status })];

    const state = applyDraft(working, { kind: 'cadUpdate', text: 'CAD update', changes });

    expect(getUnit(state, 'Engine 1')).toMatchObject({
      status: 'assigned',
      isInHazardZone: true,
      headCount: 2,
    });
  },
);

it('refuses to release a unit with an open Mayday', () => {
  const state = runCommand(working, declareMayday, { crewId: unitOnSceneId });

  expect(withStatus(state, 'released')).toBe(state);
});

it('keeps a Mayday crew on the board when an offline device released it', () => {
  const withMayday = runCommand(working, declareMayday, { crewId: unitOnSceneId });

  const state = mergeStates(withMayday, withStatus(working, 'released'));

  expect(listActiveUnits(state)).toMatchObject([{ emergency: 'mayday', headCount: 2 }]);
});

it('shows no unit on a closed incident, even one from a late entry', () => {
  const closed = runCommand(working, closeIncident, undefined);

  expect(listActiveUnits(mergeStates(closed, withUnit(working, 'Ladder 1')))).toEqual([]);
});
