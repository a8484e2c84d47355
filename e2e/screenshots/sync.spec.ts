import { startSeededIncident } from '@dev/seed/incident-writer';

import { deleteIncident } from '@/domain/incidents/delete-incident';

import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`offline and review on a ${layout}`, async ({ admin, openDevice, server }) => {
    const incident = await startSeededIncident(admin, { address: '418 Alder Street' });
    const page = await openDevice({ session: admin, layout });
    await expect(page.getByText('418 Alder Street')).toBeVisible();

    await page.route(`${server.url}/**`, (route) => route.abort());
    await page.reload();
    await expect(page.getByText('Offline — read-only')).toBeVisible();
    await captureScreen(page, 'incidents-offline');
    await pressButton(page, 'New incident');
    await captureScreen(page, 'new-incident-offline');

    await page.goto(`/incidents/${incident.id}?tab=victims`);
    await expect(page.getByText('Offline — read-only').last()).toBeVisible();
    await captureScreen(page, 'offline-read-only');

    await page.getByRole('button', { name: 'Work offline' }).last().click();
    await page.getByRole('button', { name: 'Add immediate victim' }).click();
    await page.getByRole('button', { name: 'Add minor victim' }).click();
    await captureScreen(page, 'offline');

    incident.run(deleteIncident, undefined);
    await incident.upload();
    await page.unrouteAll();
    await page.goto('/');
    await expect(page.getByText('not saved to the server')).toBeVisible();
    await captureScreen(page, 'review-banner');

    await pressButton(page, 'Review');
    await expect(page.getByText('The incident was deleted.').first()).toBeVisible();
    await captureScreen(page, 'review');

    await pressButton(page, 'Discard');
    await captureScreen(page, 'review-discard');
    await pressButton(page, 'Discard for good');
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await captureScreen(page, 'review-empty');
  });
}
