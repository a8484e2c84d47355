import { seedLargeFire } from '../support/board';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { seedHouseFire } from '../support/safety';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`a PAR from start to history on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedHouseFire(admin);
    const path = `/incidents/${incident.id}?tab=par`;
    const page = await openDevice({ session: admin, layout, path });
    await expect(page.getByText('No PAR yet')).toBeVisible();
    await captureScreen(page, 'par-empty');

    await pressButton(page, 'Start PAR');
    await pressButton(page, 'Engine 1 accounted');
    await pressButton(page, 'Ladder 1 accounted');
    await captureScreen(page, 'par-complete');

    await pressButton(page, /^Engine 1, 3 of 3/);
    await captureScreen(page, 'par-correction');
    await pressButton(page, 'Close');

    await pressButton(page, 'Start PAR');
    await pressButton(page, /Manual/);
    await page.getByText('3 of 3').scrollIntoViewIfNeeded();
    await captureScreen(page, 'par-history');
  });

  test(`an overdue PAR on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedHouseFire(admin, 19);
    const path = `/incidents/${incident.id}?tab=par`;
    const page = await openDevice({ session: admin, layout, path });
    await expect(page.getByText('Overdue', { exact: true })).toBeVisible();
    await captureScreen(page, 'par-overdue');
  });

  test(`a PAR of 36 units on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedLargeFire(admin, [8, 7, 7, 7, 7]);
    const path = `/incidents/${incident.id}?tab=par`;
    const page = await openDevice({ session: admin, layout, path });
    await pressButton(page, 'Start PAR');
    await pressButton(page, 'Engine 1 accounted');
    await captureScreen(page, 'par-36-units');
  });
}
