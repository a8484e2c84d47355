import { startSeededIncident } from '@dev/seed/incident-writer';
import { seedDistrict } from '@dev/seed/map';
import { getChromiumLaunchOptions } from '@dev/stack/chromium';

import { stallRequests } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

/** Chromium's PDF viewer sends no event to the page when it has drawn. */
const PDF_RENDER_DELAY_MS = 3000;

test.use({ launchOptions: getChromiumLaunchOptions({ needsPdfViewer: true }) });

for (const layout of LAYOUTS) {
  test(`building plan on a ${layout}`, async ({ admin, server, openDevice }) => {
    const { id } = await startSeededIncident(admin, { address: '418 Alder Street' });
    const page = await openDevice({ session: admin, layout, path: `/incidents/${id}` });
    const failDownloads = await stallRequests(page, `${server.url}/preplans/*/file`);
    await seedDistrict({ admin });
    await pressButton(page, /^Pre-plan/);
    await expect(page.getByText('This plan is still downloading')).toBeVisible();
    await captureScreen(page, 'plan-downloading');

    failDownloads();
    await page.unrouteAll({ behavior: 'wait' });
    await expect(page.getByTitle('418 Alder Street, PDF')).toBeVisible({ timeout: 60_000 });
    await page.waitForTimeout(PDF_RENDER_DELAY_MS);
    await captureScreen(page, 'plan');
  });
}
