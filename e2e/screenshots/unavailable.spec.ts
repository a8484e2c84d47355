import { randomUUID } from 'node:crypto';

import { startSeededIncident } from '@dev/seed/incident-writer';

import { startSharing, stopSharing } from '@/api/generated/sdk.gen';

import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`links that lead nowhere on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: `/incidents/${randomUUID()}` });
    await expect(page.getByText('This incident is gone')).toBeVisible();
    await captureScreen(page, 'incident-not-found');

    await page.goto('/unknown-route');
    await expect(page.getByText('There’s nothing at this link')).toBeVisible();
    await captureScreen(page, 'not-found');

    const incident = await startSeededIncident(admin);
    const request = { client: admin.client, path: { incidentId: incident.id } };
    const { data: link } = await startSharing(request);
    await stopSharing(request);
    await page.goto(`/shared/${link.token}`);
    await expect(page.getByText('This link no longer works')).toBeVisible();
    await captureScreen(page, 'shared-link-ended');
  });

  test(`crash on a ${layout}`, async ({ server, admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, expectedErrorPattern: /isWatched/ });
    // The training screen throws while it renders a lesson that is null.
    await page.route(`${server.url}/lessons`, (route) =>
      route.fulfill({ json: { lessons: [null] } }),
    );
    await page.goto('/training');
    await expect(page.getByText('This screen stopped working')).toBeVisible();
    await captureScreen(page, 'crash');
  });
}
