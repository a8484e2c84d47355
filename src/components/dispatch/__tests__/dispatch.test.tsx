import { buildIncident } from '@dev/testing/builders/incident';
import { buildTemplate } from '@dev/testing/builders/template';
import { renderDashboard } from '@dev/testing/dashboard';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const settings = { templates: [buildTemplate({ incidentType: 'Structure fire' })] };
const dispatch = buildIncident({ source: 'cad', type: '69D05', icMemberId: null, icName: null });

it('alerts once for a new dispatch, and opens it from the toast', async () => {
  const app = await renderApp();

  await advanceApp(200, () => app.server.addIncident(dispatch));
  await pressControl('Open');

  expect(app.adapters.sound.playedTones).toHaveLength(1);
  expect(app.getPathname()).toBe(`/incidents/${dispatch.incidentId}`);
});

it('shows no toast over the dispatched incident itself', async () => {
  await renderDashboard(dispatch);

  expect(screen.queryByText(/^Dispatch: /)).not.toBeOnTheScreen();
});

it('asks for a template until one is chosen', async () => {
  const app = await renderDashboard(dispatch, { settings });

  await pressControl('Choose');
  await pressControl(/^Structure fire/);

  expect(app.listWrittenText()).toEqual(['Structure fire template chosen for 69D05']);
  expect(screen.queryByText('Choose a template')).not.toBeOnTheScreen();
});

describe('starting an incident at the address of an active one', () => {
  async function startDuplicate(): ReturnType<typeof renderApp> {
    const app = await renderApp({ incidents: [buildIncident()], settings });
    await pressControl('New incident');
    await enterText('Address', '418 Alder St');
    await pressControl('Start Structure fire');
    return app;
  }

  it('offers the active one and starts nothing', async () => {
    const app = await startDuplicate();

    await pressControl('Open it');

    expect(app.getPathname()).toBe(`/incidents/${dispatch.incidentId}`);
    expect(app.server.database.listIncidents()).toHaveLength(1);
  });

  it('starts a second one when the commander insists', async () => {
    const app = await startDuplicate();

    await pressControl('Start another');

    expect(app.server.database.listIncidents()).toHaveLength(2);
  });
});
