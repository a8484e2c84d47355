import { DEMO_EOC_KEY } from '@dev/integrations/keys';
import { startSeededIncident } from '@dev/seed/incident-writer';

import { linkEoc } from '@/api/generated/sdk.gen';

import { fetchLogText } from './support/board';
import { expect, test } from './support/fixtures';

test('a request made while the EOC is down is filled once, across a server restart', async ({
  admin,
  server,
  openDevice,
}) => {
  test.slow();
  await linkEoc({ client: admin.client, body: { url: server.eoc.url, key: DEMO_EOC_KEY } });
  const incident = await startSeededIncident(admin, { address: '418 Alder Street' });
  const page = await openDevice({ session: admin, path: `/incidents/${incident.id}` });
  const earlierRequestCount = server.eoc.requestIds.length;
  await server.eoc.stop();

  await page.getByRole('button', { name: 'Incident menu' }).click();
  await page.getByRole('button', { name: 'EOC requests' }).click();
  await page.getByRole('button', { name: 'New request' }).click();
  await page.getByRole('radio', { name: 'Water tender' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  const card = page.getByRole('group', { name: '1 × Water tender' });
  await expect.poll(() => fetchLogText(admin, incident.id, 'resourceRequested')).toHaveLength(1);
  await expect(card.getByText('Not sent. Use the radio.')).toBeVisible();

  await server.stop();
  await server.start();
  await server.eoc.start();

  // The longest wait between two attempts is 30 seconds.
  await expect(card.getByText('Filled', { exact: true })).toBeVisible({ timeout: 60_000 });
  expect(server.eoc.requestIds).toHaveLength(earlierRequestCount + 1);
  const statusTexts = await fetchLogText(admin, incident.id, 'resourceStatusChanged');
  expect(statusTexts.filter((text) => text.startsWith('EOC filled'))).toHaveLength(1);
});
