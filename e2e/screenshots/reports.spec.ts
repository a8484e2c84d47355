import type { Page } from '@playwright/test';

import { listIncidents, startSharing } from '@/api/generated/sdk.gen';

import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function seekReplay(page: Page, ratio: number): Promise<void> {
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  const width = (await timeline.boundingBox())?.width ?? 0;
  await timeline.click({ position: { x: width * ratio, y: 26 } });
}

for (const layout of LAYOUTS) {
  test(`export and replay on a ${layout}`, async ({ demo, openDevice }) => {
    const { data } = await listIncidents({ client: demo.admin.client, query: { search: 'Birch' } });
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${data.incidents[0]?.id}`,
    });

    await page.getByRole('button', { name: 'Export' }).click();
    await captureScreen(page, 'export');
    await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();

    await page.getByRole('button', { name: 'Replay' }).click();
    await seekReplay(page, 0.43);
    await captureScreen(page, 'replay');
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

    await viewer.goto(link.url);
    await captureScreen(viewer, 'situation-report');
  });
}
