import { syncDevices } from '@dev/testing/builders/conflicts';
import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  getCrewIdByName,
  withDueEntries,
  withMayday,
} from '@dev/testing/builders/safety';

import type { IncidentState } from '@/domain/log/types';
import {
  declareMayday,
  resolveMayday,
  setMaydayCrew,
  updateMayday,
} from '@/domain/mayday/mayday-commands';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';

const declared = runCommand(buildHouseFire(), declareMayday, {}, { at: getTimestamp(1) });

function getMaydayId(state: IncidentState): string {
  return listOpenMaydays(state)[0]?.id ?? '';
}

function withCrew(state: IncidentState, name: string, minute: number): IncidentState {
  const input = { maydayId: getMaydayId(state), crewId: getCrewIdByName(state, name) };
  return runCommand(state, setMaydayCrew, input, { at: getTimestamp(minute) });
}

function withResolution(state: IncidentState, minute: number): IncidentState {
  const input = { maydayId: getMaydayId(state), outcome: 'rescued' } as const;
  return runCommand(state, resolveMayday, input, { at: getTimestamp(minute) });
}

function listOpenCrewNames(state: IncidentState): string[] {
  return listOpenMaydays(state).map(({ crewName }) => crewName);
}

describe('two offline devices that name different crews on one Mayday', () => {
  const engineDevice = withCrew(declared, 'Engine 1', 3);

  it('leave a Mayday open for each crew, timed from the declaration', () => {
    const state = syncDevices(engineDevice, withCrew(declared, 'Ladder 1', 4));

    expect(listOpenMaydays(state)).toMatchObject([
      { crewName: 'Engine 1', lastLocation: 'Floor 1', declaredAt: getTimestamp(1) },
      { crewName: 'Ladder 1', lastLocation: 'Floor 2', declaredAt: getTimestamp(1) },
    ]);
  });

  it('open one additional Mayday when both detect the conflict', () => {
    const merged = mergeStates(engineDevice, withCrew(declared, 'Ladder 1', 4));

    const state = syncDevices(withDueEntries(merged, 5), withDueEntries(merged, 6));

    expect(listOpenMaydays(state)).toHaveLength(2);
  });

  it('keep the details that were reported for the second crew', () => {
    const input = { maydayId: getMaydayId(declared), who: ['FF Park'], where: 'Attic' };
    const ladderDevice = runCommand(withCrew(declared, 'Ladder 1', 4), updateMayday, input);

    expect(listOpenMaydays(syncDevices(engineDevice, ladderDevice))[1]).toMatchObject({
      who: ['FF Park'],
      where: 'Attic',
    });
  });

  it.each([2, 4, 6])(
    'keep the Mayday of the crew named at minute %i when the other crew is rescued',
    (minute) => {
      const state = syncDevices(
        withResolution(engineDevice, 5),
        withCrew(declared, 'Ladder 1', minute),
      );

      expect(listOpenCrewNames(state)).toEqual(['Ladder 1']);
    },
  );
});

describe('a corrected Mayday', () => {
  const named = withMayday(buildHouseFire(), 'Engine 1', getTimestamp(1));

  it('does not return for the crew that was named in error', () => {
    const state = withDueEntries(withCrew(named, 'Ladder 1', 2), 8);

    expect(listOpenCrewNames(state)).toEqual(['Ladder 1']);
  });

  it('stays open for both crews when two offline devices correct it differently', () => {
    const state = syncDevices(withCrew(named, 'Ladder 1', 2), withCrew(named, 'Engine 4', 3));

    expect(listOpenCrewNames(state).sort()).toEqual(['Engine 4', 'Ladder 1']);
  });

  it.each([2, 4])(
    'stays open when an offline device resolves it for the old crew at minute %i',
    (minute) => {
      const state = syncDevices(withCrew(named, 'Ladder 1', 3), withResolution(named, minute));

      expect(listOpenCrewNames(state)).toEqual(['Ladder 1']);
    },
  );
});

it('keeps a Mayday resolved when an offline device names the same crew later', () => {
  const resolved = withResolution(withCrew(declared, 'Engine 1', 2), 3);

  expect(listOpenCrewNames(syncDevices(resolved, withCrew(declared, 'Engine 1', 4)))).toEqual([]);
});
