import { randomUUID } from 'node:crypto';

import { createAccount } from '@dev/seed/accounts';
import type { Page } from '@playwright/test';

import { createUnit } from '@/api/generated/sdk.gen';

import { stallRequests } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS, signIn } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { LONG_CALL_SIGN } from '../support/long-names';
import { captureScreen } from '../support/screenshots';
import { openSection } from '../support/settings';

/** A second tap on the selected tab returns a phone to the list of sections. */
async function switchSection(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await openSection(page, name);
}

for (const layout of LAYOUTS) {
  test(`settings of a new department on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/settings' });
    await page.getByText('0 of 3 done').last().waitFor();
    await captureScreen(page, 'settings-first-run');

    for (const section of ['Shifts', 'Inventory', 'Partners', 'Units']) {
      await switchSection(page, section);
      await captureScreen(page, `settings-${section.toLowerCase()}-empty`);
    }

    await pressButton(page, 'Add unit');
    await pressButton(page, 'Save');
    await expect(page.getByText('Enter the unit’s call sign.')).toBeVisible();
    await captureScreen(page, 'settings-form-invalid');

    await page.getByLabel('Call sign').fill('Engine 1');
    await pressButton(page, 'Close');
    await captureScreen(page, 'settings-form-discard');
  });

  test(`settings without the server on a ${layout}`, async ({ server, admin, openDevice }) => {
    const page = await openDevice({ layout });
    const failRequests = await stallRequests(page, `${server.url}/settings`);
    await signIn(page, admin);
    await switchSection(page, 'Roster');
    await captureScreen(page, 'settings-loading');

    failRequests();
    await expect(page.getByText('Couldn’t load settings').last()).toBeVisible();
    await captureScreen(page, 'settings-error');

    await page.unrouteAll();
    await page.goto('/settings');
    await openSection(page, 'Roster');
    await expect(page.getByText('Active · 1')).toBeVisible();
    await page.context().setOffline(true);
    for (const section of ['Your account', 'Audit log']) {
      await switchSection(page, section);
      await captureScreen(page, `settings-${section.toLowerCase().replace(' ', '-')}-offline`);
    }
  });

  test(`settings of a member, with long names, on a ${layout}`, async ({ admin, openDevice }) => {
    const session = await createAccount(admin, {
      name: 'Maximiliana Featherstonehaugh-Villanueva',
      rank: 'Probationary firefighter and paramedic',
      role: 'member',
    });
    const defaultCrewMemberIds = [session.member.id, admin.member.id];
    await createUnit({
      client: admin.client,
      body: {
        id: randomUUID(),
        callSign: LONG_CALL_SIGN,
        type: 'rescue',
        capacity: 4,
        defaultCrewMemberIds,
      },
    });
    const page = await openDevice({ session, layout });

    for (const section of ['Roster', 'Units']) {
      await switchSection(page, section);
      await expect(page.getByText('View only.').last()).toBeVisible();
      await captureScreen(page, `settings-${section.toLowerCase()}-view-only`);
    }
  });
}
