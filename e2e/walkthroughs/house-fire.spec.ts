import { createAccount } from '@dev/seed/accounts';

import { expect } from '../support/fixtures';
import { getEmergencyBar } from '../support/safety';
import { getSheet } from '../support/settings';
import { test } from './fixtures';
import {
  assignTask,
  chooseMenuItem,
  closeIncident,
  dragTask,
  expectTextsInOrder,
  exportCsv,
  openIncident,
  selectTab,
  tapButton,
} from './steps';

const ADDRESS = '52 Orchard Lane';
const CALL_SIGNS = ['Engine 1', 'Ladder 1', 'Engine 4'];

test('a house fire with a Mayday and a transfer runs from dispatch to export on tablets', async ({
  admin,
  dispatchCall,
  openDevice,
}) => {
  const deputy = await createAccount(admin, {
    name: 'Robin Vance',
    rank: 'Deputy chief',
    role: 'officer',
  });
  const [chiefTablet, deputyTablet] = await Promise.all([
    openDevice({ session: admin }),
    openDevice({ session: deputy }),
  ]);

  await test.step('the chief takes command and assigns the first alarm', async () => {
    const units = CALL_SIGNS.map((callSign) => ({ callSign, status: 'enroute' }));
    await dispatchCall({ type: 'F RES STRUC', address: ADDRESS, units });
    await openIncident(chiefTablet, ADDRESS);
    await tapButton(chiefTablet, 'Take command');
    await dragTask(chiefTablet, 'Fire attack', 'Engine 1');
    await assignTask(chiefTablet, 'Primary search', 'Ladder 1');
    await assignTask(chiefTablet, 'RIT', 'Engine 4');
  });

  await test.step('Engine 1 calls a Mayday and the RIT rescues it', async () => {
    const panel = chiefTablet.getByRole('complementary');
    await tapButton(chiefTablet, 'Declare a Mayday');
    await tapButton(panel, 'Mayday from Engine 1');
    await tapButton(panel, 'Deploy Engine 4');
    await tapButton(panel, 'Resolve Mayday…');
    await getSheet(chiefTablet).getByRole('radio', { name: 'Rescued' }).tap();
    await tapButton(getSheet(chiefTablet), 'Resolve');
    await expect(getEmergencyBar(chiefTablet, 'MAYDAY')).toBeHidden();
  });

  await test.step('every crew answers the PAR', async () => {
    await selectTab(chiefTablet, 'PAR');
    for (const callSign of CALL_SIGNS) await tapButton(chiefTablet, `${callSign} accounted`);
    await expect(chiefTablet.getByRole('heading', { name: 'PAR complete' })).toBeVisible();
  });

  await test.step('the deputy accepts command and closes the incident', async () => {
    await chooseMenuItem(chiefTablet, 'Transfer command');
    await tapButton(getSheet(chiefTablet), /Robin Vance/);
    await tapButton(deputyTablet, 'Accept command');
    await closeIncident(deputyTablet, 'Close anyway');
    await expect(chiefTablet.getByText('Read-only')).toBeVisible();
  });

  expectTextsInOrder(await exportCsv(deputyTablet), [
    'Engine 1 assigned Fire attack',
    'MAYDAY declared',
    'Mayday is from Engine 1',
    'rescued',
    'DC Vance accepted command from BC Morgan',
    ',Closed,',
  ]);
});
