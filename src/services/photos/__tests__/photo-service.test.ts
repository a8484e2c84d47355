import { FakeApiError } from '@dev/fake-server/route';
import { PHOTO_URL } from '@dev/fake-server/routes/photos';
import { TEST_JPEG } from '@dev/testing/adapters/photo-picker';
import { INCIDENT_ID } from '@dev/testing/builders/incident';
import {
  listStoredNotes,
  LOG_URL,
  overwriteStoredValue,
  RETRY_WINDOW_MS,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, startTestDevice, type TestDevice } from '@dev/testing/test-device';
import { v4 } from 'uuid';

import { deleteIncident } from '@/domain/incidents/delete-incident';
import { StorageWriteError } from '@/services/storage/versioned-storage';

async function addTestPhoto(device: TestDevice): Promise<string> {
  const entry = await device.department.photos.add(
    INCIDENT_ID,
    { takenAt: null, position: null },
    TEST_JPEG,
  );
  await advanceTime();
  return entry?.id ?? '';
}

describe('photo images', () => {
  it('reach a second device, which keeps them for offline use', async () => {
    const { server, device } = await startSyncScenario();
    const photoId = await addTestPhoto(device);
    const { photos } = (await startTestDevice(server)).department;
    await photos.loadUri({ incidentId: INCIDENT_ID, photoId });

    server.setRunning(false);

    expect(await photos.loadUri({ incidentId: INCIDENT_ID, photoId })).toContain(photoId);
    expect(await photos.files.read(photoId)).toEqual(TEST_JPEG);
  });

  it('never delay log entries', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('PUT', PHOTO_URL, 'hang');
    await addTestPhoto(device);

    writeNote(device, 'Water on fire');
    await advanceTime();

    expect(listStoredNotes(server)).toEqual(['Water on fire']);
  });

  it('download one at a time, which leaves connections free for the log', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('GET', PHOTO_URL, 'hang');

    for (const photoId of [v4(), v4()]) {
      void device.department.photos.loadUri({ incidentId: INCIDENT_ID, photoId });
    }
    await advanceTime();

    expect(server.listRequests('GET', PHOTO_URL)).toHaveLength(1);
  });

  it('wait until the server has their entry', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, 'hang');

    await addTestPhoto(device);

    expect(server.listRequests('PUT', PHOTO_URL)).toEqual([]);
  });

  it('upload after a restart with no server', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    await addTestPhoto(device);
    await device.restart();

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(server.listRequests('PUT', PHOTO_URL)).toHaveLength(1);
  });

  it('upload although their index entry is corrupt', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    const photoId = await addTestPhoto(device);
    overwriteStoredValue(device, ['photos', photoId], '{');
    await device.restart();

    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(server.listRequests('PUT', PHOTO_URL)).toMatchObject([
      { pathname: `/incidents/${INCIDENT_ID}/photos/${photoId}` },
    ]);
  });

  it('upload again after a database restore', async () => {
    const { server, device } = await startSyncScenario();
    await addTestPhoto(device);

    server.database.entries.length = 1;
    device.adapters.network.setConnected(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(server.listRequests('PUT', PHOTO_URL)).toHaveLength(2);
  });

  it('leave no file behind when the entry cannot be stored', async () => {
    const { device } = await startSyncScenario();
    device.adapters.storage.isFull = true;

    await expect(addTestPhoto(device)).rejects.toThrow(StorageWriteError);

    expect(await device.adapters.files.listNames()).toEqual([]);
  });

  it('stay on the device when refused, after their incident leaves the cache', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('PUT', PHOTO_URL, new FakeApiError(403, 'forbidden'));
    await addTestPhoto(device);

    device.department.incidents.removeIncident(INCIDENT_ID);
    await advanceTime();

    expect(await device.adapters.files.listNames()).toHaveLength(1);
  });

  it('are removed from the device with their incident', async () => {
    const { device } = await startSyncScenario();
    await addTestPhoto(device);

    device.department.writer.runCommand(INCIDENT_ID, deleteIncident, undefined);
    await advanceTime();

    expect(await device.adapters.files.listNames()).toEqual([]);
  });
});
