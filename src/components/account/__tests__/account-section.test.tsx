import { FakeApiError } from '@dev/fake-server/route';
import { fillField, pressControl } from '@dev/testing/form-actions';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { AccountSection } from '../account-section';

function renderAccount(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ routes: { index: AccountSection }, ...options });
}

async function submitPasswords(newPassword: string, confirmation: string): Promise<void> {
  await pressControl(/Change password/);
  await fillField('Current password', 'old password');
  await fillField('New password', newPassword);
  await fillField('Repeat new password', confirmation);
  await pressControl('Save');
}

it('says that the two new passwords differ', async () => {
  await renderAccount();

  await submitPasswords('ladder truck', 'ladder track');

  expect(screen.getByText('The two passwords don’t match.')).toBeOnTheScreen();
});

it('says that the current password is wrong and keeps the new one', async () => {
  const { server } = await renderAccount();
  server.injectFault('PUT', '/account/password', new FakeApiError(400, 'wrongPassword'));

  await submitPasswords('ladder truck', 'ladder truck');

  expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('ladder truck');
});

it('can still sign out offline', async () => {
  const app = await renderAccount();

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: /Change password/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});
