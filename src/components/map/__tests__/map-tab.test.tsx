import { buildIncident, runCommand } from '@dev/testing/builders/incident';
import {
  buildHydrant,
  buildMapServer,
  buildPreplan,
  getPositionNorth,
  SCENE,
} from '@dev/testing/builders/map';
import { renderDashboard } from '@dev/testing/dashboard';
import { pressControl } from '@dev/testing/interactions';
import { layOutMap, measureBySwipe, renderMap } from '@dev/testing/map';
import { advanceApp } from '@dev/testing/render-app';
import { createTestAdapters } from '@dev/testing/test-adapters';
import { screen } from '@testing-library/react-native';

import { placeMarker } from '@/domain/map/marker-commands';

const INCIDENT = buildIncident(SCENE);
const MARKED_INCIDENT = runCommand(INCIDENT, placeMarker, {
  kind: 'roadblock',
  note: '',
  position: getPositionNorth(-200),
});

describe('the view', () => {
  it('hides a layer that is switched off', async () => {
    await renderMap();

    await pressControl('Layers');
    await pressControl('Hydrants', 'switch');
    await pressControl('Close');

    expect(screen.queryByLabelText(/^Hydrant H-41/)).toBeNull();
  });

  it('centers on the address of an incident that has no pin', async () => {
    const addresses = [{ address: '418 Alder Street', source: 'overlay' as const, ...SCENE }];
    const app = await renderMap(buildIncident(), { addresses });

    await advanceApp(200);

    expect(app.adapters.map.getCamera().center).toEqual(SCENE);
  });

  it('offers the building plan on a phone with a short map', async () => {
    await renderMap(INCIDENT, { preplans: [buildPreplan()] }, { layout: 'phone' });
    await layOutMap({ width: 360, height: 300 });

    await pressControl(/Pre-plan: Alder Apartments/);

    expect(screen.getByLabelText('Alder Apartments, PDF')).toBeOnTheScreen();
  });
});

describe('with no Mapbox token', () => {
  function renderWithoutToken(incident = INCIDENT) {
    const adapters = createTestAdapters();
    adapters.map.requiresAccessToken = true;
    const server = buildMapServer({ hydrants: [buildHydrant()] });
    return renderDashboard(incident, { tab: 'map', adapters, server });
  }

  it('lists the nearest hydrants in place of the map', async () => {
    await renderWithoutToken();

    expect(screen.queryByTestId('map-view')).toBeNull();
    for (const text of ['The map isn’t set up', 'H-41 · 1,200 GPM', '300 ft', 'north']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists them once the location of an unplaced incident is set', async () => {
    const app = await renderWithoutToken(buildIncident({ address: '' }));
    app.adapters.location.setResult({ status: 'granted', position: SCENE });

    await pressControl('Set location');
    await pressControl('Use my location');
    await pressControl('Save');

    expect(screen.getByText('H-41 · 1,200 GPM')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('stores the tiles around an incident when its dashboard opens', async () => {
    const server = buildMapServer();
    server.database.mapboxAccessToken = 'pk.test';

    const app = await renderDashboard(INCIDENT, { server });

    expect([...app.adapters.map.regions.keys()]).toEqual(['incident 40,-100']);
  });

  it('keeps markers, measuring and the building plan after a restart with no network', async () => {
    const app = await renderMap(MARKED_INCIDENT, {
      hydrants: [buildHydrant()],
      preplans: [buildPreplan()],
    });
    await app.setConnected(false);

    await app.restart({ route: `/incidents/${INCIDENT.incidentId}?tab=map` });
    await layOutMap();
    await measureBySwipe();

    expect(screen.getByLabelText('Roadblock marker')).toBeOnTheScreen();
    expect(screen.getByText('H-41 · 1,200 GPM')).toBeOnTheScreen();
    await pressControl(/Pre-plan: Alder Apartments/);
    expect(screen.getByLabelText('Alder Apartments, PDF')).toBeOnTheScreen();
  });
});
