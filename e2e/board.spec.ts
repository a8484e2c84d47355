import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';

import { fetchLogText, getTaskChip, getUnitCard, seedLargeFire, seedUnit } from './support/board';
import { LAYOUTS, VIEWPORTS } from './support/devices';
import { expect, test } from './support/fixtures';
import { dragByTouch, startTouch } from './support/touch';

const DANGER_SOFT = 'rgb(253, 227, 227)';
const DANGER_SOLID = 'rgb(200, 30, 30)';

for (const layout of LAYOUTS) {
  test(`acceptance check 2: dragging a task onto a unit assigns it on a ${layout}`, async ({
    admin,
    openDevice,
  }) => {
    const incident = await startSeededIncident(admin);
    seedUnit(incident, 'Engine 1');
    await incident.upload();
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await getTaskChip(page, 'Primary search').scrollIntoViewIfNeeded();
    const dragTime = Date.now();

    await dragByTouch(page, getTaskChip(page, 'Primary search'), getUnitCard(page, 'Engine 1'));

    await expect(getUnitCard(page, 'Engine 1')).toContainText('Primary search');
    await expect(getUnitCard(page, 'Engine 1')).toHaveCSS('border-top-color', DANGER_SOLID);
    await expect
      .poll(() => fetchLogText(admin, incident.id, 'taskAssigned'))
      .toEqual(['Engine 1 assigned Primary search']);
    const { entries } = await fetchIncidentState(admin, incident.id);
    const assignedAt = entries.find(({ kind }) => kind === 'taskAssigned')?.at ?? '';
    expect(Math.abs(Date.parse(assignedAt) - dragTime)).toBeLessThan(30_000);
  });
}

test('acceptance check 3: a task held by another unit asks first, and Cancel changes nothing', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin);
  seedUnit(incident, 'Engine 1', { task: 'Primary search' });
  seedUnit(incident, 'Ladder 1');
  await incident.upload();
  const page = await openDevice({ session: admin, path: `/incidents/${incident.id}` });

  await dragByTouch(page, getTaskChip(page, 'Primary search'), getUnitCard(page, 'Ladder 1'));
  const confirmation = page.getByRole('dialog', { name: 'Engine 1 already has Primary search' });
  await confirmation.getByRole('button', { name: 'Cancel' }).click();

  await expect(getUnitCard(page, 'Engine 1')).toContainText('Primary search');
  await expect(getUnitCard(page, 'Ladder 1')).toContainText('On scene');
  expect(await fetchLogText(admin, incident.id, 'taskAssigned')).toEqual([
    'Engine 1 assigned Primary search',
  ]);
});

test('acceptance check 5: a 20-minute timer is red, and two devices log one alarm', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin, { minutesAgo: 21 });
  seedUnit(incident, 'Engine 1', { task: 'Water supply', minute: 1 });
  await incident.upload();
  const device = { session: admin, path: `/incidents/${incident.id}` };

  const pages = await Promise.all([openDevice(device), openDevice({ ...device, layout: 'phone' })]);

  for (const page of pages) {
    await expect(getUnitCard(page, 'Engine 1')).toHaveCSS('background-color', DANGER_SOFT);
  }
  await expect
    .poll(() => fetchLogText(admin, incident.id, 'timerAlarm'))
    .toEqual(['Engine 1 timer reached 20 minutes']);
});

test.describe('with 36 units', () => {
  const DIVISION_SIZES = [8, 8, 6, 8, 6];

  test('a drop after scrolling both panes reaches the 30th unit', async ({ admin, openDevice }) => {
    const incident = await seedLargeFire(admin, DIVISION_SIZES);
    const page = await openDevice({ session: admin, path: `/incidents/${incident.id}` });
    await page.setViewportSize({ width: 1024, height: 600 });
    const [task, card] = [getTaskChip(page, 'Master stream'), getUnitCard(page, 'Engine 30')];
    await expect(card).toBeAttached();
    await expect(card).not.toBeInViewport();
    await task.scrollIntoViewIfNeeded();
    await card.scrollIntoViewIfNeeded();

    const touch = await startTouch(page, task);
    await touch.moveTo(card);
    await expect(page.getByTestId('drag-preview')).toBeInViewport({ ratio: 1 });
    await touch.release();

    await expect(card).toContainText('Master stream');
    await expect(page.getByRole('tab', { name: 'Tasks' })).toHaveAttribute('aria-selected', 'true');
  });

  test('a drag that rests at the bottom edge scrolls to the last unit', async ({
    admin,
    openDevice,
  }) => {
    const incident = await seedLargeFire(admin, DIVISION_SIZES);
    const page = await openDevice({
      session: admin,
      layout: 'phone',
      path: `/incidents/${incident.id}`,
    });
    const [task, card] = [getTaskChip(page, 'Master stream'), getUnitCard(page, 'Engine 36')];
    await task.scrollIntoViewIfNeeded();
    // The prompt takes its height from the pane, and is laid out after the board.
    await expect(page.getByText('Checklist: Span of control')).toBeInViewport({ ratio: 1 });
    const pane = await page.getByTestId('drop-viewport').boundingBox();
    if (!pane) throw new Error('the unit pane has no bounding box');

    const touch = await startTouch(page, task);
    await touch.moveTo({ x: pane.width * 0.7, y: pane.y + pane.height - 20 });
    await expect(page.getByRole('button', { name: 'Add unit or person' })).toBeInViewport({
      ratio: 1,
    });
    await touch.moveTo(card);
    await touch.release();

    await expect(card).toContainText('Master stream');
  });
});

test('30 units in five divisions fit a tablet without scrolling', async ({ admin, openDevice }) => {
  const page = await openDevice({ session: admin });
  const pane = page.getByTestId('drop-scroll-view');

  for (const divisionSizes of [
    [6, 6, 6, 6, 6],
    [7, 7, 7, 7, 2],
    [12, 6, 5, 4, 3],
  ]) {
    const incident = await seedLargeFire(admin, divisionSizes);
    await page.goto(`/incidents/${incident.id}`);
    await expect(getUnitCard(page, 'Engine 30')).toBeVisible();

    for (const viewport of VIEWPORTS.tablet) {
      await page.setViewportSize(viewport);
      await expect
        .poll(
          () => pane.evaluate((element) => element.scrollHeight - element.clientHeight),
          `${divisionSizes} at ${viewport.width}`,
        )
        .toBe(0);
    }
  }
});
