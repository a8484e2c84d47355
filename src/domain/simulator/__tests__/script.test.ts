import { runCommand } from '@dev/testing/builders/incident';
import {
  buildSimulation,
  getScenario,
  getSecondTimestamp,
  playUntil,
} from '@dev/testing/builders/scenarios';
import { buildIncidentWithTasks, getUnit, withTask } from '@dev/testing/builders/units';

import { closeIncident } from '@/domain/closing/close-incident';
import type { IncidentState } from '@/domain/log/types';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';

import { deliverEvent } from '../deliver-event';
import { getGuidedControl, getNextEventDueAt, listDeliveredEvents } from '../script';

const HOUSE_FIRE = getScenario('House fire');
const RURAL_FIRE = getScenario('Farmhouse fire');
const GUIDED = getScenario('Your first incident');

function getSecondTime(second: number): number {
  return Date.parse(getSecondTimestamp(second));
}

function deliverAt(state: IncidentState, eventIndex: number, second: number): IncidentState {
  return runCommand(
    state,
    deliverEvent,
    { scenario: HOUSE_FIRE, eventIndex },
    { at: getSecondTimestamp(second) },
  );
}

describe('startSimulation', () => {
  it('flags the incident as a simulation of the scenario', () => {
    expect(buildSimulation(HOUSE_FIRE).incident).toMatchObject({
      isSimulation: true,
      source: 'simulation',
      scenarioId: HOUSE_FIRE.id,
    });
  });
});

describe('deliverEvent', () => {
  it('puts dispatched units en route with their crews', () => {
    expect(getUnit(buildSimulation(HOUSE_FIRE), 'Ladder 1')).toMatchObject({
      status: 'enroute',
      headCount: 4,
      isExternal: false,
    });
  });

  it('marks a mutual aid unit with its agency', () => {
    expect(getUnit(buildSimulation(RURAL_FIRE, 125), 'Engine 71')).toMatchObject({
      isExternal: true,
      agency: 'Fairview Fire',
    });
  });

  it("starts a unit's timer when it arrives", () => {
    expect(getUnit(buildSimulation(HOUSE_FIRE, 20), 'Engine 1').timerStartedAt).toBe(
      getSecondTimestamp(20),
    );
  });

  it('keeps a task that the trainee gave before the unit arrived', () => {
    const state = withTask(buildSimulation(HOUSE_FIRE), 'Engine 1', 'RIT');

    expect(getUnit(playUntil(state, HOUSE_FIRE, 20), 'Engine 1').task?.name).toBe('RIT');
  });

  it('checks in a volunteer with no unit', () => {
    expect(listPeopleWithoutUnit(buildSimulation(RURAL_FIRE, 60))).toMatchObject([
      { name: 'Tess Jarvi' },
    ]);
  });

  it('gives a progress report to the unit that holds the task', () => {
    const state = withTask(buildSimulation(HOUSE_FIRE, 40), 'Engine 2', 'Fire attack');

    expect(playUntil(state, HOUSE_FIRE, 160).entries.at(-1)?.text).toBe(
      'Engine 2: Top of the stairs, water on the fire.',
    );
  });

  it('reports the consequence when nobody holds the task', () => {
    expect(buildSimulation(HOUSE_FIRE, 160).entries.at(-1)?.text).toContain('We had no order');
  });

  it('delivers an event once', () => {
    const state = deliverAt(deliverAt(buildSimulation(HOUSE_FIRE), 1, 5), 1, 5);

    expect(listDeliveredEvents(state)).toHaveLength(2);
  });

  it('writes nothing to a real incident', () => {
    const state = buildIncidentWithTasks();

    expect(deliverAt(state, 0, 1)).toBe(state);
  });
});

describe('getNextEventDueAt', () => {
  it('follows the script', () => {
    expect(getNextEventDueAt(buildSimulation(HOUSE_FIRE, 20), HOUSE_FIRE)).toBe(getSecondTime(32));
  });

  it.each([
    ['a skip', 5, 17],
    ['an absence', 3600, 3612],
  ])('keeps the gap to the next event after %s', (_cause, deliverySecond, expectedSecond) => {
    const state = deliverAt(buildSimulation(HOUSE_FIRE), 1, deliverySecond);

    expect(getNextEventDueAt(state, HOUSE_FIRE)).toBe(getSecondTime(expectedSecond));
  });

  it('moves on soon after the trainee completes a guided step', () => {
    const state = withTask(buildSimulation(GUIDED, 26), 'Engine 2', 'RIT', getSecondTimestamp(30));

    expect(getNextEventDueAt(state, GUIDED)).toBe(getSecondTime(32));
  });

  it('is null after the last event', () => {
    expect(getNextEventDueAt(buildSimulation(HOUSE_FIRE, Infinity), HOUSE_FIRE)).toBeNull();
  });

  it('is null once the simulation has ended', () => {
    expect(
      getNextEventDueAt(
        runCommand(buildSimulation(HOUSE_FIRE), closeIncident, undefined),
        HOUSE_FIRE,
      ),
    ).toBeNull();
  });
});

describe('getGuidedControl', () => {
  it('points at the control of the current step only', () => {
    expect([8, 20, 26].map((second) => getGuidedControl(buildSimulation(GUIDED, second)))).toEqual([
      'clock',
      null,
      'tasks',
    ]);
  });
});
