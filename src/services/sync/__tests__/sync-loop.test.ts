import { createFakeServer } from '@dev/fake-server';
import { buildEntry, buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import {
  overwriteStoredValue,
  RETRY_WINDOW_MS,
  startIncidentOn,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, startTestDevice } from '@dev/testing/test-device';

import { closeIncident } from '@/domain/closing/close-incident';
import { deleteIncident } from '@/domain/incidents/delete-incident';

const CLOSED_INCIDENT = runCommand(buildIncident(), closeIncident, undefined);

beforeEach(() => jest.useFakeTimers());

describe('sync', () => {
  it('delivers an entry to a second device with no polling delay', async () => {
    const { server, device } = await startSyncScenario();
    const secondDevice = await startTestDevice(server);

    writeNote(device, 'Water on fire');
    await advanceTime();

    expect(secondDevice.listTexts()).toEqual(['Incident started', 'Water on fire']);
  });

  it('delivers a new incident with no further request', async () => {
    const { server, device } = await startSyncScenario();
    const secondDevice = await startTestDevice(server);

    const incidentId = startIncidentOn(device);
    await advanceTime();

    expect(secondDevice.listTexts(incidentId)).toEqual(['Incident started']);
    expect(server.listRequests('GET', '/incidents/{incidentId}/log')).toEqual([]);
  });

  it('gives two devices that wrote offline the same log in time order', async () => {
    const { server, device } = await startSyncScenario();
    const secondDevice = await startTestDevice(server);
    server.setRunning(false);
    for (const [author, text] of [
      [device, 'A'],
      [secondDevice, 'B'],
      [device, 'C'],
    ] as const) {
      writeNote(author, text);
      await advanceTime(1000);
    }

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(device.listTexts()).toEqual(['Incident started', 'A', 'B', 'C']);
    expect(secondDevice.listTexts()).toEqual(['Incident started', 'A', 'B', 'C']);
  });

  it('takes only active incidents at first', async () => {
    const server = createFakeServer();
    server.addIncident(CLOSED_INCIDENT);

    const device = await startTestDevice(server);

    expect(device.getIncident()).toBeUndefined();
  });

  it('fetches the whole log when an entry arrives for an incident that it lacks', async () => {
    const server = createFakeServer();
    server.addIncident(CLOSED_INCIDENT);
    const device = await startTestDevice(server);

    server.database.appendEntry(buildEntry({ text: 'Late note' }));
    await advanceTime();

    expect(device.getIncident()?.entries).toHaveLength(3);
  });

  it('removes a deleted incident from memory and storage', async () => {
    const { server, device } = await startSyncScenario();

    server.addIncident(
      runCommand(server.database.getIncident(INCIDENT_ID), deleteIncident, undefined),
    );
    await advanceTime();

    expect(device.getIncident()).toBeUndefined();
    expect(device.adapters.storage.getAllKeys().join()).not.toContain(INCIDENT_ID);
  });

  it('continues from its cursor after a restart', async () => {
    const { server, device } = await startSyncScenario();

    await device.restart();

    expect(server.listRequests('GET', '/sync/snapshot')).toHaveLength(1);
  });

  it('learns that a cached incident closed while its cursor was lost', async () => {
    const { server, device } = await startSyncScenario();
    device.services.stop();
    overwriteStoredValue(device, ['sync/position'], '');
    server.addIncident(
      runCommand(server.database.getIncident(INCIDENT_ID), closeIncident, undefined),
    );

    await device.restart();

    expect(device.getIncident()?.incident.status).toBe('closed');
  });

  it('is not in sync from resume until the server has answered', async () => {
    const { device } = await startSyncScenario();

    device.adapters.appState.setForeground(true);
    expect(device.department.sync.store.getState().isInSync).toBe(false);

    await advanceTime();
    expect(device.department.sync.store.getState().isInSync).toBe(true);
  });

  it('reports offline when the long poll gets no answer', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('GET', '/sync', 'hang', Infinity);

    await advanceTime(50_000);

    expect(device.services.connection.store.getState().status).toBe('offline');
  });

  it('makes three requests a minute while idle', async () => {
    const { server } = await startSyncScenario();
    const requestCount = server.requests.length;

    await advanceTime(60_000);

    expect(server.requests.length - requestCount).toBe(3);
  });
});
