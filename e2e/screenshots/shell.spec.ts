import type { ApiSession } from '@dev/seed/accounts';
import { startSeededIncident } from '@dev/seed/incident-writer';

import { updateDepartment, updateMember } from '@/api/generated/sdk.gen';
import { closeIncident } from '@/domain/closing/close-incident';

import { stallRequests } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS, signIn } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { seedLongNames } from '../support/long-names';
import { captureScreen } from '../support/screenshots';

const CLOSED_INCIDENT_COUNT = 12;

async function seedLongList(admin: ApiSession): Promise<void> {
  const { client } = admin;
  const member = { ...admin.member, name: 'Maximiliana Featherstonehaugh-Villanueva' };
  await updateMember({ client, path: { id: member.id }, body: { name: member.name } });
  const name = 'North Tuolumne County Consolidated Fire Protection District';
  await updateDepartment({ client, body: { name } });

  const session = { ...admin, member };
  await seedLongNames(session);
  await startSeededIncident(session, { incidentType: 'Hazmat or gas leak' });
  for (let dayCount = 1; dayCount <= CLOSED_INCIDENT_COUNT; dayCount += 1) {
    const incident = await startSeededIncident(session, {
      address: `${dayCount}00 Old Stagecoach Mountain Road Northeast, Building 12, rear entrance`,
      minutesAgo: dayCount * 1440,
    });
    incident.run(closeIncident, undefined, 95);
    await incident.upload();
  }
}

for (const layout of LAYOUTS) {
  test(`incident list with no incidents on a ${layout}`, async ({ server, admin, openDevice }) => {
    const page = await openDevice({ layout });
    const failRequests = await stallRequests(page, `${server.url}/incidents?*`);
    await signIn(page, admin);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'incidents-loading');

    failRequests();
    await expect(page.getByText('Couldn’t load incidents')).toBeVisible();
    await captureScreen(page, 'incidents-error');

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByText('No incidents.')).toBeVisible();
    await captureScreen(page, 'incidents-empty');
  });

  test(`incident list on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({ layout, session: demo.admin });
    await expect(page.getByText('77 Mill Road')).toBeVisible();
    await captureScreen(page, 'incidents');

    if (layout === 'phone') await pressButton(page, 'Search');
    await page.getByLabel('Search address or type').fill('Zinnia Way');
    await expect(page.getByText('No matching incidents')).toBeVisible();
    await captureScreen(page, 'incidents-no-matches');

    await pressButton(page, 'Clear search');
    await pressButton(page, 'New incident');
    await captureScreen(page, 'new-incident');
  });

  test(`long names and many incidents on a ${layout}`, async ({ admin, openDevice }) => {
    await seedLongList(admin);
    const page = await openDevice({ layout, session: admin });
    await expect(page.getByText(/^100 Old Stagecoach/)).toBeVisible();
    await captureScreen(page, 'incidents-long-names');

    if (layout === 'phone') return;
    await pressButton(page, /^Account/);
    await captureScreen(page, 'account-menu');
  });
}
