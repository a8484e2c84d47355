import { buildEntry, getTimestamp, INCIDENT_ID } from '@dev/testing/builders/incident';
import {
  getPendingCount,
  listStoredNotes,
  RETRY_WINDOW_MS,
  startIncidentOn,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, startTestDevice } from '@dev/testing/test-device';

import { closeIncident } from '@/domain/closing/close-incident';
import { deriveId } from '@/domain/log/derive-id';
import type { EntryDraft } from '@/domain/log/types';
import { addVictim } from '@/domain/victims/victim-commands';
import { StorageWriteError } from '@/services/storage/versioned-storage';

const TIMER_ALARM: EntryDraft = {
  id: deriveId(INCIDENT_ID, 'timerAlarm'),
  at: getTimestamp(0.5),
  kind: 'timerAlarm',
  text: 'Engine 1 timer reached 20 minutes',
  changes: [],
};

describe('storing', () => {
  it('stores an entry under its own key before the incident shows it', async () => {
    const { device } = await startSyncScenario();
    const { storage } = device.adapters;
    let keysAtStateUpdate: string[] = [];
    device.department.incidents.store.subscribe(() => (keysAtStateUpdate = storage.getAllKeys()));

    const { id } = writeNote(device, 'Water on fire');

    expect(keysAtStateUpdate).toContainEqual(expect.stringMatching(`queue/${id}$`));
  });

  it('shows and queues nothing when storage is full', async () => {
    const { device } = await startSyncScenario();
    device.adapters.storage.isFull = true;

    expect(() => writeNote(device, 'Water on fire')).toThrow(StorageWriteError);

    expect(device.listTexts()).toEqual(['Incident started']);
    expect(getPendingCount(device)).toBe(0);
  });

  it("cuts a text to the server's limit, between characters", async () => {
    const { device } = await startSyncScenario();

    expect(writeNote(device, '🔥'.repeat(2500)).text).toBe(`${'🔥'.repeat(1999)}…`);
  });

  it('writes once when a command is repeated by a double tap', async () => {
    const { device } = await startSyncScenario();

    device.department.writer.runCommand(INCIDENT_ID, closeIncident, undefined);
    device.department.writer.runCommand(INCIDENT_ID, closeIncident, undefined);

    expect(getPendingCount(device)).toBe(1);
  });
});

describe('the cost of one action', () => {
  it('is the same storage work with 2,000 entries in the log as with one', async () => {
    async function measureNote(entryCount: number): Promise<number[]> {
      const { server, device } = await startSyncScenario();
      for (let index = 1; index < entryCount; index += 1) server.database.appendEntry(buildEntry());
      writeNote(device, 'Warm-up');
      await advanceTime();
      const spies = (['set', 'getString', 'getAllKeys'] as const).map((method) =>
        jest.spyOn(device.adapters.storage, method),
      );
      writeNote(device, 'Measured');
      await advanceTime();
      return spies.map((spy) => spy.mock.calls.length);
    }

    expect(await measureNote(2000)).toEqual(await measureNote(1));
  });

  it('includes no replay of the log, from the tap through to its confirmation', async () => {
    const { device } = await startSyncScenario();
    device.department.writer.runCommand(INCIDENT_ID, addVictim, {});
    await advanceTime();
    const victims = device.getIncident()?.records.victim;

    writeNote(device, 'Water on fire');
    await advanceTime();

    expect(device.getIncident()?.records.victim).toBe(victims);
  });
});

describe('baseSequence', () => {
  it('stays below a close that the device has not read, even after a later upload', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('GET', '/sync', 'hang', Infinity);
    device.adapters.network.setConnected(true);
    await advanceTime();
    server.database.appendEntry(buildEntry({ kind: 'closed' }));
    writeNote(device, 'Stored at sequence 3');
    await advanceTime();

    expect(writeNote(device, 'Next').baseSequence).toBe(1);
  });
});

describe('automatic entries', () => {
  it('keeps the threshold time, although later entries exist', async () => {
    const { device } = await startSyncScenario();
    writeNote(device, 'Water on fire');

    const entry = device.department.writer.writeAutomaticEntry(INCIDENT_ID, TIMER_ALARM);

    expect(entry?.at).toBe(getTimestamp(0.5));
  });

  it('leaves one entry when two offline devices both write it', async () => {
    const { server, device } = await startSyncScenario();
    const devices = [device, await startTestDevice(server)];
    server.setRunning(false);
    devices.forEach(({ department }) =>
      department.writer.writeAutomaticEntry(INCIDENT_ID, TIMER_ALARM),
    );

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    const expectedTexts = ['Incident started', TIMER_ALARM.text];
    expect(devices.map((testDevice) => testDevice.listTexts())).toEqual([
      expectedTexts,
      expectedTexts,
    ]);
  });

  it('does not write again an entry that waits in review', async () => {
    const { server, device } = await startSyncScenario();
    server.database.getRejection = () => ({ code: 'incidentClosed', message: 'closed' });
    device.department.writer.writeAutomaticEntry(INCIDENT_ID, TIMER_ALARM);
    await advanceTime();

    expect(device.department.writer.writeAutomaticEntry(INCIDENT_ID, TIMER_ALARM)).toBeNull();
  });

  it('does not make this the device that runs the incident', async () => {
    const { device } = await startSyncScenario();

    device.department.writer.writeAutomaticEntry(INCIDENT_ID, TIMER_ALARM);

    expect(device.department.incidents.hasLocalWrites(INCIDENT_ID)).toBe(false);
  });
});

describe('after a restart with no server', () => {
  it('shows stored and queued entries, and uploads the queued ones later', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    writeNote(device, 'Water on fire');

    await device.restart();
    expect(device.listTexts()).toEqual(['Incident started', 'Water on fire']);

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);
    expect(listStoredNotes(server)).toEqual(['Water on fire']);
  });

  it('allows writes only to the incidents that this device was writing to', async () => {
    const { server, device } = await startSyncScenario();
    const ownIncidentId = startIncidentOn(device);
    await advanceTime();
    server.setRunning(false);

    await device.restart();

    expect([ownIncidentId, INCIDENT_ID].map(device.department.writeAccess.canWrite)).toEqual([
      true,
      false,
    ]);
  });

  it('allows all writes once the server answers', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    await device.restart();

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(device.department.writeAccess.canWrite(INCIDENT_ID)).toBe(true);
  });
});
