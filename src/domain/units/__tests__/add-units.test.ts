import { syncDevices } from '@dev/testing/builders/conflicts';
import { buildMember, buildSettings } from '@dev/testing/builders/department';
import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import {
  buildIncidentWithTasks,
  buildUnit,
  getUnit,
  withTask,
  withUnit,
} from '@dev/testing/builders/units';

import { undoEntry } from '@/domain/log/undo-entry';
import { checkInPerson } from '@/domain/staffing/staffing-commands';

import { addUnits, type UnitInput } from '../add-units';
import { listAddableUnits } from '../addable-units';
import { getSceneCounts } from '../scene-counts';
import { setUnitStatus } from '../set-unit-status';
import { listActiveUnits } from '../unit-summary';

const CREW = ['Ana Ortiz', 'Sam Bell', 'Jo Kim'];
const incident = buildIncidentWithTasks();

function buildMutualAidUnit(callSign: string, names: (string | null)[]): UnitInput {
  return { unitId: null, callSign, agency: 'Fairview Fire', crew: names.map((name) => ({ name })) };
}

describe('addUnits', () => {
  it('logs several units and their head counts in one entry', () => {
    const units = [buildUnit('Engine 1', CREW), buildUnit('Medic 1', ['Pat Frey'])];

    const state = runCommand(incident, addUnits, { units, status: 'onScene' });

    expect(state.entries.slice(incident.entries.length).map(({ text }) => text)).toEqual([
      'Engine 1 on scene with 3; Medic 1 on scene with 1',
    ]);
  });

  it('starts the timer on arrival', () => {
    const state = withUnit(incident, 'Engine 1', { at: getTimestamp(4) });

    expect(getUnit(state, 'Engine 1').timerStartedAt).toBe(getTimestamp(4));
  });

  it('counts an en route crew apart from the people on scene', () => {
    const state = withUnit(incident, 'Engine 1', { crew: CREW, status: 'enroute' });

    expect(getSceneCounts(state)).toMatchObject({ onSceneCount: 0, enrouteCount: 3 });
  });

  it('writes nothing for a unit that is already on the incident', () => {
    const state = withUnit(incident, 'Engine 1');

    expect(runCommand(state, addUnits, { units: [buildUnit('Engine 1')], status: 'onScene' })).toBe(
      state,
    );
  });

  it('puts a member who is on two default crews on the first unit only', () => {
    const units = [buildUnit('Engine 1', CREW), buildUnit('Brush 1', CREW)];

    const state = runCommand(incident, addUnits, { units, status: 'onScene' });

    expect(listActiveUnits(state).map((unit) => unit.headCount)).toEqual([3, 0]);
  });

  it('resets nothing when an offline device adds the unit again later', () => {
    const first = withUnit(incident, 'Engine 1', {
      crew: CREW,
      task: 'Fire attack',
      at: getTimestamp(2),
    });
    const second = withUnit(incident, 'Engine 1', { crew: CREW, at: getTimestamp(9) });

    expect(listActiveUnits(mergeStates(first, second))).toMatchObject([
      { task: { name: 'Fire attack' }, timerStartedAt: getTimestamp(2), headCount: 3 },
    ]);
  });

  it('keeps the arrival when one device added the unit en route and another on scene', () => {
    const first = withUnit(incident, 'Engine 1', { status: 'enroute', at: getTimestamp(1) });
    const second = withUnit(incident, 'Engine 1', { at: getTimestamp(5) });

    expect(getUnit(mergeStates(first, second), 'Engine 1')).toMatchObject({
      status: 'onScene',
      timerStartedAt: getTimestamp(5),
    });
  });

  it('counts a mutual-aid crew once when two devices add it under different spellings', () => {
    const first = runCommand(incident, addUnits, {
      units: [buildMutualAidUnit('E-71', [null, null, null])],
      status: 'staged',
    });
    const second = runCommand(incident, addUnits, {
      units: [buildMutualAidUnit('e 71', ['Reed', null, null])],
      status: 'staged',
    });

    expect(listActiveUnits(syncDevices(first, second))).toMatchObject([{ headCount: 3 }]);
  });

  it('brings a released unit back with its crew and a new timer', () => {
    const working = withUnit(incident, 'Engine 1', { crew: CREW, task: 'Fire attack' });
    const released = runCommand(working, setUnitStatus, {
      unitOnSceneId: getUnit(working, 'Engine 1').id,
      status: 'released',
    });

    const state = withUnit(released, 'Engine 1', { crew: CREW, at: getTimestamp(40) });

    expect(getUnit(state, 'Engine 1')).toMatchObject({
      status: 'onScene',
      task: null,
      headCount: 3,
      timerStartedAt: getTimestamp(40),
    });
  });

  it('counts only the new crew when a released unit returns with another shift', () => {
    const arrived = withUnit(incident, 'Engine 1', { crew: CREW });
    const released = runCommand(arrived, setUnitStatus, {
      unitOnSceneId: getUnit(arrived, 'Engine 1').id,
      status: 'released',
    });

    const state = withUnit(released, 'Engine 1', { crew: ['Jo Kim', 'Pat Frey'] });

    expect(getUnit(state, 'Engine 1').crew.map(({ name }) => name)).toEqual(['Jo Kim', 'Pat Frey']);
  });

  it('adds a unit en route after its arrival was undone', () => {
    const added = withUnit(incident, 'Engine 1', { crew: CREW });
    const undone = runCommand(added, undoEntry, { entryId: added.entries.at(-1)?.id ?? '' });

    const state = withUnit(undone, 'Engine 1', { crew: CREW, status: 'enroute' });

    expect(getUnit(state, 'Engine 1')).toMatchObject({ status: 'enroute', headCount: 3 });
  });
});

describe('listAddableUnits', () => {
  const ortiz = buildMember({ name: 'Ana Ortiz' });
  const bell = buildMember({ name: 'Sam Bell' });
  const settings = buildSettings({
    members: [ortiz, bell],
    units: ['Engine 10', 'Engine 2', 'Engine 3', 'Engine 4'].map((callSign) => ({
      id: buildUnit(callSign).unitId ?? '',
      callSign,
      type: 'engine',
      capacity: 4,
      defaultCrewMemberIds: callSign === 'Engine 2' ? [ortiz.id, bell.id] : [],
      isRetired: callSign === 'Engine 4',
    })),
  });

  it('lists units in numeric order, without retired ones or those on the incident', () => {
    const units = listAddableUnits(withUnit(incident, 'Engine 3'), settings, 0);

    expect(units.map(({ callSign }) => callSign)).toEqual(['Engine 2', 'Engine 10']);
  });

  it('leaves a member who is already on scene out of the default crew', () => {
    const state = runCommand(incident, checkInPerson, { person: bell, unitOnSceneId: null });

    expect(listAddableUnits(state, settings, 0)[0]?.crew).toEqual([ortiz]);
  });
});

describe('unit summaries', () => {
  it('keeps the identity of a unit that an entry did not affect', () => {
    const before = withUnit(withUnit(incident, 'Engine 1', { crew: CREW }), 'Ladder 1');
    const engine = getUnit(before, 'Engine 1');

    expect(getUnit(withTask(before, 'Ladder 1', 'RIT'), 'Engine 1')).toBe(engine);
  });
});
