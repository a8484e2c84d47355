import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

export function getPin(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('map-canvas').getByRole('button', { name });
}

export function getIncidentPin(page: Page): Locator {
  return getPin(page, /^Incident pin/);
}

export function toggleMeasure(page: Page): Promise<void> {
  return page.getByRole('switch', { name: 'Measure' }).click();
}

/** Returns the point at these fractions of the map's width and height. */
export async function getMapPoint(
  page: Page,
  xFraction: number,
  yFraction: number,
): Promise<{ x: number; y: number }> {
  const box = await page.getByTestId('map-canvas').boundingBox();
  if (!box) throw new Error('map-canvas has no bounding box');
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Pins appear once the map has loaded, which is slow with software rendering. */
export async function waitForMap(page: Page): Promise<void> {
  await expect(getIncidentPin(page)).toBeVisible({ timeout: 60_000 });
}

/** Clicks `button` and answers the document picker that it opens. */
export async function pickFile(
  button: Locator,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
