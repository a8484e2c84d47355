import { createAccount } from '@dev/seed/accounts';
import { startSeededIncident } from '@dev/seed/incident-writer';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const CAPTAIN = { name: 'Lee Shaw', rank: 'Captain', role: 'officer' } as const;

async function chooseTransfer(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Incident menu' }).click();
  await page.getByRole('button', { name: 'Transfer command' }).click();
  await page
    .getByRole('dialog', { name: 'Transfer command' })
    .getByRole('button', { name })
    .click();
}

async function expectCommander(page: Page, name: string): Promise<void> {
  const readout = page.getByText('Command', { exact: true }).first().locator('..');
  await expect(readout).toContainText(name);
}

test('acceptance check 9: an accepted transfer changes the IC on both devices', async ({
  admin,
  openDevice,
}) => {
  const captain = await createAccount(admin, CAPTAIN);
  const { id } = await startSeededIncident(admin, { address: '418 Alder Street' });
  const chiefTablet = await openDevice({ session: admin, path: `/incidents/${id}?tab=log` });
  const captainTablet = await openDevice({ session: captain });

  await chooseTransfer(chiefTablet, /Lee Shaw/);
  await expect(chiefTablet.getByText('Waiting for Capt Shaw')).toBeVisible();
  await expectCommander(chiefTablet, 'BC Morgan');
  const offer = captainTablet.getByRole('dialog', { name: 'BC Morgan offers you command' });
  await expect(offer).toContainText('418 Alder Street');
  await offer.getByRole('button', { name: 'Accept command' }).click();

  await captainTablet.getByRole('tab', { name: 'Log' }).click();
  for (const page of [chiefTablet, captainTablet]) {
    await expectCommander(page, 'Capt Shaw');
    await expect(
      page.getByText('Transfer of command requested from BC Morgan to Capt Shaw').last(),
    ).toBeVisible();
    await expect(page.getByText('Capt Shaw accepted command from BC Morgan').last()).toBeVisible();
  }
});

test('two officers who assume command offline end up with the later one as IC', async ({
  admin,
  openDevice,
}) => {
  const { id } = await startSeededIncident(admin);
  const tablets: Page[] = [];
  for (const member of [CAPTAIN, { ...CAPTAIN, name: 'Ana Ortiz' }]) {
    const tablet = await openDevice({
      session: await createAccount(admin, member),
      path: `/incidents/${id}`,
    });
    await expect(tablet.getByText('Synced', { exact: true })).toBeVisible();
    await tablet.context().setOffline(true);
    tablets.push(tablet);
  }
  for (const tablet of tablets) await chooseTransfer(tablet, /Assume command/);

  for (const tablet of [...tablets].reverse()) await tablet.context().setOffline(false);

  for (const tablet of tablets) await expectCommander(tablet, 'Capt Ortiz');
});
