import { expect, type Page } from '@playwright/test';

import { getSheet } from './controls';

/** Selects a dashboard tab. A phone lists the less used tabs under More. */
export async function selectTab(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
  const tab = page.getByRole('tab', { name, exact: true });
  if (await tab.isVisible()) return tab.tap();
  await page.getByRole('tab', { name: 'More' }).tap();
  await getSheet(page)
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .tap();
}
