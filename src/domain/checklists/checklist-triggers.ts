import type { PlannedAlert } from '@/domain/alerts/types';
import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { getFieldWrite, listRecords } from '@/domain/log/records';
import type { EntryDraft, IncidentState } from '@/domain/log/types';
import { listCrews } from '@/domain/safety/crews';
import { normalizeName } from '@/lib/normalize-name';

import { type ChecklistSummary, listChecklists, listPromptedChecklists } from './checklists';

type Trigger = ChecklistSummary['trigger'];

function getBenchmarkTime(state: IncidentState, kind: string): number {
  const reachedAt = listRecords(state, 'benchmark').find(
    (benchmark) => benchmark.reachedAt && normalizeName(benchmark.kind) === normalizeName(kind),
  )?.reachedAt;
  return reachedAt ? Date.parse(reachedAt) : NaN;
}

function getUnitCountTime(state: IncidentState, unitCount: number): number {
  const arrivalTimes = listCrews(state)
    .filter(({ group }) => group !== 'noUnit')
    .map(({ presentSince }) => presentSince)
    .sort((first, second) => first - second);
  return arrivalTimes[unitCount - 1] ?? NaN;
}

function getConditionTime(state: IncidentState, { kind, value }: Trigger): number {
  switch (kind) {
    case 'elapsed':
      return Date.parse(state.incident.startedAt) + Number.parseFloat(value) * 60_000;
    case 'benchmark':
      return getBenchmarkTime(state, value);
    case 'unitCount':
      return getUnitCountTime(state, Number.parseInt(value, 10));
    case 'mayday':
      return NaN;
  }
}

/** Lists the untriggered checklists whose trigger time, past or future, is already known. */
function listUpcomingTriggers(
  state: IncidentState,
): { checklist: ChecklistSummary; time: number }[] {
  return listChecklists(state)
    .filter(({ triggeredAt }) => triggeredAt === null)
    .map((checklist) => {
      // A checklist that joins the incident later cannot have triggered before it joined.
      const addedAt = getFieldWrite(state, 'checklist', checklist.id, 'trigger')?.at;
      const addedTime = Date.parse(addedAt ?? state.incident.startedAt);
      return { checklist, time: Math.max(getConditionTime(state, checklist.trigger), addedTime) };
    })
    .filter(({ time }) => Number.isFinite(time));
}

/** Lists one entry for each checklist whose trigger has occurred, identical on every device. */
export function listChecklistTriggerEntries(state: IncidentState, now: number): EntryDraft[] {
  return listUpcomingTriggers(state)
    .filter(({ time }) => time <= now)
    .map(({ checklist: { id: checklistId, name }, time }) => {
      const triggeredAt = new Date(time).toISOString();
      const recordId = deriveId(state.incidentId, 'checklistState', checklistId);
      return {
        id: deriveId(state.incidentId, 'checklistTriggered', checklistId),
        at: triggeredAt,
        kind: 'checklistTriggered',
        text: `Checklist due: ${name}`,
        changes: [createRecord(state, 'checklistState', recordId, { checklistId, triggeredAt })],
      };
    });
}

export function planChecklistAlerts(state: IncidentState): PlannedAlert[] {
  const prompted = listPromptedChecklists(state).map((checklist) => ({
    checklist,
    time: Date.parse(checklist.triggeredAt ?? state.incident.startedAt),
  }));
  return [...listUpcomingTriggers(state), ...prompted]
    .filter(({ checklist }) => checklist.checkedCount < checklist.items.length)
    .map(({ checklist, time }) => ({
      id: `${state.incidentId}:checklist:${checklist.id}`,
      kind: 'checklist',
      at: time,
      subject: checklist.name,
    }));
}
