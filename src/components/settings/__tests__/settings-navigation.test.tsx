import { createFakeServer } from '@dev/fake-server';
import { FakeApiError } from '@dev/fake-server/route';
import { OFFICER } from '@dev/testing/builders/department';
import { buildEditableTemplate } from '@dev/testing/builders/settings';
import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

it('opens a section over the list on a phone, and goes back', async () => {
  const app = await renderApp({ route: '/settings', layout: 'phone' });

  await pressControl('Roster');
  expect(app.getPathname()).toBe('/settings/roster');
  await pressControl('Back');

  expect(app.getPathname()).toBe('/settings');
});

it('leaves a template for another section on a tablet', async () => {
  const settings = { templates: [buildEditableTemplate()] };
  await renderApp({ route: '/settings/templates', settings });
  await pressControl(/Structure fire/);

  await pressControl('Units');

  expect(screen.getByText('No units yet')).toBeOnTheScreen();
});

it('redirects an officer away from the audit log', async () => {
  const app = await renderApp({ route: '/settings/audit', member: OFFICER });

  expect(app.getPathname()).toBe('/settings');
});

it('offers Retry when the settings have never loaded', async () => {
  const server = createFakeServer();
  server.injectFault('GET', '/settings', new FakeApiError(500, 'internal'), Infinity);

  await renderApp({ route: '/settings/units', server });

  expect(screen.getByText('Couldn’t load settings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that the audit log needs a connection', async () => {
  const app = await renderApp({ route: '/settings' });
  await app.setConnected(false);

  await pressControl('Audit log');

  expect(screen.getByText('The audit log needs a connection')).toBeOnTheScreen();
});
