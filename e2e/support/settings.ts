import type { Locator, Page } from '@playwright/test';

/** The sheet on top. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** From the settings list, which a tablet always shows. */
export function openSection(page: Page, name: string): Promise<void> {
  return pressButton(page.getByRole('navigation', { name: 'Settings' }), name);
}
