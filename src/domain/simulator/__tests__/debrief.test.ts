import {
  answerPar,
  doAssignment,
  doBenchmark,
  doCommand,
  doForUnit,
  runScenario,
  type TraineePlan,
} from '@dev/testing/builders/scenario-runs';
import { getScenario } from '@dev/testing/builders/scenarios';

import { undoEntry } from '@/domain/log/undo-entry';
import { resetUnitTimer } from '@/domain/timers/unit-timer';

import { buildDebrief, type ObjectiveResult } from '../debrief';

const HOUSE_FIRE = getScenario('House fire');
const ATTACK = doAssignment('Engine 1', 'Fire attack');
const RIT = doAssignment('Engine 2', 'RIT');

function getResult(
  title: string,
  plan: TraineePlan,
  endSecond?: number,
): ObjectiveResult | undefined {
  const { results } = buildDebrief(runScenario(HOUSE_FIRE, plan, endSecond), HOUSE_FIRE);
  return results.find(({ objective }) => objective.title === title);
}

describe('first assignment', () => {
  it.each([
    [65, 'met', 45_000],
    [66, 'late', 46_000],
  ])('at second %i is %s, measured from the first arrival', (second, outcome, durationMs) => {
    expect(getResult('First assignment', { [second]: [ATTACK] }, 70)).toMatchObject({
      outcome,
      durationMs,
    });
  });

  it('does not count an assignment that was undone', () => {
    const undo = doCommand(undoEntry, ({ entries }) => ({ entryId: entries.at(-1)?.id ?? '' }));

    expect(getResult('First assignment', { 25: [ATTACK, undo] }, 70)?.outcome).toBe('missed');
  });
});

describe('RIT before entry', () => {
  it('is met when RIT stands by first', () => {
    expect(getResult('RIT before entry', { 35: [RIT], 40: [ATTACK] }, 70)?.outcome).toBe('met');
  });

  it('measures how long crews were inside without it', () => {
    expect(getResult('RIT before entry', { 25: [ATTACK], 55: [RIT] }, 70)).toMatchObject({
      outcome: 'late',
      durationMs: 30_000,
    });
  });
});

describe('PARs on time', () => {
  it('is late when a PAR stays open past the limit', () => {
    expect(getResult('PARs on time', { 25: [ATTACK], 400: [answerPar] })).toMatchObject({
      outcome: 'late',
      durationMs: 100_000,
    });
  });

  it('is missed when no PAR is completed', () => {
    expect(getResult('PARs on time', { 25: [ATTACK] })?.outcome).toBe('missed');
  });
});

describe('timers left red', () => {
  it('measures from the alarm until fresh air', () => {
    const plan = { 40: [ATTACK], 460: [doForUnit(resetUnitTimer, 'Engine 1')] };

    expect(getResult('No hazard-zone timer left red', plan)).toMatchObject({
      outcome: 'late',
      durationMs: 60_000,
    });
  });
});

describe('a response to the radio', () => {
  it('counts a task that was assigned beforehand', () => {
    const plan = { 195: [doAssignment('Medic 1', 'Patient care')] };

    expect(getResult('Patient care assigned', plan, 280)).toMatchObject({
      outcome: 'met',
      durationMs: 0,
    });
  });

  it('does not count a benchmark that was marked before it was reported', () => {
    expect(getResult('All clear recorded', { 5: [doBenchmark('Primary search')] })?.outcome).toBe(
      'missed',
    );
  });

  it('is not reached when the run ends before the call', () => {
    expect(getResult('Victim recorded', {}, 70)?.outcome).toBe('notReached');
  });
});

describe('the score', () => {
  it.each(['PARs on time', 'No hazard-zone timer left red'])(
    'does not judge "%s" in a run that ended before it came up',
    (title) => {
      expect(getResult(title, { 25: [ATTACK] }, 70)?.outcome).toBe('notReached');
    },
  );

  it('counts objectives that were not reached as unmet', () => {
    const state = runScenario(HOUSE_FIRE, { 35: [RIT] }, 40);

    expect(buildDebrief(state, HOUSE_FIRE)).toMatchObject({ metCount: 1, percent: 13 });
  });
});
