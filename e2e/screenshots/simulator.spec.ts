import type { Page } from '@playwright/test';

import { getTaskChip, getUnitCard } from '../support/board';
import { stallRequests } from '../support/conditions';
import { LAYOUTS, signIn } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function skipEvents(page: Page, eventCount: number): Promise<void> {
  for (let index = 0; index < eventCount; index += 1) {
    await page.getByRole('button', { name: 'Skip to the next event' }).click();
  }
}

async function assignTask(page: Page, taskName: string, callSign: string): Promise<void> {
  await getTaskChip(page, taskName).click();
  await getUnitCard(page, callSign).click();
}

for (const layout of LAYOUTS) {
  test(`simulator on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/simulator' });
    await page.getByRole('button', { name: /Your first incident/ }).click();
    await captureScreen(page, 'simulator-briefing');

    await page.getByRole('button', { name: 'Start simulation' }).click();
    await skipEvents(page, 3);
    await captureScreen(page, 'simulator-guide');

    await page.getByRole('button', { name: /^Simulation/ }).click();
    await captureScreen(page, 'simulator-radio');
    await page.getByRole('button', { name: 'Close', exact: true }).click();

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('button', { name: /House fire with a Mayday/ }).click();
    await page.getByRole('button', { name: 'Start simulation' }).click();
    await skipEvents(page, 2);
    await assignTask(page, 'RIT', 'Engine 3');
    await assignTask(page, 'Fire attack', 'Engine 1');
    await skipEvents(page, 5);
    await captureScreen(page, 'simulator-mayday');

    await page.getByRole('button', { name: 'Incident menu' }).click();
    await page.getByRole('button', { name: 'End simulation' }).click();
    await captureScreen(page, 'simulator-end');
    await page.getByRole('button', { name: 'End and debrief' }).click();
    await expect(page.getByRole('heading', { name: 'Debrief' })).toBeVisible();
    await captureScreen(page, 'simulator-debrief');

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByText('In progress').scrollIntoViewIfNeeded();
    await captureScreen(page, 'simulator');
  });

  test(`simulator with no scenarios on a ${layout}`, async ({ server, admin, openDevice }) => {
    const page = await openDevice({ layout });
    const failRequests = await stallRequests(page, `${server.url}/scenarios`);
    await signIn(page, admin);
    await page.getByRole('tab', { name: 'Simulator' }).click();
    await captureScreen(page, 'simulator-loading');

    failRequests();
    await expect(page.getByText('Couldn’t load the scenarios')).toBeVisible();
    await captureScreen(page, 'simulator-error');

    await page.route(`${server.url}/**`, (route) => route.abort());
    await page.context().setOffline(true);
    await expect(page.getByText('Connect once to get the scenarios')).toBeVisible();
    await captureScreen(page, 'simulator-offline');
  });
}
