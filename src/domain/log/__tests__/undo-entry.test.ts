import {
  applyDraft,
  buildIncident,
  getTimestamp,
  INCIDENT_ID,
  mergeStates,
  runCommand,
} from '@dev/testing/builders/incident';

import type { Change } from '@/api/generated/types.gen';

import { createRecord, updateRecord } from '../changes';
import { getRecord } from '../records';
import type { IncidentState } from '../types';
import { isUndoable, undoEntry } from '../undo-entry';

const RECORD_ID = '33333333-3333-4333-8333-333333333333';

function applyChange(state: IncidentState, id: string, minutes: number, change: Change) {
  return applyDraft(
    state,
    { id, kind: 'incidentUpdated', text: 'Changed', changes: [change] },
    { at: getTimestamp(minutes) },
  );
}

function setAddress(state: IncidentState, id: string, minutes: number, address: string) {
  return applyChange(state, id, minutes, updateRecord('incident', INCIDENT_ID, { address }));
}

function addUnit(state: IncidentState, id: string, minutes: number) {
  return applyChange(
    state,
    id,
    minutes,
    createRecord(state, 'unitOnScene', RECORD_ID, { callSign: 'Engine 1' }),
  );
}

function undoAt(state: IncidentState, entryId: string, minutes: number) {
  return runCommand(state, undoEntry, { entryId }, { at: getTimestamp(minutes) });
}

function getCallSign(state: IncidentState) {
  return getRecord(state, 'unitOnScene', RECORD_ID)?.callSign;
}

describe('undoEntry', () => {
  it('restores the previous value of a field', () => {
    const state = setAddress(buildIncident({ address: '1 Mill Road' }), 'edit', 1, '2 Mill Road');

    expect(undoAt(state, 'edit', 2).incident.address).toBe('1 Mill Road');
  });

  it('appends an entry and keeps the undone one', () => {
    const state = undoAt(setAddress(buildIncident(), 'edit', 1, '2 Mill Road'), 'edit', 2);

    expect(state.entries.slice(1)).toMatchObject([
      { id: 'edit' },
      { text: 'Undone: Changed', undoesEntryId: 'edit' },
    ]);
  });

  it('writes nothing when the field has changed since', () => {
    const state = setAddress(setAddress(buildIncident(), 'first', 1, 'A'), 'second', 2, 'B');

    expect(undoAt(state, 'first', 3)).toBe(state);
  });

  it('writes nothing for an entry that is already undone', () => {
    const state = undoAt(addUnit(buildIncident(), 'add', 1), 'add', 2);

    expect(undoAt(state, 'add', 3)).toBe(state);
  });

  it('deletes a record that the entry created', () => {
    expect(getCallSign(undoAt(addUnit(buildIncident(), 'add', 1), 'add', 2))).toBeUndefined();
  });

  it('lets an undone record be created again', () => {
    const state = undoAt(addUnit(buildIncident(), 'add', 1), 'add', 2);

    expect(getCallSign(addUnit(state, 'again', 3))).toBe('Engine 1');
  });

  it('undoes the second creation of a record too', () => {
    const state = addUnit(undoAt(addUnit(buildIncident(), 'add', 1), 'add', 2), 'again', 3);

    expect(getCallSign(undoAt(state, 'again', 4))).toBeUndefined();
  });

  it.each([1, 3, 5])('keeps a unit that an offline device also added at minute %i', (minutes) => {
    const initialState = buildIncident();
    const firstDevice = undoAt(addUnit(initialState, 'first', 2), 'first', 4);
    const secondDevice = addUnit(initialState, 'second', minutes);

    expect(getCallSign(mergeStates(firstDevice, secondDevice))).toBe('Engine 1');
  });
});

describe('isUndoable', () => {
  it.each(['mayday', 'missingAlert'] as const)('is false for opening a %s', (recordType) => {
    expect(
      isUndoable({ changes: [createRecord(buildIncident(), recordType, RECORD_ID, {})] }),
    ).toBe(false);
  });

  it('is false for closing the incident', () => {
    expect(
      isUndoable({ changes: [updateRecord('incident', INCIDENT_ID, { status: 'closed' })] }),
    ).toBe(false);
  });
});
