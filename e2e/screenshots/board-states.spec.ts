import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { startSeededIncident } from '@dev/seed/incident-writer';
import { seedCad } from '@dev/seed/integrations';
import { getUnit } from '@dev/testing/builders/units';

import { closeIncident } from '@/domain/closing/close-incident';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { markMissing } from '@/domain/par/missing-commands';
import { addVictim } from '@/domain/victims/victim-commands';

import { getUnitCard, seedLargeFire, seedUnit } from '../support/board';
import { getSheet, pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { LONG_CALL_SIGN, seedLongNames } from '../support/long-names';
import { seedHouseFire } from '../support/safety';
import { captureScreen } from '../support/screenshots';
import { selectTab } from '../support/tabs';

for (const layout of LAYOUTS) {
  test(`30 units on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedLargeFire(admin, [8, 6, 6, 5, 5]);
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await expect(getUnitCard(page, 'Engine 1')).toBeVisible();
    await captureScreen(page, 'board-30-units');

    await selectTab(page, 'Divisions');
    await captureScreen(page, 'divisions-30-units');
  });

  test(`empty tabs on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await startSeededIncident(admin);
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await expect(page.getByText('No units yet')).toBeVisible();
    await captureScreen(page, 'board-empty');

    await pressButton(page, 'Add unit or person');
    await captureScreen(page, 'board-add-units-empty');
    await pressButton(page, 'Close');

    await selectTab(page, 'PAR');
    await captureScreen(page, 'par-no-crews');

    await selectTab(page, 'Divisions');
    await captureScreen(page, 'divisions-empty');
  });

  test(`a dispatch with no template on a ${layout}`, async ({ admin, openDevice, server }) => {
    await seedCad({ server, admin, emailDomain: `${admin.department.id}.bugle.test` });
    const dispatch = { ...buildSampleDispatch(), type: 'BARN FIRE', address: '9100 County Road' };
    await sendDispatch(server.url, admin.department.id, dispatch);
    const page = await openDevice({ session: admin, layout });
    await pressButton(page, /^9100 County Road/);
    await expect(page.getByRole('button', { name: 'Take command' })).toBeVisible();
    await captureScreen(page, 'board-prompts');

    await pressButton(page, 'Take command');
    await selectTab(page, 'Benchmarks');
    await captureScreen(page, 'benchmarks-empty');

    await selectTab(page, 'Checklists');
    await captureScreen(page, 'checklists-empty');
  });

  test(`long names on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedLongNames(admin);
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await expect(getUnitCard(page, LONG_CALL_SIGN)).toBeVisible();
    await captureScreen(page, 'board-long-names');

    await getUnitCard(page, LONG_CALL_SIGN).click();
    await captureScreen(page, 'board-unit-long-names');
    await pressButton(page, 'Close');

    await selectTab(page, 'Divisions');
    await captureScreen(page, 'divisions-long-names');

    await selectTab(page, 'PAR');
    await captureScreen(page, 'par-long-names');

    await pressButton(page, 'Declare a Mayday');
    await pressButton(page, `Mayday from ${LONG_CALL_SIGN}`);
    await captureScreen(page, 'mayday-long-names');
  });

  test(`background alerts off on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedHouseFire(admin);
    const page = await openDevice({ session: admin, layout });
    await page.evaluate(() => localStorage.setItem('bugle.dev.notificationsDenied', 'true'));
    await page.goto(`/incidents/${incident.id}`);
    await expect(page.getByText('Background alerts are off')).toBeVisible();
    await captureScreen(page, 'board-alerts-off');
  });

  test(`closing with open items on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await seedHouseFire(admin);
    incident.run(declareMayday, { crewId: getUnit(incident.getState(), 'Engine 1').id }, 2);
    incident.run(markMissing, { crewId: getUnit(incident.getState(), 'Ladder 1').id });
    incident.run(addVictim, { triage: 'delayed' });
    await incident.upload();
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await pressButton(page, 'Incident menu');
    await pressButton(getSheet(page), 'Close incident');
    await captureScreen(page, 'close-open-items');

    await pressButton(page, 'Close anyway');
    await selectTab(page, 'PAR');
    await captureScreen(page, 'par-closed');
  });

  test(`read-only tabs on a ${layout}`, async ({ admin, openDevice }) => {
    const incident = await startSeededIncident(admin, { minutesAgo: 80 });
    ['Engine 1', 'Ladder 1', 'Medic 1'].forEach((callSign, index) =>
      seedUnit(incident, callSign, {
        division: `Floor ${index + 1}`,
        task: ['Fire attack', 'Primary search'][index],
        minute: 4 + index,
      }),
    );
    incident.run(closeIncident, undefined, 78);
    await incident.upload();
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await expect(page.getByText('Read-only')).toBeVisible();
    await captureScreen(page, 'board-closed');

    for (const tabName of ['Divisions', 'Benchmarks', 'Checklists']) {
      await selectTab(page, tabName);
      await captureScreen(page, `${tabName.toLowerCase()}-closed`);
    }
  });
}
