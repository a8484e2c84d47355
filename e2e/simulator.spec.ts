import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { DEMO_CAD_KEY } from '@dev/integrations/keys';
import { startSeededIncident } from '@dev/seed/incident-writer';

import { linkCad, listIncidents, startSharing } from '@/api/generated/sdk.gen';

import { getUnitCard } from './support/board';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a simulation that has run is absent from the shared dashboards', async ({
  admin,
  openDevice,
}) => {
  const { client } = admin;
  const realIncident = await startSeededIncident(admin, { address: '418 Alder Street' });
  await startSharing({ client, path: { incidentId: realIncident.id } });
  const page = await openDevice({ session: admin, path: '/simulator' });

  await page.getByRole('button', { name: /^House fire Routine/ }).click();
  await page.getByRole('button', { name: 'Start simulation' }).click();
  await page.getByRole('button', { name: 'Skip to the next event' }).click();
  await expect(getUnitCard(page, 'Engine 1')).toContainText('On scene');
  await expect(page.getByRole('switch', { name: 'Share' })).toBeHidden();
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await page.getByRole('button', { name: 'End and debrief' }).click();
  await expect(page.getByText('0 of 8 objectives met')).toBeVisible();
  await expect
    .poll(
      async () => (await listIncidents({ client, query: { kind: 'simulation' } })).data.incidents,
    )
    .toMatchObject([{ address: '214 Maple Street', status: 'closed' }]);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  for (const destination of ['Shared dashboards', 'Incidents']) {
    await page.getByRole('tab', { name: destination }).click();
    await expect(page.getByRole('button', { name: /418 Alder Street/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /214 Maple Street/ })).toBeHidden();
  }
});

test('a real dispatch breaks through a running simulation', async ({
  admin,
  server,
  openDevice,
}) => {
  await linkCad({ client: admin.client, body: { key: DEMO_CAD_KEY } });
  const page = await openDevice({ session: admin, layout: 'phone', path: '/simulator' });
  await page.getByRole('button', { name: /^House fire Routine/ }).click();
  await page.getByRole('button', { name: 'Start simulation' }).click();
  await expect(page.getByRole('heading', { name: '214 Maple Street' })).toBeVisible();

  await sendDispatch(server.url, admin.department.id, buildSampleDispatch());

  await expect(page.getByText(/^Dispatch: .*52 Orchard Lane/)).toBeVisible();
});
