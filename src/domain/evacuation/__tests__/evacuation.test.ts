import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, getLastText, withAccounted, withPar } from '@dev/testing/builders/safety';
import { buildIncidentWithTasks, getUnit, withTask, withUnit } from '@dev/testing/builders/units';

import type { IncidentState } from '@/domain/log/types';
import { getCurrentPar } from '@/domain/par/current-par';
import { getSceneCounts } from '@/domain/units/scene-counts';

import {
  cancelEvacuation,
  markCrewOut,
  orderEvacuation,
  setStrategy,
} from '../evacuation-commands';
import { getOpenEvacuation } from '../open-evacuation';

const fire = buildHouseFire();
const evacuating = runCommand(fire, orderEvacuation, undefined, { at: getTimestamp(10) });

function withCrewsOut(state: IncidentState, callSigns: string[]): IncidentState {
  return callSigns.reduce(
    (next, callSign) =>
      runCommand(next, markCrewOut, { unitOnSceneId: getUnit(next, callSign).id }),
    state,
  );
}

function listInsideNames(state: IncidentState): string[] | undefined {
  return getOpenEvacuation(state)
    ?.rows.filter(({ outAt }) => outAt === null)
    .map(({ name }) => name);
}

describe('an evacuation', () => {
  it('lists every crew in the hazard zone', () => {
    expect(listInsideNames(evacuating)).toEqual(['Engine 1', 'Ladder 1']);
  });

  it('supersedes the open PAR with one in which every crew is pending', () => {
    const state = runCommand(
      withAccounted(withPar(fire), ['Engine 1']),
      orderEvacuation,
      undefined,
    );
    expect(getCurrentPar(state)?.pendingRows).toHaveLength(3);
  });

  it('is not ordered twice', () => {
    expect(runCommand(evacuating, orderEvacuation, undefined, { at: getTimestamp(11) })).toBe(
      evacuating,
    );
  });

  it('takes a crew that is out off the hazard zone count', () => {
    expect(getSceneCounts(withCrewsOut(evacuating, ['Engine 1'])).hazardZoneCount).toBe(2);
  });

  it('still asks a crew that is out for its PAR', () => {
    expect(getCurrentPar(withCrewsOut(evacuating, ['Engine 1']))?.pendingRows).toHaveLength(3);
  });

  it('ends when the last crew is out', () => {
    const state = withCrewsOut(evacuating, ['Engine 1', 'Ladder 1']);
    expect(getOpenEvacuation(state)).toBeUndefined();
    expect(getLastText(state)).toBe('Ladder 1 is out. All crews are out');
  });

  it('does not take a new task as proof that a crew is out', () => {
    expect(listInsideNames(withTask(evacuating, 'Engine 1', 'Utilities'))).toContain('Engine 1');
  });

  it('lists a crew that is sent in during it', () => {
    expect(listInsideNames(withTask(evacuating, 'Engine 4', 'Backup line'))).toContain('Engine 4');
  });

  it('lists a crew again that goes back in', () => {
    const state = withTask(withCrewsOut(evacuating, ['Engine 1']), 'Engine 1', 'Fire attack');
    expect(listInsideNames(state)).toEqual(['Engine 1', 'Ladder 1']);
  });

  it('reopens for a crew that an offline device had sent in', () => {
    const otherDevice = withUnit(fire, 'Engine 2', { task: 'Backup line', at: getTimestamp(9) });
    expect(
      listInsideNames(mergeStates(withCrewsOut(evacuating, ['Engine 1', 'Ladder 1']), otherDevice)),
    ).toEqual(['Engine 2']);
  });

  it('stays ended when a crew goes in later', () => {
    const state = withTask(
      withCrewsOut(evacuating, ['Engine 1', 'Ladder 1']),
      'Engine 1',
      'Fire attack',
    );
    expect(getOpenEvacuation(state)).toBeUndefined();
  });

  it('names the crews that are still inside when it is canceled', () => {
    const state = runCommand(withCrewsOut(evacuating, ['Engine 1']), cancelEvacuation, undefined);
    expect(getOpenEvacuation(state)).toBeUndefined();
    expect(getLastText(state)).toBe('Evacuation canceled. Still inside: Ladder 1');
  });
});

describe('a crew that was sent in during an evacuation', () => {
  it('keeps it open when it moves to another task in the hazard zone', () => {
    const sentIn = withTask(evacuating, 'Engine 4', 'Backup line');
    const state = withTask(
      withCrewsOut(sentIn, ['Engine 1', 'Ladder 1']),
      'Engine 4',
      'Primary search',
    );
    expect(listInsideNames(state)).toEqual(['Engine 4']);
  });
});

describe('evacuations that two offline devices ordered', () => {
  const otherDevice = runCommand(fire, orderEvacuation, undefined, { at: getTimestamp(11) });

  it('leave one open when the other device canceled its own', () => {
    const canceled = runCommand(otherDevice, cancelEvacuation, undefined);
    expect(listInsideNames(mergeStates(evacuating, canceled))).toEqual(['Engine 1', 'Ladder 1']);
  });

  it('end together when each crew is marked out once', () => {
    const state = withCrewsOut(mergeStates(evacuating, otherDevice), ['Engine 1', 'Ladder 1']);
    expect(getOpenEvacuation(state)).toBeUndefined();
  });

  it('are canceled together', () => {
    const state = runCommand(mergeStates(evacuating, otherDevice), cancelEvacuation, undefined);
    expect(getOpenEvacuation(state)).toBeUndefined();
  });
});

describe('the strategy', () => {
  it('evacuates and starts a PAR in one entry when it turns defensive', () => {
    expect(getLastText(runCommand(fire, setStrategy, { strategy: 'defensive' }))).toBe(
      'Strategy is defensive. Evacuation ordered: Engine 1, Ladder 1. PAR started',
    );
  });

  it('starts a PAR on leaving offensive, even with the hazard zone empty', () => {
    const state = withUnit(buildIncidentWithTasks({ strategy: 'offensive' }), 'Engine 1');
    expect(getCurrentPar(runCommand(state, setStrategy, { strategy: 'defensive' }))?.isOpen).toBe(
      true,
    );
  });

  it('orders nothing for a fire that is defensive from the start', () => {
    const state = withUnit(buildIncidentWithTasks(), 'Engine 1');
    expect(getLastText(runCommand(state, setStrategy, { strategy: 'defensive' }))).toBe(
      'Strategy is defensive',
    );
  });

  it('does not end an evacuation when it returns to offensive', () => {
    expect(
      getOpenEvacuation(runCommand(evacuating, setStrategy, { strategy: 'offensive' })),
    ).toBeDefined();
  });
});
