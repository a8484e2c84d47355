import { syncDevices, withCadEntry, withUndo } from '@dev/testing/builders/conflicts';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import {
  buildIncidentWithTasks,
  getPerson,
  getUnit,
  withTask,
  withUnit,
} from '@dev/testing/builders/units';

import { updateRecord } from '@/domain/log/changes';
import type { IncidentState } from '@/domain/log/types';
import { listPeople, listPeopleWithoutUnit } from '@/domain/staffing/people';
import { movePerson } from '@/domain/staffing/staffing-commands';
import { getSceneCounts } from '@/domain/units/scene-counts';

const enroute = ['Engine 2', 'Ladder 1'].reduce(
  (state, callSign) => withUnit(state, callSign, { status: 'enroute' }),
  withUnit(buildIncidentWithTasks(), 'Engine 1', {
    crew: ['Ana Ortiz', 'Sam Bell', 'Joe Kim'],
    status: 'enroute',
  }),
);
const personId = getPerson(enroute, 'Joe Kim').id;

function withMove(callSign: string | null): IncidentState {
  const unitOnSceneId = callSign && getUnit(enroute, callSign).id;
  return runCommand(enroute, movePerson, { personId, unitOnSceneId }, { at: getTimestamp(2) });
}

describe('a person whom CAD takes off an en route unit', () => {
  const server = withCadEntry(
    enroute,
    [updateRecord('crewMembership', personId, { checkedOutAt: getTimestamp(3) })],
    3,
  );

  it('stays on the crew if an offline device had already sent it in', () => {
    const state = syncDevices(
      server,
      withTask(enroute, 'Engine 1', 'Fire attack', getTimestamp(2)),
    );

    expect(getSceneCounts(state).hazardZoneCount).toBe(3);
  });

  it('stays off the crew if it arrives afterwards', () => {
    const state = syncDevices(
      server,
      withTask(enroute, 'Engine 1', 'Fire attack', getTimestamp(4)),
    );

    expect(getSceneCounts(state).hazardZoneCount).toBe(2);
  });

  it('stays on the unit that an offline device had moved them to', () => {
    const state = syncDevices(server, withMove('Ladder 1'));

    expect(getUnit(state, 'Ladder 1').crew).toMatchObject([{ name: 'Joe Kim' }]);
  });

  it('stays on scene if an offline device had moved them to no unit', () => {
    expect(listPeopleWithoutUnit(syncDevices(server, withMove(null)))).toMatchObject([
      { name: 'Joe Kim' },
    ]);
  });

  it('leaves if that device had undone its move', () => {
    const state = syncDevices(server, withUndo(withMove('Ladder 1'), 2.5));

    expect(listPeople(state).map(({ name }) => name)).toEqual(['Ana Ortiz', 'Sam Bell']);
  });
});

it('keeps a person where an offline device had moved them when CAD lists them on another unit', () => {
  const placement = { unitOnSceneId: getUnit(enroute, 'Engine 2').id, checkedOutAt: null };
  const server = withCadEntry(enroute, [updateRecord('crewMembership', personId, placement)], 3);

  const state = syncDevices(server, withMove('Ladder 1'));

  expect(getUnit(state, 'Ladder 1').crew).toMatchObject([{ name: 'Joe Kim' }]);
});
