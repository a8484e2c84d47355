import { getUnitCard } from '../support/board';
import { getSheet, tapButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect } from '../support/fixtures';
import { selectTab } from '../support/tabs';
import { test } from './fixtures';
import { assignTask, closeIncident, expectTextsInOrder, exportCsv, openIncident } from './steps';

const ADDRESS = '9100 County Road 12';
const VOLUNTEERS = [
  { name: 'Chris Doyle', label: 'FF Doyle' },
  { name: 'Amara Okafor', label: 'FF Okafor' },
];

for (const layout of LAYOUTS) {
  test(`a volunteer fire with no signal runs from dispatch to export on a ${layout}`, async ({
    admin,
    dispatchCall,
    openDevice,
  }) => {
    const page = await openDevice({ session: admin, layout });

    await test.step('the signal ends after the dispatch, and the chief takes command', async () => {
      const units = [{ callSign: 'Tender 1', status: 'enroute' }];
      await dispatchCall({ type: 'BARN FIRE', address: ADDRESS, units });
      await openIncident(page, ADDRESS);
      await expect(getUnitCard(page, 'Tender 1')).toBeVisible();
      await page.context().setOffline(true);
      await tapButton(page, 'Take command');
      await tapButton(page, 'Choose');
      await tapButton(getSheet(page), /^Rural fire/);
      await expect(page.getByText('Offline — saving locally').last()).toBeVisible();
    });

    await test.step('two volunteers check in and form a crew', async () => {
      for (const { name } of VOLUNTEERS) {
        await tapButton(page, 'Check in a person');
        await tapButton(getSheet(page), new RegExp(`^${name}`));
      }
      await tapButton(page, 'No unit, 2 people');
      await tapButton(page, 'New crew');
      for (const { label } of VOLUNTEERS) await page.getByRole('checkbox', { name: label }).tap();
      await tapButton(page, 'Form crew');
      await expect(page.getByRole('dialog')).toBeHidden();
    });

    await test.step('both crews work and answer a PAR', async () => {
      await assignTask(page, 'Exterior attack', 'Crew 1');
      await assignTask(page, 'Tender shuttle', 'Tender 1');
      await selectTab(page, 'PAR');
      await tapButton(page, 'Start PAR');
      for (const callSign of ['Crew 1', 'Tender 1']) await tapButton(page, `${callSign} accounted`);
      await expect(page.getByRole('heading', { name: 'PAR complete' })).toBeVisible();
    });

    await test.step('the incident closes offline, and the signal returns', async () => {
      await closeIncident(page);
      await page.context().setOffline(false);
    });

    expectTextsInOrder(await exportCsv(page), [
      'Rural fire',
      'Doyle',
      'Okafor',
      'Crew 1 assigned Exterior attack',
      'Tender 1 accounted',
      ',Closed,',
    ]);
  });
}
