import {
  buildIncident,
  COMMANDER,
  getTimestamp,
  mergeStates,
  runCommand,
} from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  getCrewIdByName,
  getLastText,
  withAccounted,
  withChecklist,
  withMayday,
  withPar,
} from '@dev/testing/builders/safety';
import { getUnit, withTask } from '@dev/testing/builders/units';

import { listChecklistItems, setChecklistItemChecked } from '@/domain/checklists/checklist-items';
import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import { getCurrentPar } from '@/domain/par/current-par';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { setUnitStatus } from '@/domain/units/set-unit-status';

import { declareMayday, resolveMayday, setMaydayCrew, updateMayday } from '../mayday-commands';

const fire = buildHouseFire();

function getMaydayId(state: IncidentState, index = 0): string {
  return listOpenMaydays(state)[index]?.id ?? '';
}

describe('declaring a Mayday', () => {
  it('needs no detail and no unit on the board', () => {
    const state = runCommand(buildIncident(), declareMayday, {}, { at: getTimestamp(9) });
    expect(listOpenMaydays(state)).toMatchObject([
      { declaredAt: getTimestamp(9), unitOnSceneId: null },
    ]);
  });

  it('supersedes the open PAR with one in which every crew is pending', () => {
    const par = getCurrentPar(withMayday(withAccounted(withPar(fire), ['Ladder 1']), 'Engine 1'));
    expect(par?.check.reason).toBe('mayday');
    expect(par?.pendingRows).toHaveLength(3);
  });

  it('opens one Mayday for a double tap', () => {
    const state = runCommand(fire, declareMayday, {});
    expect(runCommand(state, declareMayday, {})).toBe(state);
  });

  it("opens a second Mayday right after another member's", () => {
    const aide = { ...COMMANDER, id: '44444444-4444-4444-8444-444444444444' };
    const state = runCommand(
      runCommand(fire, declareMayday, {}),
      declareMayday,
      {},
      { member: aide },
    );
    expect(listOpenMaydays(state)).toHaveLength(2);
  });

  it('cannot be undone', () => {
    const state = withMayday(fire, 'Engine 1');
    expect(runCommand(state, undoEntry, { entryId: state.entries.at(-1)?.id ?? '' })).toBe(state);
  });

  it('prevents the release of its unit', () => {
    const state = withMayday(fire, 'Engine 1');
    expect(
      runCommand(state, setUnitStatus, {
        unitOnSceneId: getUnit(state, 'Engine 1').id,
        status: 'released',
      }),
    ).toBe(state);
  });
});

describe("a Mayday's crew", () => {
  it('keeps the names, location and task from when it was identified', () => {
    const state = withTask(withMayday(fire, 'Engine 1'), 'Engine 1', 'Utilities');
    expect(listOpenMaydays(state)).toMatchObject([
      {
        crewMemberNames: ['FF Ortiz', 'FF Bell', 'FF Kim'],
        lastLocation: 'Floor 1',
        taskName: 'Fire attack',
      },
    ]);
  });

  it("can be corrected, which drops the other crew's names", () => {
    let state = withMayday(fire, 'Engine 1');
    const maydayId = getMaydayId(state);
    state = runCommand(state, updateMayday, { maydayId, who: ['FF Kim'] });
    state = runCommand(state, setMaydayCrew, {
      maydayId,
      crewId: getCrewIdByName(state, 'Ladder 1'),
    });
    expect(listOpenMaydays(state)).toMatchObject([{ crewName: 'Ladder 1', who: [] }]);
  });
});

describe("a Mayday's details", () => {
  const state = withMayday(fire, 'Engine 1');
  const maydayId = getMaydayId(state);

  it('are logged in words', () => {
    expect(
      getLastText(runCommand(state, updateMayday, { maydayId, what: 'Trapped', air: 'half' })),
    ).toBe('Mayday (Engine 1), what: Trapped; air: half');
  });

  it('from two offline devices are both kept', () => {
    const merged = mergeStates(
      runCommand(state, updateMayday, { maydayId, where: 'Basement', air: null }),
      runCommand(state, updateMayday, { maydayId, where: '', air: 'quarter' }),
    );
    expect(listOpenMaydays(merged)).toMatchObject([{ where: 'Basement', air: 'quarter' }]);
  });
});

describe("a Mayday's checklist", () => {
  it('comes from the template', () => {
    const template = withChecklist(fire, {
      name: 'Mayday',
      trigger: { kind: 'mayday', value: '' },
      items: ['Sound the alert tone'],
    });
    const state = withMayday(template, 'Engine 1');
    expect(listChecklistItems(state, getMaydayId(state))).toMatchObject([
      { text: 'Sound the alert tone' },
    ]);
  });

  it('starts unchecked for a second Mayday', () => {
    let state = withMayday(fire, 'Engine 1');
    state = runCommand(state, setChecklistItemChecked, {
      ownerId: getMaydayId(state),
      itemIndex: 0,
      isChecked: true,
    });
    state = withMayday(state, 'Ladder 1');
    expect(listChecklistItems(state, getMaydayId(state, 1))[0]).toMatchObject({
      text: 'Acknowledge the caller',
      checkedAt: null,
    });
  });
});

describe('resolving a Mayday', () => {
  it('logs its outcome and duration', () => {
    const state = withMayday(fire, 'Engine 1', getTimestamp(10));
    const resolved = runCommand(
      state,
      resolveMayday,
      { maydayId: getMaydayId(state), outcome: 'falseAlarm' },
      { at: getTimestamp(12.5) },
    );
    expect(getLastText(resolved)).toBe('Mayday (Engine 1) resolved after 02:30: false alarm');
  });

  it('leaves the other Mayday open', () => {
    const state = withMayday(withMayday(fire, 'Engine 1'), 'Ladder 1');
    const resolved = runCommand(state, resolveMayday, {
      maydayId: getMaydayId(state),
      outcome: 'rescued',
    });
    expect(listOpenMaydays(resolved)).toMatchObject([{ crewName: 'Ladder 1' }]);
  });
});
