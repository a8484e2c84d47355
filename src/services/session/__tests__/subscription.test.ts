import { createFakeServer, type FakeServer } from '@dev/fake-server';
import { DEPARTMENT } from '@dev/testing/builders/department';
import {
  listStoredNotes,
  RETRY_WINDOW_MS,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, startTestDevice } from '@dev/testing/test-device';

function setSubscription({ database }: FakeServer, subscriptionActive: boolean): void {
  database.settings.department = { ...DEPARTMENT, subscriptionActive };
  database.notifyResourceChanged('settings');
}

describe('an inactive subscription', () => {
  it('blocks sign-in', async () => {
    jest.useFakeTimers();
    const server = createFakeServer({ department: { ...DEPARTMENT, subscriptionActive: false } });

    expect((await startTestDevice(server)).getSessionStatus()).toBe('inactive');
  });

  it('does not interrupt a running app', async () => {
    const { server, device } = await startSyncScenario();

    setSubscription(server, false);
    await advanceTime();

    expect(device.getSessionStatus()).toBe('signedIn');
  });

  it('does not interrupt an app that started with no server', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    await device.restart();

    setSubscription(server, false);
    server.setRunning(true);
    await advanceTime(RETRY_WINDOW_MS);

    expect(device.getSessionStatus()).toBe('signedIn');
  });

  it('blocks the next start, and still uploads the queue', async () => {
    const { server, device } = await startSyncScenario();
    writeNote(device, 'Water on fire');
    device.services.stop();
    setSubscription(server, false);

    await device.restart();

    expect(device.getSessionStatus()).toBe('inactive');
    expect(listStoredNotes(server)).toEqual(['Water on fire']);
  });

  it('unblocks on retry once it is renewed', async () => {
    jest.useFakeTimers();
    const server = createFakeServer({ department: { ...DEPARTMENT, subscriptionActive: false } });
    const device = await startTestDevice(server);
    server.database.settings.department = DEPARTMENT;

    await device.services.session.restore();

    expect(device.getSessionStatus()).toBe('signedIn');
  });
});
