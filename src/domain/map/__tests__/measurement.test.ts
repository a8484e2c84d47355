import { buildIncident, runCommand } from '@dev/testing/builders/incident';
import { buildHydrant, getPositionNorth, SCENE } from '@dev/testing/builders/map';

import { logMeasurement, measureLine } from '../measurement';

it.each([
  [2, 1],
  [300, 3],
  [310, 4],
])('needs, for %d ft, at least %d hose lengths', (feet, hoseLengthCount) => {
  expect(measureLine({ from: SCENE, to: getPositionNorth(feet) }, [])).toMatchObject({
    hoseLengthCount,
  });
});

it('names the hydrant nearest the end point, not the start', () => {
  const hydrants = [buildHydrant({ label: 'Start', ...SCENE }), buildHydrant({ label: 'End' })];

  expect(
    measureLine({ from: SCENE, to: getPositionNorth(280) }, hydrants).nearest?.hydrant.label,
  ).toBe('End');
});

it('logs the distance, the hydrant and a closer one that is out of service', () => {
  const hydrants = [
    buildHydrant({ isInService: false }),
    buildHydrant({ label: 'H-42', gpm: null, ...getPositionNorth(500) }),
  ];
  const measurement = measureLine({ from: SCENE, to: getPositionNorth(300) }, hydrants);

  expect(runCommand(buildIncident(), logMeasurement, measurement).entries.at(-1)?.text).toBe(
    'Measured 300 ft (91 m), at least 3 hose lengths. Nearest hydrant H-42, untested, 200 ft from the end point. Closer hydrant H-41 is out of service',
  );
});
