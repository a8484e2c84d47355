import { getUnitCard } from '../support/board';
import { tapButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { expect } from '../support/fixtures';
import { selectTab } from '../support/tabs';
import { test } from './fixtures';
import { assignTask, closeIncident, expectTextsInOrder, exportCsv, openIncident } from './steps';

const ADDRESS = '1260 Harbor Avenue';
const CALL_SIGNS = Array.from({ length: 30 }, (_item, index) => `Engine ${index + 1}`);
const UNITS_PER_ALARM = 10;

for (const layout of LAYOUTS) {
  test(`a third alarm with 30 units and a PAR runs from dispatch to export on a ${layout}`, async ({
    admin,
    dispatchCall,
    openDevice,
  }) => {
    const page = await openDevice({ session: admin, layout });

    function dispatchAlarm(alarmLevel: number): Promise<void> {
      const units = CALL_SIGNS.slice(0, alarmLevel * UNITS_PER_ALARM).map((callSign) => ({
        callSign,
        status: 'onScene',
      }));
      return dispatchCall({ type: 'F COM STRUC', address: ADDRESS, units });
    }

    await test.step('the chief takes command of the first alarm', async () => {
      await dispatchAlarm(1);
      await openIncident(page, ADDRESS);
      await tapButton(page, 'Take command');
      await assignTask(page, 'Fire attack', 'Engine 1');
      await assignTask(page, 'RIT', 'Engine 4');
    });

    await test.step('the second and third alarms arrive and get tasks', async () => {
      await dispatchAlarm(2);
      await dispatchAlarm(3);
      await expect(getUnitCard(page, 'Engine 30')).toBeAttached();
      await assignTask(page, 'Standpipe', 'Engine 12');
      await assignTask(page, 'Master stream', 'Engine 30');
    });

    await test.step('all 30 crews answer a PAR', async () => {
      await selectTab(page, 'PAR');
      await tapButton(page, 'Start PAR');
      for (const callSign of CALL_SIGNS)
        await page.getByLabel(`${callSign} accounted`, { exact: true }).tap();
      await expect(page.getByRole('heading', { name: 'PAR complete' })).toBeAttached();
    });

    await closeIncident(page, 'Close anyway');

    expectTextsInOrder(await exportCsv(page), [
      'Engine 30 assigned Master stream',
      ...CALL_SIGNS.map((callSign) => `${callSign} accounted`),
      ',Closed,',
    ]);
  });
}
