import { getUnitCard } from '../support/board';
import { expect } from '../support/fixtures';
import { getSheet } from '../support/settings';
import { test } from './fixtures';
import {
  assignTask,
  closeIncident,
  expectTextsInOrder,
  exportCsv,
  openIncident,
  selectTab,
  tapButton,
} from './steps';

const ADDRESS = '9100 County Road 12';
const VOLUNTEERS = [
  { name: 'Chris Doyle', label: 'FF Doyle' },
  { name: 'Amara Okafor', label: 'FF Okafor' },
];

test('a volunteer fire with no signal runs from dispatch to export on a phone', async ({
  admin,
  dispatchCall,
  openDevice,
}) => {
  const phone = await openDevice({ session: admin, layout: 'phone' });

  await test.step('the signal ends after the dispatch, and the chief takes command', async () => {
    const units = [{ callSign: 'Tender 1', status: 'enroute' }];
    await dispatchCall({ type: 'BARN FIRE', address: ADDRESS, units });
    await openIncident(phone, ADDRESS);
    await expect(getUnitCard(phone, 'Tender 1')).toBeVisible();
    await phone.context().setOffline(true);
    await tapButton(phone, 'Take command');
    await tapButton(phone, 'Choose');
    await tapButton(getSheet(phone), /^Rural fire/);
    await expect(phone.getByText('Offline — saving locally').last()).toBeVisible();
  });

  await test.step('two volunteers check in and form a crew', async () => {
    for (const { name } of VOLUNTEERS) {
      await tapButton(phone, 'Add unit or person');
      await tapButton(phone, 'Check in');
      await tapButton(getSheet(phone), new RegExp(`^${name}`));
    }
    await tapButton(phone, 'No unit, 2 people');
    await tapButton(phone, 'New crew');
    for (const { label } of VOLUNTEERS) await phone.getByRole('checkbox', { name: label }).tap();
    await tapButton(phone, 'Form crew');
    await expect(phone.getByRole('dialog')).toBeHidden();
  });

  await test.step('both crews work and answer a PAR', async () => {
    await assignTask(phone, 'Exterior attack', 'Crew 1');
    await assignTask(phone, 'Tender shuttle', 'Tender 1');
    await selectTab(phone, 'PAR');
    await tapButton(phone, 'Start PAR');
    for (const callSign of ['Crew 1', 'Tender 1']) await tapButton(phone, `${callSign} accounted`);
    await expect(phone.getByRole('heading', { name: 'PAR complete' })).toBeVisible();
  });

  await test.step('the incident closes offline, and the signal returns', async () => {
    await closeIncident(phone);
    await phone.context().setOffline(false);
  });

  expectTextsInOrder(await exportCsv(phone), [
    'Rural fire',
    'Doyle',
    'Okafor',
    'Crew 1 assigned Exterior attack',
    'Tender 1 accounted',
    ',Closed,',
  ]);
});
