import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildIncident, mergeStates, runCommand } from '@dev/testing/builders/incident';
import { getPositionNorth, SCENE } from '@dev/testing/builders/map';

import { listRecords } from '@/domain/log/records';

import { deleteMarker, moveMarker, placeMarker, setMarkerNote } from '../marker-commands';

const STATE = runCommand(buildIncident(), placeMarker, {
  kind: 'hazard',
  note: 'Wires down',
  position: SCENE,
});
const markerId = listRecords(STATE, 'marker')[0]?.id ?? '';

it('logs a marker with its note and position', () => {
  expect(STATE.entries.at(-1)?.text).toBe('Hazard (Wires down) marked at 40.00000, -100.00000');
});

it('writes nothing for a move to the same position', () => {
  expect(runCommand(STATE, moveMarker, { markerId, position: SCENE })).toBe(STATE);
});

it("keeps both one device's move and another's note", () => {
  const position = getPositionNorth(100);
  const moved = runCommand(STATE, moveMarker, { markerId, position }, { member: FIREFIGHTER });
  const edited = runCommand(STATE, setMarkerNote, { markerId, note: 'Power cut' });

  expect(listRecords(mergeStates(moved, edited), 'marker')).toMatchObject([
    { ...position, note: 'Power cut' },
  ]);
});

it('lets the author delete a marker', () => {
  expect(listRecords(runCommand(STATE, deleteMarker, { markerId }), 'marker')).toEqual([]);
});

it("does not delete another member's marker", () => {
  expect(runCommand(STATE, deleteMarker, { markerId }, { member: FIREFIGHTER })).toBe(STATE);
});
