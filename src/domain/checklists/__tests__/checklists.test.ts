import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import {
  getTime,
  withBenchmarks,
  withChecklist,
  withDueEntries,
} from '@dev/testing/builders/safety';
import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';

import { listBenchmarks, setBenchmarkReached } from '@/domain/benchmarks/benchmarks';
import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';

import { setChecklistItemChecked } from '../checklist-items';
import { listChecklistTriggerEntries, planChecklistAlerts } from '../checklist-triggers';
import {
  type ChecklistSummary,
  listChecklists,
  listPromptedChecklists,
  postponeChecklists,
} from '../checklists';

function buildChecklistIncident(
  kind: ChecklistSummary['trigger']['kind'],
  value: string,
  addedAt?: string,
): IncidentState {
  const state = withBenchmarks(buildIncidentWithTasks(), ['Fire under control']);
  return withChecklist(state, { name: 'Progress', trigger: { kind, value } }, addedAt);
}

function listTriggerTimes(state: IncidentState, minutes: number): (string | undefined)[] {
  return listChecklistTriggerEntries(state, getTime(minutes)).map(({ at }) => at);
}

function setControlReached(
  state: IncidentState,
  isReached: boolean,
  minutes: number,
): IncidentState {
  const benchmarkId = listBenchmarks(state)[0]?.id ?? '';
  return runCommand(
    state,
    setBenchmarkReached,
    { benchmarkId, isReached },
    { at: getTimestamp(minutes) },
  );
}

function checkItem(state: IncidentState, itemIndex: number, minutes: number): IncidentState {
  const ownerId = listChecklists(state)[0]?.id ?? '';
  return runCommand(
    state,
    setChecklistItemChecked,
    { ownerId, itemIndex, isChecked: true },
    { at: getTimestamp(minutes) },
  );
}

function listCheckTimes(state: IncidentState): (string | null)[] | undefined {
  return listChecklists(state)[0]?.items.map(({ checkedAt }) => checkedAt);
}

describe('checklist triggers', () => {
  it('fire at the elapsed time and not before', () => {
    const state = buildChecklistIncident('elapsed', '10');
    expect(listTriggerTimes(state, 9.99)).toEqual([]);
    expect(listTriggerTimes(state, 12)).toEqual([getTimestamp(10)]);
  });

  it('fire when the benchmark is reached, whatever its capitalization', () => {
    const state = setControlReached(
      buildChecklistIncident('benchmark', 'fire under control'),
      true,
      7,
    );
    expect(listTriggerTimes(state, 8)).toEqual([getTimestamp(7)]);
  });

  it('fire with the arrival that reaches the unit count', () => {
    let state = withUnit(buildChecklistIncident('unitCount', '2'), 'Engine 1', {
      at: getTimestamp(2),
    });
    state = withUnit(state, 'Engine 2', { status: 'enroute', at: getTimestamp(3) });
    state = withUnit(state, 'Ladder 1', { at: getTimestamp(4) });
    expect(listTriggerTimes(state, 5)).toEqual([getTimestamp(4)]);
  });

  it('fire no earlier than the checklist joined the incident', () => {
    expect(listTriggerTimes(buildChecklistIncident('elapsed', '0', getTimestamp(6)), 7)).toEqual([
      getTimestamp(6),
    ]);
  });

  it('fire once across two offline devices', () => {
    const base = buildChecklistIncident('elapsed', '10');
    const merged = mergeStates(withDueEntries(base, 10), withDueEntries(base, 11));
    expect(merged.entries.filter(({ kind }) => kind === 'checklistTriggered')).toHaveLength(1);
  });

  it('do not fire again when the benchmark is cleared and reached again', () => {
    const triggered = withDueEntries(
      setControlReached(buildChecklistIncident('benchmark', 'Fire under control'), true, 7),
      7,
    );
    expect(
      listTriggerTimes(setControlReached(setControlReached(triggered, false, 8), true, 9), 10),
    ).toEqual([]);
  });

  it.each(['', 'soon'])('never fire for the elapsed value "%s"', (value) => {
    expect(listTriggerTimes(buildChecklistIncident('elapsed', value), 600)).toEqual([]);
  });
});

describe('a triggered checklist', () => {
  const triggered = withDueEntries(buildChecklistIncident('elapsed', '10'), 10);

  it('stops prompting once somebody starts on it', () => {
    expect(listPromptedChecklists(checkItem(triggered, 0, 11))).toEqual([]);
  });

  it('stays due, without a prompt or an alert, when it is postponed', () => {
    const state = runCommand(triggered, postponeChecklists, {
      checklistIds: listChecklists(triggered).map(({ id }) => id),
    });
    expect(listChecklists(state)).toMatchObject([{ isDue: true }]);
    expect(planChecklistAlerts(state)).toEqual([]);
  });

  it('keeps the items that two offline devices checked, each with its time', () => {
    expect(
      listCheckTimes(mergeStates(checkItem(triggered, 0, 11), checkItem(triggered, 1, 12))),
    ).toEqual([getTimestamp(11), getTimestamp(12)]);
  });

  it('lets an item be checked again after an undo', () => {
    const checked = checkItem(triggered, 0, 11);
    const undone = runCommand(checked, undoEntry, { entryId: checked.entries.at(-1)?.id ?? '' });
    expect(listCheckTimes(checkItem(undone, 0, 13))).toEqual([getTimestamp(13), null]);
  });
});
