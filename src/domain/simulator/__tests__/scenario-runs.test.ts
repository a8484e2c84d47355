import { runCommand } from '@dev/testing/builders/incident';
import {
  answerPar,
  doAssignment,
  doBenchmark,
  doCommand,
  doForUnit,
  runScenario,
  type TraineeAction,
  type TraineePlan,
} from '@dev/testing/builders/scenario-runs';
import { getScenario } from '@dev/testing/builders/scenarios';
import { getPerson, getUnit } from '@dev/testing/builders/units';

import { orderEvacuation } from '@/domain/evacuation/evacuation-commands';
import type { IncidentState } from '@/domain/log/types';
import { declareMayday, resolveMayday } from '@/domain/mayday/mayday-commands';
import { markMissing, resolveMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { movePerson } from '@/domain/staffing/staffing-commands';
import { deployRit } from '@/domain/tasks/rit';
import { resetUnitTimer } from '@/domain/timers/unit-timer';
import { addVictim, updateVictim } from '@/domain/victims/victim-commands';
import { listVictims } from '@/domain/victims/victims';

import { buildDebrief } from '../debrief';

const recordVictim = doCommand(addVictim, () => ({}));
const transportVictims: TraineeAction = (state, at) =>
  listVictims(state).reduce(
    (current, { id }) =>
      runCommand(current, updateVictim, { victimId: id, status: 'transported' }, { at }),
    state,
  );

function selectCrew(callSign: string): (state: IncidentState) => { crewId: string } {
  return (state) => ({ crewId: getUnit(state, callSign).id });
}

const CORRECT_PLANS: Record<string, TraineePlan> = {
  'Your first incident': {
    35: [doAssignment('Engine 2', 'RIT')],
    80: [doAssignment('Engine 1', 'Fire attack')],
    145: [doBenchmark('Water on fire')],
    195: [recordVictim],
    240: [doCommand(startPar, () => undefined)],
    280: [answerPar],
  },
  'House fire': {
    40: [doAssignment('Engine 2', 'RIT'), doAssignment('Engine 1', 'Fire attack')],
    95: [doAssignment('Ladder 1', 'Primary search')],
    240: [recordVictim],
    285: [doAssignment('Medic 1', 'Patient care')],
    335: [answerPar],
    375: [doBenchmark('Primary search'), doAssignment('Ladder 1', 'Ground ladders')],
    410: [doForUnit(resetUnitTimer, 'Engine 1')],
    465: [doBenchmark('Fire under control')],
  },
  'House fire with a Mayday': {
    40: [doAssignment('Engine 3', 'RIT'), doAssignment('Engine 1', 'Fire attack')],
    80: [doAssignment('Ladder 1', 'Primary search')],
    212: [doCommand(declareMayday, selectCrew('Engine 1'))],
    230: [doForUnit(deployRit, 'Engine 3')],
    295: [doCommand(markMissing, selectCrew('Ladder 1')), answerPar],
    345: [doAssignment('Engine 4', 'RIT')],
    385: [
      doCommand(resolveMissing, (state) => ({
        ...selectCrew('Ladder 1')(state),
        resolution: 'found' as const,
      })),
      answerPar,
    ],
    475: [
      doCommand(resolveMayday, (state) => ({
        maydayId: listOpenMaydays(state)[0]?.id ?? '',
        outcome: 'rescued' as const,
      })),
      doForUnit(resetUnitTimer, 'Engine 1'),
      doForUnit(resetUnitTimer, 'Ladder 1'),
    ],
    525: [doCommand(orderEvacuation, () => undefined)],
    570: [answerPar],
  },
  'Farmhouse fire': {
    35: [doAssignment('Engine 41', 'Exterior attack')],
    95: [
      doCommand(movePerson, (state) => ({
        personId: getPerson(state, 'Tess Jarvi').id,
        unitOnSceneId: getUnit(state, 'Engine 41').id,
      })),
    ],
    180: [doAssignment('Tender 41', 'Dump site')],
    300: [doAssignment('Tender 72', 'Tender shuttle')],
    395: [answerPar],
    465: [doBenchmark('Steady supply')],
    520: [doAssignment('Tender 85', 'RIT'), doAssignment('Engine 71', 'Interior attack')],
  },
  'Crash with six patients': {
    35: [doAssignment('Engine 2', 'Blocking')],
    65: [doAssignment('Medic 1', 'Triage')],
    150: Array.from({ length: 6 }, () => recordVictim),
    210: [doAssignment('Rescue 1', 'Extrication')],
    395: [answerPar],
    425: [doBenchmark('Extrication complete')],
    500: [transportVictims],
  },
};

/** The same actions, each two and a half minutes later. */
function delayPlan(plan: TraineePlan): TraineePlan {
  return Object.fromEntries(
    Object.entries(plan).map(([second, actions]) => [Number(second) + 150, actions]),
  );
}

describe.each(Object.entries(CORRECT_PLANS))('%s', (title, correctPlan) => {
  const scenario = getScenario(title);

  it('meets every objective in a good run', () => {
    const { results } = buildDebrief(runScenario(scenario, correctPlan), scenario);

    expect(results.filter(({ outcome }) => outcome !== 'met')).toEqual([]);
  });

  it('scores half or less in a slow run', () => {
    expect(
      buildDebrief(runScenario(scenario, delayPlan(correctPlan)), scenario).percent,
    ).toBeLessThanOrEqual(50);
  });

  it('scores zero when the trainee does nothing', () => {
    expect(buildDebrief(runScenario(scenario, {}), scenario).percent).toBe(0);
  });
});
