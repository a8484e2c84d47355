import { createAccount } from '@dev/seed/accounts';
import { startSeededIncident } from '@dev/seed/incident-writer';
import { getDemoPhotoPath } from '@dev/seed/photos';

import { simulateCondition } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`photos on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}?tab=photos`;
    const page = await openDevice({ session: demo.admin, layout, path });
    const tiles = page.getByRole('button', { name: /^Photo at/ });
    await expect(tiles.locator('img')).toHaveCount(4);

    await page.context().setOffline(true);
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'From library' }).click();
    await (await fileChooser).setFiles(getDemoPhotoPath('side-a'));
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(page, 'photos');

    await tiles.first().click();
    await captureScreen(page, 'photo-viewer');
  });

  test(`no photos, no camera and nobody to transfer to on a ${layout}`, async ({
    admin,
    openDevice,
  }) => {
    const { id } = await startSeededIncident(admin, { address: '52 Orchard Lane' });
    const page = await openDevice({ session: admin, layout, path: `/incidents/${id}?tab=photos` });
    await expect(page.getByText('No photos yet')).toBeVisible();
    await captureScreen(page, 'photos-empty');

    await simulateCondition(page, 'cameraDenied');
    await page.reload();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'photos-camera-denied');

    await pressButton(page, 'Incident menu');
    await pressButton(page, 'Transfer command');
    await expect(page.getByText('No one else is signed in')).toBeVisible();
    await captureScreen(page, 'transfer-empty');
    await page.context().setOffline(true);
    await expect(page.getByText('An offer needs a connection')).toBeVisible();
    await captureScreen(page, 'transfer-offline');
  });

  test(`transfer of command on a ${layout}`, async ({ demo, openDevice }) => {
    const deputy = await createAccount(demo.admin, {
      name: 'Robin Vance',
      rank: 'Deputy chief',
      role: 'officer',
    });
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${demo.alderFire.id}`,
    });
    const receiverPage = await openDevice({ session: deputy, layout });

    await page.getByRole('button', { name: 'Incident menu' }).click();
    await page.getByRole('button', { name: 'Transfer command' }).click();
    await expect(page.getByText('Robin Vance')).toBeVisible();
    await captureScreen(page, 'transfer');

    await page.getByRole('button', { name: /Record a radio transfer/ }).click();
    await captureScreen(page, 'transfer-radio');

    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await page.getByRole('button', { name: /Robin Vance/ }).click();
    await expect(receiverPage.getByText('BC Morgan offers you command')).toBeVisible();
    await captureScreen(receiverPage, 'transfer-offer');
    await captureScreen(page, 'transfer-pending');

    await pressButton(receiverPage, 'Decline');
    await expect(page.getByText(/declined\. Command has not changed/)).toBeVisible();
    await captureScreen(page, 'transfer-declined');
  });
}
