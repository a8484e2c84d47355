import { setSubscription } from '../../dev/seed/accounts';
import { LAYOUTS, submitSignIn } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`signed-out screens on a ${layout}`, async ({ server, admin, openDevice }) => {
    const email = admin.member.email ?? '';
    const page = await openDevice({ layout });
    await submitSignIn(page, email, 'wrong password');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'sign-in');

    await page.getByRole('button', { name: 'I have a code' }).click();
    await page.getByRole('button', { name: 'Set password and sign in' }).click();
    await captureScreen(page, 'invitation');

    await page.goto('/sign-in');
    await setSubscription(server, admin.department.id, false);
    await submitSignIn(page, email);
    await expect(page.getByText('Subscription inactive')).toBeVisible();
    await captureScreen(page, 'inactive');
  });

  test(`empty incident list on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ layout, session: admin });
    await expect(page.getByText('No incidents.')).toBeVisible();
    await captureScreen(page, 'incidents-empty');
  });

  test(`incident list on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({ layout, session: demo.admin });
    await expect(page.getByText('77 Mill Road')).toBeVisible();
    await captureScreen(page, 'incidents');

    await page.getByRole('button', { name: 'New incident' }).click();
    await captureScreen(page, 'new-incident');
  });
}
