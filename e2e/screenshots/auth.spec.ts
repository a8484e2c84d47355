import { setSubscription } from '@dev/seed/accounts';
import type { Page } from '@playwright/test';

import { pressButton } from '../support/controls';
import { LAYOUTS, submitSignIn } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

/** Makes the browser's stand-in for the keychain throw from the next page load. */
async function lockKeychain(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('bugle.secure.')) throw new Error('keychain is locked');
      return getItem.call(this, key);
    };
  });
}

for (const layout of LAYOUTS) {
  test(`signed-out screens on a ${layout}`, async ({ server, admin, openDevice }) => {
    const email = admin.member.email ?? '';
    const page = await openDevice({ layout });
    await expect(page.getByLabel('Email')).toBeVisible();
    await captureScreen(page, 'sign-in');

    await pressButton(page, 'Sign in');
    await expect(page.getByText('Enter your email address.')).toBeVisible();
    await captureScreen(page, 'sign-in-invalid');

    await submitSignIn(page, email, 'wrong password');
    await expect(page.getByText('That email or password is wrong.')).toBeVisible();
    await captureScreen(page, 'sign-in-refused');

    await page.route(`${server.url}/**`, (route) => route.abort());
    await pressButton(page, 'Sign in');
    await expect(page.getByText('Can’t reach the server.')).toBeVisible();
    await captureScreen(page, 'sign-in-unreachable');
    await page.unrouteAll();

    await pressButton(page, 'I have a code');
    await pressButton(page, 'Set password and sign in');
    await captureScreen(page, 'invitation');

    await page.goto('/sign-in');
    await setSubscription(server, admin.department.id, false);
    await submitSignIn(page, email);
    await pressButton(page, 'Check again');
    await expect(page.getByText('The subscription is still inactive.')).toBeVisible();
    await captureScreen(page, 'inactive');
  });

  test(`expired session on a ${layout}`, async ({ server, admin, openDevice }) => {
    const page = await openDevice({ layout, session: admin });
    await page.route(`${server.url}/auth/session`, (route) =>
      route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'injected fault' } }),
    );
    await page.reload();
    await expect(page.getByText('You were signed out')).toBeVisible();
    await captureScreen(page, 'sign-in-expired');
  });

  test(`locked keychain on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ layout, session: admin });
    await lockKeychain(page);
    await page.reload();
    await expect(page.getByText('Unlock this device')).toBeVisible();
    await captureScreen(page, 'locked');
  });
}
