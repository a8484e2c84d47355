import { buildBuildingPlan } from '../../dev/seed/district/building-plan';
import { seedDistrict } from '../../dev/seed/map';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getIncidentPin, getPin, pickFile, toggleMeasure, waitForMap } from '../support/map';
import { captureScreen } from '../support/screenshots';
import { pressButton } from '../support/settings';
import { dragByTouch } from '../support/touch';

const CSV_WITH_BAD_ROWS = [
  'HYDRANT_ID,LATITUDE,LONGITUDE,FLOW_GPM,LOCATION',
  ...Array.from(
    { length: 40 },
    (_item, index) => `N-${index + 1},41.22${index + 10},-100.61,1100,${index + 1} Summit Street`,
  ),
  'N-41,41.23,-100.61,,41 Summit Street',
  'N-42,-100.61,41.23,900,42 Summit Street',
  'N-43,41.24,-100.61,12000,43 Summit Street',
].join('\n');

// The map is rendered in software, and each screen is captured four times.
test.describe.configure({ timeout: 600_000 });

for (const layout of LAYOUTS) {
  test(`scene map on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({
      session: demo.admin,
      layout,
      path: `/incidents/${demo.alderFire.id}?tab=map`,
    });
    await waitForMap(page);
    await captureScreen(page, 'map');

    await toggleMeasure(page);
    await dragByTouch(page, getIncidentPin(page), getPin(page, /^Hydrant H-41 /));
    await captureScreen(page, 'map-measure');
    await toggleMeasure(page);

    await getPin(page, 'Hazard marker').click();
    await captureScreen(page, 'map-marker');
    await pressButton(page, 'Move');
    await captureScreen(page, 'map-place');
    await pressButton(page, 'Cancel');

    for (const [buttonName, screenName] of [
      ['Add to map', 'map-add'],
      ['Layers', 'map-layers'],
      [/Nearest hydrant/, 'map-nearest'],
      [/^Pre-plan/, 'map-plan'],
    ] as const) {
      await pressButton(page, buttonName);
      await captureScreen(page, screenName);
      await pressButton(page, 'Close');
    }
  });

  test(`hydrant and pre-plan settings on a ${layout}`, async ({ admin, openDevice }) => {
    await seedDistrict({ admin });
    const page = await openDevice({ session: admin, layout, path: '/settings/hydrants' });
    await expect(page.getByText(/^H-1 /)).toBeVisible();
    await captureScreen(page, 'hydrants');
    await pressButton(page, /^H-1 /);
    await captureScreen(page, 'hydrant-edit');
    await pressButton(page, 'Close');

    await pickFile(
      page.getByRole('button', { name: 'Import', exact: true }),
      'north-side.csv',
      CSV_WITH_BAD_ROWS,
    );
    await expect(page.getByText('40 of 43 hydrants are ready')).toBeVisible();
    await captureScreen(page, 'hydrant-import');
    await pressButton(page, 'Import 40 hydrants');
    await expect(page.getByText('40 hydrants imported')).toBeVisible();
    await captureScreen(page, 'hydrant-report');

    await page.goto('/settings/preplans');
    await expect(page.getByText('Building plans', { exact: true })).toBeVisible();
    await captureScreen(page, 'preplans');
    await pressButton(page, 'Upload');
    await pickFile(
      page.getByRole('button', { name: /^Building plan/ }),
      'Birch School.pdf',
      await buildBuildingPlan(),
    );
    await page.getByLabel('Address', { exact: true }).fill('502');
    await expect(page.getByRole('group', { name: 'Address suggestions' })).toBeVisible();
    await captureScreen(page, 'preplan-upload');
    await pressButton(page, 'Drop pin');
    await captureScreen(page, 'pin-picker');

    await page.goto('/settings/offline-map');
    await expect(page.getByText('Base map', { exact: true })).toBeVisible();
    await captureScreen(page, 'offline-map');
  });
}
