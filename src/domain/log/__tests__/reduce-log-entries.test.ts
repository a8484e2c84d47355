import {
  buildEntry,
  buildIncident,
  getTimestamp,
  INCIDENT_ID,
} from '@dev/testing/builders/incident';

import type { Change } from '@/api/generated/types.gen';

import { createRecord, updateRecord } from '../changes';
import { getRecord, listRecords } from '../records';
import { applyLogEntry, reduceLogEntries } from '../reduce-log-entries';

const UNIT_ID = '33333333-3333-4333-8333-333333333333';

function buildAddressEntry(address: string, minutes: number, sequence?: number) {
  return buildEntry({
    at: getTimestamp(minutes),
    sequence,
    changes: [updateRecord('incident', INCIDENT_ID, { address })],
  });
}

describe('reduceLogEntries', () => {
  it('gives a field the value of its latest write, whatever the input order', () => {
    const state = reduceLogEntries(INCIDENT_ID, [
      buildAddressEntry('Later', 2),
      buildAddressEntry('Earlier', 1),
    ]);

    expect(state.incident.address).toBe('Later');
  });

  it('orders entries with equal times by server sequence', () => {
    const state = reduceLogEntries(INCIDENT_ID, [
      buildAddressEntry('Second', 1, 8),
      buildAddressEntry('First', 1, 7),
    ]);

    expect(state.incident.address).toBe('Second');
  });

  it('orders a queued entry after a stored entry with the same time', () => {
    const state = reduceLogEntries(INCIDENT_ID, [
      buildAddressEntry('Queued', 1),
      buildAddressEntry('Stored', 1, 7),
    ]);

    expect(state.incident.address).toBe('Queued');
  });

  it('keeps an entry whose record type is unknown', () => {
    // A record type from a newer app version, which the Change union cannot express.
    const change = { recordType: 'drone', recordId: UNIT_ID, fields: {} } as unknown as Change;

    const state = reduceLogEntries(INCIDENT_ID, [
      buildEntry({ text: 'Drone up', changes: [change] }),
    ]);

    expect(state.entries.map(({ text }) => text)).toEqual(['Drone up']);
  });

  it('resets nothing when a second device creates the same record', () => {
    const create = createRecord(buildIncident(), 'unitOnScene', UNIT_ID, { status: 'onScene' });
    const stage = updateRecord('unitOnScene', UNIT_ID, { status: 'staged' });
    const entries = [create, stage, create].map((change, index) =>
      buildEntry({ at: getTimestamp(index), changes: [change] }),
    );

    const state = reduceLogEntries(INCIDENT_ID, entries);

    expect(getRecord(state, 'unitOnScene', UNIT_ID)?.status).toBe('staged');
  });
});

describe('applyLogEntry', () => {
  it('does not let a late-arriving older entry overwrite a newer one', () => {
    const state = applyLogEntry(buildIncident(), buildAddressEntry('Newer', 5));

    expect(applyLogEntry(state, buildAddressEntry('Older', 3)).incident.address).toBe('Newer');
  });

  it('leaves the previous state unchanged', () => {
    const state = buildIncident({ address: '1 Mill Road' });

    applyLogEntry(state, buildAddressEntry('2 Mill Road', 1));

    expect(state.records.incident.get(INCIDENT_ID)?.address).toBe('1 Mill Road');
  });

  it('keeps the identity of record lists that the entry does not write to', () => {
    const state = buildIncident();

    const nextState = applyLogEntry(state, buildAddressEntry('2 Mill Road', 1));

    expect(listRecords(nextState, 'unitOnScene')).toBe(listRecords(state, 'unitOnScene'));
  });
});
