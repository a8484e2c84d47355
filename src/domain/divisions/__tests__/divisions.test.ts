import { mergeStates, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';

import type { IncidentState } from '@/domain/log/types';

import {
  createDivision,
  findDivision,
  moveUnitToDivision,
  removeDivision,
  renameDivision,
  setSupervisor,
} from '../division-commands';
import { listDivisionSuggestions } from '../division-suggestions';
import { exceedsSpanOfControl, listGroupsByRisk, listUnitGroups } from '../unit-groups';

const empty = buildIncidentWithTasks();
const incident = withUnit(empty, 'Engine 1', { division: 'Floor 2', task: 'Fire attack' });
const divisionId = findDivision(incident, 'Floor 2')?.id ?? '';

function listBoard(state: IncidentState): [string | undefined, string[]][] {
  return listUnitGroups(state).map(({ division, units }) => [
    division?.name,
    units.map(({ callSign }) => callSign),
  ]);
}

it('does not create a second division with the same name', () => {
  expect(runCommand(incident, createDivision, { name: ' floor  2 ' })).toBe(incident);
});

it('has one division when two offline devices create it', () => {
  const otherDevice = withUnit(empty, 'Ladder 1', { division: 'Floor 2' });

  expect(listBoard(mergeStates(incident, otherDevice))).toEqual([
    ['Floor 2', ['Engine 1', 'Ladder 1']],
    [undefined, []],
  ]);
});

it('creates a new division under a name that a renamed one had', () => {
  const renamed = runCommand(incident, renameDivision, { divisionId, name: 'Attic' });

  expect(listBoard(runCommand(renamed, createDivision, { name: 'Floor 2' }))).toEqual([
    ['Attic', ['Engine 1']],
    ['Floor 2', []],
    [undefined, []],
  ]);
});

it('keeps the units of a removed division at their tasks', () => {
  const state = runCommand(incident, removeDivision, { divisionId });

  expect(getUnit(state, 'Engine 1')).toMatchObject({ division: null, isInHazardZone: true });
});

it('logs the supervisor by name', () => {
  const state = runCommand(incident, setSupervisor, {
    divisionId,
    supervisor: { memberId: null, name: 'Lt Reyes' },
  });

  expect(state.entries.at(-1)?.text).toBe('Lt Reyes supervises Floor 2');
});

it('writes nothing when a unit is moved to its own division', () => {
  expect(
    runCommand(incident, moveUnitToDivision, {
      unitOnSceneId: getUnit(incident, 'Engine 1').id,
      divisionId,
    }),
  ).toBe(incident);
});

it.each([
  [7, false],
  [8, true],
])('flags a division of %d units: %s', (unitCount, expected) => {
  const callSigns = Array.from({ length: unitCount }, (_, index) => `Engine ${index + 1}`);
  const state = callSigns.reduce(
    (next, callSign) => withUnit(next, callSign, { division: 'Roof' }),
    empty,
  );

  expect(listUnitGroups(state).some(exceedsSpanOfControl)).toBe(expected);
});

it('orders a division with a crew in the hazard zone before an older one without', () => {
  const outside = withUnit(empty, 'Engine 3', { division: 'Side A', task: 'Water supply' });
  const state = withUnit(outside, 'Engine 1', { division: 'Floor 2', task: 'Fire attack' });

  expect(listGroupsByRisk(state).map(({ division }) => division?.name)).toEqual([
    'Floor 2',
    'Side A',
  ]);
});

it('keeps a created suggestion in its position', () => {
  expect(listDivisionSuggestions(incident)[1]).toEqual({ name: 'Floor 2', isCreated: true });
});

it('suggests the fourth floor once the third exists', () => {
  const state = runCommand(empty, createDivision, { name: 'Floor 3' });

  expect(listDivisionSuggestions(state).at(-1)).toEqual({ name: 'Floor 4', isCreated: false });
});
