import { buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { buildHydrant, buildMapServer, SCENE } from '@dev/testing/builders/map';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { RETRY_WINDOW_MS } from '@dev/testing/sync-scenario';
import { createTestAdapters } from '@dev/testing/test-adapters';
import { screen } from '@testing-library/react-native';

const MAP_ROUTE = `/incidents/${INCIDENT_ID}?tab=map`;
/** With no Mapbox token, the map tab lists each hydrant's distance from the scene. */
const HYDRANT_DISTANCE = /300 ft/;

function renderAddressOnlyIncident(route: string): Promise<RenderedApp> {
  const server = buildMapServer({
    hydrants: [buildHydrant()],
    addresses: [{ address: '418 Alder Street', source: 'overlay', ...SCENE }],
  });
  const adapters = createTestAdapters();
  adapters.map.requiresAccessToken = true;
  return renderApp({
    route,
    server,
    adapters,
    incidents: [buildIncident({ address: '418 Alder Street' })],
  });
}

async function restartWithoutServer(app: RenderedApp): Promise<void> {
  app.server.setRunning(false);
  await app.restart({ route: MAP_ROUTE });
}

describe('an incident with only an address, after a restart with no server', () => {
  it('is where the address resolved to before', async () => {
    const app = await renderAddressOnlyIncident(MAP_ROUTE);

    await restartWithoutServer(app);

    expect(screen.getByText(HYDRANT_DISTANCE)).toBeOnTheScreen();
  });

  it('gets its position once the server is back', async () => {
    const app = await renderAddressOnlyIncident('/');
    await restartWithoutServer(app);
    expect(screen.queryByText(HYDRANT_DISTANCE)).not.toBeOnTheScreen();

    await advanceApp(RETRY_WINDOW_MS, () => app.server.setRunning(true));

    expect(screen.getByText(HYDRANT_DISTANCE)).toBeOnTheScreen();
  });
});
