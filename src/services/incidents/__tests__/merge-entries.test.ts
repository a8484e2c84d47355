import { buildEntry, getTimestamp, INCIDENT_ID } from '@dev/testing/builders/incident';

import { updateRecord } from '@/domain/log/changes';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentEntry } from '@/domain/log/types';

import { mergeEntries } from '../merge-entries';

function buildAddressEntry(address: string, minute: number, sequence?: number): IncidentEntry {
  const changes = [updateRecord('incident', INCIDENT_ID, { address })];
  return buildEntry({ at: getTimestamp(minute), changes, sequence });
}

describe('mergeEntries', () => {
  it('lets a later pending entry win over an earlier one that arrives after it', () => {
    const state = reduceLogEntries(INCIDENT_ID, [buildAddressEntry('Later', 5)]);

    const merged = mergeEntries(state, [
      { entry: buildAddressEntry('Earlier', 4, 1), previousEntry: undefined },
    ]);

    expect(merged.incident.address).toBe('Later');
  });

  it('reorders an entry whose time the server clamped', () => {
    const pendingEntry = buildAddressEntry('Clamped', 9);
    const state = reduceLogEntries(INCIDENT_ID, [
      buildAddressEntry('Other device', 5, 1),
      pendingEntry,
    ]);

    const entry = { ...pendingEntry, at: getTimestamp(4), sequence: 2 };
    const merged = mergeEntries(state, [{ entry, previousEntry: pendingEntry }]);

    expect(merged.incident.address).toBe('Other device');
  });

  it('reorders entries of equal time once the sequence is known', () => {
    const pendingEntry = buildAddressEntry('Stored first', 5);
    const state = reduceLogEntries(INCIDENT_ID, [
      buildAddressEntry('Stored second', 5, 2),
      pendingEntry,
    ]);

    const merged = mergeEntries(state, [
      { entry: { ...pendingEntry, sequence: 1 }, previousEntry: pendingEntry },
    ]);

    expect(merged.incident.address).toBe('Stored second');
  });

  it('takes the changes of the stored entry when another device wrote the same id', () => {
    const pendingEntry = buildAddressEntry('This device', 5);
    const state = reduceLogEntries(INCIDENT_ID, [pendingEntry]);

    const entry = { ...buildAddressEntry('Other device', 5, 1), id: pendingEntry.id };
    const merged = mergeEntries(state, [{ entry, previousEntry: pendingEntry }]);

    expect(merged.incident.address).toBe('Other device');
  });
});
