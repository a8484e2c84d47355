import { buildIncident, getTimestamp, mergeStates } from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  getTime,
  withAccounted,
  withDueEntries,
  withPar,
} from '@dev/testing/builders/safety';
import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';

import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { buildViewerState } from '@/domain/sharing/viewer-state';

import { getCurrentPar } from '../current-par';
import { getNextParTime, listIntervalParEntries, planParAlerts } from '../par-schedule';

const ALL_CREWS = ['Engine 1', 'Ladder 1', 'Engine 4'];

describe('the automatic PAR', () => {
  it('is not due before the interval', () => {
    expect(listIntervalParEntries(buildHouseFire(), getTime(15) - 1)).toEqual([]);
  });

  it("starts at the template's interval, stamped with that time", () => {
    expect(
      listIntervalParEntries(buildHouseFire({ parIntervalMin: 10 }), getTime(11)),
    ).toMatchObject([{ at: getTimestamp(10), text: '10-minute PAR started for 3 crews' }]);
  });

  it('starts once when two offline devices both start it', () => {
    const base = buildHouseFire();
    const merged = mergeStates(withDueEntries(base, 15), withDueEntries(base, 16));
    expect(merged.entries.filter(({ kind }) => kind === 'parStarted')).toHaveLength(1);
  });

  it('gives one overdue PAR after three missed intervals', () => {
    const state = withDueEntries(withDueEntries(buildHouseFire(), 50), 50);
    expect(listRecords(state, 'parCheck')).toHaveLength(1);
  });

  it('waits a full interval after an overdue PAR is answered', () => {
    const state = withAccounted(withDueEntries(buildHouseFire(), 50), ALL_CREWS, getTimestamp(51));
    expect(getNextParTime(state)).toBe(getTime(66));
  });

  it('counts from a manual PAR', () => {
    const state = withAccounted(
      withPar(buildHouseFire(), getTimestamp(8)),
      ALL_CREWS,
      getTimestamp(8),
    );
    expect(getNextParTime(state)).toBe(getTime(23));
  });

  it('calls everyone again when one silent crew has kept the last PAR open for an interval', () => {
    const state = withAccounted(
      withPar(buildHouseFire(), getTimestamp(5)),
      ['Engine 1', 'Ladder 1'],
      getTimestamp(5),
    );
    expect(getCurrentPar(withDueEntries(state, 20))?.pendingRows).toHaveLength(3);
  });

  it('is not scheduled with nobody on scene', () => {
    expect(getNextParTime(buildIncident())).toBeNull();
  });

  it('counts from the first arrival when that is later than the interval', () => {
    expect(
      getNextParTime(withUnit(buildIncidentWithTasks(), 'Engine 1', { at: getTimestamp(22) })),
    ).toBe(getTime(37));
  });

  it('never marks a silent crew Missing', () => {
    const rows = getCurrentPar(withDueEntries(withPar(buildHouseFire()), 120))?.rows;
    expect(rows?.map(({ state }) => state)).toEqual(['pending', 'pending', 'pending']);
  });
});

describe("a viewer's dashboard, which has records but no log", () => {
  function toViewerState({ incidentId, entries }: IncidentState): IncidentState {
    const records = entries.flatMap(({ changes }) => changes);
    return buildViewerState({ incidentId, records, changedAt: getTimestamp(40) });
  }

  it('counts down to the same PAR', () => {
    expect(getNextParTime(toViewerState(buildHouseFire()))).toBe(getTime(15));
  });

  it('shows an open PAR as open', () => {
    expect(getCurrentPar(toViewerState(withPar(buildHouseFire())))?.isOpen).toBe(true);
  });
});

describe('PAR alerts', () => {
  it('name the crews that are pending after 3 minutes', () => {
    const state = withAccounted(withPar(buildHouseFire(), getTimestamp(5)), ['Engine 1']);
    expect(planParAlerts(state)[0]).toMatchObject({
      kind: 'parUnanswered',
      at: getTime(8),
      subject: 'Ladder 1, Engine 4',
    });
  });

  it('are the same before and after the automatic PAR starts, so each sounds once', () => {
    const state = buildHouseFire();
    expect(planParAlerts(withDueEntries(state, 15))).toEqual(planParAlerts(state));
  });
});
