import { getSheet, tapButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect } from '../support/fixtures';
import { selectTab } from '../support/tabs';
import { test } from './fixtures';
import { assignTask, closeIncident, expectTextsInOrder, exportCsv, openIncident } from './steps';

const ADDRESS = 'Route 9 north, mile 42';
const TRIAGE_LEVELS = ['immediate', 'immediate', 'delayed', 'minor', 'minor', 'minor'];
const TAGS = TRIAGE_LEVELS.map((_triage, index) => `V${index + 1}`);
// Longer than the interval in which a row ignores a second tap.
const REPEAT_TAP_DELAY_MS = 700;

for (const layout of LAYOUTS) {
  test(`a crash with six patients runs from dispatch to export on a ${layout}`, async ({
    admin,
    dispatchCall,
    openDevice,
  }) => {
    const page = await openDevice({ session: admin, layout });

    await test.step('the chief takes command and assigns the units', async () => {
      const units = ['Engine 1', 'Medic 1'].map((callSign) => ({ callSign, status: 'onScene' }));
      await dispatchCall({ type: 'MVA W/INJ', address: ADDRESS, units });
      await openIncident(page, ADDRESS);
      await tapButton(page, 'Take command');
      await assignTask(page, 'Blocking', 'Engine 1');
      await assignTask(page, 'Triage', 'Medic 1');
    });

    await test.step('one tap adds each patient', async () => {
      await selectTab(page, 'Victims');
      for (const triage of TRIAGE_LEVELS) await tapButton(page, `Add ${triage} victim`);
      await expect(page.getByText('6 victims · 0 transported')).toBeAttached();
    });

    await test.step('the first patient gets a unit and a hospital', async () => {
      await tapButton(page, /^V1/);
      await getSheet(page).getByRole('radio', { name: 'Medic 1' }).tap();
      await page.getByLabel('Transport destination').fill('Mercy General');
      await tapButton(page, 'Save');
    });

    await test.step('every patient is removed, treated and transported', async () => {
      for (const status of ['removed', 'treated', 'transported']) {
        await page.waitForTimeout(REPEAT_TAP_DELAY_MS);
        for (const tag of TAGS) await tapButton(page, `Mark ${tag} ${status}`);
      }
      await expect(page.getByText('6 victims · 6 transported')).toBeAttached();
    });

    await closeIncident(page);

    expectTextsInOrder(await exportCsv(page), [
      ...TAGS.map((tag, index) => `Victim ${tag} found, triaged ${TRIAGE_LEVELS[index]}`),
      'Victim V1 destination Mercy General, with Medic 1',
      ...TAGS.map((tag) => `Victim ${tag} transported`),
      ',Closed,',
    ]);
  });
}
