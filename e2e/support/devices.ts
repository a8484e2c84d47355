import { type ApiSession, DEMO_PASSWORD } from '@dev/seed/accounts';
import { type Browser, expect, type Page } from '@playwright/test';

export type Layout = 'tablet' | 'phone';

export const LAYOUTS: Layout[] = ['tablet', 'phone'];

/** The usual size of each layout, then the smallest that it supports. */
export const VIEWPORTS = {
  tablet: [
    { width: 1194, height: 834 },
    { width: 1024, height: 768 },
  ],
  phone: [
    { width: 390, height: 844 },
    { width: 360, height: 640 },
  ],
} as const;

/** Opens a browser context with storage of its own, which stands for one device. */
export async function createDevicePage(
  browser: Browser,
  serverUrl: string,
  layout: Layout,
): Promise<Page> {
  const [viewport] = VIEWPORTS[layout];
  const context = await browser.newContext({ viewport, screen: viewport, hasTouch: true });
  await context.addInitScript((url) => {
    // The script also runs in sandboxed frames, which have no storage.
    if (window === window.top && location.protocol === 'http:')
      localStorage.setItem('bugle.dev.apiUrl', url);
  }, serverUrl);
  // A running Metro would otherwise reload the page whenever a source file is saved.
  if (process.env.PREVIEW_URL) await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  return context.newPage();
}

export async function submitSignIn(
  page: Page,
  email: string,
  password = DEMO_PASSWORD,
): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, { member }: ApiSession): Promise<void> {
  if (!member.email) throw new Error(`member ${member.id} has no email`);
  await submitSignIn(page, member.email);
  await expect(page.getByRole('heading', { name: 'Incidents', exact: true })).toBeVisible();
}
