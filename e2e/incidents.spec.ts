import { createAccount } from '@dev/seed/accounts';
import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import { getTask } from '@dev/testing/builders/units';
import type { Page } from '@playwright/test';

import { assignTask } from '@/domain/tasks/assign-task';
import { addUnits } from '@/domain/units/add-units';
import { listActiveUnits, listReleasedUnits } from '@/domain/units/unit-summary';

import { expect, test } from './support/fixtures';

async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Incident menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('acceptance check 1: a new department creates a unit and starts its first incident', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice({ session: admin });
  await expect(page.getByText('No incidents. Start one or wait for CAD.')).toBeVisible();

  await page.getByRole('button', { name: /Add your units/ }).click();
  await page.getByRole('button', { name: 'Add unit' }).first().click();
  await page.getByLabel('Call sign', { exact: true }).fill('Engine 1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Engine 1/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Incidents' }).click();
  await page.getByRole('button', { name: 'New incident' }).click();
  await page.getByLabel('Address', { exact: true }).fill('418 Alder Street');
  await page.getByRole('button', { name: 'Start Structure fire' }).click();

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(
    page.getByText('Incident started: Structure fire at 418 Alder Street').last(),
  ).toBeVisible();
  const incidentId = new URL(page.url()).pathname.split('/').at(-1) ?? '';
  await expect(async () => {
    const { entries } = await fetchIncidentState(admin, incidentId);
    expect(entries[0]?.kind).toBe('started');
  }).toPass();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /418 Alder Street.*Structure fire.*BC Morgan/ }),
  ).toBeVisible();
});

test('closing with 20 units releases them all and stops the timers on both devices', async ({
  admin,
  openDevice,
}) => {
  const incident = await startSeededIncident(admin, { address: '418 Alder Street', minutesAgo: 3 });
  const units = Array.from({ length: 20 }, (_, index) => ({
    unitId: null,
    callSign: `Engine ${index + 1}`,
    crew: [{ name: null }],
  }));
  incident.run(addUnits, { units, status: 'onScene' });
  const taskId = getTask(incident.getState(), 'Fire attack').id;
  for (const { id } of listActiveUnits(incident.getState())) {
    incident.run(assignTask, { unitOnSceneId: id, taskId, isShared: true });
  }
  await incident.upload();
  const aide = await createAccount(admin, {
    name: 'Sam Bell',
    rank: 'Firefighter',
    role: 'member',
  });
  const path = `/incidents/${incident.id}`;
  const tablet = await openDevice({ session: admin, path });
  const phone = await openDevice({ session: aide, layout: 'phone', path });
  await expect(phone.getByRole('button', { name: /^Engine \d+, .*hazard zone/ })).toHaveCount(20);

  await chooseMenuItem(tablet, 'Close incident');
  await expect(tablet.getByText('20 units will be released.')).toBeVisible();
  await tablet.getByRole('button', { name: 'Close anyway' }).click();

  for (const page of [tablet, phone]) {
    await expect(page.getByText('Read-only')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Engine \d+, .*hazard zone/ })).toHaveCount(0);
    const closingTime = await page.getByRole('timer').textContent();
    await page.clock.setSystemTime(Date.now() + 30 * 60_000);
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText(closingTime ?? '');
  }
  const state = await fetchIncidentState(admin, incident.id);
  expect(listReleasedUnits(state)).toHaveLength(20);
  expect(state.entries.at(-1)?.kind).toBe('closed');
});

test('a deleted incident leaves the list on a second device', async ({ admin, openDevice }) => {
  const incident = await startSeededIncident(admin, { address: '418 Alder Street' });
  const tablet = await openDevice({ session: admin, path: `/incidents/${incident.id}` });
  const phone = await openDevice({ session: admin, layout: 'phone' });
  await expect(phone.getByText('418 Alder Street')).toBeVisible();

  await chooseMenuItem(tablet, 'Delete incident');
  await tablet.getByRole('button', { name: 'Delete', exact: true }).click();

  for (const page of [tablet, phone]) {
    await expect(page.getByText('No incidents. Start one or wait for CAD.')).toBeVisible();
  }
});
