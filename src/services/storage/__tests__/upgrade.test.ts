import { createFakeServer, FAKE_API_URL } from '@dev/fake-server';
import { PHOTO_URL } from '@dev/fake-server/routes/photos';
import { ADMIN } from '@dev/testing/builders/department';
import deviceStoreV1 from '@dev/testing/fixtures/device-store-v1.json';
import { createTestServiceAdapters } from '@dev/testing/service-adapters';
import { RETRY_WINDOW_MS } from '@dev/testing/sync-scenario';
import { advanceTime } from '@dev/testing/test-device';

import { listActiveUnits } from '@/domain/units/unit-summary';
import type { DepartmentServices } from '@/services/create-department-services';
import { createServices } from '@/services/create-services';

// A fixture is what a released version left on a device, so never edit one. If a change breaks
// these tests, migrate the old values in versioned-storage.ts and add a fixture of the new format.

describe('a device store of format version 1', () => {
  async function openStore(server = createFakeServer()): Promise<DepartmentServices> {
    jest.useFakeTimers();
    const adapters = createTestServiceAdapters();
    for (const [key, text] of Object.entries(deviceStoreV1.storage))
      adapters.storage.set(key, text);
    for (const [key, token] of Object.entries(deviceStoreV1.secureStore)) {
      await adapters.secureStore.setItem(key, token);
      server.database.sessions.set(token, ADMIN.id);
    }
    for (const [name, bytes] of Object.entries(deviceStoreV1.files))
      await adapters.files.write(name, Uint8Array.from(bytes));

    server.setRunning(false);
    const { session } = createServices({
      adapters,
      apiUrl: FAKE_API_URL,
      httpAdapter: server.createHttpAdapter(),
    });
    await session.restore();
    const { departmentServices } = session.store.getState();
    if (!departmentServices) throw new Error('The stored session did not open');
    return departmentServices;
  }

  it('opens its incident writable, with stored and queued entries', async () => {
    const { incidents, writeAccess } = await openStore();

    const states = [...incidents.store.getState().states.values()];

    expect(states.flatMap(({ entries }) => entries.map(({ kind }) => kind))).toEqual([
      'started',
      'unitAdded',
      'victimAdded',
      'note',
      'photoAdded',
    ]);
    expect(states.flatMap(listActiveUnits)).toMatchObject([{ callSign: 'Engine 1', headCount: 1 }]);
    expect(states.map(({ incidentId }) => writeAccess.canWrite(incidentId))).toEqual([true]);
  });

  it('opens its settings, with the queued edit', async () => {
    const { settings } = await openStore();

    expect(settings.store.getState()).toMatchObject({
      status: 'ready',
      data: { units: [{ callSign: 'Medic 1' }] },
    });
  });

  it('keeps its refused write, and can read every queued one', async () => {
    const { queue } = await openStore();

    expect(queue.store.getState()).toMatchObject({
      pendingCount: 4,
      refusedWrites: [{ refusal: { code: 'invalidEntry' } }],
      unreadableWrites: [],
    });
  });

  it('uploads its entries, its settings edit and its photo', async () => {
    const server = createFakeServer();
    const { incidents } = await openStore(server);
    const storedEntries = [...incidents.store.getState().states.values()].flatMap(({ entries }) =>
      entries.filter(({ sequence }) => sequence !== undefined),
    );
    storedEntries.forEach(server.database.appendEntry);

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(server.database.entries).toHaveLength(5);
    expect(server.database.settings.units).toHaveLength(1);
    expect(server.listRequests('PUT', PHOTO_URL).length).toBeGreaterThan(0);
  });
});
