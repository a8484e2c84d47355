import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

/** Like `pressButton`, with touch events in place of mouse events. */
export function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).tap();
}

/** Returns the topmost sheet. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}
