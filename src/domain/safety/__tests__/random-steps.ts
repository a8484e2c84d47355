import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, withDueEntries, withPar } from '@dev/testing/builders/safety';
import fc from 'fast-check';

import { markCrewOut, orderEvacuation, setStrategy } from '@/domain/evacuation/evacuation-commands';
import type { Command, IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import {
  declareMayday,
  resolveMayday,
  setMaydayCrew,
  updateMayday,
} from '@/domain/mayday/mayday-commands';
import { markAccounted, markDivisionAccounted, markPending } from '@/domain/par/answer-par';
import { markMissing, resolveMissing, updateMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { assignTask } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { getUnitSummary, listUnitsOnScene } from '@/domain/units/unit-summary';

import { listOpenMaydays } from '../open-emergencies';

export const SHARED_STATE = withPar(buildHouseFire());
export const UNITS = listUnitsOnScene(SHARED_STATE);
const TASKS = listTasks(SHARED_STATE);

const ACTIONS = [
  'declareMayday',
  'declareBlankMayday',
  'setMaydayCrew',
  'updateMayday',
  'resolveMayday',
  'markMissing',
  'updateMissing',
  'resolveMissing',
  'markAccounted',
  'markDivisionAccounted',
  'markPending',
  'startPar',
  'orderEvacuation',
  'goDefensive',
  'markCrewOut',
  'release',
  'assign',
  'undo',
  'writeDueEntries',
  'sync',
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(...ACTIONS),
  targetIndex: fc.nat(5),
  // Few distinct times give ties between devices, and clocks that disagree by many minutes.
  minute: fc.nat(20),
});

export const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function pickId(items: readonly { id: string }[], index: number): string {
  return items[index % items.length]?.id ?? '';
}

export function runAction(
  state: IncidentState,
  { action, targetIndex, minute }: Step,
): IncidentState {
  const latestTime = Date.parse(state.entries.at(-1)?.at ?? '');
  const at = new Date(Math.max(Date.parse(getTimestamp(minute)), latestTime + 1)).toISOString();
  const applyCommand = <Input>(command: Command<Input>, input: Input): IncidentState =>
    runCommand(state, command, input, { at });
  const crewId = pickId(UNITS, targetIndex);
  const maydayId = pickId(listOpenMaydays(state), targetIndex);

  const handlers: Record<Step['action'], () => IncidentState> = {
    declareMayday: () => applyCommand(declareMayday, { crewId }),
    declareBlankMayday: () => applyCommand(declareMayday, {}),
    setMaydayCrew: () => applyCommand(setMaydayCrew, { maydayId, crewId }),
    updateMayday: () => applyCommand(updateMayday, { maydayId, what: `Detail ${minute}` }),
    resolveMayday: () => applyCommand(resolveMayday, { maydayId, outcome: 'rescued' }),
    markMissing: () => applyCommand(markMissing, { crewId }),
    updateMissing: () => applyCommand(updateMissing, { crewId, presentCount: 1, missingNames: [] }),
    resolveMissing: () =>
      applyCommand(resolveMissing, { crewId, resolution: minute % 2 ? 'found' : 'markedInError' }),
    markAccounted: () => applyCommand(markAccounted, { crewId }),
    markDivisionAccounted: () =>
      applyCommand(markDivisionAccounted, {
        divisionId: getUnitSummary(state, crewId)?.division?.id ?? '',
      }),
    markPending: () => applyCommand(markPending, { crewId }),
    startPar: () => applyCommand(startPar, undefined),
    orderEvacuation: () => applyCommand(orderEvacuation, undefined),
    goDefensive: () => applyCommand(setStrategy, { strategy: 'defensive' }),
    markCrewOut: () => applyCommand(markCrewOut, { unitOnSceneId: crewId }),
    release: () => applyCommand(setUnitStatus, { unitOnSceneId: crewId, status: 'released' }),
    assign: () =>
      applyCommand(assignTask, {
        unitOnSceneId: crewId,
        taskId: pickId(TASKS, minute),
        isShared: true,
      }),
    undo: () =>
      applyCommand(undoEntry, {
        entryId: pickId(state.entries.slice(SHARED_STATE.entries.length).reverse(), targetIndex),
      }),
    writeDueEntries: () => withDueEntries(state, minute * 2),
    sync: () => state,
  };
  return handlers[action]();
}
