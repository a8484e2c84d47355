import { FakeApiError } from '@dev/fake-server/route';
import { FAKE_INVITATION_CODE } from '@dev/fake-server/routes/auth';
import { ADMIN, FIREFIGHTER } from '@dev/testing/builders/department';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { RosterSection } from '../roster-section';

it('adds a member with a suggested rank', async () => {
  const { server } = await renderScreen(RosterSection);

  await pressControl('Add member');
  await enterText('Name', 'Ana Ortiz');
  await pressControl('Captain', 'radio');
  await pressControl('Officer', 'radio');
  await pressControl('Save');

  expect(server.database.settings.members.at(-1)).toMatchObject({
    name: 'Ana Ortiz',
    rank: 'Captain',
    role: 'officer',
  });
});

it('searches by rank', async () => {
  await renderScreen(RosterSection);

  await enterText('Search name or rank', 'capt');

  expect(screen.getByText('Lee Shaw')).toBeOnTheScreen();
  expect(screen.queryByText('Sam Bell')).toBeNull();
});

it('refuses to demote the last admin', async () => {
  await renderScreen(RosterSection);

  await pressControl(new RegExp(ADMIN.name));
  await pressControl('Member', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs an admin who can sign in/);
});

it('deactivates a member after confirmation', async () => {
  const { server } = await renderScreen(RosterSection);

  await pressControl(/Sam Bell/);
  await pressControl('Deactivate');
  expect(server.database.getMember(FIREFIGHTER.id).isActive).toBe(true);
  await pressControl('Deactivate');

  expect(server.database.getMember(FIREFIGHTER.id).isActive).toBe(false);
});

it('shows the code that resets a password', async () => {
  await renderScreen(RosterSection);

  await pressControl(/Sam Bell/);
  await pressControl(/Reset password/);
  await pressControl('Create code');

  expect(await screen.findByText(FAKE_INVITATION_CODE)).toBeOnTheScreen();
});

it('says beside the field that an email is in use', async () => {
  const { server } = await renderScreen(RosterSection);
  server.injectFault('POST', '/members/{id}/invitation', new FakeApiError(409, 'emailInUse'));

  await pressControl(/Sam Bell/);
  await pressControl(/Reset password/);
  await pressControl('Create code');

  expect(screen.getByText('Another member already signs in with this email.')).toBeOnTheScreen();
});

it('disables invitations offline and says why', async () => {
  const app = await renderScreen(RosterSection);
  await app.setConnected(false);

  await pressControl(/Sam Bell/);

  expect(screen.getByRole('button', { name: /Needs a connection/ })).toBeDisabled();
});
