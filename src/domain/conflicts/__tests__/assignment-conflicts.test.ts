import { syncDevices, withUndo } from '@dev/testing/builders/conflicts';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { withDueEntries } from '@dev/testing/builders/safety';
import { buildIncidentWithTasks, getUnit, withTask, withUnit } from '@dev/testing/builders/units';

import { orderEvacuation } from '@/domain/evacuation/evacuation-commands';
import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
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

describe('a crew in the hazard zone that an offline device later gives an outside task', () => {
  const supplying = withTask(enroute, 'Engine 1', 'Water supply', getTimestamp(4));
  const synced = syncDevices(attacking, supplying);

  it('keeps its high-risk task and timer', () => {
    expect(getUnit(synced, 'Engine 1')).toMatchObject({
      task: { name: 'Fire attack' },
      timerStartedAt: getTimestamp(3),
    });
  });

  it('stays there when that device also releases it', () => {
    const state = syncDevices(attacking, withStatus(supplying, 'released', 5));

    expect(getUnit(state, 'Engine 1').isInHazardZone).toBe(true);
  });

  it('is recorded on the high-risk task until it leaves', () => {
    expect(listRecords(withStatus(synced, 'rehab', 9), 'assignment')).toMatchObject([
      { assignedAt: getTimestamp(3), endedAt: getTimestamp(9) },
      { assignedAt: getTimestamp(4), endedAt: getTimestamp(4) },
    ]);
  });

  it('takes the outside task from a device that shows it inside', () => {
    const state = withDueEntries(withTask(synced, 'Engine 1', 'Water supply', getTimestamp(9)), 9);

    expect(getUnit(state, 'Engine 1').task?.name).toBe('Water supply');
  });

  it('keeps open an evacuation whose device never saw it go in', () => {
    const ordered = runCommand(enroute, orderEvacuation, undefined, { at: getTimestamp(5) });

    expect(getOpenEvacuation(syncDevices(synced, ordered))?.rows).toMatchObject([
      { name: 'Engine 1', outAt: null },
    ]);
  });
});

it('ends the earlier of two offline high-risk assignments at the time of the later one', () => {
  const synced = syncDevices(
    attacking,
    withTask(enroute, 'Engine 1', 'Backup line', getTimestamp(4)),
  );

  expect(listRecords(withStatus(synced, 'released', 9), 'assignment')).toMatchObject([
    { endedAt: getTimestamp(4) },
    { endedAt: getTimestamp(9) },
  ]);
});
