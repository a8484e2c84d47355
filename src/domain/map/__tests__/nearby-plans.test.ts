import { buildPreplan, getPositionNorth, SCENE } from '@dev/testing/builders/map';

import { listNearbyPlans } from '../nearby-plans';

it("lists the building's own plan, then a neighbor's with its distance, and no far one", () => {
  const [far, neighbor, own] = [1_000, 200, 20].map((feet) => buildPreplan(getPositionNorth(feet)));

  const plans = listNearbyPlans(
    [far, neighbor, own].flatMap((plan) => plan ?? []),
    { address: '', position: SCENE },
  );

  expect(plans).toEqual([
    { plan: own, meters: null },
    { plan: neighbor, meters: expect.closeTo(61, 0) },
  ]);
});

it('finds a plan by address when the incident has no pin', () => {
  expect(
    listNearbyPlans([buildPreplan()], { address: '418 ALDER STREET', position: null }),
  ).toHaveLength(1);
});

it('does not match two empty addresses', () => {
  expect(listNearbyPlans([buildPreplan({ address: '' })], { address: '', position: null })).toEqual(
    [],
  );
});
