import type { Page } from '@playwright/test';

import { listIncidents, startSharing } from '@/api/generated/sdk.gen';

import { stallRequests } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function seekReplay(page: Page, ratio: number): Promise<void> {
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  const width = (await timeline.boundingBox())?.width ?? 0;
  await timeline.click({ position: { x: width * ratio, y: 26 } });
}

test.describe.configure({ timeout: 300_000 });

for (const layout of LAYOUTS) {
  test(`export and replay on a ${layout}`, async ({ demo, server, openDevice }) => {
    const { data } = await listIncidents({ client: demo.admin.client, query: { search: 'Birch' } });
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${data.incidents[0]?.id}`,
    });

    await page.getByRole('button', { name: 'Export' }).click();
    await captureScreen(page, 'export');
    const failExport = await stallRequests(page, `${server.url}/export/*`);
    await pressButton(page, /^Incident report/);
    await expect(page.getByText('Preparing the file')).toBeVisible();
    await captureScreen(page, 'export-preparing');
    failExport();
    await expect(page.getByText('The file could not be made')).toBeVisible();
    await captureScreen(page, 'export-error');
    await page.context().setOffline(true);
    await expect(page.getByText('Exporting needs a connection')).toBeVisible();
    await captureScreen(page, 'export-offline');
    await page.context().setOffline(false);
    await pressButton(page, 'Close');

    await page.getByRole('button', { name: 'Replay' }).click();
    await seekReplay(page, 0.43);
    await captureScreen(page, 'replay');

    await page.getByRole('tab', { name: 'Log' }).click();
    await page.getByRole('radio', { name: 'Tasks' }).click();
    await seekReplay(page, 0);
    await expect(page.getByText('Nothing of this kind yet')).toBeVisible();
    await captureScreen(page, 'replay-log-empty');
  });

  test(`sharing on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${demo.alderFire.id}`,
    });
    if (layout === 'phone') await page.getByRole('button', { name: 'Incident menu' }).click();
    await page.getByRole('switch', { name: 'Share' }).click();
    await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
    await captureScreen(page, 'share-sheet');
    await page.context().setOffline(true);
    await expect(page.getByText('Sharing needs a connection')).toBeVisible();
    await captureScreen(page, 'share-sheet-offline');
    await page.context().setOffline(false);

    await page.goto('/shared');
    await expect(page.getByText('Shared by your department')).toBeVisible();
    await captureScreen(page, 'shared-list');

    const { data: link } = await startSharing({
      client: demo.admin.client,
      path: { incidentId: demo.alderFire.id },
    });
    const viewer = await openDevice({ layout, path: `/shared/${link.token}` });
    await expect(viewer.getByText('Read-only · Alder Creek Fire')).toBeVisible();
    await captureScreen(viewer, 'shared-dashboard');
    await viewer.context().setOffline(true);
    await expect(viewer.getByText(/out of date/)).toBeVisible({ timeout: 30_000 });
    await captureScreen(viewer, 'shared-dashboard-stale');
    await viewer.context().setOffline(false);

    await viewer.goto(link.url);
    await captureScreen(viewer, 'situation-report');
  });

  test(`shared list with no links on a ${layout}`, async ({ admin, server, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/shared' });
    await expect(page.getByText('Nothing is being shared')).toBeVisible();
    await captureScreen(page, 'shared-list-empty');
    await pressButton(page, 'Open a link');
    await page.getByLabel('Link', { exact: true }).fill('418 Alder Street');
    await pressButton(page, 'Open');
    await captureScreen(page, 'open-link-error');

    const failList = await stallRequests(page, `${server.url}/shared`);
    await page.reload();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'shared-list-loading');
    failList();
    await expect(page.getByText('The list did not load')).toBeVisible();
    await captureScreen(page, 'shared-list-error');
    await page.context().setOffline(true);
    await expect(page.getByText('Shared dashboards need a connection')).toBeVisible();
    await captureScreen(page, 'shared-list-offline');
  });
}
