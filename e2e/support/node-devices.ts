import type { ApiSession } from '@dev/seed/accounts';
import { type NodeDevice, startNodeDevice } from '@dev/testing/node-device';

import { expect, test as base } from './fixtures';

/** Longer than a device's longest wait between retries. */
export const RETRY_TIMEOUT_MS = 25_000;

export async function waitUntilSynced(device: NodeDevice): Promise<void> {
  const getState = (): object => ({
    ...device.department.sync.store.getState(),
    ...device.department.queue.store.getState(),
  });
  await expect
    .poll(getState, { timeout: RETRY_TIMEOUT_MS })
    .toMatchObject({ isInSync: true, pendingCount: 0, refusedWrites: [] });
}

/** Adds `startDevice`: the app's services with no browser, signed in and in sync. */
export const test = base.extend<{
  startDevice: (session: ApiSession, skewMs?: number) => Promise<NodeDevice>;
}>({
  startDevice: async ({}, use) => {
    const devices: NodeDevice[] = [];
    await use(async (session, skewMs = 0) => {
      const device = await startNodeDevice(session);
      devices.push(device);
      device.adapters.clock.skewMs = skewMs;
      await device.restart();
      await waitUntilSynced(device);
      return device;
    });
    devices.forEach((device) => device.services.stop());
  },
});
