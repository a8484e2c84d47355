import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { seedHouseFire } from '../support/safety';
import { captureScreen } from '../support/screenshots';
import { selectTab } from '../support/tabs';

for (const layout of LAYOUTS) {
  test(`benchmarks and checklists on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}?tab=benchmarks`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await expect(page.getByRole('checkbox', { name: 'Knockdown' })).toBeVisible();
    await captureScreen(page, 'benchmarks');

    await selectTab(page, 'Checklists');
    await captureScreen(page, 'checklists');
  });

  test(`a triggered checklist on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedHouseFire(admin);
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await pressButton(page, 'Open Size-up');
    await page.getByRole('checkbox', { name: 'Is there a basement?' }).click();
    await captureScreen(page, 'checklist-sheet');
  });
}
