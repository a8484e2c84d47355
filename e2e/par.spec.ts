import { fetchLogText, getUnitCard } from './support/board';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getEmergencyBar, seedHouseFire } from './support/safety';

test('acceptance check 4: marking a crew Missing shows a red alert and logs it', async ({
  admin,
  openDevice,
}) => {
  const incident = await seedHouseFire(admin);
  const page = await openDevice({ session: admin, path: `/incidents/${incident.id}` });

  await page.getByRole('tab', { name: /^PAR/ }).click();
  await getButton(page, 'Start PAR').click();
  await getButton(page, 'Ladder 1 accounted').click();
  await getButton(page, 'Engine 1 missing').click();
  await getButton(page.getByRole('dialog', { name: 'Missing: Engine 1' }), 'Close').click();

  await expect(getEmergencyBar(page, /MISSING.*Engine 1/)).toHaveCSS(
    'background-color',
    'rgb(200, 30, 30)',
  );
  await expect
    .poll(() => fetchLogText(admin, incident.id, 'parMissing'))
    .toEqual(['Engine 1 marked missing (Floor 1, Fire attack)']);
});

test('an Accounted from an offline device does not clear a Missing', async ({
  admin,
  openDevice,
}) => {
  const incident = await seedHouseFire(admin);
  const path = `/incidents/${incident.id}?tab=par`;
  const tablet = await openDevice({ session: admin, path });
  const phone = await openDevice({ session: admin, path, layout: 'phone' });
  await getButton(tablet, 'Start PAR').click();
  await expect(getButton(phone, 'Engine 1 accounted')).toBeVisible();

  await phone.context().setOffline(true);
  await expect(phone.getByText('Offline — saving locally')).toBeVisible();
  await getButton(tablet, 'Engine 1 missing').click();
  await getButton(tablet.getByRole('dialog'), 'Close').click();
  await getButton(phone, 'Engine 1 accounted').click();
  await phone.context().setOffline(false);

  await expect.poll(() => fetchLogText(admin, incident.id, 'parAccounted')).toHaveLength(1);
  await expect(getEmergencyBar(phone, /MISSING.*Engine 1/)).toBeVisible();
  await expect(getUnitCard(tablet, 'Engine 1').first()).toContainText(/missing/i);
});

test('two devices that return after three intervals write one PAR and each checklist once', async ({
  admin,
  openDevice,
}) => {
  const incident = await seedHouseFire(admin, 50);
  const path = `/incidents/${incident.id}`;
  const pages = await Promise.all([
    openDevice({ session: admin, path }),
    openDevice({ session: admin, path, layout: 'phone' }),
  ]);

  for (const page of pages) {
    await expect(page.getByRole('status', { name: 'No PAR answer after 3 minutes' })).toContainText(
      'Engine 1, Ladder 1',
    );
  }
  await expect
    .poll(() => fetchLogText(admin, incident.id, 'parStarted'))
    .toEqual(['15-minute PAR started for 2 crews']);
  await expect
    .poll(() => fetchLogText(admin, incident.id, 'checklistTriggered'))
    .toEqual([
      'Checklist due: Size-up',
      'Checklist due: 10-minute check',
      'Checklist due: 20-minute check',
    ]);
});
