import type { Page } from '@playwright/test';

import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function openTab(page: Page, tabId: string): Promise<void> {
  await page.goto(`${new URL(page.url()).pathname}?tab=${tabId}`);
}

async function captureMenuSheet(page: Page, itemName: string, screenName: string): Promise<void> {
  await page.getByRole('button', { name: 'Incident menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
  await captureScreen(page, screenName);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

for (const layout of LAYOUTS) {
  test(`victims and log on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({ layout, session: demo.admin });
    await page.getByText('Route 9 north, mile 42').click();
    await openTab(page, 'victims');
    await page.getByRole('button', { name: 'Add minor victim' }).click();
    await captureScreen(page, 'victims');
    await page.getByRole('button', { name: /Gray sedan/ }).click();
    await captureScreen(page, 'victim-sheet');

    await openTab(page, 'log');
    await page.getByRole('button', { name: 'Add note' }).click();
    await page.getByLabel('Note', { exact: true }).fill('Tow trucks requested for both cars.');
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await captureScreen(page, 'add-note-discard');
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('button', { name: 'Add to log' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen(page, 'log');
  });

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
