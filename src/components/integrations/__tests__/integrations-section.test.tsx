import { FakeApiError } from '@dev/fake-server/route';
import { buildTemplate } from '@dev/testing/builders/template';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, type RenderedApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { IntegrationsSection } from '../integrations-section';

const KEY = 'a-key-of-sixteen-or-more';
const template = buildTemplate({ incidentType: 'Structure fire' });

async function renderIntegrations(): Promise<RenderedApp> {
  const app = await renderScreen(IntegrationsSection, {
    settings: { templates: [template] },
  });
  await advanceApp(200);
  return app;
}

async function linkCad(key = KEY): Promise<void> {
  await pressControl('Link CAD');
  await enterText('Key', key);
  await pressControl('Save');
}

it('links CAD and shows the address to give the vendor', async () => {
  const app = await renderIntegrations();

  await linkCad();

  expect(app.server.listRequests('PUT', '/integrations/cad')).toMatchObject([
    { body: { key: KEY } },
  ]);
  expect(screen.getByText('https://bugle.test/cad/department')).toBeOnTheScreen();
});

it('explains a key that is too short', async () => {
  await renderIntegrations();

  await linkCad('short');

  expect(screen.getByText(/^Use 16 or more/)).toBeOnTheScreen();
});

it('keeps the key in the form, and never queues it, when the save fails', async () => {
  const app = await renderIntegrations();
  app.server.injectFault('PUT', '/integrations/cad', 'networkError');

  await linkCad();
  await advanceApp(60_000);

  expect(screen.getByDisplayValue(KEY)).toBeOnTheScreen();
  expect(app.server.listRequests('PUT', '/integrations/cad')).toHaveLength(1);
});

it('explains an EOC address that the server refuses', async () => {
  const app = await renderIntegrations();
  app.server.injectFault('PUT', '/integrations/eoc', new FakeApiError(400, 'addressNotAllowed'));
  await pressControl('Link EOC');
  await enterText('EOC address', 'http://eoc.example.org');
  await pressControl('Generate a key');

  await pressControl('Save');

  expect(
    screen.getByText(/must start with https:\/\/ and be on the public internet/),
  ).toBeOnTheScreen();
});

it('unlinks after asking', async () => {
  await renderIntegrations();
  await linkCad();

  await pressControl('Unlink CAD');
  await pressControl('Unlink');

  expect(screen.getByRole('button', { name: 'Link CAD' })).toBeOnTheScreen();
});

it('maps a call type to a template', async () => {
  const app = await renderIntegrations();
  await linkCad();
  await pressControl('Add call type');
  await enterText('Call type', '69D05');
  await pressControl('Structure fire', 'radio');

  await pressControl('Save');

  expect(app.server.listRequests('PUT', '/integrations/cad/call-types')).toMatchObject([
    { body: { callType: '69D05', templateId: template.id } },
  ]);
  expect(screen.getByText('69D05')).toBeOnTheScreen();
});

it('disables linking offline and says why', async () => {
  const app = await renderIntegrations();

  await app.setConnected(false);

  expect(screen.getByText('Integrations need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link CAD' })).toBeDisabled();
});
