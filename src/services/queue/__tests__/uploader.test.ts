import { FakeApiError } from '@dev/fake-server/route';
import {
  getPendingCount,
  listStoredNotes,
  LOG_URL,
  RETRY_WINDOW_MS,
  startIncidentOn,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime } from '@dev/testing/test-device';
import { z } from 'zod';

const uploadSchema = z.object({ entries: z.array(z.unknown()) });

function createTexts(count: number, length = 0): string[] {
  return Array.from({ length: count }, (_, index) => `Note ${index}`.padEnd(length, '火'));
}

describe('order and batches', () => {
  it('uploads queued entries in append order, at most 100 a request', async () => {
    const { server, device } = await startSyncScenario();
    const texts = createTexts(250);

    texts.forEach((text) => writeNote(device, text));
    await advanceTime();

    const uploads = server
      .listRequests('POST', LOG_URL)
      .map(({ body }) => uploadSchema.parse(body));
    expect(uploads.map(({ entries }) => entries.length)).toEqual([100, 100, 50]);
    expect(listStoredNotes(server)).toEqual(texts);
  });

  it('keeps each request under 500 KB of UTF-8', async () => {
    const { server, device } = await startSyncScenario();

    createTexts(60, 4000).forEach((text) => writeNote(device, text));
    await advanceTime();

    const byteCounts = server
      .listRequests('POST', LOG_URL)
      .map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThan(500_100);
  });

  it('has one request in flight', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, 'hang');
    writeNote(device, 'First');
    await advanceTime();

    writeNote(device, 'Second');
    await advanceTime(5000);

    expect(server.listRequests('POST', LOG_URL)).toHaveLength(1);
  });

  it('creates an incident that was started offline before uploading its entries', async () => {
    const { server, device } = await startSyncScenario();
    device.adapters.network.setConnected(false);
    const incidentId = startIncidentOn(device);
    writeNote(device, 'Nothing showing', incidentId);

    device.adapters.network.setConnected(true);
    await advanceTime();

    const kinds = server.database.getIncident(incidentId).entries.map(({ kind }) => kind);
    expect(kinds).toEqual(['started', 'note']);
  });

  it('drains the queue at one request for each 100 entries after a restart', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    const texts = createTexts(120);
    texts.forEach((text) => writeNote(device, text));
    await advanceTime();

    device.services.stop();
    server.setRunning(true);
    await device.restart();

    expect(listStoredNotes(server)).toEqual(texts);
    expect(server.listRequests('POST', LOG_URL)).toHaveLength(2);
  });
});

describe('retries', () => {
  it.each([408, 429, 500, 502, 503])(
    'retries status %i until the entry is stored',
    async (status) => {
      const { server, device } = await startSyncScenario();
      server.injectFault('POST', LOG_URL, new FakeApiError(status, 'failure'), 3);

      writeNote(device, 'Water on fire');
      await advanceTime(RETRY_WINDOW_MS);

      expect(listStoredNotes(server)).toEqual(['Water on fire']);
    },
  );

  it('backs off, and is still retrying after an hour', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, new FakeApiError(500, 'internal'), Infinity);

    writeNote(device, 'Water on fire');
    await advanceTime(3_600_000);

    // Delays settle between 7.5 and 15 seconds.
    expect(server.listRequests('POST', LOG_URL).length).toBeGreaterThan(240);
    expect(server.listRequests('POST', LOG_URL).length).toBeLessThan(490);
    expect(getPendingCount(device)).toBe(1);
  });

  it('drains the queue when the server restarts, with no network event', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    writeNote(device, 'Water on fire');
    await advanceTime(600_000);

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(listStoredNotes(server)).toEqual(['Water on fire']);
    expect(device.services.connection.store.getState().status).toBe('online');
  });

  it('stores an entry once when the response is lost after commit', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, 'lostResponse', 10);

    writeNote(device, 'Water on fire');
    await advanceTime(10 * RETRY_WINDOW_MS);

    expect(listStoredNotes(server)).toEqual(['Water on fire']);
    expect(device.listTexts()).toEqual(['Incident started', 'Water on fire']);
    expect(getPendingCount(device)).toBe(0);
  });

  it('abandons a hung upload when the network changes', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, 'hang');
    writeNote(device, 'Water on fire');
    await advanceTime(1000);

    device.adapters.network.setConnected(true);
    await advanceTime();

    expect(listStoredNotes(server)).toEqual(['Water on fire']);
  });

  it('reports offline after eight seconds of a slow upload, and keeps the entry', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, 'hang', Infinity);
    server.injectFault('GET', '/sync', 'hang', Infinity);

    writeNote(device, 'Water on fire');
    await advanceTime(8000);

    expect(device.services.connection.store.getState().status).toBe('offline');
    expect(getPendingCount(device)).toBe(1);
  });
});

describe('an accepted entry', () => {
  it('replaces the pending one in a single state update', async () => {
    const { device } = await startSyncScenario();
    const { id } = writeNote(device, 'Water on fire');
    const sequencesByUpdate: unknown[] = [];
    device.department.incidents.store.subscribe(() => {
      const copies = device.getIncident()?.entries.filter((entry) => entry.id === id);
      sequencesByUpdate.push(copies?.map(({ sequence }) => sequence));
    });

    await advanceTime();

    expect(sequencesByUpdate).toEqual([[2]]);
  });
});
