import { applyDraft, getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, withDueEntries, withPar } from '@dev/testing/builders/safety';
import fc from 'fast-check';

import { listRepairEntries } from '@/domain/conflicts/repairs';
import { markCrewOut, orderEvacuation, setStrategy } from '@/domain/evacuation/evacuation-commands';
import { applyLogEntry, reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { Command, IncidentEntry, IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import {
  declareMayday,
  resolveMayday,
  setMaydayCrew,
  updateMayday,
} from '@/domain/mayday/mayday-commands';
import { markAccounted, markDivisionAccounted, markPending } from '@/domain/par/answer-par';
import { getCurrentPar } from '@/domain/par/current-par';
import { markMissing, resolveMissing, updateMissing } from '@/domain/par/missing-commands';
import { listMissingCrews } from '@/domain/par/missing-crews';
import { startPar } from '@/domain/par/start-par';
import { listPlannedAlerts } from '@/domain/planned-alerts';
import { assignTask } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { getUnitSummary, listUnitsOnScene } from '@/domain/units/unit-summary';

import { listOpenMaydays, listOpenMissingAlerts } from '../open-emergencies';

const PROPERTY_OPTIONS = { seed: 20_260_314, numRuns: 200 };
const SHARED_STATE = withPar(buildHouseFire());
const UNITS = listUnitsOnScene(SHARED_STATE);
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

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickId(items: readonly { id: string }[], index: number): string {
  return items[index % items.length]?.id ?? '';
}

function runAction(state: IncidentState, { action, targetIndex, minute }: Step): IncidentState {
  const latestTime = Date.parse(state.entries.at(-1)?.at ?? '');
  const at = new Date(Math.max(Date.parse(getTimestamp(minute)), latestTime + 1)).toISOString();
  const run = <Input>(command: Command<Input>, input: Input): IncidentState =>
    runCommand(state, command, input, { at });
  const crewId = pickId(UNITS, targetIndex);
  const maydayId = pickId(listOpenMaydays(state), targetIndex);

  const handlers: Record<Step['action'], () => IncidentState> = {
    declareMayday: () => run(declareMayday, { crewId }),
    declareBlankMayday: () => run(declareMayday, {}),
    setMaydayCrew: () => run(setMaydayCrew, { maydayId, crewId }),
    updateMayday: () => run(updateMayday, { maydayId, what: `Detail ${minute}` }),
    resolveMayday: () => run(resolveMayday, { maydayId, outcome: 'rescued' }),
    markMissing: () => run(markMissing, { crewId }),
    updateMissing: () => run(updateMissing, { crewId, presentCount: 1, missingNames: [] }),
    resolveMissing: () =>
      run(resolveMissing, { crewId, resolution: minute % 2 ? 'found' : 'markedInError' }),
    markAccounted: () => run(markAccounted, { crewId }),
    markDivisionAccounted: () =>
      run(markDivisionAccounted, { divisionId: getUnitSummary(state, crewId)?.division?.id ?? '' }),
    markPending: () => run(markPending, { crewId }),
    startPar: () => run(startPar, undefined),
    orderEvacuation: () => run(orderEvacuation, undefined),
    goDefensive: () => run(setStrategy, { strategy: 'defensive' }),
    markCrewOut: () => run(markCrewOut, { unitOnSceneId: crewId }),
    release: () => run(setUnitStatus, { unitOnSceneId: crewId, status: 'released' }),
    assign: () =>
      run(assignTask, { unitOnSceneId: crewId, taskId: pickId(TASKS, minute), isShared: true }),
    undo: () =>
      run(undoEntry, {
        entryId: pickId(state.entries.slice(SHARED_STATE.entries.length).reverse(), targetIndex),
      }),
    writeDueEntries: () => withDueEntries(state, minute * 2),
    sync: () => state,
  };
  return handlers[action]();
}

function listOpenIds(state: IncidentState): string[] {
  return [...listOpenMaydays(state), ...listOpenMissingAlerts(state)].map(({ id }) => id);
}

function listUniqueEntries(states: readonly IncidentState[]): IncidentEntry[] {
  return [
    ...new Map(states.flatMap(({ entries }) => entries).map((entry) => [entry.id, entry])).values(),
  ];
}

/** Runs `steps` on two devices, and notes what each user saw open and chose to resolve. */
function runDevices(steps: readonly Step[]): { entries: IncidentEntry[]; unresolvedIds: string[] } {
  const devices: [IncidentState, IncidentState] = [SHARED_STATE, SHARED_STATE];
  const openedIds = new Set<string>();
  const resolvedIds = new Set<string>();
  for (const step of steps) {
    const before = devices[step.deviceIndex];
    const after =
      step.action === 'sync'
        ? reduceLogEntries(before.incidentId, listUniqueEntries(devices))
        : runAction(before, step);
    devices[step.deviceIndex] = after;
    listOpenIds(after).forEach((id) => openedIds.add(id));

    if (step.action === 'resolveMayday')
      resolvedIds.add(pickId(listOpenMaydays(before), step.targetIndex));
    if (step.action === 'resolveMissing') {
      listOpenMissingAlerts(before)
        .filter(({ unitOnSceneId }) => unitOnSceneId === pickId(UNITS, step.targetIndex))
        .forEach(({ id }) => resolvedIds.add(id));
    }
  }
  return {
    entries: listUniqueEntries(devices),
    unresolvedIds: [...openedIds].filter((id) => !resolvedIds.has(id)),
  };
}

/** Delivers `entries` one by one in the order of `sortKeys`, which is also their server sequence. */
function mergeInOrder(
  entries: readonly IncidentEntry[],
  sortKeys: readonly number[],
): IncidentState {
  const sharedIds = new Set(SHARED_STATE.entries.map(({ id }) => id));
  return entries
    .filter(({ id }) => !sharedIds.has(id))
    .map((entry, index) => ({ entry, sortKey: sortKeys[index % sortKeys.length] ?? 0 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .reduce(
      (state, { entry }, sequence) => applyLogEntry(state, { ...entry, sequence }),
      SHARED_STATE,
    );
}

function assertForAnyMerge(
  assertState: (merged: IncidentState, unresolvedIds: string[]) => void,
): void {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  const sortKeysArbitrary = fc.array(fc.nat(), { minLength: 50, maxLength: 50 });
  fc.assert(
    fc.property(stepsArbitrary, sortKeysArbitrary, (steps, sortKeys) => {
      const { entries, unresolvedIds } = runDevices(steps);
      assertState(mergeInOrder(entries, sortKeys), unresolvedIds);
    }),
    PROPERTY_OPTIONS,
  );
}

describe("any merge order of two devices' entries", () => {
  it('keeps open, and alerting, every Mayday and Missing that nobody resolved', () => {
    assertForAnyMerge((merged, unresolvedIds) => {
      expect(listOpenIds(merged)).toEqual(expect.arrayContaining(unresolvedIds));
      expect(listPlannedAlerts(merged).map(({ id }) => id)).toEqual(
        expect.arrayContaining(unresolvedIds),
      );
    });
  });

  it('keeps the unit of an open Mayday on the board, flagged', () => {
    assertForAnyMerge((merged) => {
      const flaggedIds = listUnitsOnScene(merged)
        .filter(({ emergency }) => emergency === 'mayday')
        .map(({ id }) => id);
      expect(flaggedIds).toEqual(
        expect.arrayContaining(
          listOpenMaydays(merged).flatMap(({ unitOnSceneId }) => unitOnSceneId ?? []),
        ),
      );
    });
  });

  it('needs no further repair once its repair entries are written', () => {
    assertForAnyMerge((merged) => {
      const repaired = listRepairEntries(merged).reduce(
        (state, draft) => applyDraft(state, draft),
        merged,
      );
      expect(listRepairEntries(repaired)).toEqual([]);
    });
  });

  it('shows every missing crew as Missing in the current PAR', () => {
    assertForAnyMerge((merged) => {
      const missingRows =
        getCurrentPar(merged)?.rows.filter(({ state }) => state === 'missing') ?? [];
      expect(missingRows.map(({ crew }) => crew.id).sort()).toEqual(
        listMissingCrews(merged)
          .map(({ crewId }) => crewId)
          .sort(),
      );
    });
  });
});

it('needs no repair when one device wrote every entry', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      expect(listRepairEntries(steps.reduce(runAction, SHARED_STATE))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
