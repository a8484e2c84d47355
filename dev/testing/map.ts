import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FakeMapData } from '../fake-server/routes/map';
import { buildIncident } from './builders/incident';
import { buildHydrant, buildMapServer, SCENE } from './builders/map';
import { renderDashboard, type RenderedDashboard } from './dashboard';
import { pressControl } from './interactions';
import { advanceApp, type RenderAppOptions } from './render-app';

export const MAP_CENTER = { x: 480, y: 300 };
/** 300 ft is 200 points at zoom 17 and latitude 40. This is 10 points short, as a finger would be. */
export const NEAR_HYDRANT = { x: 480, y: 110 };

export function layOutMap(layout = { width: 960, height: 600 }): Promise<void> {
  return advanceApp(0, () =>
    fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } }),
  );
}

export async function renderMap(
  incident = buildIncident(SCENE),
  data: Partial<FakeMapData> = { hydrants: [buildHydrant()] },
  options: RenderAppOptions = {},
): Promise<RenderedDashboard> {
  const server = buildMapServer(data);
  const app = await renderDashboard(incident, { tab: 'map', server, ...options });
  await layOutMap();
  return app;
}

export async function measureBySwipe(): Promise<void> {
  await pressControl('Measure', 'switch');
  await advanceApp(0, () =>
    fireGestureHandler(getByGestureTestId('measure-swipe'), [
      { state: State.BEGAN, ...MAP_CENTER },
      { state: State.ACTIVE, ...NEAR_HYDRANT },
      { state: State.END, ...NEAR_HYDRANT },
    ]),
  );
}
