import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';

import { stallRequests } from '../support/conditions';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { captureSheets, openSection } from '../support/settings';

for (const layout of LAYOUTS) {
  test(`linked integrations on a ${layout}`, async ({ demo: { admin }, server, openDevice }) => {
    await expect(
      sendDispatch(server.url, admin.department.id, buildSampleDispatch({ dispatchedAt: 'noon' })),
    ).rejects.toThrow();
    const page = await openDevice({ session: admin, layout, path: '/settings/integrations' });
    await expect(page.getByText('Failing')).toBeVisible();
    await captureScreen(page, 'integrations');

    await pressButton(page, 'Test CAD');
    await page.getByLabel('Call type', { exact: true }).fill('F RES STRUC');
    await page.getByLabel('Call signs').fill('E01, BATT1, B1');
    await pressButton(page, 'Run test');
    await expect(page.getByText('Mutual aid')).toBeAttached();
    await captureScreen(page, 'cad-test');
    await pressButton(page, 'Close');

    await page.getByText('New call types appear here').scrollIntoViewIfNeeded();
    await captureScreen(page, 'call-types');
    await captureSheets(page, { 'call-type-form': ['Add call type'], unlink: ['Unlink CAD'] });

    await page.getByRole('button', { name: 'Replace key' }).last().click();
    await pressButton(page, 'Generate a key');
    const failRequests = await stallRequests(page, `${server.url}/integrations/eoc`);
    failRequests();
    await pressButton(page, 'Save');
    await expect(page.getByText('The server had a problem.')).toBeVisible();
    await captureScreen(page, 'link-eoc');
  });

  test(`unlinked integrations on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/settings' });
    await openSection(page, 'Integrations');
    await expect(page.getByRole('button', { name: 'Link CAD' })).toBeVisible();
    await captureScreen(page, 'integrations-unlinked');

    await page.context().setOffline(true);
    await expect(page.getByText('Integrations need a connection')).toBeVisible();
    await captureScreen(page, 'integrations-offline');
  });
}
