import { startSeededIncident } from '@dev/seed/incident-writer';

import { fetchLogText, getUnitCard, seedUnit } from './support/board';
import { expect, test } from './support/fixtures';
import { dragByTouch } from './support/touch';

test('a unit dragged into a new division appears there on a second device', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin);
  seedUnit(incident, 'Engine 1');
  await incident.upload();
  const path = `/incidents/${incident.id}`;
  const tablet = await openDevice({ session: admin, path: `${path}?tab=divisions` });
  const phone = await openDevice({ session: admin, layout: 'phone', path });

  await tablet.getByRole('button', { name: 'Floor 2', exact: true }).click();
  await dragByTouch(
    tablet,
    tablet.getByRole('button', { name: 'Move Engine 1' }),
    tablet.getByRole('group', { name: 'Floor 2' }),
  );

  await expect(getUnitCard(phone, 'Engine 1')).toHaveAccessibleName(/Floor 2/);
  expect(await fetchLogText(admin, incident.id, 'unitMoved')).toEqual([
    'Engine 1 moved to Floor 2',
  ]);
});

test('two offline devices that edit one crew end with both changes', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin);
  seedUnit(incident, 'Engine 1', { crew: ['Ana Ortiz'] });
  await incident.upload();
  const device = { session: admin, path: `/incidents/${incident.id}` };
  const pages = await Promise.all([openDevice(device), openDevice({ ...device, layout: 'phone' })]);

  for (const [index, page] of pages.entries()) {
    await getUnitCard(page, 'Engine 1').click();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Add person' }).click();
    await page.getByLabel('Search or type a name').fill(`Volunteer ${index}`);
    await page.getByRole('button', { name: /not on the roster/ }).click();
    await expect(page.getByText('Crew of 2')).toBeVisible();
  }
  await Promise.all(pages.map((page) => page.context().setOffline(false)));

  for (const page of pages) await expect(page.getByText('Crew of 3')).toBeVisible();
});
