import { buildBuildingPlan } from '@dev/seed/district/building-plan';
import { startSeededIncident } from '@dev/seed/incident-writer';

import { listHydrants } from '@/api/generated/sdk.gen';

import { expect, test } from './support/fixtures';
import { pickFile } from './support/map';

test('acceptance check 12: a CSV row with no gpm is reported by line, and the others import', async ({
  admin,
  openDevice,
}) => {
  const csv =
    'id,lat,lon,gpm\nh41,40.7128,-74.006,1200\nh42,40.7131,-74.007,\nh43,40.7135,-74.008,800';
  const page = await openDevice({ session: admin, path: '/settings/hydrants' });

  await pickFile(page.getByRole('button', { name: 'Import', exact: true }), 'hydrants.csv', csv);
  await page.getByRole('button', { name: 'Import 2 hydrants' }).click();

  const report = page.getByRole('dialog', { name: 'Import finished' });
  await expect(report).toContainText('2 hydrants imported');
  await expect(report.getByRole('group', { name: '1 row skipped' })).toContainText(
    'Line 3No GPM value.',
  );
  await report.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('h41 · 1,200 GPM')).toBeVisible();
  await expect(page.getByText('h43 · 800 GPM')).toBeVisible();
});

test('an admin maps unknown columns and imports a file with no flows as untested', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice({ session: admin, layout: 'phone', path: '/settings/hydrants' });
  await pickFile(
    page.getByRole('button', { name: 'Import', exact: true }),
    'export.csv',
    'POS_A;POS_B\n40,7128;-74,006\n40,7131;-74,007',
  );

  await page.getByRole('button', { name: 'Latitude: No column' }).click();
  await page.getByRole('button', { name: /^POS_A/ }).click();
  await page.getByRole('button', { name: 'Longitude: No column' }).click();
  await page.getByRole('button', { name: /^POS_B/ }).click();
  await page.getByRole('checkbox', { name: /^Import these as untested/ }).click();
  await page.getByRole('button', { name: 'Import 2 hydrants' }).click();

  await expect(page.getByText('2 hydrants imported')).toBeVisible();
  const { data } = await listHydrants({ client: admin.client });
  expect(data.hydrants).toContainEqual(
    expect.objectContaining({ lat: 40.7128, lon: -74.006, gpm: null }),
  );
});

test('a file that is not a PDF is refused, and the corrected plan appears at its address', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin, { address: '12 Oak Street' });
  const page = await openDevice({ session: admin, path: '/settings/preplans' });
  const sheet = page.getByRole('dialog', { name: 'Upload building plan' });
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await pickFile(
    page.getByRole('button', { name: /^Building plan/ }),
    'Oak School.pdf',
    '<html></html>',
  );
  await sheet.getByLabel('Address', { exact: true }).fill('12 Oak Street');
  await sheet.getByLabel('Hazard note').fill('Bowstring truss roof');

  await sheet.getByRole('button', { name: 'Upload' }).click();
  await expect(sheet.getByRole('alert')).toContainText('It isn’t a PDF');
  await pickFile(
    sheet.getByRole('button', { name: 'Change file' }),
    'plan.pdf',
    await buildBuildingPlan(),
  );
  await expect(sheet).toContainText('plan.pdf');
  await sheet.getByRole('button', { name: 'Upload' }).click();
  await expect(sheet).toBeHidden();

  await page.goto(`/incidents/${incident.id}`);
  await expect(
    page.getByRole('button', { name: /^Pre-plan: Oak School Bowstring truss roof/ }),
  ).toBeVisible();
});
