import { closeIncident } from '@/domain/closing/close-incident';

import { startSeededIncident } from '../../dev/seed/incident-writer';
import { getTaskChip, getUnitCard, seedLargeFire, seedUnit } from '../support/board';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { pressButton } from '../support/settings';
import { startTouch } from '../support/touch';

for (const layout of LAYOUTS) {
  test(`board on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${demo.alderFire.id}`,
    });
    await expect(getUnitCard(page, 'Engine 1')).toBeVisible();
    await captureScreen(page, 'board');

    await getTaskChip(page, 'Roof ventilation').scrollIntoViewIfNeeded();
    const touch = await startTouch(page, getTaskChip(page, 'Roof ventilation'));
    await touch.moveTo(getUnitCard(page, 'Engine 3'));
    await page.screenshot({ path: `screenshots/board-drag-${layout}.png` });
    await touch.moveTo({ x: 100, y: 20 });
    await touch.release();

    await getTaskChip(page, 'Fire attack').click();
    await getUnitCard(page, 'Ladder 2').click();
    await captureScreen(page, 'board-duplicate-task');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Incident menu');
    await captureScreen(page, 'board-menu');
  });

  test(`unit and staffing sheets on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${demo.alderFire.id}`,
    });
    await getUnitCard(page, 'Engine 1').click();
    await captureScreen(page, 'board-unit');
    await pressButton(page, 'Change task');
    await captureScreen(page, 'board-task-picker');
    await pressButton(page, 'Close');
    await pressButton(page, /Ortiz/);
    await captureScreen(page, 'staffing-person');
    await pressButton(page, 'Close');
    await pressButton(page, 'Split crew');
    await captureScreen(page, 'staffing-new-crew');
    await pressButton(page, 'Close');
    await pressButton(page, 'Close');

    await pressButton(page, 'Add unit or person');
    await page.getByRole('checkbox').first().click();
    await captureScreen(page, 'board-add-units');
    await pressButton(page, 'Mutual aid');
    await captureScreen(page, 'staffing-mutual-aid');
    await pressButton(page, 'Close');
    await pressButton(page, 'Check in');
    await captureScreen(page, 'staffing-check-in');
  });

  test(`divisions on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}?tab=divisions`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await pressButton(page, 'Edit Floor 1');
    await captureScreen(page, 'divisions-supervisor');
    await pressButton(page, 'Close');
    await captureScreen(page, 'divisions');
  });

  test(`large, empty and closed boards on a ${layout}`, async ({ admin, openDevice }) => {
    const largeFire = await seedLargeFire(admin, [8, 6, 6, 5, 5]);
    const page = await openDevice({ session: admin, layout, path: `/incidents/${largeFire.id}` });
    await expect(getUnitCard(page, 'Engine 1')).toBeVisible();
    await captureScreen(page, 'board-30-units');

    const incident = await startSeededIncident(admin, { minutesAgo: 80 });
    await page.goto(`/incidents/${incident.id}`);
    await expect(page.getByText('No units yet')).toBeVisible();
    await captureScreen(page, 'board-empty');

    ['Engine 1', 'Ladder 1', 'Medic 1'].forEach((callSign, index) =>
      seedUnit(incident, callSign, { minute: 4 + index }),
    );
    incident.run(closeIncident, undefined, 78);
    await incident.upload();
    await expect(page.getByText('Read-only')).toBeVisible();
    await captureScreen(page, 'board-closed');
  });
}
