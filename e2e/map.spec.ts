import { DEMO_LOCATIONS } from '@dev/seed/district/locations';
import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import { seedDistrict } from '@dev/seed/map';
import type { Page } from '@playwright/test';

import { fetchLogText } from './support/board';
import { pressButton } from './support/controls';
import { LAYOUTS } from './support/devices';
import { expect, test } from './support/fixtures';
import { getIncidentPin, getMapPoint, getPin, toggleMeasure, waitForMap } from './support/map';
import { dragByTouch, startTouch } from './support/touch';

const ADDRESS = '418 Alder Street';
const ALDER_FIRE = { address: ADDRESS, ...DEMO_LOCATIONS[ADDRESS] };

test.beforeEach(({ admin }) => seedDistrict({ admin }));

async function measureToHydrant(page: Page): Promise<void> {
  await toggleMeasure(page);
  await dragByTouch(page, getIncidentPin(page), getPin(page, /^Hydrant H-41 /));
}

for (const layout of LAYOUTS) {
  test(`acceptance check 6: a swipe from the pin to a hydrant reads 300 ft on a ${layout}`, async ({
    admin,
    openDevice,
  }) => {
    const incident = await startSeededIncident(admin, ALDER_FIRE);
    const page = await openDevice({
      session: admin,
      layout,
      path: `/incidents/${incident.id}?tab=map`,
    });
    await waitForMap(page);

    await measureToHydrant(page);

    const panel = page.getByRole('group', { name: 'Measure' });
    await expect(panel).toContainText('300 ft91 m');
    await expect(panel).toContainText('H-41 · 1,200 GPM');
    await expect(panel).toContainText('At least 3 lengths');
    await pressButton(page, 'Add to log');
    await expect
      .poll(() => fetchLogText(admin, incident.id, 'distanceMeasured'))
      .toEqual([
        'Measured 300 ft (91 m), at least 3 hose lengths. Nearest hydrant H-41, 1,200 GPM',
      ]);
  });

  test(`neither a map pan nor a measure swipe changes the tab on a ${layout}`, async ({
    admin,
    openDevice,
  }) => {
    const incident = await startSeededIncident(admin, ALDER_FIRE);
    const page = await openDevice({
      session: admin,
      layout,
      path: `/incidents/${incident.id}?tab=map`,
    });
    await waitForMap(page);
    const [left, right] = [await getMapPoint(page, 0.05, 0.62), await getMapPoint(page, 0.8, 0.62)];
    const pinBox = await getIncidentPin(page).boundingBox();

    await dragByTouch(page, right, left);
    await expect.poll(() => getIncidentPin(page).boundingBox()).not.toEqual(pinBox);
    await toggleMeasure(page);
    await dragByTouch(page, left, right);

    await expect(page.getByRole('group', { name: 'Measure' })).toContainText(/\d ft/);
    await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  });
}

test('after a restart with no server or tiles, hydrants, the plan and measuring still work', async ({
  admin,
  openDevice,
  server,
}) => {
  const incident = await startSeededIncident(admin, ALDER_FIRE);
  const page = await openDevice({ session: admin });
  await expect(
    page.getByRole('button', { name: /182 hydrants 1 pre-plan District map/ }),
  ).toBeVisible();

  await page.context().route(`${server.url}/**`, (route) => route.abort());
  await page.goto(`/incidents/${incident.id}?tab=map`);
  await waitForMap(page);
  await measureToHydrant(page);

  await expect(page.getByRole('group', { name: 'Measure' })).toContainText('H-41 · 1,200 GPM');
  await pressButton(page, /^Pre-plan: 418 Alder Street/);
  await expect(page.getByTitle('418 Alder Street, PDF')).toBeVisible();
});

test('a long press places a marker that a second device sees', async ({ admin, openDevice }) => {
  const incident = await startSeededIncident(admin, ALDER_FIRE);
  const device = { session: admin, path: `/incidents/${incident.id}?tab=map` };
  const page = await openDevice(device);
  await waitForMap(page);

  const touch = await startTouch(page, await getMapPoint(page, 0.45, 0.3));
  await expect(page.getByRole('dialog', { name: 'Add to map' })).toBeVisible();
  await touch.release();
  await pressButton(page, 'Roadblock');

  const secondPage = await openDevice({ ...device, layout: 'phone' });
  await waitForMap(secondPage);
  await expect(getPin(secondPage, 'Roadblock marker')).toBeVisible();
});

test('with location denied, a typed address places the incident and centers the map', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice({ session: admin });
  await pressButton(page, 'New incident');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Location access is off for Bugle.')).toBeVisible();

  await page.getByLabel('Address', { exact: true }).fill('418 alder st');
  await expect(page.getByText('Pin set from the address')).toBeVisible();
  await pressButton(page, 'Start Structure fire');
  await page.getByRole('tab', { name: 'Map' }).click();

  await waitForMap(page);
  await expect(getIncidentPin(page)).toBeInViewport();
  const incidentId = new URL(page.url()).pathname.split('/')[2] ?? '';
  expect((await fetchIncidentState(admin, incidentId)).incident).toMatchObject({
    ...DEMO_LOCATIONS[ADDRESS],
  });
});

test('an unknown address asks for a pin, and a dropped pin places the incident', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice({ session: admin, layout: 'phone' });
  await pressButton(page, 'New incident');

  await page.getByLabel('Address', { exact: true }).fill('9 Nowhere Lane');
  await expect(page.getByText(/Drop a pin to put it on the map/)).toBeVisible();
  await pressButton(page, 'Drop pin');
  await pressButton(page, 'Use this spot');

  await expect(page.getByText('Pin dropped')).toBeVisible();
});
