import { startSeededIncident } from '@dev/seed/incident-writer';
import { buildUnit } from '@dev/testing/builders/units';

import { startSharing } from '@/api/generated/sdk.gen';
import { addUnits } from '@/domain/units/add-units';

import { expect, test } from './support/fixtures';

test('open viewers follow the incident, and lose it when sharing stops', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin, { address: '418 Alder Street' });
  const commander = await openDevice({ session: admin, path: `/incidents/${incident.id}` });
  await commander.getByRole('switch', { name: 'Share' }).click();
  const url = await commander.getByText(/\/shared\/.+\/report$/).innerText();
  const appViewer = await openDevice({ path: new URL(url).pathname.replace('/report', '') });
  const browserViewer = await commander.context().newPage();
  await browserViewer.goto(url);

  incident.run(addUnits, { units: [buildUnit('Engine 1')], status: 'onScene' });
  await incident.upload();
  await expect(appViewer.getByText('Engine 1')).toBeVisible();
  await expect(browserViewer.getByRole('heading', { name: 'Engine 1' })).toBeVisible();

  await commander.getByRole('button', { name: 'Stop sharing' }).click();
  for (const viewer of [appViewer, browserViewer]) {
    await expect(viewer.getByText('This link no longer works')).toBeVisible();
    await expect(viewer.getByText('418 Alder Street')).toBeHidden();
  }
});

test('the browser report says how old it is while its connection is lost', async ({
  admin,
  page,
}) => {
  const incident = await startSeededIncident(admin, { address: '418 Alder Street' });
  const { data: link } = await startSharing({
    client: admin.client,
    path: { incidentId: incident.id },
  });
  await page.clock.install();
  await page.goto(link.url);

  await page.context().setOffline(true);
  await page.clock.fastForward('02:00');
  await expect(page.getByText('No connection. This report is 2 min old.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('No connection.')).toBeHidden();
});
