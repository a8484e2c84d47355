import type { Scenario } from '@/api/generated/types.gen';
import { listDueEntries } from '@/domain/automatic-entries';
import { listBenchmarks, setBenchmarkReached } from '@/domain/benchmarks/benchmarks';
import { closeIncident } from '@/domain/closing/close-incident';
import type { Command, IncidentState } from '@/domain/log/types';
import { markAccounted } from '@/domain/par/answer-par';
import { getCurrentPar } from '@/domain/par/current-par';
import { getScenarioDurationSec } from '@/domain/simulator/script';

import { applyDraft, runCommand } from './incident';
import { buildSimulation, getSecondTimestamp, playUntil } from './scenarios';
import { getUnit, withTask } from './units';

export type TraineeAction = (state: IncidentState, at: string) => IncidentState;

/** What the trainee does, by the second of the scenario at which they do it. */
export type TraineePlan = Partial<Record<number, TraineeAction[]>>;

export function doCommand<Input>(
  command: Command<Input>,
  getInput: (state: IncidentState) => Input,
): TraineeAction {
  return (state, at) => runCommand(state, command, getInput(state), { at });
}

export function doForUnit(
  command: Command<{ unitOnSceneId: string }>,
  callSign: string,
): TraineeAction {
  return doCommand(command, (state) => ({ unitOnSceneId: getUnit(state, callSign).id }));
}

export function doAssignment(callSign: string, taskName: string): TraineeAction {
  return (state, at) => withTask(state, callSign, taskName, at);
}

export function doBenchmark(name: string): TraineeAction {
  return doCommand(setBenchmarkReached, (state) => ({
    benchmarkId: listBenchmarks(state).find(({ kind }) => kind === name)?.id ?? '',
    isReached: true,
  }));
}

export const answerPar: TraineeAction = (state, at) =>
  (getCurrentPar(state)?.pendingRows ?? []).reduce(
    (current, { crew }) => runCommand(current, markAccounted, { crewId: crew.id }, { at }),
    state,
  );

/** Plays second by second with the script, automatic entries and `plan`, then ends the run. */
export function runScenario(
  scenario: Scenario,
  plan: TraineePlan,
  endSecond = getScenarioDurationSec(scenario),
): IncidentState {
  let state = buildSimulation(scenario);
  for (let second = 1; second <= endSecond; second += 1) {
    const at = getSecondTimestamp(second);
    state = playUntil(state, scenario, second);
    for (const draft of listDueEntries(state, Date.parse(at)))
      state = applyDraft(state, draft, { at });
    for (const action of plan[second] ?? []) state = action(state, at);
  }
  return runCommand(state, closeIncident, undefined, { at: getSecondTimestamp(endSecond) });
}
