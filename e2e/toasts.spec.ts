import { declareMayday } from '@/domain/mayday/mayday-commands';

import { seedLargeFire } from './support/board';
import { getButton, tapButton } from './support/controls';
import { VIEWPORTS } from './support/devices';
import { expect, test } from './support/fixtures';
import { getEmergencyBar, seedHouseFire } from './support/safety';
import { getCenter } from './support/touch';

test('a tap on a toast that covers an Accounted button keeps the previous answer', async ({
  admin,
  openDevice,
}) => {
  const incident = await seedLargeFire(admin, [5]);
  const path = `/incidents/${incident.id}?tab=par`;
  const page = await openDevice({ session: admin, layout: 'phone', path });
  await page.setViewportSize(VIEWPORTS.phone[1]);
  await tapButton(page, 'Start PAR');
  await tapButton(page, 'Engine 1 accounted');
  const toastMessage = page.getByRole('status').getByText('Engine 1 accounted, 3 of 3');
  const { x } = await getCenter(getButton(page, 'Engine 3 accounted'));
  const { y } = await getCenter(toastMessage);

  await page.touchscreen.tap(x, y);

  await expect(toastMessage).toBeHidden();
  await expect(getButton(page, /^Engine 1, 3 of 3/)).toBeVisible();
});

test('a toast stays above the tab bar while another incident has a Mayday', async ({
  admin,
  openDevice,
}) => {
  const maydayIncident = await seedHouseFire(admin);
  maydayIncident.run(declareMayday, {}, 2);
  await maydayIncident.upload();
  const incident = await seedLargeFire(admin, [2]);
  const page = await openDevice({ session: admin, layout: 'phone' });
  await tapButton(page, /^418 Alder Street/);
  await tapButton(page, 'Back');
  await tapButton(page, /^1260 Harbor Avenue/);
  await expect(page).toHaveURL(new RegExp(incident.id));
  await expect(getEmergencyBar(page, /MAYDAY.*418 Alder Street/)).toBeVisible();
  const parTab = page.getByRole('tab', { name: 'PAR' });
  await parTab.tap();

  await tapButton(page, 'Start PAR');

  const toastBox = await page.getByRole('status').filter({ hasText: 'PAR started' }).boundingBox();
  const tabBox = await parTab.boundingBox();
  if (!toastBox || !tabBox) throw new Error('the toast or the PAR tab has no bounding box');
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(tabBox.y);
});
