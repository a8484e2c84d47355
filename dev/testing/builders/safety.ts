import { listDueEntries } from '@/domain/automatic-entries';
import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { IncidentState, RecordFields } from '@/domain/log/types';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { markAccounted } from '@/domain/par/answer-par';
import { markMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { listCrews } from '@/domain/safety/crews';

import { applyDraft, getTimestamp, runCommand } from './incident';
import { buildIncidentWithTasks, withUnit } from './units';

/** Engine 1 (Floor 1) and Ladder 1 (Floor 2) are in the hazard zone. Engine 4 is the RIT. */
export function buildHouseFire(fields: RecordFields<'incident'> = {}): IncidentState {
  let state = buildIncidentWithTasks(fields);
  state = withUnit(state, 'Engine 4', { crew: ['Lee Shaw', 'Ken Ito'], task: 'RIT' });
  state = withUnit(state, 'Engine 1', {
    crew: ['Ana Ortiz', 'Sam Bell', 'Joe Kim'],
    task: 'Fire attack',
    division: 'Floor 1',
  });
  return withUnit(state, 'Ladder 1', {
    crew: ['Eva Reyes', 'Min Park'],
    task: 'Primary search',
    division: 'Floor 2',
  });
}

/** Returns the epoch milliseconds `minutes` after `STARTED_AT`. */
export function getTime(minutes: number): number {
  return Date.parse(getTimestamp(minutes));
}

export function getCrewIdByName(state: IncidentState, name: string): string {
  const crew = listCrews(state).find((candidate) => candidate.name === name);
  if (!crew) throw new Error(`No crew on scene has name "${name}"`);
  return crew.id;
}

export function getLastText(state: IncidentState): string | undefined {
  return state.entries.at(-1)?.text;
}

export function withPar(state: IncidentState, at?: string): IncidentState {
  return runCommand(state, startPar, undefined, { at });
}

export function withAccounted(state: IncidentState, names: string[], at?: string): IncidentState {
  return names.reduce(
    (next, name) =>
      runCommand(next, markAccounted, { crewId: getCrewIdByName(next, name) }, { at }),
    state,
  );
}

export function withMissing(state: IncidentState, name: string, at?: string): IncidentState {
  return runCommand(state, markMissing, { crewId: getCrewIdByName(state, name) }, { at });
}

export function withMayday(state: IncidentState, name: string, at?: string): IncidentState {
  return runCommand(state, declareMayday, { crewId: getCrewIdByName(state, name) }, { at });
}

/** Writes the automatic entries that are due `minutes` after `STARTED_AT`. */
export function withDueEntries(state: IncidentState, minutes: number): IncidentState {
  return listDueEntries(state, getTime(minutes)).reduce(
    (next, draft) => applyDraft(next, draft),
    state,
  );
}

export function withBenchmarks(state: IncidentState, kinds: string[]): IncidentState {
  const changes = kinds.map((kind, position) =>
    createRecord(state, 'benchmark', deriveId('benchmark', kind), { kind, position }),
  );
  return applyDraft(state, { kind: 'templateAdded', text: 'Benchmarks added', changes });
}

export function withChecklist(
  state: IncidentState,
  fields: RecordFields<'checklist'> & { name: string },
  at?: string,
): IncidentState {
  const change = createRecord(state, 'checklist', deriveId('checklist', fields.name), {
    items: ['Check the attic', 'Check the water'],
    ...fields,
  });
  return applyDraft(
    state,
    { kind: 'templateAdded', text: 'Checklist added', changes: [change] },
    { at },
  );
}
