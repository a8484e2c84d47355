import { getAnchoredCamera, projectPosition, snapToPosition, unprojectPoint } from '../viewport';

/** The whole world, 512 points square. */
const WORLD = { center: { lat: 0, lon: 0 }, zoom: 0, width: 512, height: 512 };

it("puts Web Mercator's north-west corner at the top left", () => {
  expect(unprojectPoint(WORLD, { x: 0, y: 0 })).toEqual({
    lat: expect.closeTo(85.0511, 3),
    lon: -180,
  });
});

it('snaps to the nearest candidate within the radius', () => {
  const candidates = [
    { lat: 0, lon: 90 },
    { lat: 0, lon: 100 },
  ];

  expect(snapToPosition(WORLD, { x: 388, y: 256 }, candidates, 24)).toEqual({ lat: 0, lon: 90 });
});

it('keeps the position under the finger when no candidate is within the radius', () => {
  expect(snapToPosition(WORLD, { x: 128, y: 256 }, [{ lat: 0, lon: 90 }], 24)).toEqual({
    lat: 0,
    lon: -90,
  });
});

it('keeps an anchor under the fingers while zooming', () => {
  const anchor = { position: { lat: 40, lon: -100 }, point: { x: 100, y: 50 } };

  const camera = getAnchoredCamera(WORLD, anchor, 12);

  expect(projectPosition({ ...WORLD, ...camera }, anchor.position)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(50),
  });
});
