import { applyDraft } from '@dev/testing/builders/incident';
import fc from 'fast-check';

import { listRepairEntries } from '@/domain/conflicts/repairs';
import { applyLogEntry, reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';
import { getCurrentPar } from '@/domain/par/current-par';
import { listMissingCrews } from '@/domain/par/missing-crews';
import { listPlannedAlerts } from '@/domain/planned-alerts';
import { listUnitsOnScene } from '@/domain/units/unit-summary';

import { listOpenMaydays, listOpenMissingAlerts } from '../open-emergencies';
import { pickId, runAction, SHARED_STATE, type Step, stepsArbitrary, UNITS } from './random-steps';

const PROPERTY_OPTIONS = { seed: 20_260_314, numRuns: 200 };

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
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      expect(listRepairEntries(steps.reduce(runAction, SHARED_STATE))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
