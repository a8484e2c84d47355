import { getPositionNorth, SCENE } from '@dev/testing/builders/map';

import { getDistrict } from '../district';
import { findBuilding, type Overlay } from '../overlays';

it('leaves a mistyped coordinate out of the district', () => {
  const district = getDistrict([SCENE, getPositionNorth(500), { lat: 40, lon: 100 }]);

  expect(district?.bounds.east).toBeCloseTo(-100, 1);
});

it.each([
  [{ lat: 0.2, lon: 0.2 }, true],
  [{ lat: 0.8, lon: 0.8 }, false],
])('finds a triangular building at %j: %s', (position, isExpected) => {
  const geometry = {
    type: 'Polygon' as const,
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [0, 1],
        [0, 0],
      ],
    ],
  };
  const overlay: Overlay = {
    id: 'buildings',
    name: 'Buildings',
    type: 'buildings',
    collection: {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', geometry, properties: {} }],
    },
  };

  expect(findBuilding([overlay], position) !== undefined).toBe(isExpected);
});
