import { getUnitCard } from '../support/board';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`staffing on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await getUnitCard(page, 'Engine 1').click();
    await pressButton(page, /Ortiz/);
    await captureScreen(page, 'staffing-person');
    await pressButton(page, 'Close');

    await pressButton(page, 'Split crew');
    await captureScreen(page, 'staffing-new-crew');
    await pressButton(page, 'Close');
    await pressButton(page, 'Close');

    await pressButton(page, 'Check in a person');
    await captureScreen(page, 'staffing-check-in');

    await pressButton(page, /^Chris Doyle/);
    await pressButton(page, 'No unit, 1 person');
    await captureScreen(page, 'staffing-no-unit');
    await pressButton(page, 'Close');

    await pressButton(page, 'Add unit or person');
    await pressButton(page, 'Mutual aid');
    await pressButton(page, 'Add unit');
    await captureScreen(page, 'staffing-mutual-aid');
  });

  test(`divisions on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}?tab=divisions`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await pressButton(page, 'Edit Floor 1');
    await captureScreen(page, 'divisions-supervisor');
    await pressButton(page, 'Close');
    await captureScreen(page, 'divisions');

    await pressButton(page, 'Move Ladder 2');
    await captureScreen(page, 'divisions-unit-selected');

    await pressButton(page, 'New');
    await page.getByLabel('Name', { exact: true }).fill('Floor 1');
    await pressButton(page, 'Create');
    await captureScreen(page, 'divisions-new');
  });
}
