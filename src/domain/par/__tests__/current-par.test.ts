import {
  buildIncident,
  getTimestamp,
  mergeStates,
  runCommand,
} from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  getCrewIdByName,
  getLastText,
  withAccounted,
  withMayday,
  withMissing,
  withPar,
} from '@dev/testing/builders/safety';
import { getPerson, getUnit, withTask, withUnit } from '@dev/testing/builders/units';

import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import { movePerson } from '@/domain/staffing/staffing-commands';
import { setUnitStatus } from '@/domain/units/set-unit-status';

import { markDivisionAccounted, markPending } from '../answer-par';
import { getCurrentPar } from '../current-par';
import { listPastPars } from '../par-history';

const ALL_CREWS = ['Engine 1', 'Ladder 1', 'Engine 4'];

function listNames(state: IncidentState): string[] | undefined {
  return getCurrentPar(state)?.rows.map(({ crew }) => crew.name);
}

function listPendingNames(state: IncidentState): string[] | undefined {
  return getCurrentPar(state)?.pendingRows.map(({ crew }) => crew.name);
}

describe('starting a PAR', () => {
  it('lists the hazard zone, then outside crews, crews with no task and people with no unit', () => {
    let state = withUnit(buildHouseFire(), 'Medic 1', { crew: ['Pat Frey', 'Al Adams'] });
    state = runCommand(state, movePerson, {
      personId: getPerson(state, 'Al Adams').id,
      unitOnSceneId: null,
    });

    expect(
      getCurrentPar(withPar(state))?.rows.map(({ crew, group }) => [
        crew.name,
        group,
        crew.headCount,
      ]),
    ).toEqual([
      ['Engine 1', 'hazardZone', 3],
      ['Ladder 1', 'hazardZone', 2],
      ['Engine 4', 'outside', 2],
      ['Medic 1', 'noTask', 1],
      ['FF Adams', 'noUnit', 1],
    ]);
  });

  it('leaves out a unit that is still en route', () => {
    const state = withUnit(buildHouseFire(), 'Engine 5', { status: 'enroute' });
    expect(listNames(withPar(state))).toEqual(ALL_CREWS);
  });

  it('writes nothing when nobody is on scene', () => {
    expect(withPar(buildIncident()).entries).toHaveLength(1);
  });

  it('writes nothing while a PAR is open', () => {
    const state = withPar(buildHouseFire());
    expect(withPar(state)).toBe(state);
  });

  it('keeps only the later of two PARs that offline devices started', () => {
    const base = buildHouseFire();
    const merged = mergeStates(withPar(base, getTimestamp(6)), withPar(base, getTimestamp(5)));
    expect(getCurrentPar(merged)?.check.startedAt).toBe(getTimestamp(6));
  });
});

describe('answering a PAR', () => {
  it('logs the head count of an accounted crew', () => {
    expect(getLastText(withAccounted(withPar(buildHouseFire()), ['Engine 1']))).toBe(
      'Engine 1 accounted, 3 of 3',
    );
  });

  it('writes one entry for a double tap', () => {
    const state = withAccounted(withPar(buildHouseFire()), ['Engine 1']);
    expect(withAccounted(state, ['Engine 1'])).toBe(state);
  });

  it('logs completion with the last answer', () => {
    expect(getLastText(withAccounted(withPar(buildHouseFire()), ALL_CREWS))).toBe(
      'Engine 4 accounted, 2 of 2. PAR complete',
    );
  });

  it('completes when two offline devices each took some of the answers', () => {
    const base = withPar(buildHouseFire());
    const merged = mergeStates(
      withAccounted(base, ['Engine 1']),
      withAccounted(base, ['Ladder 1', 'Engine 4']),
    );
    expect(getCurrentPar(merged)?.isOpen).toBe(false);
  });

  it('reopens when the last answer is undone', () => {
    const state = withAccounted(withPar(buildHouseFire()), ALL_CREWS);
    const undone = runCommand(state, undoEntry, { entryId: state.entries.at(-1)?.id ?? '' });
    expect(listPendingNames(undone)).toEqual(['Engine 4']);
  });

  it('reopens when an answer is withdrawn', () => {
    const state = withAccounted(withPar(buildHouseFire()), ALL_CREWS);
    expect(
      listPendingNames(
        runCommand(state, markPending, { crewId: getCrewIdByName(state, 'Ladder 1') }),
      ),
    ).toEqual(['Ladder 1']);
  });
});

describe('crews that change during a PAR', () => {
  it('calls a crew that arrives while the PAR is open', () => {
    const state = withUnit(withPar(buildHouseFire()), 'Engine 2');
    expect(listPendingNames(withAccounted(state, ALL_CREWS))).toEqual(['Engine 2']);
  });

  it('calls a crew that an offline device had added before the PAR', () => {
    const base = buildHouseFire();
    const completed = withAccounted(withPar(base, getTimestamp(5)), ALL_CREWS);
    const merged = mergeStates(completed, withUnit(base, 'Engine 2', { at: getTimestamp(4) }));
    expect(listPendingNames(merged)).toEqual(['Engine 2']);
  });

  it('stays complete when a crew arrives afterwards', () => {
    const state = withUnit(withAccounted(withPar(buildHouseFire()), ALL_CREWS), 'Engine 2');
    expect(getCurrentPar(state)?.isOpen).toBe(false);
  });

  it('stops calling a released crew', () => {
    const state = withPar(buildHouseFire());
    const released = runCommand(state, setUnitStatus, {
      unitOnSceneId: getUnit(state, 'Engine 4').id,
      status: 'released',
    });
    expect(listNames(released)).toEqual(['Engine 1', 'Ladder 1']);
  });

  it('keeps the row of a crew that leaves the hazard zone where it was', () => {
    expect(listNames(withTask(withPar(buildHouseFire()), 'Engine 1', 'Utilities'))).toEqual(
      ALL_CREWS,
    );
  });
});

describe('answering for a division', () => {
  function buildSharedFloor(): IncidentState {
    return withUnit(buildHouseFire(), 'Engine 2', { task: 'Backup line', division: 'Floor 1' });
  }

  function answerForFloor1(state: IncidentState): IncidentState {
    return runCommand(state, markDivisionAccounted, {
      divisionId: getUnit(state, 'Engine 1').division?.id ?? '',
    });
  }

  it('accounts for its crews in one entry that names them', () => {
    const state = answerForFloor1(withPar(buildSharedFloor()));
    expect(getLastText(state)).toBe('Floor 1 accounted: Engine 1, Engine 2');
    expect(listPendingNames(state)).toEqual(['Ladder 1', 'Engine 4']);
  });

  it('does not cover a missing crew', () => {
    const state = answerForFloor1(withMissing(withPar(buildSharedFloor()), 'Engine 1'));
    expect(getLastText(state)).toBe('Floor 1 accounted: Engine 2');
  });

  it('does not cover a crew with an open Mayday', () => {
    expect(listPendingNames(answerForFloor1(withMayday(buildSharedFloor(), 'Engine 1')))).toContain(
      'Engine 1',
    );
  });
});

describe('PAR history', () => {
  it('keeps the answers of a superseded PAR, and who never answered', () => {
    const state = withMissing(withAccounted(withPar(buildHouseFire()), ['Ladder 1']), 'Engine 1');
    const [pastPar] = listPastPars(withMayday(state, 'Engine 1'));
    expect(pastPar?.results.map(({ result }) => [result.crewName, result.state])).toEqual([
      ['Engine 1', 'missing'],
      ['Ladder 1', 'accounted'],
      ['Engine 4', 'pending'],
    ]);
  });
});
