import type { Page } from '@playwright/test';

import { LAYOUTS } from '../support/devices';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureMenuSheet(page: Page, itemName: string, screenName: string): Promise<void> {
  await page.getByRole('button', { name: 'Incident menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
  await captureScreen(page, screenName);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

for (const layout of LAYOUTS) {
  test(`incident sheets on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({ layout, session: demo.admin });
    await page.getByText('Route 9 north, mile 42').click();
    await captureMenuSheet(page, 'Incident details', 'incident-details');
    await captureMenuSheet(page, 'Close incident', 'close-incident');
    await captureMenuSheet(page, 'Add task', 'add-task');

    await page.getByRole('button', { name: 'Incident menu' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Add task' }).click();
    await page.getByRole('radio', { name: 'From a template' }).click();
    await captureScreen(page, 'add-template');
  });
}
