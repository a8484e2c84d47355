import {
  CONDITIONS_STORAGE_KEY,
  type SimulatedCondition,
} from '@dev/adapters/simulated-conditions';
import type { Page } from '@playwright/test';

/** Takes effect when the page next loads. */
export async function simulateCondition(page: Page, condition: SimulatedCondition): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: CONDITIONS_STORAGE_KEY,
    value: condition,
  });
}

/** Leaves requests to `url` pending. The returned function fails them, and later ones, with a 500. */
export async function stallRequests(page: Page, url: string): Promise<() => void> {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal', message: 'injected fault' } });
  });
  return failRequests;
}
