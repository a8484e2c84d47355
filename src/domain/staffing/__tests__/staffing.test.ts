import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getPerson, getUnit, withUnit } from '@dev/testing/builders/units';

import { declareMayday } from '@/domain/mayday/mayday-commands';
import { listTimerEntries } from '@/domain/timers/timer-thresholds';
import { getSceneCounts } from '@/domain/units/scene-counts';

import { formCrew, suggestCrewCallSign } from '../form-crew';
import { listPeopleWithoutUnit } from '../people';
import { checkInPerson, checkOutPerson, movePerson, namePerson } from '../staffing-commands';

const VOLUNTEER = { id: '44444444-4444-4444-8444-444444444444', name: 'Lee Shaw', rank: 'Captain' };

const incident = withUnit(
  withUnit(buildIncidentWithTasks(), 'Engine 1', {
    crew: ['Ana Ortiz', 'Sam Bell', 'Jo Kim'],
    task: 'Fire attack',
    division: 'Floor 1',
    at: getTimestamp(2),
  }),
  'Ladder 1',
  { crew: ['Max Reyes'] },
);
const engineId = getUnit(incident, 'Engine 1').id;
const ladderId = getUnit(incident, 'Ladder 1').id;
const kimId = getPerson(incident, 'Jo Kim').id;
const withVolunteer = runCommand(incident, checkInPerson, {
  person: VOLUNTEER,
  unitOnSceneId: null,
});

it('counts a member who came without a unit as on scene', () => {
  expect(withVolunteer.entries.at(-1)?.text).toBe('Capt Shaw checked in');
  expect(getSceneCounts(withVolunteer)).toMatchObject({ onSceneCount: 5, hazardZoneCount: 3 });
});

it('checks a member in once', () => {
  expect(
    runCommand(withVolunteer, checkInPerson, { person: VOLUNTEER, unitOnSceneId: ladderId }),
  ).toBe(withVolunteer);
});

it('moves a person between units without changing the total', () => {
  const state = runCommand(incident, movePerson, { personId: kimId, unitOnSceneId: ladderId });

  expect(state.entries.at(-1)?.text).toBe('FF Kim moved from Engine 1 to Ladder 1');
  expect(getSceneCounts(state)).toMatchObject({ onSceneCount: 4, hazardZoneCount: 2 });
});

it('takes a person who checks out off the count', () => {
  expect(
    getSceneCounts(runCommand(incident, checkOutPerson, { personId: kimId })).onSceneCount,
  ).toBe(3);
});

it('checks a member in again after they checked out', () => {
  const checkedOut = runCommand(withVolunteer, checkOutPerson, {
    personId: getPerson(withVolunteer, 'Lee Shaw').id,
  });

  const state = runCommand(checkedOut, checkInPerson, {
    person: VOLUNTEER,
    unitOnSceneId: ladderId,
  });

  expect(getUnit(state, 'Ladder 1').headCount).toBe(2);
});

it('names a person who was only counted', () => {
  const counted = runCommand(incident, checkInPerson, {
    person: { name: null },
    unitOnSceneId: ladderId,
  });
  const personId = getUnit(counted, 'Ladder 1').crew[1]?.id ?? '';

  const state = runCommand(counted, namePerson, { personId, name: ' Reed ' });

  expect(getUnit(state, 'Ladder 1').crew.map(({ name }) => name)).toEqual(['Max Reyes', 'Reed']);
});

describe('during a Mayday', () => {
  const state = runCommand(incident, declareMayday, { crewId: engineId });

  it('checks nobody out of the crew', () => {
    expect(runCommand(state, checkOutPerson, { personId: kimId })).toBe(state);
  });

  it('moves nobody out of the crew', () => {
    expect(runCommand(state, movePerson, { personId: kimId, unitOnSceneId: ladderId })).toBe(state);
  });

  it('does not split the crew', () => {
    expect(runCommand(state, formCrew, { callSign: 'Crew 1', personIds: [kimId] })).toBe(state);
  });
});

describe('a new crew', () => {
  it('is available when its people had no unit', () => {
    const personIds = [getPerson(withVolunteer, 'Lee Shaw').id];

    const state = runCommand(withVolunteer, formCrew, { callSign: 'Crew 1', personIds });

    expect(getUnit(state, 'Crew 1')).toMatchObject({ status: 'available', headCount: 1 });
    expect(listPeopleWithoutUnit(state)).toEqual([]);
  });

  it('keeps the task, division and timer of the unit that it split from', () => {
    const state = runCommand(
      incident,
      formCrew,
      { callSign: 'Engine 1B', personIds: [kimId] },
      { at: getTimestamp(12) },
    );

    expect(getUnit(state, 'Engine 1B')).toMatchObject({
      task: { name: 'Fire attack' },
      division: { name: 'Floor 1' },
      timerStartedAt: getTimestamp(2),
    });
    expect(getSceneCounts(state).hazardZoneCount).toBe(3);
  });

  it('logs only the thresholds that it reaches after the split', () => {
    const state = runCommand(
      incident,
      formCrew,
      { callSign: 'Crew 1', personIds: [kimId] },
      { at: getTimestamp(15) },
    );

    const texts = listTimerEntries(state, Date.parse(getTimestamp(30))).map(({ text }) => text);

    expect(texts.filter((text) => text.startsWith('Crew 1'))).toEqual([
      'Crew 1 timer reached 20 minutes',
    ]);
  });

  it('cannot take a call sign that is in use', () => {
    expect(runCommand(incident, formCrew, { callSign: 'ladder-1', personIds: [kimId] })).toBe(
      incident,
    );
  });

  it('is offered the first free number', () => {
    expect(
      suggestCrewCallSign(
        runCommand(incident, formCrew, { callSign: 'Crew 1', personIds: [kimId] }),
      ),
    ).toBe('Crew 2');
  });
});
