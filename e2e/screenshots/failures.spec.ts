import { createAccount } from '@dev/seed/accounts';
import { startSeededIncident } from '@dev/seed/incident-writer';
import { seedDistrict } from '@dev/seed/map';
import { getDemoPhotoPath } from '@dev/seed/photos';

import { simulateCondition } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

/** The server expires an offer after two minutes, by its own clock. */
const TRANSFER_EXPIRY_TIMEOUT_MS = 150_000;

for (const layout of LAYOUTS) {
  test(`a refused photo on a ${layout}`, async ({ admin, server, openDevice }) => {
    const { id } = await startSeededIncident(admin, { address: '52 Orchard Lane' });
    const page = await openDevice({ session: admin, layout, path: `/incidents/${id}?tab=photos` });
    await page.route(`${server.url}/incidents/${id}/photos/*`, (route) =>
      route.fulfill({ status: 413, json: { code: 'fileTooLarge', message: 'injected fault' } }),
    );
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'From library');
    await (await fileChooser).setFiles(getDemoPhotoPath('side-a'));
    await expect(page.getByText('Not uploaded')).toBeVisible();
    await captureScreen(page, 'photos-refused');

    await pressButton(page, /^Photo at/);
    await expect(page.getByText('The server didn’t accept this photo')).toBeVisible();
    await captureScreen(page, 'photo-viewer-refused');
  });

  test(`an unreadable building plan on a ${layout}`, async ({ admin, openDevice }) => {
    await seedDistrict({ admin });
    const { id } = await startSeededIncident(admin, { address: '418 Alder Street' });
    const page = await openDevice({ session: admin, layout });
    await simulateCondition(page, 'pdfUnreadable');
    await page.goto(`/incidents/${id}`);
    await pressButton(page, /^Pre-plan/);
    await expect(page.getByText('This plan can’t be shown')).toBeVisible();
    await captureScreen(page, 'plan-unreadable');
  });

  test(`the district download on a ${layout}`, async ({ admin, server, openDevice }) => {
    await seedDistrict({ admin });
    const page = await openDevice({ session: admin, layout });
    await page.route(`${server.url}/auth/session`, async (route) => {
      const response = await route.fetch();
      const json = { ...(await response.json()), mapboxAccessToken: 'pk.preview' };
      await route.fulfill({ response, json });
    });
    await page.goto('/settings/offline-map');
    await pressButton(page, 'Download district');
    await expect(page.getByText('The download stopped')).toBeVisible();
    await captureScreen(page, 'offline-map-failed');

    await simulateCondition(page, 'tileDownloadStalls');
    await pressButton(page, 'Download district');
    await expect(page.getByText('Downloading, 40%')).toBeVisible();
    await captureScreen(page, 'offline-map-downloading');
  });
}

test('an expired offer of command on both layouts', async ({ admin, openDevice }) => {
  test.slow();
  const deputy = await createAccount(admin, {
    name: 'Robin Vance',
    rank: 'Deputy chief',
    role: 'officer',
  });
  await openDevice({ session: deputy });
  const { id } = await startSeededIncident(admin, { address: '52 Orchard Lane' });
  const path = `/incidents/${id}`;
  const tabletPage = await openDevice({ session: admin, path });
  const phonePage = await openDevice({ session: admin, layout: 'phone', path });
  await pressButton(tabletPage, 'Incident menu');
  await pressButton(tabletPage, 'Transfer command');
  await pressButton(tabletPage, /Robin Vance/);

  await Promise.all(
    [tabletPage, phonePage].map(async (page) => {
      const toast = page.getByText(/didn’t answer\. Command has not changed/);
      await expect(toast).toBeVisible({ timeout: TRANSFER_EXPIRY_TIMEOUT_MS });
      await captureScreen(page, 'transfer-expired');
    }),
  );
});
