import { createAccount } from '@dev/seed/accounts';
import { getDemoPhotoPath } from '@dev/seed/photos';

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
  });
}
