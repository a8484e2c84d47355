import { startSeededIncident } from '@dev/seed/incident-writer';

import { simulateCondition } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getIncidentPin, getPin, toggleMeasure, waitForMap } from '../support/map';
import { captureScreen } from '../support/screenshots';
import { dragByTouch } from '../support/touch';

// The map is rendered in software, and each screen is captured four times.
test.describe.configure({ timeout: 600_000 });

for (const layout of LAYOUTS) {
  test(`scene map on a ${layout}`, async ({ demo, openDevice }) => {
    const path = `/incidents/${demo.alderFire.id}?tab=map`;
    const page = await openDevice({ session: demo.admin, layout, path });
    await waitForMap(page);
    // Layers lists an overlay once it has loaded, and Streets loads last.
    await pressButton(page, 'Layers');
    await expect(page.getByRole('switch', { name: 'Streets' })).toBeVisible({ timeout: 60_000 });
    await captureScreen(page, 'map-layers');
    await pressButton(page, 'Close');
    await captureScreen(page, 'map');

    await toggleMeasure(page);
    await dragByTouch(page, getIncidentPin(page), getPin(page, /^Hydrant H-41 /));
    await expect(page.getByText('At least 3 lengths')).toBeVisible();
    await captureScreen(page, 'map-measure');
    await toggleMeasure(page);

    await getPin(page, 'Hazard marker').click();
    await captureScreen(page, 'map-marker');
    await pressButton(page, 'Move');
    await captureScreen(page, 'map-place');
    await pressButton(page, 'Cancel');

    for (const [buttonName, screenName] of [
      ['Add to map', 'map-add'],
      [/Nearest hydrant/, 'map-nearest'],
    ] as const) {
      await pressButton(page, buttonName);
      await captureScreen(page, screenName);
      await pressButton(page, 'Close');
    }

    const unplacedIncident = await startSeededIncident(demo.admin);
    await page.goto(`/incidents/${unplacedIncident.id}?tab=map`);
    await expect(page.getByText('This incident isn’t on the map')).toBeVisible();
    await captureScreen(page, 'map-no-pin');

    await simulateCondition(page, 'mapNeedsToken');
    await page.reload();
    await expect(page.getByText('The map isn’t set up')).toBeVisible();
    await captureScreen(page, 'map-no-token-no-pin');

    await pressButton(page, 'Set location');
    await page.context().grantPermissions([]);
    await pressButton(page, 'Use my location');
    await expect(page.getByText(/^Location access is off/)).toBeVisible();
    await captureScreen(page, 'location-denied');

    await page.goto(path);
    await expect(page.getByText(/^H-41 /)).toBeVisible();
    await captureScreen(page, 'map-no-token');
  });
}
