import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, withAccounted, withPar } from '@dev/testing/builders/safety';
import { getPerson, getUnit } from '@dev/testing/builders/units';

import type { IncidentState } from '@/domain/log/types';
import { movePerson } from '@/domain/staffing/staffing-commands';

import { getCurrentPar } from '../current-par';

const ALL_CREWS = ['Engine 1', 'Ladder 1', 'Engine 4'];
const fire = buildHouseFire();
const started = withPar(fire, getTimestamp(5));

function withMoveToEngine(state: IncidentState, at?: string): IncidentState {
  const personId = getPerson(state, 'Min Park').id;
  const unitOnSceneId = getUnit(state, 'Engine 1').id;
  return runCommand(state, movePerson, { personId, unitOnSceneId }, { at });
}

function listPendingNames(state: IncidentState): string[] | undefined {
  return getCurrentPar(state)?.pendingRows.map(({ crew }) => crew.name);
}

describe('an accounted crew that gains a person', () => {
  const withAddedPerson = withMoveToEngine(withAccounted(started, ['Engine 1']));

  it('is called again while the PAR is open', () => {
    expect(listPendingNames(withAccounted(withAddedPerson, ['Ladder 1', 'Engine 4']))).toEqual([
      'Engine 1',
    ]);
  });

  it('completes the PAR with its new count', () => {
    expect(getCurrentPar(withAccounted(withAddedPerson, ALL_CREWS))?.isOpen).toBe(false);
  });

  it('is called again if an offline device had added the person before the answer', () => {
    const state = mergeStates(
      withAccounted(started, ALL_CREWS),
      withMoveToEngine(fire, getTimestamp(4)),
    );
    expect(listPendingNames(state)).toEqual(['Engine 1']);
  });

  it('stays accounted once the PAR is complete', () => {
    const par = getCurrentPar(withMoveToEngine(withAccounted(started, ALL_CREWS)));
    expect(par?.rows.map(({ state }) => state)).toEqual(['accounted', 'accounted', 'accounted']);
  });
});
