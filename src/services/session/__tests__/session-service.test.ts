import { createFakeServer } from '@dev/fake-server';
import { ADMIN, DEPARTMENT, OFFICER } from '@dev/testing/builders/department';
import {
  getPendingCount,
  listStoredNotes,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, startTestDevice } from '@dev/testing/test-device';
import { v4 } from 'uuid';

import { createServices } from '@/services/create-services';

describe('the stored session', () => {
  it('opens with no server', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);

    await device.restart();
    await advanceTime(600_000);

    expect(device.getSessionStatus()).toBe('signedIn');
  });

  it('keeps its token out of ordinary storage', async () => {
    const { server, device } = await startSyncScenario();
    const { storage } = device.adapters;

    const [token] = server.database.sessions.keys();

    expect(storage.getAllKeys().map(storage.getString).join()).not.toContain(token);
  });

  it('waits while the keychain is locked, and opens on resume', async () => {
    const { device } = await startSyncScenario();
    device.adapters.secureStore.isLocked = true;
    await device.restart();
    expect(device.getSessionStatus()).toBe('locked');

    device.adapters.secureStore.isLocked = false;
    device.adapters.appState.setForeground(true);
    await advanceTime();

    expect(device.getSessionStatus()).toBe('signedIn');
  });

  it('follows a change of role', async () => {
    const { server, device } = await startSyncScenario();

    server.database.settings.members = [{ ...ADMIN, role: 'officer' }];
    server.database.notifyResourceChanged('settings');
    await advanceTime();

    expect(device.department.getSession().member.role).toBe('officer');
  });
});

describe('signing out', () => {
  it('revokes the token and stops all requests', async () => {
    const { server, device } = await startSyncScenario();

    await device.services.session.signOut();
    await advanceTime();
    const requestCount = server.requests.length;
    await advanceTime(600_000);

    expect(server.database.sessions.size).toBe(0);
    expect(server.requests).toHaveLength(requestCount);
  });

  it('lasts across a restart even if the keychain kept the token', async () => {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    device.adapters.secureStore.isLocked = true;
    await device.services.session.signOut();
    device.adapters.secureStore.isLocked = false;

    await device.restart();

    expect(device.getSessionStatus()).toBe('signedOut');
  });

  it("does not reopen with the next member's token when storage was full", async () => {
    const { device } = await startSyncScenario();
    device.adapters.storage.isFull = true;
    await device.services.session.signOut();
    await device.signIn(OFFICER);

    await device.restart();

    expect(device.getSessionStatus()).toBe('signedOut');
  });

  it('keeps the queue, which the next member uploads under its author', async () => {
    const { server, device } = await startSyncScenario();
    device.adapters.network.setConnected(false);
    writeNote(device, 'From the chief');
    await device.services.session.signOut();
    device.adapters.network.setConnected(true);

    await device.signIn(OFFICER);

    expect(server.database.entries.at(-1)).toMatchObject({
      text: 'From the chief',
      memberId: ADMIN.id,
    });
  });

  it('shows another department neither the cache nor the queue', async () => {
    const { device } = await startSyncScenario();
    device.adapters.network.setConnected(false);
    writeNote(device, 'Private');
    await device.services.session.signOut();
    device.adapters.network.setConnected(true);
    const otherServer = createFakeServer({ department: { ...DEPARTMENT, id: v4() } });

    const otherDevice = await startTestDevice(otherServer, { adapters: device.adapters });

    expect(otherDevice.getIncident()).toBeUndefined();
    expect(JSON.stringify(otherServer.requests)).not.toContain('Private');
  });

  it('sends another server nothing of this one', async () => {
    const { device } = await startSyncScenario();
    const otherServer = createFakeServer();
    const httpAdapter = otherServer.createHttpAdapter();
    const services = createServices({
      adapters: device.adapters,
      apiUrl: 'https://other.test',
      httpAdapter,
    });

    await services.session.restore();

    expect(services.session.store.getState().status).toBe('signedOut');
    expect(otherServer.requests).toEqual([]);
  });
});

describe('a 401', () => {
  it('returns to sign-in', async () => {
    const { server, device } = await startSyncScenario();
    server.database.sessions.clear();

    writeNote(device, 'Water on fire');
    await advanceTime();

    expect(device.services.session.store.getState()).toMatchObject({
      status: 'signedOut',
      isExpired: true,
    });
  });

  it('keeps 500 queued entries, which upload after the next sign-in', async () => {
    const { server, device } = await startSyncScenario();
    server.database.sessions.clear();
    for (let index = 0; index < 500; index += 1) writeNote(device, `Note ${index}`);
    await advanceTime();
    await device.restart();

    await device.signIn(ADMIN);

    expect(listStoredNotes(server)).toHaveLength(500);
    expect(getPendingCount(device)).toBe(0);
  });
});
