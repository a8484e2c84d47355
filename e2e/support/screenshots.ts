import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { VIEWPORTS } from './devices';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 350;
const MAP_TIMEOUT_MS = 60_000;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Without it, each check opens a second page to merge the results of cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These concern the preview's HTML document and keyboard scrolling; a device has neither.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}

interface CaptureOptions {
  /** Starts a gesture after each resize, and returns the function that ends it. */
  startGesture?: () => Promise<() => Promise<void>>;
}

/**
 * Saves the page at both sizes of its layout, light and dark, as
 * `screenshots/<name>-<width>-<scheme>.png`, and runs the accessibility check in both schemes.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { startGesture }: CaptureOptions = {},
): Promise<void> {
  const isTablet = page.viewportSize()?.width === VIEWPORTS.tablet[0].width;
  const [defaultViewport, smallViewport] = VIEWPORTS[isTablet ? 'tablet' : 'phone'];

  for (const viewport of [smallViewport, defaultViewport]) {
    await page.setViewportSize(viewport);
    if (startGesture) await page.waitForTimeout(LAYOUT_DELAY_MS);
    const endGesture = await startGesture?.();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      // The map's stand-in sets this attribute until its frame is complete.
      await expect(page.locator('[data-drawing]')).toHaveCount(0, { timeout: MAP_TIMEOUT_MS });
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${viewport.width}-${colorScheme}.png`,
      });
      if (viewport !== defaultViewport) continue;
      expect
        .soft(await listAccessibilityViolations(page), `accessibility of ${name}, ${colorScheme}`)
        .toEqual([]);
    }
    await endGesture?.();
  }
}
