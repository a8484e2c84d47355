import { FakeApiError } from '@dev/fake-server/route';
import {
  listStoredNotes,
  RETRY_WINDOW_MS,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, type TestDevice } from '@dev/testing/test-device';
import { v4 } from 'uuid';

import type { Unit } from '@/api/generated/types.gen';
import type { SettingsEdit } from '@/domain/settings/settings-edit';

const ENGINE: Unit = {
  id: v4(),
  callSign: 'Engine 1',
  type: 'engine',
  capacity: 4,
  defaultCrewMemberIds: [],
  isRetired: false,
};
const ADD_ENGINE: SettingsEdit = {
  summary: 'Add Engine 1',
  action: 'create',
  collection: 'units',
  record: ENGINE,
};
const RESIZE_ENGINE: SettingsEdit = {
  summary: 'Edit Engine 1',
  action: 'update',
  collection: 'units',
  id: ENGINE.id,
  fields: { capacity: 6 },
};

function listUnits(device: TestDevice): Unit[] {
  return device.department.settings.store.getState().data.units;
}

describe('cached settings', () => {
  it('load again when sync reports a change', async () => {
    const { server, device } = await startSyncScenario();

    server.database.settings.units = [ENGINE];
    server.database.notifyResourceChanged('settings');
    await advanceTime();

    expect(listUnits(device)).toEqual([ENGINE]);
  });

  it('are revalidated with their ETag after a restart', async () => {
    const { server, device } = await startSyncScenario();

    await device.restart();

    expect(server.listRequests('GET', '/settings').at(-1)?.ifNoneMatch).toMatch(/^".+"$/);
  });

  it('stay on screen when a refresh fails', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('GET', '/settings', new FakeApiError(500, 'internal'), Infinity);

    await device.restart();

    expect(device.department.settings.store.getState()).toMatchObject({
      status: 'ready',
      data: { members: { length: 3 } },
    });
  });
});

describe('a queued settings edit', () => {
  it('shows after a restart with no server', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    device.department.settings.queueEdit(ADD_ENGINE);

    await device.restart();

    expect(listUnits(device)).toEqual([ENGINE]);
  });

  it('never disappears between its upload and the next load', async () => {
    const { device } = await startSyncScenario();
    const unitCounts = new Set<number>();
    device.department.settings.store.subscribe(({ data }) => unitCounts.add(data.units.length));

    device.department.settings.queueEdit(ADD_ENGINE);
    await advanceTime();

    expect([...unitCounts]).toEqual([1]);
  });

  it('creates one record when its response is lost', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', '/units', 'lostResponse');

    device.department.settings.queueEdit(ADD_ENGINE);
    await advanceTime(RETRY_WINDOW_MS);

    expect(server.listRequests('POST', '/units').map(({ body }) => body)).toEqual([ENGINE, ENGINE]);
    expect(listUnits(device)).toEqual([ENGINE]);
  });

  it('sends only the changed fields', async () => {
    const { server, device } = await startSyncScenario();

    device.department.settings.queueEdit(RESIZE_ENGINE);
    await advanceTime();

    expect(server.listRequests('PATCH', '/units/{id}')[0]?.body).toEqual({ capacity: 6 });
  });

  it('moves to review with later edits of its record when refused', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', '/units', new FakeApiError(409, 'callSignInUse'));

    [ADD_ENGINE, RESIZE_ENGINE].forEach(device.department.settings.queueEdit);
    await advanceTime();

    expect(device.department.queue.store.getState().refusedWrites).toHaveLength(2);
    expect(listUnits(device)).toEqual([]);
  });

  it('holds back no log entry when refused', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', '/units', new FakeApiError(409, 'callSignInUse'));

    device.department.settings.queueEdit(ADD_ENGINE);
    writeNote(device, ENGINE.id);
    await advanceTime();

    expect(listStoredNotes(server)).toEqual([ENGINE.id]);
  });

  it('counts a deletion as done when the record is already gone', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('DELETE', '/shifts/{id}', new FakeApiError(404, 'notFound'));

    device.department.settings.queueEdit({
      summary: 'Delete shift',
      action: 'delete',
      collection: 'shifts',
      id: v4(),
    });
    await advanceTime();

    expect(device.department.queue.store.getState()).toMatchObject({
      pendingCount: 0,
      refusedWrites: [],
    });
  });
});
