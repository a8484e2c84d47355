import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildIncident, runCommand } from '@dev/testing/builders/incident';
import { getPositionNorth, SCENE } from '@dev/testing/builders/map';
import { withUnit } from '@dev/testing/builders/units';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderMap } from '@dev/testing/map';
import { advanceApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { placeMarker } from '@/domain/map/marker-commands';

const INCIDENT = buildIncident(SCENE);
const MARKED_INCIDENT = runCommand(INCIDENT, placeMarker, {
  kind: 'roadblock',
  note: '',
  position: getPositionNorth(-200),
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

describe('the bottom panel', () => {
  function layOutPanel(text: string, height: number): Promise<void> {
    const panel = screen.getByRole('button', { name: text });
    return advanceApp(0, () => fireEvent(panel, 'layout', { nativeEvent: { layout: { height } } }));
  }

  it('pans the map when it would cover the selected pin', async () => {
    const app = await renderMap(MARKED_INCIDENT);
    await pressControl('Roadblock marker');

    await layOutPanel('Move', 200);

    expect(app.adapters.map.getCamera().center.lat).toBeCloseTo(getPositionNorth(-200).lat, 6);
  });

  it('leaves the map still when the selected pin is above it', async () => {
    const app = await renderMap(MARKED_INCIDENT);
    await pressControl('Roadblock marker');

    await layOutPanel('Move', 100);

    expect(app.adapters.map.getCamera().center).toEqual(SCENE);
  });

  it("closes on Android's Back button", async () => {
    await renderMap(MARKED_INCIDENT);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Roadblock marker');

    await advanceApp(0, () =>
      addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(screen.queryByRole('button', { name: 'Move' })).toBeNull();
  });

  it('raises the crosshair when it would cover the center', async () => {
    const app = await renderMap();
    await pressControl('Add to map');
    await pressControl('Hazard');
    await layOutPanel('Cancel', 360);

    await pressControl('Place at crosshair');

    // 100 points north at zoom 17 and latitude 40 is 45.7 m, or 0.00041 degrees.
    expect(app.listWrittenText()).toEqual(['Hazard marked at 40.00041, -100.00000']);
  });
});
