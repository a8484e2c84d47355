import { OFFICER } from '@dev/testing/builders/department';
import { INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { PENDING_OFFER, withTransfer } from '@dev/testing/builders/transfer';
import { buildIncidentWithTasks } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import {
  advanceApp,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { declareMayday } from '@/domain/mayday/mayday-commands';

const INCIDENT = buildIncidentWithTasks({ isShared: true });

async function renderViewer(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ incidents: [INCIDENT], ...options });
  await advanceApp(10, () => router.push(`/shared/${INCIDENT_ID}`));
  return app;
}

describe('a signed-in member who is viewing a shared dashboard', () => {
  it('is prompted with an offer of command', async () => {
    const { server } = await renderViewer({ member: OFFICER });

    await advanceApp(200, () => server.addIncident(withTransfer(INCIDENT, PENDING_OFFER)));

    expect(screen.getByText('BC Morgan offers you command')).toBeOnTheScreen();
  });

  it('can open the incident whose Mayday is sounding', async () => {
    const app = await renderViewer();
    await advanceApp(200, () => app.server.addIncident(runCommand(INCIDENT, declareMayday, {})));

    await pressControl('Open');

    expect(app.getPathname()).toBe(`/incidents/${INCIDENT_ID}`);
  });

  it('can tap another notification after returning from the first', async () => {
    const app = await renderViewer();
    const pressNotification = (): void =>
      app.adapters.notifications.press({ incidentId: INCIDENT_ID });
    await advanceApp(10, pressNotification);
    while (router.canGoBack()) await advanceApp(10, () => router.back());

    await advanceApp(10, pressNotification);

    expect(app.getPathname()).toBe(`/incidents/${INCIDENT_ID}`);
  });
});
