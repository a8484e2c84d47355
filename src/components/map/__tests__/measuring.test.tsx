import { buildIncident } from '@dev/testing/builders/incident';
import { buildHydrant, getPositionNorth, SCENE } from '@dev/testing/builders/map';
import { pressControl } from '@dev/testing/interactions';
import { MAP_CENTER, measureBySwipe, NEAR_HYDRANT, renderMap } from '@dev/testing/map';
import { advanceApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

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
    await renderMap(buildIncident(SCENE), { hydrants });

    await measureBySwipe();

    expect(screen.getByText('H-42 · 1,200 GPM')).toBeOnTheScreen();
    expect(screen.getByText('H-41 is closer but out of service.')).toBeOnTheScreen();
  });
});
