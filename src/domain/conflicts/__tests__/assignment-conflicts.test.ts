import { syncDevices, withUndo } from '@dev/testing/builders/conflicts';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { withDueEntries } from '@dev/testing/builders/safety';
import { buildIncidentWithTasks, getUnit, withTask, withUnit } from '@dev/testing/builders/units';

import { addTask } from '@/domain/incidents/edit-incident';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { type SettableStatus, setUnitStatus } from '@/domain/units/set-unit-status';

const enroute = withUnit(buildIncidentWithTasks(), 'Engine 1', {
  crew: ['Ana Ortiz', 'Sam Bell'],
  status: 'enroute',
});
const attacking = withTask(enroute, 'Engine 1', 'Fire attack', getTimestamp(3));

function withStatus(state: IncidentState, status: SettableStatus, minute: number): IncidentState {
  const input = { unitOnSceneId: getUnit(state, 'Engine 1').id, status };
  return runCommand(state, setUnitStatus, input, { at: getTimestamp(minute) });
}

describe('a crew that one device sent into the hazard zone', () => {
  it.each<SettableStatus>(['onScene', 'staged', 'rehab', 'released'])(
    'keeps its task and timer when an offline device later sets it to %s',
    (status) => {
      const state = syncDevices(attacking, withStatus(enroute, status, 5));

      expect(getUnit(state, 'Engine 1')).toMatchObject({
        isInHazardZone: true,
        headCount: 2,
        timerStartedAt: getTimestamp(3),
      });
    },
  );

  it('stays there when an offline device ends the task that it had before', () => {
    const supplying = withTask(enroute, 'Engine 1', 'Water supply', getTimestamp(1));

    const state = syncDevices(
      withTask(supplying, 'Engine 1', 'Fire attack', getTimestamp(3)),
      withStatus(supplying, 'released', 5),
    );

    expect(getUnit(state, 'Engine 1').task?.name).toBe('Fire attack');
  });

  it('stays there when an offline device undoes an assignment of its own', () => {
    const undone = withUndo(withTask(enroute, 'Engine 1', 'Utilities', getTimestamp(2)), 4);

    expect(getUnit(syncDevices(attacking, undone), 'Engine 1').task?.name).toBe('Fire attack');
  });

  it('stays there when another device undoes the addition of its task', () => {
    const input = { name: 'Attic check', isHighRisk: true };
    const added = runCommand(enroute, addTask, input, { at: getTimestamp(1) });

    const state = syncDevices(
      withTask(added, 'Engine 1', 'Attic check', getTimestamp(2)),
      withUndo(added, 3),
    );

    expect(getUnit(state, 'Engine 1').isInHazardZone).toBe(true);
  });

  it('leaves once a device that shows the task ends it', () => {
    const synced = syncDevices(attacking, withStatus(enroute, 'released', 5));

    const state = withDueEntries(withStatus(synced, 'rehab', 9), 10);

    expect(getUnit(state, 'Engine 1').status).toBe('rehab');
  });

  it('does not return after the sending device ended the task offline', () => {
    const synced = syncDevices(attacking, withStatus(enroute, 'staged', 5));

    const state = syncDevices(synced, withStatus(attacking, 'available', 4));

    expect(getUnit(state, 'Engine 1').isInHazardZone).toBe(false);
  });
});

it('ends the earlier of two offline assignments at the time of the later one', () => {
  const synced = syncDevices(attacking, withTask(enroute, 'Engine 1', 'RIT', getTimestamp(4)));

  expect(listRecords(withStatus(synced, 'released', 9), 'assignment')).toMatchObject([
    { endedAt: getTimestamp(4) },
    { endedAt: getTimestamp(9) },
  ]);
});
