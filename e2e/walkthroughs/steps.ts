import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getTaskChip, getUnitCard } from '../support/board';
import { getSheet, tapButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { startTouch } from '../support/touch';

// Chromium treats a release in motion as a fling, and can discard the tap that follows it.
const RELEASE_DELAY_MS = 300;

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Incident menu');
  await tapButton(getSheet(page), name);
}

export async function openIncident(page: Page, address: string): Promise<void> {
  await tapButton(page, new RegExp(`^${address}`));
}

export async function assignTask(page: Page, taskName: string, callSign: string): Promise<void> {
  await getTaskChip(page, taskName).tap();
  await getUnitCard(page, callSign).tap();
  await expect(getUnitCard(page, callSign)).toContainText(taskName);
}

export async function dragTask(page: Page, taskName: string, callSign: string): Promise<void> {
  await getTaskChip(page, taskName).scrollIntoViewIfNeeded();
  const touch = await startTouch(page, getTaskChip(page, taskName));
  await touch.moveTo(getUnitCard(page, callSign));
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await touch.release();
  await expect(getUnitCard(page, callSign)).toContainText(taskName);
}

export async function closeIncident(page: Page, confirmLabel = 'Close incident'): Promise<void> {
  await chooseMenuItem(page, 'Close incident');
  await tapButton(page.getByRole('dialog', { name: 'Close this incident?' }), confirmLabel);
  await expect(page.getByText('Read-only')).toBeVisible();
}

/** Exports the open, closed incident and returns the CSV file's text. */
export async function exportCsv(page: Page): Promise<string> {
  await tapButton(page, 'Export');
  await expect(getSheet(page).getByText('CSV file')).toBeVisible();
  await expect(
    getSheet(page).getByText('A file made now leaves out what is still on this device.'),
  ).toBeHidden();
  const download = page.waitForEvent('download');
  await tapButton(page, /^CSV file/);
  return readFile(await (await download).path(), 'utf8');
}

/** Asserts that `csv` contains each of `expectedTexts`, in that order. */
export function expectTextsInOrder(csv: string, expectedTexts: string[]): void {
  let remainder = csv;
  for (const text of expectedTexts) {
    expect(remainder).toContain(text);
    remainder = remainder.slice(remainder.indexOf(text) + text.length);
  }
}
