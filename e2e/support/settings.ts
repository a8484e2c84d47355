import type { Page } from '@playwright/test';

import { getSheet, pressButton } from './controls';
import { captureScreen } from './screenshots';

/** The buttons that open a sheet, in order, by the name of its capture. */
export type SheetPaths = Record<string, (string | RegExp)[]>;

/** Opens, captures and closes each sheet of the current settings section. */
export async function captureSheets(page: Page, sheets: SheetPaths): Promise<void> {
  for (const [name, buttonNames] of Object.entries(sheets)) {
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await captureScreen(page, `settings-${name}`);
    while (await getSheet(page).isVisible()) await pressButton(getSheet(page), 'Close');
  }
}

/** From the settings list, which a tablet always shows. */
export function openSection(page: Page, name: string): Promise<void> {
  return pressButton(page.getByRole('navigation', { name: 'Settings' }), name);
}
