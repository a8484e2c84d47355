import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { RETRY_TIMEOUT_MS } from './support/node-devices';
import { selectTab } from './support/tabs';

const OFFLINE_BANNER = 'Offline — saving locally';

async function addNote(page: Page, text: string): Promise<void> {
  await selectTab(page, 'Log');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByLabel('Note', { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Add to log' }).click();
}

test('acceptance check 7: a victim and a note added offline reach a second device', async ({
  admin,
  openDevice,
}) => {
  const path = `/incidents/${(await startSeededIncident(admin)).id}`;
  const tablet = await openDevice({ session: admin, path });
  const secondDevice = await openDevice({ session: admin, path: `${path}?tab=log` });
  await expect(tablet.getByText('Synced', { exact: true })).toBeVisible();

  await tablet.context().setOffline(true);
  await selectTab(tablet, 'Victims');
  await tablet.getByRole('button', { name: 'Add immediate victim' }).click();
  await addNote(tablet, 'Gas meter shut off on side B');

  await expect(tablet.getByText(OFFLINE_BANNER).last()).toBeVisible();
  await expect(tablet.getByText('2 entries waiting').last()).toBeVisible();
  await expect(secondDevice.getByText('Gas meter shut off on side B')).toHaveCount(0);

  await tablet.context().setOffline(false);

  await expect(secondDevice.getByText('Gas meter shut off on side B').last()).toBeVisible();
  await expect(secondDevice.getByText(/^Victim V1 found/).last()).toBeVisible();
  await expect(tablet.getByText(OFFLINE_BANNER)).toHaveCount(0);
});

test('the queue survives a restart of the app and drains when the server comes back', async ({
  admin,
  openDevice,
  server,
}) => {
  const { id } = await startSeededIncident(admin);
  const tablet = await openDevice({ session: admin, path: `/incidents/${id}` });
  await expect(tablet.getByText('Synced', { exact: true })).toBeVisible();

  await server.stop();
  try {
    await addNote(tablet, 'Before the restart');
    await tablet.reload();
    await expect(tablet.getByText(OFFLINE_BANNER).last()).toBeVisible();
    await addNote(tablet, 'After the restart');
  } finally {
    await server.start();
  }

  await expect(tablet.getByText('Synced', { exact: true })).toBeVisible({
    timeout: RETRY_TIMEOUT_MS,
  });
  const { entries } = await fetchIncidentState(admin, id);
  expect(entries.filter(({ kind }) => kind === 'note').map(({ text }) => text)).toEqual([
    'Before the restart',
    'After the restart',
  ]);
});

test('an entry whose response is lost after commit is stored once', async ({
  admin,
  openDevice,
}) => {
  const { id } = await startSeededIncident(admin);
  const tablet = await openDevice({ session: admin, path: `/incidents/${id}` });
  let uploadCount = 0;
  await tablet.route(`**/incidents/${id}/log`, async (route) => {
    uploadCount += 1;
    await route.fetch();
    await route.abort('connectionreset');
  });
  // Sync would otherwise confirm the entry before the first retry.
  await tablet.route('**/sync?*', (route) => route.abort('connectionreset'));
  await tablet.reload();

  await addNote(tablet, 'Water on fire');
  await expect.poll(() => uploadCount, { timeout: RETRY_TIMEOUT_MS }).toBeGreaterThan(2);
  await tablet.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(tablet.getByText('Synced', { exact: true })).toBeVisible({
    timeout: RETRY_TIMEOUT_MS,
  });
  const { entries } = await fetchIncidentState(admin, id);
  expect(entries.filter(({ text }) => text === 'Water on fire')).toHaveLength(1);
});
