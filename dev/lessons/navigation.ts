import type { Locator, Page } from '@playwright/test';

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export function getDialogButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog').getByRole('button', { name });
}

/** Opens it by tap, because a browser blocks the app's haptics on a page that has had none. */
export async function openAlderFire(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^418 Alder Street/ }).tap();
  await getTab(page, 'Tasks').waitFor();
}
