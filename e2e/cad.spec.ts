import { randomUUID } from 'node:crypto';

import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { DEMO_CAD_KEY } from '@dev/integrations/keys';
import { fetchIncidentState } from '@dev/seed/incident-writer';

import { createUnit, linkCad } from '@/api/generated/sdk.gen';
import type { DispatchedUnit } from '@/api/generated/types.gen';
import { listReleasedUnits } from '@/domain/units/unit-summary';

import { getTaskChip, getUnitCard } from './support/board';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a dispatch appears as a CAD incident with its units', async ({
  admin,
  server,
  openDevice,
}) => {
  await createUnit({
    client: admin.client,
    body: { id: randomUUID(), callSign: 'Engine 5', type: 'engine', capacity: 4 },
  });
  const page = await openDevice({ session: admin, path: '/settings/integrations' });
  await page.getByRole('button', { name: 'Link CAD' }).click();
  await page.getByRole('button', { name: 'Generate a key' }).click();
  const key = await page.getByLabel('Key', { exact: true }).inputValue();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Linked', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Incidents' }).click();

  await sendDispatch(server.url, admin.department.id, buildSampleDispatch(), key);

  await expect(page.getByText('Dispatch: F RES STRUC · 52 Orchard Lane')).toBeVisible();
  const card = page.getByRole('button', { name: /^52 Orchard Lane/ });
  await expect(card.getByText('CAD', { exact: true })).toBeVisible();
  await card.click();
  await expect(getUnitCard(page, 'Engine 5')).toContainText('En route');
  await expect(getUnitCard(page, 'ENG 73')).toHaveAccessibleName(/3 people/);
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    key,
  );
});

test('a dispatch toast is above the New incident button on a phone', async ({
  admin,
  server,
  openDevice,
}) => {
  await linkCad({ client: admin.client, body: { key: DEMO_CAD_KEY } });
  const page = await openDevice({ session: admin, layout: 'phone' });
  const buttonBox = await page.getByRole('button', { name: 'New incident' }).boundingBox();

  await sendDispatch(server.url, admin.department.id, buildSampleDispatch());

  const toastBox = await page.getByRole('status').filter({ hasText: 'Dispatch:' }).boundingBox();
  expect(toastBox && toastBox.y + toastBox.height).toBeLessThan(buttonBox?.y ?? 0);
});

test('an officer takes command of a dispatch, and CAD cannot clear a unit that is working', async ({
  admin,
  server,
  openDevice,
}) => {
  await linkCad({ client: admin.client, body: { key: DEMO_CAD_KEY } });
  const dispatch = buildSampleDispatch({ type: '69D05' });
  const reportStatus = (status: string): ReturnType<typeof sendDispatch> =>
    sendDispatch(server.url, admin.department.id, {
      ...dispatch,
      units: ['E1', 'E2'].map((callSign) => ({ callSign, status })),
    });
  const { incidentId } = await reportStatus('onScene');
  const page = await openDevice({ session: admin, path: `/incidents/${incidentId}` });
  await page.getByRole('button', { name: 'Take command' }).click();
  await page.getByRole('button', { name: 'Choose', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Structure fire/ })
    .click();

  // The server does not know of this assignment when CAD clears both units.
  await page.context().setOffline(true);
  await getTaskChip(page, 'Fire attack').click();
  await getUnitCard(page, 'E1').click();
  await reportStatus('clear');
  await page.context().setOffline(false);

  await expect(getUnitCard(page, 'E2')).toBeHidden();
  await expect(getUnitCard(page, 'E1')).toContainText('Fire attack');
  await expect
    .poll(async () => (await fetchIncidentState(admin, incidentId)).incident.icName)
    .toBe('BC Morgan');
});

test('a three-alarm fire sent as successive dispatches is one incident with 36 units', async ({
  admin,
  server,
}) => {
  await linkCad({ client: admin.client, body: { key: DEMO_CAD_KEY } });
  const callSigns = ['E', 'T', 'B', 'RC', 'RS', ''].flatMap((prefix) =>
    ['01', '02', '03', '10', '11', '21'].map((number) => prefix + number),
  );
  const dispatch = buildSampleDispatch({ dispatchedAt: '2016-02-13T20:14:57' });
  const incidentIds = new Set<string>();
  const units = new Map<string, DispatchedUnit>();

  // Each message repeats every unit so far. Local times cross midnight, and six units never arrive.
  const steps = [
    { status: 'enroute', statusAt: '2016-02-13T20:16:00', callSigns },
    { status: 'onScene', statusAt: '2016-02-13T23:17:00', callSigns: callSigns.slice(6) },
    { status: 'available', statusAt: '2016-02-14T03:28:00', callSigns },
  ];
  for (const { callSigns: stepCallSigns, ...report } of steps) {
    for (const callSign of stepCallSigns) {
      units.set(callSign, { callSign, ...report });
      const result = await sendDispatch(server.url, admin.department.id, {
        ...dispatch,
        units: [...units.values()],
      });
      incidentIds.add(result.incidentId);
    }
  }

  const [incidentId = '', ...otherIds] = incidentIds;
  const state = await fetchIncidentState(admin, incidentId);
  expect(otherIds).toEqual([]);
  expect(listReleasedUnits(state).map(({ callSign }) => callSign)).toEqual(callSigns);
  expect(state.incident.startedAt).toBe('2016-02-14T04:14:57.000Z');
});
