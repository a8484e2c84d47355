import { buildHydrant, getPositionNorth, SCENE } from '@dev/testing/builders/map';

import { findWaterSupply, listNearestHydrants } from '../hydrant-index';
import { listVisibleHydrants } from '../visible-hydrants';

const NEAR_HYDRANT = buildHydrant(getPositionNorth(100));
const FAR_HYDRANT = buildHydrant(getPositionNorth(400));

it('orders by ground distance, where a degree of longitude is shorter than one of latitude', () => {
  const north = buildHydrant({ lat: 40.001, lon: -100 });
  const east = buildHydrant({ lat: 40, lon: -99.9988 });

  expect(listNearestHydrants([north, east], SCENE, { maxCount: 2 })).toMatchObject([
    { hydrant: east },
    { hydrant: north },
  ]);
});

it('passes over an out-of-service hydrant and reports it', () => {
  const outOfService = { ...NEAR_HYDRANT, isInService: false };

  expect(findWaterSupply([outOfService, FAR_HYDRANT], SCENE)).toMatchObject({
    nearest: { hydrant: FAR_HYDRANT },
    outOfService: { hydrant: outOfService },
  });
});

it('does not mention an out-of-service hydrant that is further away', () => {
  expect(
    findWaterSupply([NEAR_HYDRANT, { ...FAR_HYDRANT, isInService: false }], SCENE).outOfService,
  ).toBeNull();
});

it('finds nothing in a department with no hydrants', () => {
  expect(findWaterSupply([], SCENE)).toEqual({ nearest: null, outOfService: null });
});

it('draws a bounded number of hydrants however many are in view', () => {
  const hydrants = Array.from({ length: 3_000 }, (_item, index) =>
    buildHydrant(getPositionNorth(index / 10)),
  );

  const { dots, pins } = listVisibleHydrants(hydrants, {
    center: SCENE,
    zoom: 17,
    width: 900,
    height: 600,
  });

  expect([dots.length, pins.length]).toEqual([2_000, 40]);
});
