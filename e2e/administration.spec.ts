import { randomUUID } from 'node:crypto';

import { createDepartment, DEMO_PASSWORD, provisionDepartment } from '@dev/seed/accounts';
import type { Page } from '@playwright/test';

import { createMember, getSettings } from '@/api/generated/sdk.gen';

import { getTaskChip, getUnitCard } from './support/board';
import { getSheet, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSection } from './support/settings';

function buildDepartmentInput(name: string): Parameters<typeof createDepartment>[1] {
  return {
    name,
    timezone: 'America/Denver',
    adminName: 'Sam Keller',
    adminEmail: `${randomUUID()}@bugle.test`,
  };
}

async function redeemCode(page: Page, code: string): Promise<void> {
  await page.getByText('I have a code').click();
  await page.getByLabel('One-time code').fill(code);
  await page.getByLabel('New password', { exact: true }).fill(DEMO_PASSWORD);
  await pressButton(page, 'Set password and sign in');
  await expect(page.getByRole('heading', { name: 'Incidents', exact: true })).toBeVisible();
}

async function addRecord(
  page: Page,
  buttonName: string,
  fieldLabel: string,
  text: string,
): Promise<void> {
  await pressButton(page, buttonName);
  await getSheet(page).getByRole('textbox', { name: fieldLabel, exact: true }).fill(text);
  await pressButton(getSheet(page), 'Save');
}

async function takeCode(page: Page): Promise<string> {
  const code = await page.getByTestId('one-time-code').innerText();
  await pressButton(getSheet(page), 'Done');
  return code;
}

test('a new department goes from its invitation code to an incident with its own template and on-duty crew', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const { invitationCode } = await provisionDepartment(
    server,
    buildDepartmentInput('Pine Hollow Fire'),
  );
  const page = await openDevice();
  await redeemCode(page, invitationCode);

  await test.step('add a unit and a member from the set-up list', async () => {
    await expect(page.getByText('0 of 3 done')).toBeVisible();
    await pressButton(page, /Add your units/);
    await addRecord(page, 'Add unit', 'Call sign', 'Engine 7');
    await openSection(page, 'Roster');
    await addRecord(page, 'Add member', 'Name', 'Rosa Diaz');
    await openSection(page, 'Department');
    await expect(page.getByText('2 of 3 done').last()).toBeVisible();
  });

  await test.step('create a template', async () => {
    await openSection(page, 'Templates');
    await addRecord(page, 'New template', 'Incident type', 'Grain bin rescue');
    await addRecord(page, 'Add task', 'Name', 'Lock out augers');
  });

  await test.step('put the member on the unit for a rotation that began last month', async () => {
    await openSection(page, 'Shifts');
    await pressButton(page, 'Previous month');
    await pressButton(page, 'Generate rotation');
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByRole('textbox', { name: 'Pattern' }).fill('A');
    await pressButton(page, 'Generate');
    await pressButton(page.getByRole('group', { name: 'Regular crews' }), /^A shift/);
    await pressButton(getSheet(page), /Engine 7/);
    await page.getByRole('checkbox', { name: 'Rosa Diaz' }).click();
    await pressButton(getSheet(page), 'Done');
    await pressButton(getSheet(page), 'Save');
  });

  await test.step('start the incident and add the unit', async () => {
    await page.getByRole('tab', { name: 'Incidents' }).click();
    await pressButton(page, 'New incident');
    await pressButton(page, 'Start Grain bin rescue');
    await pressButton(page, 'Add unit or person');
    await getSheet(page)
      .getByRole('checkbox', { name: /Engine 7/ })
      .click();
    await pressButton(page, 'Add 1 unit');
  });

  await expect(getTaskChip(page, 'Lock out augers')).toBeVisible();
  await expect(getUnitCard(page, 'Engine 7')).toContainText('Diaz');
  await expect(page.getByText('Synced')).toBeVisible();
});

test('an invited member signs in on a phone, and deactivation signs them out', async ({
  admin,
  openDevice,
}) => {
  const body = { id: randomUUID(), name: 'Rosa Diaz', rank: 'Engineer', role: 'member' } as const;
  await createMember({ client: admin.client, body });
  const tablet = await openDevice({ session: admin, path: '/settings/roster' });
  await pressButton(tablet, /Rosa Diaz/);
  await pressButton(tablet, /Invite to Bugle/);
  await tablet.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@bugle.test`);
  await pressButton(tablet, 'Create code');
  const phone = await openDevice({ layout: 'phone' });
  await redeemCode(phone, await takeCode(tablet));

  await pressButton(tablet, 'Deactivate');
  await pressButton(tablet.getByRole('dialog', { name: 'Deactivate Rosa Diaz?' }), 'Deactivate');

  await expect(phone.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('two departments become partners, and one sees an item until it is unshared', async ({
  server,
  admin,
  openDevice,
}) => {
  const partnerAdmin = await createDepartment(server, buildDepartmentInput('Fairview Fire'));
  const owner = await openDevice({ session: admin, path: '/settings/partners' });
  const partner = await openDevice({ session: partnerAdmin, path: '/settings/partners' });
  await pressButton(owner, /Create a code/);
  await pressButton(partner, /Enter a code/);
  await partner.getByRole('textbox', { name: 'Partner code' }).fill(await takeCode(owner));
  await pressButton(partner, 'Send request');
  await pressButton(owner, /Needs your confirmation/);
  await pressButton(owner, 'Confirm');
  await openSection(owner, 'Inventory');
  await openSection(partner, 'Inventory');
  await addRecord(owner, 'Add item', 'Name', 'Class A foam');

  async function toggleSharing(): Promise<void> {
    await pressButton(owner, /Class A foam/);
    await owner.getByRole('checkbox', { name: 'Fairview Fire' }).click();
    await pressButton(owner, 'Save');
  }

  await toggleSharing();
  await expect(partner.getByText('Class A foam')).toBeVisible();
  await toggleSharing();
  await expect(partner.getByText('No items yet')).toBeVisible();
});

test('settings edited offline reach the server in order', async ({ admin, openDevice }) => {
  const page = await openDevice({ session: admin, path: '/settings/roster' });
  await expect(page.getByRole('button', { name: 'Add member' })).toBeVisible();
  await page.context().setOffline(true);
  await addRecord(page, 'Add member', 'Name', 'Rosa Diaz');
  await openSection(page, 'Units');
  await pressButton(page, 'Add unit');
  await page.getByRole('textbox', { name: 'Call sign', exact: true }).fill('Engine 7');
  await pressButton(page, /Choose crew/);
  await page.getByRole('checkbox', { name: 'Rosa Diaz' }).click();
  await pressButton(getSheet(page), 'Done');
  await pressButton(getSheet(page), 'Save');

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getSettings({ client: admin.client })).data.units)
    .toMatchObject([{ callSign: 'Engine 7', defaultCrewMemberIds: [expect.any(String)] }]);
});
