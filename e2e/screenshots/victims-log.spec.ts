import { type IncidentWriter, startSeededIncident } from '@dev/seed/incident-writer';
import { getUnit } from '@dev/testing/builders/units';

import { closeIncident } from '@/domain/closing/close-incident';
import { addNote } from '@/domain/notes/notes';
import { addVictim } from '@/domain/victims/victim-commands';
import { TRIAGE_LEVELS, VICTIM_STATUSES } from '@/domain/victims/victims';

import { seedUnit } from '../support/board';
import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_CALL_SIGN = 'Fairview Township Ambulance 12';

/** Adds 24 victims of every color and status, the first of them with long details. */
async function seedBusCrash(incident: IncidentWriter): Promise<void> {
  seedUnit(incident, LONG_CALL_SIGN, { minute: 12 });
  incident.run(addVictim, {
    tag: 'FAIRVIEW-0041872',
    triage: 'immediate',
    status: 'treated',
    location: 'Overturned school bus, third row from the back, trapped under the seat frame',
    destination: 'Saint Catherine Regional Children’s Medical Center',
    unitOnSceneId: getUnit(incident.getState(), LONG_CALL_SIGN).id,
  });
  for (let index = 0; index < 23; index++) {
    incident.run(addVictim, {
      triage: TRIAGE_LEVELS[index % 3],
      status: VICTIM_STATUSES[index % VICTIM_STATUSES.length],
      location: `Bus, row ${index + 1}`,
    });
  }
  incident.run(addNote, {
    text: 'The school district confirms 23 children and one driver. Parents are being sent to the Fairview Middle School gym, not to the scene.',
  });
  await incident.upload();
}

for (const layout of LAYOUTS) {
  test(`victims and log on a ${layout}`, async ({ demo, openDevice }) => {
    const page = await openDevice({ layout, session: demo.admin });
    await page.getByText('Route 9 north, mile 42').click();
    const { pathname } = new URL(page.url());
    await page.goto(`${pathname}?tab=victims`);
    await pressButton(page, 'Add minor victim');
    await captureScreen(page, 'victims');
    await pressButton(page, /Gray sedan/);
    await captureScreen(page, 'victim-sheet');

    await page.goto(`${pathname}?tab=log`);
    await pressButton(page, 'Add note');
    await page.getByLabel('Note', { exact: true }).fill('Tow trucks requested for both cars.');
    await pressButton(page, 'Close');
    await captureScreen(page, 'add-note-discard');
    await pressButton(page, 'Keep editing');
    await pressButton(page, 'Add to log');
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen(page, 'log');
  });

  test(`no victims, many victims and a closed log on a ${layout}`, async ({
    admin,
    openDevice,
  }) => {
    const incident = await startSeededIncident(admin, {
      incidentType: 'Vehicle crash',
      address: 'County Road 12 at the Fairview Township line',
      minutesAgo: 20,
    });
    const pathname = `/incidents/${incident.id}`;
    const page = await openDevice({ layout, session: admin, path: `${pathname}?tab=victims` });
    await expect(page.getByText('No victims', { exact: true })).toBeVisible();
    await captureScreen(page, 'victims-empty');

    await seedBusCrash(incident);
    await expect(page.getByText('FAIRVIEW-0041872').first()).toBeVisible();
    await captureScreen(page, 'victims-many');

    incident.run(closeIncident, undefined, 19);
    await incident.upload();
    await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
    await captureScreen(page, 'victims-closed');
    await page.goto(`${pathname}?tab=log`);
    await expect(page.getByText(/^The school district confirms/)).toBeVisible();
    await captureScreen(page, 'log-closed');
  });
}
