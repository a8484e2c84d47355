import { buildBuildingPlan } from '@dev/seed/district/building-plan';
import { seedDistrict } from '@dev/seed/map';

import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { pickFile } from '../support/map';
import { captureScreen } from '../support/screenshots';

const CSV_HEADER = 'HYDRANT_ID,LATITUDE,LONGITUDE,FLOW_GPM,LOCATION';
const VALID_ROWS = Array.from(
  { length: 40 },
  (_item, index) => `N-${index + 1},41.22${index + 10},-100.61,1100,${index + 1} Summit Street`,
);
const INVALID_ROWS = [
  'N-41,41.23,-100.61,,41 Summit Street',
  'N-42,-100.61,41.23,900,42 Summit Street',
  'N-43,41.24,-100.61,12000,43 Summit Street',
];

function buildCsv(validRowCount: number): string {
  return [CSV_HEADER, ...VALID_ROWS.slice(0, validRowCount), ...INVALID_ROWS].join('\n');
}

test.describe.configure({ timeout: 300_000 });

for (const layout of LAYOUTS) {
  test(`hydrant settings on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/settings/hydrants' });
    await expect(page.getByText('No hydrants yet')).toBeVisible();
    await captureScreen(page, 'hydrants-empty');

    await seedDistrict({ admin });
    await expect(page.getByText(/^H-1 /)).toBeVisible();
    await captureScreen(page, 'hydrants');
    await pressButton(page, /^H-1 /);
    await captureScreen(page, 'hydrant-edit');
    await pressButton(page, 'Close');

    const importButton = page.getByRole('button', { name: 'Import', exact: true });
    await pickFile(importButton, 'north-side.csv', buildCsv(4));
    await expect(page.getByText('This file can’t be imported as it is')).toBeVisible();
    await captureScreen(page, 'hydrant-import-rejected');
    const changeButton = page.getByRole('button', { name: 'Change file' });
    await pickFile(changeButton, 'north-side.csv', buildCsv(40));
    await expect(page.getByText('40 of 43 hydrants are ready')).toBeVisible();
    await captureScreen(page, 'hydrant-import');
    await pressButton(page, /^Flow: /);
    await captureScreen(page, 'hydrant-import-column');
    await pressButton(page, 'Close');
    await pressButton(page, 'Import 40 hydrants');
    await expect(page.getByText('40 hydrants imported')).toBeVisible();
    await captureScreen(page, 'hydrant-report');
  });

  test(`pre-plan settings on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/settings/preplans' });
    await expect(page.getByText('No pre-plans yet')).toBeVisible();
    await captureScreen(page, 'preplans-empty');

    await seedDistrict({ admin });
    await expect(page.getByText('Building plans', { exact: true })).toBeVisible();
    await captureScreen(page, 'preplans');
    await pressButton(page, /^418 Alder Street/);
    await captureScreen(page, 'preplan-actions');
    await pressButton(page, 'Close');

    await pressButton(page, 'Upload');
    await captureScreen(page, 'preplan-kind');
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
