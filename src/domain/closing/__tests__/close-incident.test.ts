import { FIREFIGHTER } from '@dev/testing/builders/department';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';

import { listDueEntries } from '@/domain/automatic-entries';
import { listRecords } from '@/domain/log/records';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { markMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { listPlannedAlerts } from '@/domain/planned-alerts';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { addVictim } from '@/domain/victims/victim-commands';

import { closeIncident } from '../close-incident';
import { listOpenItems } from '../open-items';

function buildWorkingFire(unitCount: number) {
  return Array.from({ length: unitCount }, (_, index) => `Engine ${index + 1}`).reduce(
    (state, callSign) => withUnit(state, callSign, { task: 'Fire attack' }),
    buildIncidentWithTasks(),
  );
}

describe('closeIncident', () => {
  const working = buildWorkingFire(20);
  const closed = runCommand(working, closeIncident, undefined, { at: getTimestamp(5) });

  it('releases all 20 units in one entry', () => {
    expect(listActiveUnits(closed)).toEqual([]);
    expect(closed.entries).toHaveLength(working.entries.length + 1);
  });

  it('ends every assignment at the closing time', () => {
    expect(new Set(listRecords(closed, 'assignment').map(({ endedAt }) => endedAt))).toEqual(
      new Set([getTimestamp(5)]),
    );
  });

  it('leaves no timer entry or alert to come', () => {
    expect(listDueEntries(closed, Date.parse(getTimestamp(90)))).toEqual([]);
    expect(listPlannedAlerts(closed)).toEqual([]);
  });

  it('writes nothing the second time', () => {
    expect(runCommand(closed, closeIncident, undefined)).toBe(closed);
  });

  it('writes nothing for a member who is neither the IC nor an officer', () => {
    expect(runCommand(working, closeIncident, undefined, { member: FIREFIGHTER })).toBe(working);
  });

  it('records what was still open', () => {
    const state = runCommand(buildWorkingFire(1), closeIncident, undefined);

    expect(state.entries.at(-1)?.text).toBe(
      'Incident closed by BC Morgan, 1 unit released. Still open: crews in the hazard zone (Engine 1)',
    );
  });
});

describe('listOpenItems', () => {
  const sceneWithNoOpenItems = withUnit(buildIncidentWithTasks(), 'Engine 1', {
    task: 'Water supply',
  });

  it('is empty when every crew works outside the hazard zone', () => {
    expect(listOpenItems(sceneWithNoOpenItems)).toEqual([]);
  });

  it('lists a Mayday that names no crew yet', () => {
    expect(listOpenItems(runCommand(sceneWithNoOpenItems, declareMayday, {}))).toEqual([
      { kind: 'mayday', names: [] },
    ]);
  });

  it('lists a missing crew', () => {
    const state = runCommand(runCommand(sceneWithNoOpenItems, startPar, undefined), markMissing, {
      crewId: getUnit(sceneWithNoOpenItems, 'Engine 1').id,
    });

    expect(listOpenItems(state)).toEqual([{ kind: 'missing', names: ['Engine 1'] }]);
  });

  it('lists only the victims who have not been transported', () => {
    const state = runCommand(
      runCommand(sceneWithNoOpenItems, addVictim, { status: 'transported' }),
      addVictim,
      { triage: 'minor' },
    );

    expect(listOpenItems(state)).toEqual([{ kind: 'victims', names: ['V2'] }]);
  });
});
