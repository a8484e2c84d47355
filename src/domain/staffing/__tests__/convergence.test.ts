import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getPerson, getUnit, withUnit } from '@dev/testing/builders/units';
import fc from 'fast-check';

import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getSceneCounts } from '@/domain/units/scene-counts';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { listActiveUnits } from '@/domain/units/unit-summary';

import { formCrew } from '../form-crew';
import { listPeople, listPeopleWithoutUnit } from '../people';
import { checkInPerson, checkOutPerson, movePerson } from '../staffing-commands';

const incident = withUnit(
  withUnit(buildIncidentWithTasks(), 'Engine 1', {
    crew: ['Ana Ortiz', 'Sam Bell', 'Jo Kim'],
    task: 'Fire attack',
  }),
  'Ladder 1',
  { crew: ['Max Reyes', 'Eve Park'] },
);
const engineId = getUnit(incident, 'Engine 1').id;
const ladderId = getUnit(incident, 'Ladder 1').id;

function withMove(name: string, unitOnSceneId: string, minute: number): IncidentState {
  const personId = getPerson(incident, name).id;
  return runCommand(
    incident,
    movePerson,
    { personId, unitOnSceneId },
    { at: getTimestamp(minute) },
  );
}

function withRelease(unitOnSceneId: string, minute: number): IncidentState {
  return runCommand(
    incident,
    setUnitStatus,
    { unitOnSceneId, status: 'released' },
    { at: getTimestamp(minute) },
  );
}

function listCrewNames(state: IncidentState, callSign: string): (string | null)[] {
  return getUnit(state, callSign).crew.map(({ name }) => name);
}

describe('two offline devices', () => {
  it('keep both of their additions to one crew', () => {
    const states = ['Reed', 'Stone'].map((name) =>
      runCommand(incident, checkInPerson, { person: { name }, unitOnSceneId: ladderId }),
    );

    expect(listCrewNames(mergeStates(incident, ...states), 'Ladder 1')).toEqual([
      'Max Reyes',
      'Eve Park',
      'Reed',
      'Stone',
    ]);
  });

  it('keep both of their moves of different people', () => {
    const state = mergeStates(withMove('Jo Kim', ladderId, 5), withMove('Eve Park', engineId, 6));

    expect(listCrewNames(state, 'Ladder 1')).toEqual(['Jo Kim', 'Max Reyes']);
  });

  it.each([4, 6])('keep a person who moved off a unit released at minute %d', (minute) => {
    const state = mergeStates(withMove('Eve Park', engineId, 5), withRelease(ladderId, minute));

    expect(listCrewNames(state, 'Engine 1')).toContain('Eve Park');
  });

  it.each([4, 6])(
    'keep a person on scene who moved onto a unit released at minute %d',
    (minute) => {
      const state = mergeStates(withMove('Jo Kim', ladderId, 5), withRelease(ladderId, minute));

      expect(listPeopleWithoutUnit(state).map(({ name }) => name)).toEqual(['Jo Kim']);
    },
  );
});

describe('any edits on two offline devices', () => {
  const editArbitrary = fc.record({
    action: fc.constantFrom('move', 'checkIn', 'checkOut', 'split', 'release'),
    personIndex: fc.nat(20),
    unitIndex: fc.nat(20),
    delayMinutes: fc.integer({ min: 1, max: 3 }),
  });
  type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function applyEdit(state: IncidentState, edit: Edit, at: string): IncidentState {
    const people = listPeople(state);
    const units = listActiveUnits(state);
    const personId = people[edit.personIndex % people.length]?.id ?? '';
    const unitOnSceneId = units[edit.unitIndex % (units.length + 1)]?.id ?? null;
    switch (edit.action) {
      case 'move':
        return runCommand(state, movePerson, { personId, unitOnSceneId }, { at });
      case 'checkIn':
        return runCommand(state, checkInPerson, { person: { name: null }, unitOnSceneId }, { at });
      case 'checkOut':
        return runCommand(state, checkOutPerson, { personId }, { at });
      case 'split':
        return runCommand(
          state,
          formCrew,
          { callSign: `Crew ${edit.unitIndex}`, personIds: [personId] },
          { at },
        );
      case 'release':
        return runCommand(
          state,
          setUnitStatus,
          { unitOnSceneId: unitOnSceneId ?? '', status: 'released' },
          { at },
        );
    }
  }

  function applyEdits(edits: Edit[], firstMinute: number): IncidentState {
    let minute = firstMinute;
    return edits.reduce((state, edit) => {
      minute += edit.delayMinutes;
      return applyEdit(state, edit, getTimestamp(minute));
    }, incident);
  }

  function assertForAllEdits(
    assertion: (first: IncidentState, second: IncidentState) => void,
  ): void {
    const editsArbitrary = fc.array(editArbitrary, { maxLength: 8 });
    const property = fc.property(editsArbitrary, editsArbitrary, (firstEdits, secondEdits) =>
      assertion(applyEdits(firstEdits, 1), applyEdits(secondEdits, 1.5)),
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  function listPersonIds(state: IncidentState): string[] {
    return listPeople(state).map(({ id }) => id);
  }

  it('converge, whichever device uploads first', () => {
    assertForAllEdits((first, second) => {
      expect(listActiveUnits(mergeStates(first, second))).toEqual(
        listActiveUnits(mergeStates(second, first)),
      );
    });
  });

  it('leave everyone in exactly one place, with totals that add up', () => {
    assertForAllEdits((first, second) => {
      const state = mergeStates(first, second);
      const placed = [
        ...listActiveUnits(state).flatMap(({ crew }) => crew),
        ...listPeopleWithoutUnit(state),
      ];

      expect(new Set(placed).size).toBe(placed.length);
      expect(getSceneCounts(state).onSceneCount).toBe(placed.length);
    });
  });

  it('drop nobody whom neither device checked out or released', () => {
    assertForAllEdits((first, second) => {
      const changes = [first, second]
        .flatMap(({ entries }) => entries)
        .flatMap((entry) => entry.changes);
      const dismissedIds = changes.flatMap((change) => {
        if (change.recordType === 'unitOnScene') return change.fields.releasedCrewIds ?? [];
        return change.recordType === 'crewMembership' && change.fields.checkedOutAt
          ? [change.recordId]
          : [];
      });
      const state = mergeStates(first, second);
      const expectedIds = listRecords(state, 'crewMembership')
        .map(({ id }) => id)
        .filter((id) => !dismissedIds.includes(id));

      expect(listPersonIds(state)).toEqual(expect.arrayContaining(expectedIds));
    });
  });
});
