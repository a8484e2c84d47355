import { startSeededIncident } from '@dev/seed/incident-writer';
import { getDemoPhotoPath } from '@dev/seed/photos';
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { RETRY_TIMEOUT_MS } from './support/node-devices';

async function addFromLibrary(
  page: Page,
  files: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'From library' }).click();
  await (await fileChooser).setFiles(files);
}

function getTile(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo at/ });
}

test('a photo survives a restart with no server, then reaches a second device with its location', async ({
  admin,
  openDevice,
  server,
}) => {
  const path = `/incidents/${(await startSeededIncident(admin)).id}?tab=photos`;
  const tablet = await openDevice({ session: admin, path });
  await tablet.context().grantPermissions(['geolocation']);
  await tablet.context().setGeolocation({ latitude: 42.37252, longitude: -71.10233 });
  await expect(tablet.getByText('Synced', { exact: true })).toBeVisible();

  await server.stop();
  try {
    await addFromLibrary(tablet, getDemoPhotoPath('side-a'));
    await expect(getTile(tablet)).toContainText('Waiting to upload');
    await tablet.reload();
    await expect(getTile(tablet).locator('img')).toHaveJSProperty('naturalWidth', 1200);
  } finally {
    await server.start();
  }

  const phone = await openDevice({ session: admin, layout: 'phone', path });
  await expect(getTile(phone).locator('img')).toHaveJSProperty('naturalWidth', 1200, {
    timeout: RETRY_TIMEOUT_MS,
  });
  await getTile(phone).click();
  await expect(phone.getByRole('dialog')).toContainText('42.37252, -71.10233');
  await expect(getTile(tablet)).not.toContainText(/upload/i);
});

test('a large photo is scaled down to 1,920 pixels', async ({ admin, openDevice }) => {
  const tablet = await openDevice({
    session: admin,
    path: `/incidents/${(await startSeededIncident(admin)).id}?tab=photos`,
  });
  const dataUrl = await tablet.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2400, height: 3200 }).toDataURL(),
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',')), 'base64');

  await addFromLibrary(tablet, { name: 'large.png', mimeType: 'image/png', buffer });

  await expect(getTile(tablet).locator('img')).toHaveJSProperty('naturalHeight', 1920, {
    timeout: RETRY_TIMEOUT_MS,
  });
});
