import type { LogEntry } from '@/api/generated/types.gen';
import { addNote } from '@/domain/notes/notes';

import { createFakeServer, type FakeServer } from '../fake-server';
import { buildIncident, getTimestamp, INCIDENT_ID } from './builders/incident';
import { startTestDevice, type TestDevice } from './test-device';

export const LOG_URL = '/incidents/{incidentId}/log';
/** Longer than the longest backoff delay. */
export const RETRY_WINDOW_MS = 16_000;

export interface SyncScenario {
  server: FakeServer;
  device: TestDevice;
}

/** Installs fake timers and returns a server with one active incident and a device in sync. */
export async function startSyncScenario(
  deviceOptions?: Parameters<typeof startTestDevice>[1],
): Promise<SyncScenario> {
  jest.useFakeTimers({ now: Date.parse(getTimestamp(1)) });
  const server = createFakeServer();
  server.addIncident(buildIncident());
  return { server, device: await startTestDevice(server, deviceOptions) };
}

export function writeNote(device: TestDevice, text: string, incidentId = INCIDENT_ID): LogEntry {
  const entry = device.department.writer.runCommand(incidentId, addNote, { text });
  if (!entry) throw new Error(`The note "${text}" was not written to incident ${incidentId}`);
  return entry;
}

/** Starts an incident on the device and returns its id. */
export function startIncidentOn(device: TestDevice): string {
  const entry = device.department.writer.startIncident(({ incidentId }, _input, { at }) => {
    const [startedEntry] = buildIncident({ startedAt: at }, incidentId).entries;
    return { kind: 'started', text: 'Incident started', changes: startedEntry?.changes ?? [] };
  }, undefined);
  if (!entry) throw new Error('startIncident wrote no entry');
  return entry.incidentId;
}

/** The texts of the notes that the server stores, in sequence order. */
export function listStoredNotes(server: FakeServer): string[] {
  return server.database.entries.filter(({ kind }) => kind === 'note').map(({ text }) => text);
}

export function getPendingCount(device: TestDevice): number {
  return device.department.queue.store.getState().pendingCount;
}

/** Overwrites the one stored value whose key contains every one of `keyParts`. */
export function overwriteStoredValue(device: TestDevice, keyParts: string[], text: string): void {
  const { storage } = device.adapters;
  const key = storage.getAllKeys().find((name) => keyParts.every((part) => name.includes(part)));
  if (!key) throw new Error(`No storage key contains ${keyParts.join(' and ')}`);
  storage.set(key, text);
}
