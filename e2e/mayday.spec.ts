import { fetchIncidentState } from '@dev/seed/incident-writer';

import { getUnitCard, seedUnit } from './support/board';
import { getButton } from './support/controls';
import { LAYOUTS } from './support/devices';
import { expect, test } from './support/fixtures';
import { getEmergencyBar, seedHouseFire } from './support/safety';
import { selectTab } from './support/tabs';

const EMERGENCY_KINDS = [
  'maydayDeclared',
  'maydayUpdated',
  'maydayResolved',
  'evacuationOrdered',
  'evacuationUpdated',
];
const TAB_NAMES = [
  'Tasks',
  'Map',
  'PAR',
  'Divisions',
  'Benchmarks',
  'Victims',
  'Checklists',
  'Photos',
  'Log',
];

test('a house fire runs through two Maydays and an evacuation, partly offline', async ({
  admin,
  openDevice,
}) => {
  const incident = await seedHouseFire(admin);
  seedUnit(incident, 'Engine 4', { crew: ['Lee Shaw', 'Ken Ito'], task: 'RIT', minute: 2 });
  await incident.upload();
  const path = `/incidents/${incident.id}?tab=par`;
  const tablet = await openDevice({ session: admin, path });
  const phone = await openDevice({ session: admin, path, layout: 'phone' });
  const panel = tablet.getByRole('complementary');
  const dialog = tablet.getByRole('dialog');

  await test.step('one tap declares the Mayday on both devices', async () => {
    await getButton(tablet, 'Declare a Mayday').click();
    await expect(getEmergencyBar(phone, /MAYDAY.*Unit not identified/)).toBeVisible();
  });

  await test.step('a second tap names the unit', async () => {
    await getButton(panel, 'Mayday from Engine 1').click();
    await expect(getUnitCard(tablet, 'Engine 1').first()).toHaveCSS(
      'background-color',
      'rgb(200, 30, 30)',
    );
    await expect(getEmergencyBar(phone, 'Engine 1 · Floor 1 · Fire attack')).toBeVisible();
  });

  await test.step('the details need no typing', async () => {
    await getButton(panel, 'Who, what, where, air').click();
    for (const name of ['FF Kim', 'Fell through floor', 'Basement'])
      await dialog.getByRole('checkbox', { name }).click();
    await dialog.getByRole('radio', { name: 'Half' }).click();
    await getButton(dialog, 'Done').click();
    await expect(panel.getByRole('heading', { name: 'FF Kim, Engine 1' })).toBeVisible();
  });

  await test.step('offline, the RIT deploys and calls its own Mayday', async () => {
    await tablet.context().setOffline(true);
    await getButton(panel, 'Deploy Engine 4').click();
    await expect(panel.getByText('No RIT standing by')).toBeVisible();
    await getButton(tablet, 'Declare a Mayday').click();
    await getButton(panel, 'Mayday from Engine 4').click();
    await expect(tablet.getByRole('button', { name: /^MAYDAY, / })).toHaveCount(2);
  });

  await test.step('two taps evacuate, and one tap takes each crew out', async () => {
    await getButton(tablet, 'Evacuate').click();
    await getButton(dialog, 'Evacuate now').click();
    await getButton(panel, 'Ladder 1 is out').click();
    await expect(getEmergencyBar(tablet, 'Inside: Engine 1, Engine 4')).toBeVisible();
  });

  await test.step('after reconnecting, the other device has all of it', async () => {
    await tablet.context().setOffline(false);
    await expect(getEmergencyBar(phone, 'Inside: Engine 1, Engine 4')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^MAYDAY, / })).toHaveCount(2);
  });

  await test.step('the crews come out, both Maydays are resolved and the PAR completes', async () => {
    await getButton(panel, 'Engine 4 is out').click();
    await getButton(panel, 'Engine 1 is out').click();
    for (const outcome of ['Rescued', 'Got out unaided']) {
      await getButton(panel, 'Resolve Mayday…').click();
      await dialog.getByRole('radio', { name: outcome }).click();
      await getButton(dialog, 'Resolve').click();
    }
    for (const name of ['Engine 1', 'Ladder 1', 'Engine 4'])
      await getButton(tablet, `${name} accounted`).click();
    await expect(phone.getByRole('heading', { name: 'PAR complete' })).toBeVisible();
    await expect(getEmergencyBar(phone, /MAYDAY|EVACUATE/)).toHaveCount(0);
  });

  const { entries } = await fetchIncidentState(admin, incident.id);
  expect(
    entries
      .filter(({ kind }) => EMERGENCY_KINDS.includes(kind))
      .map(({ text }) => text.replace(/\d\d:\d\d/, 'MM:SS')),
  ).toEqual([
    'MAYDAY declared. PAR started',
    'Mayday is from Engine 1, Floor 1, Fire attack',
    'Mayday (Engine 1), who: FF Kim',
    'Mayday (Engine 1), what: Fell through floor',
    'Mayday (Engine 1), where: Basement',
    'Mayday (Engine 1), air: half',
    'MAYDAY declared. PAR started',
    'Mayday is from Engine 4, RIT deployed',
    'Evacuation ordered: Engine 1, Ladder 1, Engine 4. PAR started',
    'Ladder 1 is out',
    'Engine 4 is out',
    'Engine 1 is out. All crews are out',
    'Mayday (Engine 1) resolved after MM:SS: rescued',
    'Mayday (Engine 4) resolved after MM:SS: got out unaided',
  ]);
});

for (const layout of LAYOUTS) {
  test(`every ${layout} tab shows who is inside, where, for how long, the RIT and what is overdue`, async ({
    admin,
    openDevice,
  }) => {
    const incident = await seedHouseFire(admin, 22);
    seedUnit(incident, 'Engine 4', { crew: ['Lee Shaw', 'Ken Ito'], task: 'RIT', minute: 18 });
    await incident.upload();
    const page = await openDevice({ session: admin, layout, path: `/incidents/${incident.id}` });
    await expect(getButton(page, 'Declare a Mayday')).toBeVisible();

    for (const tabName of TAB_NAMES) {
      await test.step(tabName, async () => {
        await selectTab(page, tabName);
        for (const [callSign, location] of [
          ['Engine 1', 'Floor 1'],
          ['Ladder 1', 'Floor 2'],
        ]) {
          const unit = page
            .getByLabel(new RegExp(`^${callSign}, .*hazard zone.*${location}.*timer alarm`))
            .and(page.locator(':not([aria-hidden=true] *)'))
            .first();
          await expect(unit).toBeInViewport({ ratio: 0.9 });
          await expect(unit).toContainText(/2\d:\d\d/);
        }
        await expect(page.getByLabel('5 in hazard zone')).toBeInViewport();
        await expect(page.getByLabel(/^RIT (Engine 4|E4)$/)).toBeInViewport();
        await expect(page.getByText('Overdue', { exact: true })).toBeInViewport();
        await expect(getButton(page, 'Declare a Mayday')).toBeInViewport({ ratio: 1 });
      });
    }
  });
}
