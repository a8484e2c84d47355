import { buildIncident, getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { getTime } from '@dev/testing/builders/safety';
import { withUnit } from '@dev/testing/builders/units';

import { closeIncident } from '@/domain/closing/close-incident';
import type { IncidentState } from '@/domain/log/types';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { listUnitsOnScene } from '@/domain/units/unit-summary';

import {
  countEntriesUntil,
  getNextEntryTime,
  getPreviousEntryTime,
  getReplayRange,
  listReplayMarks,
  reduceFirstEntries,
} from '../replay';

function buildClosedIncident(): IncidentState {
  let state = withUnit(buildIncident(), 'Engine 1', { at: getTimestamp(5) });
  state = withUnit(state, 'Ladder 1', { at: getTimestamp(8) });
  state = runCommand(state, declareMayday, {}, { at: getTimestamp(12) });
  return runCommand(state, closeIncident, undefined, { at: getTimestamp(30) });
}

const INCIDENT = buildClosedIncident();

function listCallSignsAt(time: number): string[] {
  const state = reduceFirstEntries(INCIDENT, countEntriesUntil(INCIDENT.entries, time));
  return listUnitsOnScene(state).map(({ callSign }) => callSign);
}

describe('replay', () => {
  it('includes an entry from its own millisecond', () => {
    expect([listCallSignsAt(getTime(5) - 1), listCallSignsAt(getTime(5))]).toEqual([
      [],
      ['Engine 1'],
    ]);
  });

  it('includes the first entry even before its time, as for a CAD incident', () => {
    expect(countEntriesUntil(INCIDENT.entries, getTime(-1))).toBe(1);
  });

  it('ends with the board as it stood before the close released every unit', () => {
    expect(listCallSignsAt(getReplayRange(INCIDENT).endAt)).toEqual(['Engine 1', 'Ladder 1']);
  });

  it('steps to the neighboring entries', () => {
    expect([
      getPreviousEntryTime(INCIDENT, getTime(8)),
      getNextEntryTime(INCIDENT, getTime(8)),
    ]).toEqual([getTime(5), getTime(12)]);
  });

  it('does not step outside the incident', () => {
    expect([
      getPreviousEntryTime(INCIDENT, getTime(0)),
      getNextEntryTime(INCIDENT, getTime(29)),
    ]).toEqual([getTime(0), getTime(30) - 1]);
  });

  it('marks a Mayday on the timeline', () => {
    expect(listReplayMarks(INCIDENT)).toMatchObject([{ at: getTime(12), tone: 'danger' }]);
  });
});
