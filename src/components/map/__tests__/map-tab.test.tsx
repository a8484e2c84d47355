import type { FakeMapData } from '@dev/fake-server/routes/map';
import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildIncident, runCommand } from '@dev/testing/builders/incident';
import {
  buildHydrant,
  buildMapServer,
  buildPreplan,
  getPositionNorth,
  SCENE,
} from '@dev/testing/builders/map';
import { withUnit } from '@dev/testing/builders/units';
import { renderDashboard } from '@dev/testing/dashboard';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, type RenderAppOptions } from '@dev/testing/render-app';
import { createTestAdapters } from '@dev/testing/test-adapters';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { closeIncident } from '@/domain/closing/close-incident';
import { placeMarker } from '@/domain/map/marker-commands';

const INCIDENT = buildIncident(SCENE);
const MARKED_INCIDENT = runCommand(INCIDENT, placeMarker, {
  kind: 'roadblock',
  note: '',
  position: getPositionNorth(-200),
});
const MAP_CENTER = { x: 480, y: 300 };
/** 300 ft is 200 points at zoom 17 and latitude 40. This is 10 points short, as a finger would be. */
const NEAR_HYDRANT = { x: 480, y: 110 };

async function layOutMap() {
  const layout = { width: 960, height: 600 };
  await advanceApp(0, () =>
    fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } }),
  );
}

async function renderMap(
  incident = INCIDENT,
  data: Partial<FakeMapData> = { hydrants: [buildHydrant()] },
  options: RenderAppOptions = {},
) {
  const app = await renderDashboard(incident, {
    tab: 'map',
    server: buildMapServer(data),
    ...options,
  });
  await layOutMap();
  return app;
}

async function measureBySwipe() {
  await pressControl('Measure', 'switch');
  await advanceApp(0, () =>
    fireGestureHandler(getByGestureTestId('measure-swipe'), [
      { state: State.BEGAN, ...MAP_CENTER },
      { state: State.ACTIVE, ...NEAR_HYDRANT },
      { state: State.END, ...NEAR_HYDRANT },
    ]),
  );
}

function tapSurface(point: { x: number; y: number }) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point }));
  return advanceApp(0, () => fireGestureHandler(getByGestureTestId('measure-tap'), events));
}

describe('measuring', () => {
  it('snaps a swipe to the hydrant and shows distance, flow and hose', async () => {
    await renderMap();

    await measureBySwipe();

    expect(screen.getByText('300 ft')).toBeOnTheScreen();
    expect(screen.getByText('H-41 · 1,200 GPM')).toBeOnTheScreen();
    expect(screen.getByText('At least 3 lengths')).toBeOnTheScreen();
  });

  it('also works by tapping each end', async () => {
    await renderMap();
    await pressControl('Measure', 'switch');

    await tapSurface(MAP_CENTER);
    await tapSurface(NEAR_HYDRANT);

    expect(screen.getByText('300 ft')).toBeOnTheScreen();
  });

  it('says when a closer hydrant is out of service', async () => {
    const hydrants = [
      buildHydrant({ isInService: false }),
      buildHydrant({ label: 'H-42', ...getPositionNorth(500) }),
    ];
    await renderMap(INCIDENT, { hydrants });

    await measureBySwipe();

    expect(screen.getByText('H-42 · 1,200 GPM')).toBeOnTheScreen();
    expect(screen.getByText('H-41 is closer but out of service.')).toBeOnTheScreen();
  });
});

describe('markers and units', () => {
  it('places a marker with a note where the map was long-pressed', async () => {
    const app = await renderMap();

    await advanceApp(200, () =>
      app.adapters.map.getProps().onLongPress({ lat: 40.001, lon: -100 }),
    );
    await enterText('Marker note (optional)', 'Wires down');
    await pressControl('Hazard');

    expect(app.listWrittenText()).toEqual(['Hazard (Wires down) marked at 40.00100, -100.00000']);
  });

  it('positions a unit with buttons alone', async () => {
    await renderMap(withUnit(INCIDENT, 'Engine 1'));

    await pressControl('Add to map');
    await pressControl('Engine 1');
    await pressControl('Place at crosshair');

    expect(screen.getByLabelText('Engine 1 on the map')).toBeOnTheScreen();
  });

  it("lets a member move, but not delete, another's marker", async () => {
    const app = await renderMap(MARKED_INCIDENT, {}, { member: FIREFIGHTER });

    await pressControl('Roadblock marker');
    expect(screen.queryByLabelText('Delete')).toBeNull();
    await pressControl('Move');
    await advanceApp(200, () => app.adapters.map.getProps().onPress({ lat: 40.002, lon: -100 }));

    expect(app.listWrittenText()).toEqual(['Roadblock moved to 40.00200, -100.00000']);
  });

  it('lets the author delete a marker', async () => {
    await renderMap(MARKED_INCIDENT);

    await pressControl('Roadblock marker');
    await pressControl('Delete');

    expect(screen.queryByLabelText('Roadblock marker')).toBeNull();
  });

  it('offers nothing to place on a closed incident', async () => {
    const app = await renderMap(runCommand(INCIDENT, closeIncident, undefined));

    await advanceApp(200, () => app.adapters.map.getProps().onLongPress(SCENE));

    expect(screen.queryByLabelText('Add to map')).toBeNull();
  });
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

  it('lists the nearest hydrants in place of the map when there is no token', async () => {
    const adapters = createTestAdapters();
    adapters.map.requiresAccessToken = true;

    await renderDashboard(INCIDENT, {
      tab: 'map',
      adapters,
      server: buildMapServer({ hydrants: [buildHydrant()] }),
    });

    expect(screen.queryByTestId('map-view')).toBeNull();
    for (const text of ['The map isn’t set up', 'H-41 · 1,200 GPM', '300 ft', 'north']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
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
