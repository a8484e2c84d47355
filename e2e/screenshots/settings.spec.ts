import { pressButton } from '../support/controls';
import { LAYOUTS } from '../support/devices';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { captureSheets, openSection, type SheetPaths } from '../support/settings';

const SHEETS_BY_SECTION: Record<string, SheetPaths> = {
  Units: { 'unit-form': [/Engine 2/], 'crew-picker': [/Engine 2/, /Change crew/] },
  Roster: {
    'member-form': [/Amara Okafor/],
    'password-reset': [/Ana Ortiz/, /Reset password/, 'Create code'],
  },
  Shifts: {
    rotation: ['Generate rotation'],
    'shift-form': [/07:00 to/],
    staffing: [/^Crews/],
    'platoon-name': ['Rename C shift'],
  },
  Inventory: { 'item-form': [/Class A foam/] },
  Partners: { partner: [/Partner$/], 'partner-code': [/^Enter a code/] },
  'Your account': { password: [/^Change password/], 'sign-out': ['Sign out'] },
  Department: { 'department-form': [/Time zone/] },
  'Audit log': {},
  Templates: {},
};

const TEMPLATE_SHEETS: SheetPaths = {
  'template-basics': ['Name and limits'],
  'task-form': [/^Fire attack/],
  'benchmark-form': ['Add benchmark'],
  'checklist-form': [/After control/],
};

for (const layout of LAYOUTS) {
  test(`settings on a ${layout}`, async ({ demo, openDevice }) => {
    test.setTimeout(600_000);
    const page = await openDevice({ session: demo.admin, layout, path: '/settings' });
    await page.getByRole('navigation', { name: 'Settings' }).waitFor();
    // A tablet opens on the Department section, which is captured below.
    if (layout === 'phone') await captureScreen(page, 'settings');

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
}
