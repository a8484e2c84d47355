import { getUnitCard } from '../support/board';
import { expect } from '../support/fixtures';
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

const ADDRESS = '1260 Harbor Avenue';
const CALL_SIGNS = Array.from({ length: 30 }, (_item, index) => `Engine ${index + 1}`);
const UNITS_PER_ALARM = 10;

test('a third alarm with 30 units and a PAR runs from dispatch to export on a tablet', async ({
  admin,
  dispatchCall,
  openDevice,
}) => {
  const tablet = await openDevice({ session: admin });

  function dispatchAlarm(alarmLevel: number): Promise<void> {
    const units = CALL_SIGNS.slice(0, alarmLevel * UNITS_PER_ALARM).map((callSign) => ({
      callSign,
      status: 'onScene',
    }));
    return dispatchCall({ type: 'F COM STRUC', address: ADDRESS, units });
  }

  await test.step('the chief takes command of the first alarm', async () => {
    await dispatchAlarm(1);
    await openIncident(tablet, ADDRESS);
    await tapButton(tablet, 'Take command');
    await assignTask(tablet, 'Fire attack', 'Engine 1');
    await assignTask(tablet, 'RIT', 'Engine 4');
  });

  await test.step('the second and third alarms arrive and get tasks', async () => {
    await dispatchAlarm(2);
    await dispatchAlarm(3);
    await expect(getUnitCard(tablet, 'Engine 30')).toBeAttached();
    await assignTask(tablet, 'Standpipe', 'Engine 12');
    await assignTask(tablet, 'Master stream', 'Engine 30');
  });

  await test.step('all 30 crews answer a PAR', async () => {
    await selectTab(tablet, 'PAR');
    await tapButton(tablet, 'Start PAR');
    for (const callSign of CALL_SIGNS)
      await tablet.getByLabel(`${callSign} accounted`, { exact: true }).tap();
    await expect(tablet.getByRole('heading', { name: 'PAR complete' })).toBeAttached();
  });

  await closeIncident(tablet, 'Close anyway');

  expectTextsInOrder(await exportCsv(tablet), [
    'Engine 30 assigned Master stream',
    ...CALL_SIGNS.map((callSign) => `${callSign} accounted`),
    ',Closed,',
  ]);
});
