import { randomUUID } from 'node:crypto';

import { provisionDepartment, setSubscription } from '@dev/seed/accounts';

import { submitSignIn } from './support/devices';
import { expect, test } from './support/fixtures';

test('a new admin redeems an invitation, signs out, and signs in with the new password', async ({
  server,
  openDevice,
}) => {
  const adminEmail = `${randomUUID()}@bugle.test`;
  const { invitationCode } = await provisionDepartment(server, {
    name: 'Pine Hollow Fire',
    timezone: 'America/Denver',
    adminName: 'Sam Keller',
    adminEmail,
  });
  const page = await openDevice();

  await page.getByRole('button', { name: 'I have a code' }).click();
  await page.getByLabel('One-time code').fill(invitationCode);
  await page.getByLabel('New password').fill('two ladders high');
  await page.getByRole('button', { name: 'Set password and sign in' }).click();
  await page.getByRole('button', { name: 'Account: Sam Keller' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog', { name: 'Sign out?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await submitSignIn(page, adminEmail, 'two ladders high');

  await expect(page.getByText('Pine Hollow Fire', { exact: true })).toBeVisible();
});

test('an inactive subscription blocks every route until it is renewed', async ({
  server,
  admin,
  openDevice,
}) => {
  await setSubscription(server, admin.department.id, false);
  const page = await openDevice();

  await submitSignIn(page, admin.member.email ?? '');
  await expect(page.getByText('Subscription inactive')).toBeVisible();
  await page.goto('/training');
  await expect(page.getByText('Subscription inactive')).toBeVisible();

  await setSubscription(server, admin.department.id, true);
  await expect(page.getByRole('heading', { name: 'Incidents' })).toBeVisible();
});
