import { v4 } from 'uuid';

import type { Scenario } from '@/api/generated/types.gen';
import { zScenario } from '@/api/generated/zod.gen';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentState } from '@/domain/log/types';
import { deliverEvent } from '@/domain/simulator/deliver-event';
import { listDeliveredEvents } from '@/domain/simulator/script';
import { startSimulation } from '@/domain/simulator/start-simulation';

import firstIncident from '../../../server/src/modules/scenarios/data/first-incident.json';
import highwayCrash from '../../../server/src/modules/scenarios/data/highway-crash.json';
import houseFire from '../../../server/src/modules/scenarios/data/house-fire.json';
import houseFireMayday from '../../../server/src/modules/scenarios/data/house-fire-mayday.json';
import ruralFire from '../../../server/src/modules/scenarios/data/rural-fire.json';
import { runCommand, STARTED_AT } from './incident';

/** The scenarios that the server ships. */
export const SCENARIOS: Scenario[] = [
  firstIncident,
  houseFire,
  highwayCrash,
  ruralFire,
  houseFireMayday,
].map((data) => zScenario.parse(data));

export function getScenario(title: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.title === title);
  if (!scenario) throw new Error(`No scenario has title "${title}"`);
  return scenario;
}

export function getSecondTimestamp(second: number): string {
  return new Date(Date.parse(STARTED_AT) + second * 1000).toISOString();
}

/** Delivers, each at its scripted time, the remaining events up to and including `second`. */
export function playUntil(state: IncidentState, scenario: Scenario, second: number): IncidentState {
  const eventIndex = listDeliveredEvents(state).length;
  const step = scenario.script[eventIndex];
  if (!step || step.atSec > second) return state;
  const at = getSecondTimestamp(step.atSec);
  return playUntil(
    runCommand(state, deliverEvent, { scenario, eventIndex }, { at }),
    scenario,
    second,
  );
}

/** Builds a simulation that started at `STARTED_AT` and has played until `second`. */
export function buildSimulation(scenario: Scenario, second = 0): IncidentState {
  const state = runCommand(
    reduceLogEntries(v4(), []),
    startSimulation,
    { scenario },
    { at: STARTED_AT },
  );
  return playUntil(state, scenario, second);
}
