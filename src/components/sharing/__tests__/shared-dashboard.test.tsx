import { createFakeServer } from '@dev/fake-server';
import { buildShareLink, setShared } from '@dev/fake-server/routes/sharing';
import { INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import {
  advanceApp,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { declareMayday } from '@/domain/mayday/mayday-commands';
import { addVictim } from '@/domain/victims/victim-commands';

const POLL_MS = 3100;
const INCIDENT = withUnit(buildIncidentWithTasks({ isShared: true }), 'Engine 1', {
  task: 'Fire attack',
});

async function renderViewer(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    route: `/shared/${INCIDENT_ID}`,
    member: null,
    incidents: [INCIDENT],
    ...options,
  });
  await advanceApp(10);
  return app;
}

describe('shared dashboard', () => {
  it.each(['tablet', 'phone'] as const)(
    'shows the board with no session on a %s',
    async (layout) => {
      await renderViewer({ layout });

      expect(screen.getByLabelText(/^Engine 1, Fire attack/)).toBeOnTheScreen();
    },
  );

  it('offers no way to change the incident', async () => {
    await renderViewer();

    expect(screen.queryByRole('button', { name: /mayday|add unit/i })).not.toBeOnTheScreen();
  });

  it('opens each of its tabs during a Mayday', async () => {
    const state = runCommand(INCIDENT, declareMayday, { crewId: getUnit(INCIDENT, 'Engine 1').id });
    await renderViewer({ incidents: [state] });

    for (const tab of screen.getAllByRole('tab')) await advanceApp(0, () => fireEvent.press(tab));

    expect(screen.getByText('Read-only · Alder Creek Fire')).toBeOnTheScreen();
  });

  it.each([/^Engine 1, /, /^Incident menu$/])('opens %s with no session', async (name) => {
    await renderViewer();

    await pressControl(name);

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('follows the incident', async () => {
    const { server } = await renderViewer();

    await advanceApp(POLL_MS, () =>
      server.addIncident(runCommand(INCIDENT, addVictim, { triage: 'minor' })),
    );

    expect(screen.getByText('1 victim · 1 minor')).toBeOnTheScreen();
  });

  it('keeps the board and gives its age when the connection is lost', async () => {
    const app = await renderViewer();

    await app.setConnected(false);
    await advanceApp(20_500);

    expect(screen.getByText(/No connection: 00:20 out of date/)).toBeOnTheScreen();
    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });

  it('removes the board when sharing stops', async () => {
    const { server } = await renderViewer();

    await advanceApp(POLL_MS, () => setShared(server.database, INCIDENT_ID, false));

    expect(screen.getByText('This link no longer works')).toBeOnTheScreen();
    expect(screen.queryByText('418 Alder Street')).not.toBeOnTheScreen();
  });

  it('offers Retry when it cannot load', async () => {
    const server = createFakeServer();
    server.injectFault('GET', '/shared/{token}', 'networkError');
    await renderViewer({ server });

    await pressControl('Retry');

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });
});

describe('shared dashboards list', () => {
  it("opens a department's shared incident", async () => {
    const app = await renderApp({ route: '/shared', incidents: [INCIDENT] });
    await screen.findByText('Shared by your department');

    await pressControl(/418 Alder Street/);

    expect(app.getPathname()).toBe(`/shared/${INCIDENT_ID}`);
  });

  it('says what to do when nothing is shared', async () => {
    await renderApp({ route: '/shared' });

    expect(await screen.findByText('Nothing is being shared')).toBeOnTheScreen();
  });

  it('lists a link from another department that this device opened', async () => {
    const { adapters } = await renderViewer();
    screen.unmount();

    await renderApp({ route: '/shared', adapters });

    expect(await screen.findByText('Opened on this device')).toBeOnTheScreen();
  });

  it('opens a pasted link', async () => {
    const app = await renderApp({ route: '/shared', incidents: [INCIDENT] });
    await pressControl('Open a link');

    fireEvent.changeText(screen.getByLabelText('Link'), buildShareLink(INCIDENT_ID).url);
    await pressControl('Open');

    expect(app.getPathname()).toBe(`/shared/${INCIDENT_ID}`);
  });

  it('refuses text that is not a link', async () => {
    await renderApp({ route: '/shared' });
    await pressControl('Open a link');

    fireEvent.changeText(screen.getByLabelText('Link'), 'Alder Street');
    await pressControl('Open');

    expect(screen.getByText('This is not a Bugle dashboard link.')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const app = await renderApp({ route: '/shared' });

    await app.setConnected(false);

    expect(screen.getByText('Shared dashboards need a connection')).toBeOnTheScreen();
  });
});
