import type { Page } from '@playwright/test';

import { saveResourceRequest } from '@/api/generated/sdk.gen';

import { buildSampleDispatch, sendDispatch } from '../../dev/integrations/dispatch';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function pressLastButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

for (const layout of LAYOUTS) {
  test(`integrations, dispatch and EOC requests on a ${layout}`, async ({
    demo,
    server,
    openDevice,
  }) => {
    test.slow();
    const { admin, alderFire } = demo;
    const { incidentId } = await sendDispatch(
      server.url,
      admin.department.id,
      buildSampleDispatch({ type: '69D05' }),
    );
    await expect(
      sendDispatch(server.url, admin.department.id, buildSampleDispatch({ dispatchedAt: 'noon' })),
    ).rejects.toThrow();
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
    await pressLastButton(page, 'New incident');
    await pressLastButton(page, 'Start Structure fire');
    await captureScreen(page, 'nearby-incident');
    await pressLastButton(page, 'Open it');
    await expect(page).toHaveURL(new RegExp(incidentId));
    await captureScreen(page, 'dispatch');

    await page.goto('/settings/integrations');
    await expect(page.getByText('Failing')).toBeVisible();
    await captureScreen(page, 'integrations');
    await pressLastButton(page, 'Test CAD');
    await page.getByLabel('Call type', { exact: true }).fill('F RES STRUC');
    await page.getByLabel('Call signs').fill('E01, BATT1, B1');
    await pressLastButton(page, 'Run test');
    await expect(page.getByText('Mutual aid')).toBeAttached();
    await captureScreen(page, 'cad-test');
    await pressLastButton(page, 'Close');
    await page.getByText('New call types appear here').scrollIntoViewIfNeeded();
    await captureScreen(page, 'call-types');
    await pressLastButton(page, 'Replace key');
    await pressLastButton(page, 'Generate a key');
    await captureScreen(page, 'link-eoc');

    await page.goto(`/incidents/${alderFire.id}`);
    await pressLastButton(page, 'Incident menu');
    await pressLastButton(page, 'EOC requests');
    await expect(page.getByText('Filled', { exact: true })).toBeVisible();
    await page.context().setOffline(true);
    await pressLastButton(page, 'New request');
    await page.getByRole('radio', { name: 'Ambulance' }).click();
    await captureScreen(page, 'eoc-form');
    await pressLastButton(page, 'Send');
    await captureScreen(page, 'eoc-requests');
  });
}
