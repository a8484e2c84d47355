import { buildEntry, buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import {
  getPendingCount,
  listStoredNotes,
  overwriteStoredValue,
  RETRY_WINDOW_MS,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime } from '@dev/testing/test-device';
import { v4 } from 'uuid';

import { closeIncident } from '@/domain/closing/close-incident';

const CORRUPT_TEXT = '{"version":1,"value":{"id":"tru';

describe('a corrupt value', () => {
  it('costs one cached entry, and marks the log as incomplete', async () => {
    const { server, device } = await startSyncScenario();
    const { id } = writeNote(device, 'Damaged');
    writeNote(device, 'Intact');
    await advanceTime();
    overwriteStoredValue(device, ['incidents', id], CORRUPT_TEXT);
    server.setRunning(false);

    await device.restart();

    expect(device.listTexts()).toEqual(['Incident started', 'Intact']);
    expect(device.department.cache.getSummary(INCIDENT_ID)?.isComplete).toBe(false);
  });

  it('is fetched again when it is a cached entry', async () => {
    const { device } = await startSyncScenario();
    const { id } = writeNote(device, 'Damaged');
    await advanceTime();
    overwriteStoredValue(device, ['incidents', id], CORRUPT_TEXT);

    await device.restart();

    expect(device.listTexts()).toEqual(['Incident started', 'Damaged']);
  });

  it.each([
    ['is truncated', CORRUPT_TEXT],
    ['has an unknown format version', '{"version":2,"value":{}}'],
  ])('goes to review when it is a queued entry that %s', async (_description, rawText) => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    const { id } = writeNote(device, 'Damaged');
    writeNote(device, 'Intact');
    overwriteStoredValue(device, ['queue', id], rawText);
    await device.restart();

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(device.department.queue.store.getState().unreadableWrites).toEqual([{ id, rawText }]);
    expect(listStoredNotes(server)).toEqual(['Intact']);
  });

  it.each(['sync/position', 'summary', 'resources/settings'])(
    'is rebuilt from the server when it is %s',
    async (key) => {
      const { device } = await startSyncScenario();
      overwriteStoredValue(device, [key], CORRUPT_TEXT);

      await device.restart();

      expect(device.listTexts()).toEqual(['Incident started']);
      expect(device.department.settings.store.getState().status).toBe('ready');
    },
  );
});

describe('full storage', () => {
  it('still shows entries from other devices', async () => {
    const { server, device } = await startSyncScenario();
    device.adapters.storage.isFull = true;

    server.database.appendEntry(buildEntry({ text: 'From the aide' }));
    await advanceTime();

    expect(device.listTexts()).toContain('From the aide');
  });

  it('does not let the cursor skip an entry that could not be cached', async () => {
    const { server, device } = await startSyncScenario();
    device.adapters.storage.isFull = true;
    server.database.appendEntry(buildEntry({ text: 'Not cached' }));
    await advanceTime();
    device.adapters.storage.isFull = false;
    server.database.appendEntry(buildEntry({ text: 'Cached' }));
    await advanceTime();

    await device.restart();

    expect(device.listTexts()).toEqual(['Incident started', 'Not cached', 'Cached']);
  });

  it('keeps the queued copy of an accepted entry that could not be cached', async () => {
    const { server, device } = await startSyncScenario();
    writeNote(device, 'Water on fire');
    device.adapters.storage.isFull = true;
    await advanceTime();
    server.setRunning(false);

    await device.restart();

    expect(device.listTexts()).toEqual(['Incident started', 'Water on fire']);
  });
});

describe('the cache limit', () => {
  async function closeIncidents(
    count: number,
    addIncident: (state: ReturnType<typeof buildIncident>) => void,
  ): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      addIncident(runCommand(buildIncident({}, v4()), closeIncident, undefined));
      await advanceTime(1000);
    }
  }

  it('stops storage from growing beyond 20 closed incidents', async () => {
    const { server, device } = await startSyncScenario();
    await closeIncidents(20, server.addIncident);
    const keyCount = device.adapters.storage.getAllKeys().length;

    await closeIncidents(15, server.addIncident);

    expect(device.adapters.storage.getAllKeys()).toHaveLength(keyCount);
  });

  it('never evicts an active incident', async () => {
    const { server, device } = await startSyncScenario();

    await closeIncidents(25, server.addIncident);

    expect(device.listTexts()).toEqual(['Incident started']);
  });

  it('never evicts a closed incident that has queued entries', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', '/incidents/{incidentId}/log', 'networkError', Infinity);
    device.department.writer.runCommand(INCIDENT_ID, closeIncident, undefined);

    await closeIncidents(25, server.addIncident);

    expect(device.getIncident()?.entries).toHaveLength(2);
    expect(getPendingCount(device)).toBe(1);
  });

  it('reads a closed incident only when it is opened', async () => {
    const { server, device } = await startSyncScenario();
    device.department.writer.runCommand(INCIDENT_ID, closeIncident, undefined);
    await advanceTime();
    server.setRunning(false);

    await device.restart();

    expect(device.department.incidents.store.getState().states.size).toBe(0);
    expect(device.getIncident()?.incident.status).toBe('closed');
  });
});
