import { listBenchmarks, setBenchmarkReached } from '@/domain/benchmarks/benchmarks';
import { setChecklistItemChecked } from '@/domain/checklists/checklist-items';
import { listChecklistTriggerEntries } from '@/domain/checklists/checklist-triggers';
import { listChecklists } from '@/domain/checklists/checklists';
import { setStrategy } from '@/domain/evacuation/evacuation-commands';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { Command } from '@/domain/log/types';
import { markAccounted } from '@/domain/par/answer-par';
import { getLatestParCheck, listParResults } from '@/domain/par/par-results';
import { listIntervalParEntries } from '@/domain/par/par-schedule';
import { getCrewId } from '@/domain/safety/open-emergencies';

import type { IncidentWriter } from './incident-writer';

const BENCHMARK_MINUTES: Record<string, number> = {
  '360 complete': 3.5,
  'Water on fire': 7.2,
  'Water supply': 19.4,
  'RIT ready': 20.6,
};
const UNFINISHED_CHECKLIST_NAME = '20-minute check';

/** Makes `command` see only the entries before its own, although later ones are already written. */
function limitToPast<Input>(command: Command<Input>): Command<Input> {
  return (state, input, context) => {
    const pastEntries = state.entries.filter(({ at }) => at <= context.at);
    return command(reduceLogEntries(state.incidentId, pastEntries), input, context);
  };
}

const startIntervalPar: Command<void> = (state, _input, { at }) =>
  listIntervalParEntries(state, Date.parse(at))[0] ?? null;

function addCompletedPar(incident: IncidentWriter): void {
  const { parIntervalMin } = incident.getState().incident;
  incident.run(limitToPast(startIntervalPar), undefined, parIntervalMin);
  const parCheckId = getLatestParCheck(incident.getState())?.id ?? '';
  listParResults(incident.getState(), parCheckId).forEach((result, index) => {
    const minute = parIntervalMin + 0.1 + index * 0.13;
    incident.run(limitToPast(markAccounted), { crewId: getCrewId(result) ?? '' }, minute);
  });
}

function addChecklistProgress(incident: IncidentWriter): void {
  for (const draft of listChecklistTriggerEntries(incident.getState(), Date.now())) {
    incident.run(() => draft, undefined);
  }
  const startTime = Date.parse(incident.getState().incident.startedAt);
  for (const { id, name, items, triggeredAt } of listChecklists(incident.getState())) {
    if (triggeredAt === null) continue;
    const triggerMinute = (Date.parse(triggeredAt) - startTime) / 60_000;
    for (const { index } of name === UNFINISHED_CHECKLIST_NAME ? items.slice(0, 1) : items) {
      const input = { ownerId: id, itemIndex: index, isChecked: true };
      incident.run(setChecklistItemChecked, input, triggerMinute + 0.6 + index * 0.37);
    }
  }
}

/** Adds a strategy, benchmarks, one completed PAR and checklists, one of them still due. */
export function addSafetyRecords(incident: IncidentWriter): void {
  incident.run(setStrategy, { strategy: 'offensive' }, 3.8);
  for (const { id, kind } of listBenchmarks(incident.getState())) {
    const minute = BENCHMARK_MINUTES[kind];
    if (minute) incident.run(setBenchmarkReached, { benchmarkId: id, isReached: true }, minute);
  }
  addCompletedPar(incident);
  addChecklistProgress(incident);
}
