import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import {
  buildIncidentWithTasks,
  getTask,
  getUnit,
  withTask,
  withUnit,
} from '@dev/testing/builders/units';

import { listRecords } from '@/domain/log/records';
import { undoEntry } from '@/domain/log/undo-entry';

import { assignTask } from '../assign-task';

const arrived = withUnit(
  withUnit(buildIncidentWithTasks(), 'Engine 1', { division: 'Floor 2', at: getTimestamp(1) }),
  'Ladder 1',
  { at: getTimestamp(2) },
);
const searching = withTask(arrived, 'Engine 1', 'Primary search', getTimestamp(5));
const engineId = getUnit(arrived, 'Engine 1').id;
const secondSearch = {
  unitOnSceneId: getUnit(arrived, 'Ladder 1').id,
  taskId: getTask(arrived, 'Primary search').id,
};

it('logs the unit, the task and the division at the time of the assignment', () => {
  expect(searching.entries.at(-1)).toMatchObject({
    kind: 'taskAssigned',
    text: 'Engine 1 assigned Primary search, Floor 2',
    at: getTimestamp(5),
  });
});

it('puts a unit in the hazard zone only while its task is high risk', () => {
  const outside = withTask(searching, 'Engine 1', 'Utilities');

  expect([searching, outside].map((state) => getUnit(state, 'Engine 1').isInHazardZone)).toEqual([
    true,
    false,
  ]);
});

it('restarts the timer and begins a work cycle for a unit with no task', () => {
  expect(getUnit(searching, 'Engine 1')).toMatchObject({
    timerStartedAt: getTimestamp(5),
    workCycleCount: 1,
  });
});

it('keeps the timer and the cycle from one task to the next', () => {
  const state = withTask(searching, 'Engine 1', 'Fire attack', getTimestamp(12));

  expect(getUnit(state, 'Engine 1')).toMatchObject({
    timerStartedAt: getTimestamp(5),
    workCycleCount: 1,
  });
});

it('ends the old assignment when a unit gets a new task', () => {
  const state = withTask(searching, 'Engine 1', 'Fire attack', getTimestamp(12));

  expect(listRecords(state, 'assignment').map(({ endedAt }) => endedAt)).toEqual([
    getTimestamp(12),
    null,
  ]);
});

it('writes nothing when the unit already holds the task', () => {
  expect(withTask(searching, 'Engine 1', 'Primary search')).toBe(searching);
});

it('writes nothing without confirmation when another unit holds the task', () => {
  expect(runCommand(searching, assignTask, secondSearch)).toBe(searching);
});

it('gives both units the task when sharing is confirmed', () => {
  const state = runCommand(searching, assignTask, { ...secondSearch, isShared: true });

  expect(['Engine 1', 'Ladder 1'].map((callSign) => getUnit(state, callSign).task?.name)).toEqual([
    'Primary search',
    'Primary search',
  ]);
});

it('makes the relieved unit available in the same entry', () => {
  const state = runCommand(searching, assignTask, { ...secondSearch, relievedUnitId: engineId });

  expect(state.entries.at(-1)?.text).toBe('Ladder 1 assigned Primary search, relieving Engine 1');
  expect(getUnit(state, 'Engine 1')).toMatchObject({ status: 'available', task: null });
});

it('puts an en route unit on scene when it gets a task', () => {
  const state = withUnit(arrived, 'Rescue 1', {
    status: 'enroute',
    task: 'RIT',
    at: getTimestamp(6),
  });

  expect(getUnit(state, 'Rescue 1')).toMatchObject({
    status: 'assigned',
    timerStartedAt: getTimestamp(6),
  });
});

it('restores the relieved unit and both timers on undo', () => {
  const relieved = runCommand(
    searching,
    assignTask,
    { ...secondSearch, relievedUnitId: engineId },
    { at: getTimestamp(9) },
  );

  const state = runCommand(relieved, undoEntry, { entryId: relieved.entries.at(-1)?.id ?? '' });

  expect(getUnit(state, 'Engine 1')).toMatchObject({
    task: { name: 'Primary search' },
    timerStartedAt: getTimestamp(5),
  });
  expect(getUnit(state, 'Ladder 1')).toMatchObject({ task: null, timerStartedAt: getTimestamp(2) });
});

it('gives a unit the later task when two offline devices assign it', () => {
  const otherDevice = withTask(arrived, 'Engine 1', 'Water supply', getTimestamp(6));

  expect(getUnit(mergeStates(otherDevice, searching), 'Engine 1').task?.name).toBe('Water supply');
});
