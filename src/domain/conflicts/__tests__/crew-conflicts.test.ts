import { syncDevices, withUndo } from '@dev/testing/builders/conflicts';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { withDueEntries, withMayday, withMissing, withPar } from '@dev/testing/builders/safety';
import {
  buildIncidentWithTasks,
  buildUnit,
  getPerson,
  getUnit,
  withTask,
  withUnit,
} from '@dev/testing/builders/units';

import type { IncidentState } from '@/domain/log/types';
import { getCurrentPar } from '@/domain/par/current-par';
import { listCrews } from '@/domain/safety/crews';
import { checkInPerson, checkOutPerson, movePerson } from '@/domain/staffing/staffing-commands';
import { getSceneCounts } from '@/domain/units/scene-counts';
import { setUnitStatus } from '@/domain/units/set-unit-status';

const CREW = ['Ana Ortiz', 'Sam Bell', 'Joe Kim'];
const empty = buildIncidentWithTasks();
const added = withUnit(empty, 'Engine 1', { crew: CREW, at: getTimestamp(1) });
const unitOnSceneId = getUnit(added, 'Engine 1').id;

function withCheckOut(state: IncidentState, name: string, minute: number): IncidentState {
  const input = { personId: getPerson(state, name).id };
  return runCommand(state, checkOutPerson, input, { at: getTimestamp(minute) });
}

describe('undoing the addition of a unit', () => {
  it.each([2, 4])('keeps its crew when an offline device assigns it at minute %i', (minute) => {
    const assigned = withTask(added, 'Engine 1', 'Fire attack', getTimestamp(minute));

    const state = syncDevices(assigned, withUndo(added, 3));

    expect(getSceneCounts(state).hazardZoneCount).toBe(3);
  });

  it('keeps the unit and its crew when an offline device declares its Mayday', () => {
    const state = syncDevices(withMayday(added, 'Engine 1', getTimestamp(2)), withUndo(added, 3));

    expect(getUnit(state, 'Engine 1')).toMatchObject({ emergency: 'mayday', headCount: 3 });
  });

  it('is refused once the unit has a Mayday', () => {
    const state = withMayday(added, 'Engine 1');

    expect(withUndo(state, 3, added)).toBe(state);
  });

  it('leaves the first crew out when the unit is added again with another', () => {
    const state = withUnit(withUndo(added, 2), 'Engine 1', { crew: ['Eva Reyes'] });

    expect(getUnit(withDueEntries(state, 9), 'Engine 1').headCount).toBe(1);
  });
});

describe('a crew with a Mayday', () => {
  const declared = withMayday(added, 'Engine 1', getTimestamp(3));

  it('keeps a member whom an offline device checks out afterwards', () => {
    const state = syncDevices(declared, withCheckOut(added, 'Joe Kim', 4));

    expect(getUnit(state, 'Engine 1').headCount).toBe(3);
  });

  it('does not regain a member who had left before it', () => {
    const state = withMayday(withCheckOut(added, 'Joe Kim', 2), 'Engine 1', getTimestamp(3));

    expect(getUnit(withDueEntries(state, 9), 'Engine 1').headCount).toBe(2);
  });

  it('does not regain a former member whose new check-in is undone', () => {
    const state = withMayday(withCheckOut(added, 'Joe Kim', 2), 'Engine 1', getTimestamp(3));
    const [person = { name: null }] = buildUnit('Engine 1', ['Joe Kim']).crew;
    const input = { person, unitOnSceneId: null };
    const checkedIn = runCommand(state, checkInPerson, input, { at: getTimestamp(4) });

    expect(getUnit(withDueEntries(withUndo(checkedIn, 5), 9), 'Engine 1').headCount).toBe(2);
  });

  it('stays in the PAR when an offline device sets it en route', () => {
    const input = { unitOnSceneId, status: 'enroute' } as const;
    const otherDevice = runCommand(added, setUnitStatus, input, { at: getTimestamp(4) });

    expect(getCurrentPar(syncDevices(declared, otherDevice))?.rows).toHaveLength(1);
  });
});

describe('a missing person with no unit', () => {
  const person = { name: 'Lee Shaw', rank: 'Firefighter' };
  const checkedIn = runCommand(added, checkInPerson, { person, unitOnSceneId: null });
  const personId = getPerson(checkedIn, 'Lee Shaw').id;
  const missing = withMissing(withPar(checkedIn), 'FF Shaw', getTimestamp(3));

  it.each([
    ['checks them out', withCheckOut(checkedIn, 'Lee Shaw', 2)],
    ['moves them onto a unit', runCommand(checkedIn, movePerson, { personId, unitOnSceneId })],
    ['undoes their check-in', withUndo(checkedIn, 4)],
  ])('stays Missing in the PAR when an offline device %s', (_action, otherDevice) => {
    expect(getCurrentPar(syncDevices(missing, otherDevice))?.rows).toMatchObject([
      { crew: { name: 'Engine 1', headCount: 3 } },
      { crew: { name: 'FF Shaw' }, state: 'missing' },
    ]);
  });
});

it('counts a member on the crew that checked them in, not the one that had listed them', () => {
  const [person = { name: null }] = buildUnit('Engine 2', ['Lee Shaw']).crew;
  const listed = withUnit(added, 'Engine 2', { crew: ['Lee Shaw'], status: 'enroute' });
  const input = { person, unitOnSceneId };

  const state = syncDevices(
    listed,
    runCommand(added, checkInPerson, input, { at: getTimestamp(2) }),
  );

  expect(listCrews(state)).toMatchObject([{ name: 'Engine 1', headCount: 4 }]);
});
