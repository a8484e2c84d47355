import type { Page } from '@playwright/test';

import { LAYOUTS } from '../support/devices';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getSheet, openSection, pressButton } from '../support/settings';

/** A section, and the buttons that open each of its sheets. */
const SHEETS_BY_SECTION: Record<string, Record<string, (string | RegExp)[]>> = {
  Units: { 'unit-form': [/Engine 2/], 'crew-picker': [/Engine 2/, /Change crew/] },
  Roster: {
    'member-form': [/Amara Okafor/],
    'password-reset': [/Ana Ortiz/, /Reset password/, 'Create code'],
  },
  Shifts: { rotation: ['Generate rotation'], 'shift-form': [/07:00 to/], staffing: [/^Crews/] },
  Inventory: { 'item-form': [/Class A foam/] },
  Partners: {},
  'Your account': {},
  Department: { 'department-form': [/Time zone/] },
  'Audit log': {},
  Templates: {},
};

const TEMPLATE_SHEETS = {
  'template-basics': ['Name and limits'],
  'checklist-form': [/After control/],
};

async function captureSheets(
  page: Page,
  sheets: Record<string, (string | RegExp)[]>,
): Promise<void> {
  for (const [name, buttonNames] of Object.entries(sheets)) {
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await captureScreen(page, `settings-${name}`);
    while (await getSheet(page).isVisible()) await pressButton(getSheet(page), 'Close');
  }
}

for (const layout of LAYOUTS) {
  test(`settings on a ${layout}`, async ({ demo, openDevice }) => {
    test.setTimeout(600_000);
    const page = await openDevice({ session: demo.admin, layout, path: '/settings' });
    await page.getByRole('navigation', { name: 'Settings' }).waitFor();
    await captureScreen(page, 'settings');

    for (const [section, sheets] of Object.entries(SHEETS_BY_SECTION)) {
      await openSection(page, section);
      await captureScreen(page, `settings-${section.toLowerCase().replace(' ', '-')}`);
      await captureSheets(page, sheets);
      if (layout === 'phone' && section !== 'Templates') await pressButton(page, 'Back');
    }
    await pressButton(page, /Structure fire/);
    await captureScreen(page, 'settings-template');
    await captureSheets(page, TEMPLATE_SHEETS);
  });

  test(`first run on a ${layout}`, async ({ admin, openDevice }) => {
    const page = await openDevice({ session: admin, layout, path: '/settings' });
    await page.getByText('0 of 3 done').last().waitFor();
    await captureScreen(page, 'settings-first-run');
    await openSection(page, 'Units');
    await captureScreen(page, 'settings-units-empty');
  });
}
