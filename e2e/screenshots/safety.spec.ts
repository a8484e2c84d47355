import type { Page } from '@playwright/test';

import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getButton, seedHouseFire } from '../support/safety';
import { captureScreen } from '../support/screenshots';

async function closeSheet(page: Page): Promise<void> {
  await getButton(page.getByRole('dialog').last(), 'Close').click();
}

for (const layout of LAYOUTS) {
  test(`PAR and Mayday on a ${layout}`, async ({ demo, openDevice }) => {
    test.slow();
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${demo.alderFire.id}?tab=par`,
    });
    await getButton(page, 'Start PAR').click();
    await getButton(page, 'Engine 2 accounted').click();
    await captureScreen(page, 'par');

    await getButton(page, 'By division').click();
    await captureScreen(page, 'par-divisions');
    await closeSheet(page);

    await getButton(page, 'Engine 1 missing').click();
    await page.getByRole('checkbox', { name: 'FF Kim' }).click();
    await captureScreen(page, 'par-missing');

    await getButton(page, 'Declare Mayday').click();
    await getButton(page, 'Who, what, where, air').click();
    await page.getByRole('checkbox', { name: 'Fell through floor' }).click();
    await page.getByRole('checkbox', { name: 'Basement' }).click();
    await page.getByRole('radio', { name: 'Half' }).click();
    await captureScreen(page, 'mayday-details');

    await getButton(page, 'Done').click();
    await page.getByRole('checkbox', { name: 'Acknowledge the caller' }).click();
    await captureScreen(page, 'mayday');

    await getButton(page, 'Resolve Mayday…').click();
    await captureScreen(page, 'mayday-resolve');
    await closeSheet(page);

    await getButton(page, 'Deploy Engine 4').click();
    if (layout === 'phone') await closeSheet(page);
    await getButton(page, 'Declare a Mayday').click();
    await captureScreen(page, 'mayday-crew');

    await getButton(page, 'Mayday from Engine 4').click();
    if (layout === 'phone') await closeSheet(page);
    await getButton(page, 'Evacuate').click();
    await getButton(page, 'Evacuate now').click();
    await getButton(page, 'Ladder 1 is out').click();
    await captureScreen(page, 'evacuation');

    if (layout === 'phone') await closeSheet(page);
    await page.getByRole('tab', { name: /^Tasks/ }).click();
    await captureScreen(page, 'mayday-board');

    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Open')).toBeVisible();
    await captureScreen(page, 'mayday-elsewhere');
  });

  test(`benchmarks, checklists and strategy on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}`;
    const page = await openDevice({ session: demo.admin, layout, path: `${path}?tab=benchmarks` });
    await expect(page.getByRole('checkbox', { name: 'Knockdown' })).toBeVisible();
    await captureScreen(page, 'benchmarks');

    await page.goto(`${path}?tab=checklists`);
    await expect(page.getByRole('heading', { name: 'Size-up' })).toBeVisible();
    await captureScreen(page, 'checklists');

    await getButton(page, 'Strategy: Offensive').click();
    await captureScreen(page, 'strategy');
  });

  test(`prompts on a ${layout}`, async ({ admin, openDevice }) => {
    const newFire = await seedHouseFire(admin);
    const page = await openDevice({
      session: admin,
      layout,
      path: `/incidents/${newFire.id}?tab=par`,
    });
    await expect(page.getByText('No PAR yet')).toBeVisible();
    await captureScreen(page, 'par-empty');

    const overdueFire = await seedHouseFire(admin, 19);
    await page.goto(`/incidents/${overdueFire.id}?tab=par`);
    await expect(page.getByText('Overdue', { exact: true })).toBeVisible();
    await captureScreen(page, 'par-overdue');
  });
}
