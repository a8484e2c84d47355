import { syncDevices, withUndo } from '@dev/testing/builders/conflicts';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  getCrewIdByName,
  withDueEntries,
  withMayday,
  withMissing,
  withPar,
} from '@dev/testing/builders/safety';

import type { IncidentState } from '@/domain/log/types';
import { declareMayday, setMaydayCrew, updateMayday } from '@/domain/mayday/mayday-commands';
import { updateMissing } from '@/domain/par/missing-commands';
import { listMissingCrews } from '@/domain/par/missing-crews';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';

const fire = buildHouseFire();

describe("a Mayday's who", () => {
  const declared = withMayday(fire, 'Engine 1', getTimestamp(1));

  function withWho(state: IncidentState, who: string[], minute: number): IncidentState {
    const maydayId = listOpenMaydays(state)[0]?.id ?? '';
    return runCommand(state, updateMayday, { maydayId, who }, { at: getTimestamp(minute) });
  }

  function listWho(state: IncidentState): string[][] {
    return listOpenMaydays(state).map(({ who }) => who);
  }

  const withKim = withWho(declared, ['FF Kim'], 2);

  it('holds the names from two offline devices', () => {
    expect(listWho(syncDevices(withKim, withWho(declared, ['FF Bell'], 3)))).toEqual([
      ['FF Kim', 'FF Bell'],
    ]);
  });

  it('loses a name that a device showing it takes off', () => {
    const synced = syncDevices(withKim, withWho(declared, ['FF Bell'], 3));

    expect(listWho(withDueEntries(withWho(synced, ['FF Bell'], 4), 5))).toEqual([['FF Bell']]);
  });

  it('loses a name whose addition is undone', () => {
    expect(listWho(withDueEntries(withUndo(withKim, 3), 4))).toEqual([[]]);
  });

  it('takes no name from another crew that got its own Mayday', () => {
    const blank = runCommand(fire, declareMayday, {}, { at: getTimestamp(1) });
    const maydayId = listOpenMaydays(blank)[0]?.id ?? '';
    const withCrew = (name: string, minute: number): IncidentState =>
      runCommand(
        blank,
        setMaydayCrew,
        { maydayId, crewId: getCrewIdByName(blank, name) },
        { at: getTimestamp(minute) },
      );

    const state = syncDevices(
      withWho(withCrew('Engine 1', 2), ['FF Kim'], 5),
      withWho(withCrew('Ladder 1', 3), ['FF Park'], 4),
    );

    expect(listWho(state)).toEqual([['FF Kim'], ['FF Park']]);
  });
});

describe("a Missing's names", () => {
  const missing = withMissing(withPar(fire), 'Engine 1', getTimestamp(1));
  const crewId = getCrewIdByName(fire, 'Engine 1');

  function withDetails(
    state: IncidentState,
    missingNames: string[],
    presentCount: number,
    minute: number,
  ): IncidentState {
    const input = { crewId, missingNames, presentCount };
    return runCommand(state, updateMissing, input, { at: getTimestamp(minute) });
  }

  const withKim = withDetails(missing, ['FF Kim'], 2, 2);

  it('hold the names from two offline devices, with a count that fits them', () => {
    const state = syncDevices(withKim, withDetails(missing, ['FF Bell'], 2, 3));

    expect(listMissingCrews(state)).toMatchObject([
      { missingNames: ['FF Kim', 'FF Bell'], presentCount: 1 },
    ]);
  });

  it('survive a count from an offline device', () => {
    const state = syncDevices(withKim, withDetails(missing, [], 0, 3));

    expect(listMissingCrews(state)).toMatchObject([{ missingNames: ['FF Kim'], presentCount: 0 }]);
  });

  it('lose a name that a device showing it replaces', () => {
    const state = withDueEntries(withDetails(withKim, ['FF Bell'], 2, 3), 4);

    expect(listMissingCrews(state)[0]?.missingNames).toEqual(['FF Bell']);
  });
});
