import { createAccount } from '@dev/seed/accounts';

import { getSheet, tapButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect } from '../support/fixtures';
import { getEmergencyBar } from '../support/safety';
import { selectTab } from '../support/tabs';
import { test } from './fixtures';
import {
  assignTask,
  chooseMenuItem,
  closeIncident,
  dragTask,
  expectTextsInOrder,
  exportCsv,
  openIncident,
} from './steps';

const ADDRESS = '52 Orchard Lane';
const CALL_SIGNS = ['Engine 1', 'Ladder 1', 'Engine 4'];

for (const layout of LAYOUTS) {
  test(`a house fire with a Mayday and a transfer runs from dispatch to export on ${layout}s`, async ({
    admin,
    dispatchCall,
    openDevice,
  }) => {
    const deputy = await createAccount(admin, {
      name: 'Robin Vance',
      rank: 'Deputy chief',
      role: 'officer',
    });
    const [chiefPage, deputyPage] = await Promise.all([
      openDevice({ session: admin, layout }),
      openDevice({ session: deputy, layout }),
    ]);

    await test.step('the chief takes command and assigns the first alarm', async () => {
      const units = CALL_SIGNS.map((callSign) => ({ callSign, status: 'enroute' }));
      await dispatchCall({ type: 'F RES STRUC', address: ADDRESS, units });
      await openIncident(chiefPage, ADDRESS);
      await tapButton(chiefPage, 'Take command');
      await dragTask(chiefPage, 'Fire attack', 'Engine 1');
      await assignTask(chiefPage, 'Primary search', 'Ladder 1');
      await assignTask(chiefPage, 'RIT', 'Engine 4');
    });

    await test.step('Engine 1 calls a Mayday and the RIT rescues it', async () => {
      const panel =
        layout === 'tablet' ? chiefPage.getByRole('complementary') : getSheet(chiefPage);
      await tapButton(chiefPage, 'Declare a Mayday');
      await tapButton(panel, 'Mayday from Engine 1');
      await tapButton(panel, 'Deploy Engine 4');
      await tapButton(panel, 'Resolve Mayday…');
      await getSheet(chiefPage).getByRole('radio', { name: 'Rescued' }).tap();
      await tapButton(getSheet(chiefPage), 'Resolve');
      await expect(getEmergencyBar(chiefPage, 'MAYDAY')).toBeHidden();
    });

    await test.step('every crew answers the PAR', async () => {
      await selectTab(chiefPage, 'PAR');
      for (const callSign of CALL_SIGNS) await tapButton(chiefPage, `${callSign} accounted`);
      await expect(chiefPage.getByRole('heading', { name: 'PAR complete' })).toBeVisible();
    });

    await test.step('the deputy accepts command and closes the incident', async () => {
      await chooseMenuItem(chiefPage, 'Transfer command');
      await tapButton(getSheet(chiefPage), /Robin Vance/);
      await tapButton(deputyPage, 'Accept command');
      await closeIncident(deputyPage, 'Close anyway');
      await expect(chiefPage.getByText('Read-only')).toBeVisible();
    });

    expectTextsInOrder(await exportCsv(deputyPage), [
      'Engine 1 assigned Fire attack',
      'MAYDAY declared',
      'Mayday is from Engine 1',
      'rescued',
      'DC Vance accepted command from BC Morgan',
      ',Closed,',
    ]);
  });
}
