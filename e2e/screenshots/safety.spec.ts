import type { Page } from '@playwright/test';

import { markMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { listActiveUnits } from '@/domain/units/unit-summary';

import { seedLargeFire } from '../support/board';
import { getButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { seedHouseFire } from '../support/safety';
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
    await captureScreen(page, 'mayday-second');

    if (layout === 'phone') await closeSheet(page);
    await getButton(page, 'Evacuate').click();
    await captureScreen(page, 'evacuation-confirm');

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

  test(`strategy and evacuation on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedHouseFire(admin);
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await getButton(page, 'Strategy: Not declared').click();
    await captureScreen(page, 'strategy');

    await page.getByRole('radio', { name: 'Defensive' }).click();
    await captureScreen(page, 'evacuation-defensive');

    await getButton(page, 'Cancel evacuation…').click();
    await captureScreen(page, 'evacuation-cancel');
  });

  test(`many missing crews on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedLargeFire(admin, [6, 6]);
    incident.run(startPar, undefined, 8);
    for (const { id } of listActiveUnits(incident.getState()).slice(0, 8))
      incident.run(markMissing, { crewId: id });
    await incident.upload();
    const path = `/incidents/${incident.id}?tab=par`;
    const page = await openDevice({ session: admin, layout, path });
    await expect(getButton(page, 'MISSING, Engine 1 · Floor 1')).toBeVisible();
    await captureScreen(page, 'par-many-missing');
  });
}
