import { createFakeServer } from '@dev/fake-server';
import { buildIncident, getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildTemplate } from '@dev/testing/builders/template';
import { withUnit } from '@dev/testing/builders/units';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';

const CLOSED_ID = '55555555-5555-4555-8555-555555555555';
const SETTINGS = {
  templates: [buildTemplate(), buildTemplate({ incidentType: 'Barn fire', isRetired: true })],
};

function buildClosedIncident() {
  const state = buildIncident(
    { type: 'Gas leak', address: '77 Mill Road', icName: 'Capt Shaw' },
    CLOSED_ID,
  );
  return runCommand(state, closeIncident, undefined, { at: getTimestamp(48) });
}

describe('incident list', () => {
  it('says what to do when it is empty', async () => {
    await renderApp();

    expect(screen.getByText('No incidents. Start one or wait for CAD.')).toBeOnTheScreen();
  });

  it('shows the type, start time, IC, crews and clock of an active incident', async () => {
    const incident = withUnit(buildIncident(), 'Engine 1', { crew: ['Ana Ortiz', 'Jo Bell'] });

    await renderApp({ incidents: [incident], now: getTimestamp(3) });

    expect(screen.getByRole('button', { name: /418 Alder Street/ })).toHaveTextContent(
      '418 Alder StreetStructure fire · 14:00BC Morgan1 unit · 2 people03:00',
    );
  });

  it('shows the start time and length of a closed incident', async () => {
    await renderApp({ incidents: [buildClosedIncident()], now: getTimestamp(24 * 60) });

    expect(screen.getByRole('button', { name: /77 Mill Road/ })).toHaveTextContent(
      '77 Mill RoadGas leakCapt ShawYesterday 14:0048 min',
    );
  });

  it('badges a CAD incident that has no commander yet', async () => {
    await renderApp({
      incidents: [buildIncident({ source: 'cad', icMemberId: null, icName: null })],
    });

    expect(screen.getByText('CAD')).toBeOnTheScreen();
    expect(screen.getByText('No command yet')).toBeOnTheScreen();
  });

  it.each(['tablet', 'phone'] as const)('filters by address or type on a %s', async (layout) => {
    await renderApp({
      layout,
      incidents: [buildIncident(), buildClosedIncident()],
      now: getTimestamp(50),
    });
    if (layout === 'phone') await pressControl('Search');

    await enterText('Search address or type', 'gas');

    expect(screen.getByText('77 Mill Road')).toBeOnTheScreen();
    expect(screen.queryByText('418 Alder Street')).not.toBeOnTheScreen();
  });

  it('offers a retry when nothing is cached and the server is unreachable', async () => {
    const server = createFakeServer();
    server.addIncident(buildIncident());
    server.setRunning(false);
    await renderApp({ server });
    expect(screen.getByText('Couldn’t load incidents')).toBeOnTheScreen();

    server.setRunning(true);
    await pressControl('Retry');

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });
});

describe('New incident', () => {
  it('starts an incident and opens its dashboard in two taps', async () => {
    const app = await renderApp({ settings: SETTINGS });

    await pressControl('New incident');
    await pressControl('Start Structure fire');

    expect(app.getPathname()).toBe(`/incidents/${app.server.database.entries[0]?.incidentId}`);
  });

  it('records the typed address', async () => {
    const app = await renderApp({ settings: SETTINGS });
    await pressControl('New incident');

    await enterText('Address', '9 Elm Road');
    await pressControl('Start Structure fire');

    expect(app.server.database.listIncidents()).toMatchObject([
      { incident: { address: '9 Elm Road' } },
    ]);
  });

  it('starts one incident on a double tap', async () => {
    const app = await renderApp({ settings: SETTINGS });
    await pressControl('New incident');
    const tile = screen.getByRole('button', { name: 'Start Structure fire' });

    await advanceApp(200, () => {
      fireEvent.press(tile);
      fireEvent.press(tile);
    });

    expect(app.server.database.listIncidents()).toHaveLength(1);
  });

  it('offers Work offline, and then the types, after a start with no server', async () => {
    const app = await renderApp({ settings: SETTINGS });
    await app.setConnected(false);
    await app.restart();
    await pressControl('New incident');
    expect(screen.queryByText('Structure fire')).not.toBeOnTheScreen();

    await pressControl('Work offline');

    expect(screen.getByRole('button', { name: 'Start Structure fire' })).toBeOnTheScreen();
  });

  it('starts nothing when a double tap on Work offline lands on a type', async () => {
    const app = await renderApp({ settings: SETTINGS });
    await app.setConnected(false);
    const restartedApp = await app.restart();
    await pressControl('New incident');

    await pressControl('Work offline');
    await pressControl('Start Structure fire');

    expect(restartedApp.getPathname()).toBe('/');
  });

  it('leaves out a retired template', async () => {
    await renderApp({ settings: SETTINGS });

    await pressControl('New incident');

    expect(screen.queryByText('Barn fire')).not.toBeOnTheScreen();
  });
});
