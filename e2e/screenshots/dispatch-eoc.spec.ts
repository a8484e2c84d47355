import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { startSeededIncident } from '@dev/seed/incident-writer';
import type { Page } from '@playwright/test';

import { saveResourceRequest } from '@/api/generated/sdk.gen';

import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function openRequests(page: Page, incidentId: string): Promise<void> {
  await page.goto(`/incidents/${incidentId}`);
  await pressButton(page, 'Incident menu');
  await pressButton(page, 'EOC requests');
}

test.describe.configure({ timeout: 300_000 });

for (const layout of LAYOUTS) {
  test(`dispatch and EOC requests on a ${layout}`, async ({ demo, server, openDevice }) => {
    const { admin, alderFire } = demo;
    for (const request of [
      { resourceType: 'Engine', qty: 8 },
      { resourceType: 'Water tender', qty: 2 },
    ]) {
      await saveResourceRequest({
        client: admin.client,
        body: { incidentId: alderFire.id, deliveryLocation: 'Staging, Alder and 5th', ...request },
      });
    }
    const page = await openDevice({ session: admin, layout });
    await sendDispatch(server.url, admin.department.id, buildSampleDispatch({ type: '69D05' }));
    await expect(page.getByText(/^Dispatch: 69D05/)).toBeVisible();
    await captureScreen(page, 'dispatch-alert');

    await pressButton(page, 'New incident');
    await pressButton(page, 'Start Structure fire');
    await captureScreen(page, 'nearby-incident');
    await pressButton(page, 'Open it');
    await expect(page.getByText('Dispatched as 69D05')).toBeVisible();
    await captureScreen(page, 'dispatch');
    await pressButton(page, 'Choose');
    await captureScreen(page, 'dispatch-template');
    await pressButton(page, 'Close');
    await pressButton(page, 'Take command');

    await openRequests(page, alderFire.id);
    await expect(page.getByText('Filled', { exact: true })).toBeVisible();
    await page.context().setOffline(true);
    await pressButton(page, 'New request');
    await page.getByRole('radio', { name: 'Ambulance' }).click();
    await captureScreen(page, 'eoc-form');
    await pressButton(page, 'Send');
    await captureScreen(page, 'eoc-requests');
    await pressButton(page, 'Close');
    await expect(page.getByText('Not sent. Use the radio.')).toBeVisible();
    await captureScreen(page, 'eoc-not-sent');
  });

  test(`EOC requests with no EOC linked on a ${layout}`, async ({ admin, openDevice }) => {
    const { id } = await startSeededIncident(admin, { address: '52 Orchard Lane' });
    const page = await openDevice({ session: admin, layout });
    await openRequests(page, id);
    await expect(page.getByText('No requests yet')).toBeVisible();
    await captureScreen(page, 'eoc-empty');
  });
}
