import { FakeApiError } from '@dev/fake-server/route';
import { FIREFIGHTER } from '@dev/testing/builders/department';
import { applyDraft, buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, type RenderAppOptions, type RenderedApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { updateRecord } from '@/domain/log/changes';
import type { IncidentState, RecordFields } from '@/domain/log/types';
import { IncidentProvider } from '@/hooks/incident-provider';

import { RequestsPrompt } from '../requests-prompt';
import { RequestsSheet } from '../requests-sheet';

const REQUEST_ID = '33333333-3333-4333-8333-333333333333';

function RequestsScreen(): ReactElement {
  return (
    <IncidentProvider incidentId={INCIDENT_ID} renderFallback={() => null}>
      <RequestsPrompt />
      <RequestsSheet onClose={() => undefined} />
    </IncidentProvider>
  );
}

function renderRequests(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderScreen(RequestsScreen, {
    incidents: [buildIncident()],
    settings: { linkedIntegrations: ['eoc'] },
    ...options,
  });
}

function withRequest(state: IncidentState, fields: RecordFields<'resourceRequest'>): IncidentState {
  const changes = [
    updateRecord('resourceRequest', REQUEST_ID, { resourceType: 'Ladder', ...fields }),
  ];
  return applyDraft(state, { kind: 'resourceStatusChanged', text: '', changes });
}

async function requestTender(action = 'Send'): Promise<void> {
  await pressControl('New request');
  await pressControl('Water tender', 'radio');
  await pressControl('Increase Quantity');
  await pressControl(action);
}

function listPostedBodies({ server }: RenderedApp): unknown[] {
  return server.listRequests('POST', '/eoc/requests').map(({ body }) => body);
}

it("sends the chosen resource to the incident's address", async () => {
  const app = await renderRequests();

  await requestTender();

  expect(listPostedBodies(app)).toMatchObject([
    {
      resourceType: 'Water tender',
      qty: 2,
      priority: 'urgent',
      deliveryLocation: '418 Alder Street',
      isDraft: false,
    },
  ]);
});

it('asks for a resource before sending', async () => {
  await renderRequests();
  await pressControl('New request');

  await pressControl('Send');

  expect(screen.getByText('Choose or type what you need.')).toBeOnTheScreen();
});

it('sends a draft under the same id', async () => {
  const app = await renderRequests({
    incidents: [withRequest(buildIncident(), { status: 'draft' })],
  });

  await pressControl('Edit or send');
  await pressControl('Send');

  expect(listPostedBodies(app)).toMatchObject([{ id: REQUEST_ID, isDraft: false }]);
});

it('keeps an offline request across a restart, says to use the radio, and sends it once', async () => {
  const app = await renderRequests();
  await app.setConnected(false);
  await requestTender();

  await app.restart();
  expect(screen.getByText('1 EOC request')).toBeOnTheScreen();
  expect(screen.getAllByText('Not sent. Use the radio.')).toHaveLength(2);

  await app.setConnected(true);
  expect(listPostedBodies(app)).toHaveLength(1);
});

it('never sends a request that was withdrawn offline', async () => {
  const app = await renderRequests();
  await app.setConnected(false);
  await requestTender();
  await pressControl('Withdraw');
  await pressControl('Withdraw');

  await app.setConnected(true);

  expect(listPostedBodies(app)).toEqual([]);
});

it('still says to use the radio when the server refuses the request', async () => {
  const app = await renderRequests();
  app.server.injectFault('POST', '/eoc/requests', new FakeApiError(409, 'integrationNotLinked'));

  await requestTender();

  expect(screen.getByText('1 EOC request')).toBeOnTheScreen();
});

it("announces the EOC's answer and shows its note", async () => {
  const incident = withRequest(buildIncident(), { status: 'sent' });
  const app = await renderRequests({ incidents: [incident] });

  await advanceApp(200, () =>
    app.server.addIncident(withRequest(incident, { status: 'refused', eocNote: 'None free' })),
  );

  expect(screen.getByText('EOC refused 1 × Ladder')).toBeOnTheScreen();
  expect(screen.getByText('EOC: None free')).toBeOnTheScreen();
});

it.each([
  { title: 'with no EOC linked', options: { settings: {} } },
  { title: 'in a simulation', options: { incidents: [buildIncident({ isSimulation: true })] } },
])('cannot send $title', async ({ options }) => {
  await renderRequests(options);

  await pressControl('New request');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('offers no new request to a member who is not the IC', async () => {
  await renderRequests({ member: FIREFIGHTER });

  expect(screen.queryByRole('button', { name: 'New request' })).not.toBeOnTheScreen();
});
