import { getTaskChip, getUnitCard } from '../support/board';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { startTouch } from '../support/touch';

const POINT_IN_HEADER = { x: 100, y: 20 };

for (const layout of LAYOUTS) {
  test(`board on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await expect(getUnitCard(page, 'Engine 1')).toBeVisible();
    await captureScreen(page, 'board');

    await captureScreen(page, 'board-drag', {
      async startGesture() {
        await getTaskChip(page, 'Roof ventilation').scrollIntoViewIfNeeded();
        const touch = await startTouch(page, getTaskChip(page, 'Roof ventilation'));
        await touch.moveTo(getUnitCard(page, 'Ladder 1'));
        return async () => {
          await touch.moveTo(POINT_IN_HEADER);
          await touch.release();
        };
      },
    });

    await getTaskChip(page, 'Fire attack').click();
    await captureScreen(page, 'board-task-selected');

    await getUnitCard(page, 'Ladder 2').click();
    await captureScreen(page, 'board-duplicate-task');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Incident menu');
    await captureScreen(page, 'board-menu');
  });

  test(`unit sheets on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await getUnitCard(page, 'Engine 4').click();
    await captureScreen(page, 'board-unit-rit');
    await pressButton(page, 'Close');

    await getUnitCard(page, 'Engine 1').click();
    await captureScreen(page, 'board-unit');

    await pressButton(page, 'Change task');
    await captureScreen(page, 'board-task-picker');
    await pressButton(page, 'Close');
    await pressButton(page, 'Close');

    await pressButton(page, 'Add unit or person');
    await page.getByRole('checkbox').first().click();
    await captureScreen(page, 'board-add-units');
  });
}

test('the More tab on a phone', async ({ demo, openDevice }) => {
  const path = `/incidents/${demo.alderFire.id}`;
  const page = await openDevice({ session: demo.admin, layout: 'phone', path });
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'board-more');
});
