import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { listScenarios } from '@/api/generated/sdk.gen';
import type { ScenarioList } from '@/api/generated/types.gen';
import { zScenarioList } from '@/api/generated/zod.gen';
import type { IncidentState } from '@/domain/log/types';
import { buildDebrief } from '@/domain/simulator/debrief';
import { addAbortListener } from '@/lib/async';
import type { ReadonlyStore } from '@/lib/readonly-store';
import type { CachedResource } from '@/services/resources/cached-resource';
import { createVersionedStorage } from '@/services/storage/versioned-storage';
import type { FeatureStoreContext } from '@/stores/feature-store-context';

const MAX_RUN_COUNT = 50;

const finishedRunSchema = z.object({
  incidentId: z.string(),
  scenarioId: z.string(),
  startedAt: z.string(),
  percent: z.number(),
});

export type FinishedRun = z.infer<typeof finishedRunSchema>;

export interface SimulatorStore {
  scenarios: CachedResource<ScenarioList>;
  /** The member's scores, newest first. They outlive the cached logs that they came from. */
  finishedRuns: ReadonlyStore<{ runs: FinishedRun[] }>;
}

export function createSimulatorStore({
  adapters,
  departmentServices,
  signal,
}: FeatureStoreContext): SimulatorStore {
  const { incidents, resources, getSession } = departmentServices;
  const memberId = getSession().member.id;
  const storage = createVersionedStorage(adapters.storage).createScope('simulatorRuns');
  const scenarios = resources.open({
    name: 'scenarios',
    schema: zScenarioList,
    load: (options) => listScenarios(options),
  });
  const finishedRuns = createStore(() => ({
    runs: storage.read(memberId, z.array(finishedRunSchema)) ?? [],
  }));

  function setRuns(runs: FinishedRun[]): void {
    storage.tryWrite(memberId, runs);
    finishedRuns.setState({ runs });
  }

  function recordRun(state: IncidentState): void {
    const { incidentId, incident } = state;
    const { runs } = finishedRuns.getState();
    const isRecorded = runs.some((run) => run.incidentId === incidentId);
    if (incident.deletedAt) {
      if (isRecorded) setRuns(runs.filter((run) => run.incidentId !== incidentId));
      return;
    }
    const scenario = scenarios.store
      .getState()
      .data?.scenarios.find(({ id }) => id === incident.scenarioId);
    if (isRecorded || !scenario) return;
    const { percent } = buildDebrief(state, scenario);
    const run = { incidentId, scenarioId: scenario.id, startedAt: incident.startedAt, percent };
    setRuns([run, ...runs].slice(0, MAX_RUN_COUNT));
  }

  const unsubscribe = incidents.store.subscribe(({ states }) => {
    for (const state of states.values()) {
      const { isSimulation, status, createdByMemberId } = state.incident;
      if (isSimulation && status === 'closed' && createdByMemberId === memberId) recordRun(state);
    }
  });
  addAbortListener(signal, unsubscribe);

  return { scenarios, finishedRuns };
}
