import { syncDevices, withCadEntry } from '@dev/testing/builders/conflicts';
import { getTimestamp, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit } from '@dev/testing/builders/units';

import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { IncidentState } from '@/domain/log/types';
import { listPeople } from '@/domain/staffing/people';
import { checkInPerson, movePerson, namePerson } from '@/domain/staffing/staffing-commands';
import { addUnits } from '@/domain/units/add-units';

type Names = (string | null)[];

const incident = buildIncidentWithTasks();
const unitOnSceneId = deriveId(INCIDENT_ID, 'unitOnScene', 'E71');

function withMutualAid(names: Names, minute: number): IncidentState {
  const units = [{ unitId: null, callSign: 'E71', crew: names.map((name) => ({ name })) }];
  return runCommand(incident, addUnits, { units, status: 'staged' }, { at: getTimestamp(minute) });
}

function listCrewNames(state: IncidentState): Names {
  return getUnit(state, 'E71').crew.map(({ name }) => name);
}

describe('a mutual-aid unit that two offline devices add', () => {
  it.each<[string, Names, Names, Names]>([
    ['keeps both names', ['Reed', null, null], ['Stone', null, null], ['Reed', null, 'Stone']],
    ['lists a name that both gave once', ['Reed', 'Stone'], ['stone', 'Reed'], ['Reed', 'Stone']],
    ['takes the larger head count', [null, null], ['Reed', null, null], [null, null, 'Reed']],
    ['grows rather than drop a name', ['Reed'], ['Stone'], ['Reed', 'Stone']],
  ])('%s', (_behavior, firstNames, secondNames, expectedNames) => {
    const state = syncDevices(withMutualAid(firstNames, 1), withMutualAid(secondNames, 2));

    expect(listCrewNames(state)).toEqual(expectedNames);
  });

  it('counts a person who checked in to it on top of its head count', () => {
    const input = { person: { name: null }, unitOnSceneId };
    const checkedIn = runCommand(withMutualAid([null, null], 1), checkInPerson, input);

    expect(listCrewNames(syncDevices(checkedIn, withMutualAid(['Reed', null], 2)))).toHaveLength(3);
  });

  describe('whose unnamed duplicate a device that is still offline', () => {
    const unnamed = withMutualAid([null], 1);
    const synced = syncDevices(unnamed, withMutualAid(['Reed'], 3));
    const personId = listPeople(unnamed)[0]?.id ?? '';
    const at = getTimestamp(2);

    it('names, keeps that person', () => {
      const named = runCommand(unnamed, namePerson, { personId, name: 'Stone' }, { at });

      expect(listCrewNames(syncDevices(synced, named))).toEqual(['Stone', 'Reed']);
    });

    it('moves, keeps that person', () => {
      const moved = runCommand(unnamed, movePerson, { personId, unitOnSceneId: null }, { at });

      expect(listPeople(syncDevices(synced, moved))).toHaveLength(2);
    });
  });
});

describe('a mutual-aid unit that CAD and an offline device add', () => {
  const namesByKey = { 'john reed': 'REED, JOHN', 'ana stone': 'STONE, ANA' };
  const server = withCadEntry(
    incident,
    [
      createRecord(incident, 'unitOnScene', unitOnSceneId, { callSign: 'E71', status: 'enroute' }),
      ...Object.entries(namesByKey).map(([nameKey, name]) => {
        const personId = deriveId(INCIDENT_ID, 'crewMembership', `${unitOnSceneId}:${nameKey}:1`);
        return createRecord(incident, 'crewMembership', personId, { name, unitOnSceneId });
      }),
    ],
    1,
  );

  it("fills the device's unnamed seats with CAD's names", () => {
    const state = syncDevices(server, withMutualAid([null, null, null], 2));

    expect(listCrewNames(state)).toEqual(['REED, JOHN', 'STONE, ANA', null]);
  });

  it('lists a person whom both named once', () => {
    const state = syncDevices(server, withMutualAid(['Ana Stone', null], 2));

    expect(listCrewNames(state)).toEqual(['REED, JOHN', 'STONE, ANA']);
  });
});

it('counts two people of one name on one crew', () => {
  expect(listCrewNames(withMutualAid(['Reed', 'Reed'], 1))).toEqual(['Reed', 'Reed']);
});
