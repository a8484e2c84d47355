import { FakeApiError } from '@dev/fake-server/route';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { AccountSection } from '../account-section';

async function submitPasswords(newPassword: string, confirmation: string): Promise<void> {
  await pressControl(/Change password/);
  await enterText('Current password', 'old password');
  await enterText('New password', newPassword);
  await enterText('Repeat new password', confirmation);
  await pressControl('Save');
}

it('says that the two new passwords differ', async () => {
  await renderScreen(AccountSection);

  await submitPasswords('ladder truck', 'ladder track');

  expect(screen.getByText('The two passwords don’t match.')).toBeOnTheScreen();
});

it('says that the current password is wrong and keeps the new one', async () => {
  const { server } = await renderScreen(AccountSection);
  server.injectFault('PUT', '/account/password', new FakeApiError(400, 'wrongPassword'));

  await submitPasswords('ladder truck', 'ladder truck');

  expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('ladder truck');
});

it('can still sign out offline', async () => {
  const app = await renderScreen(AccountSection);

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: /Change password/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});
