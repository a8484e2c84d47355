import { readFile } from 'node:fs/promises';

import type { ApiSession } from '@dev/seed/accounts';
import { type IncidentWriter, startSeededIncident } from '@dev/seed/incident-writer';
import { buildUnit } from '@dev/testing/builders/units';
import type { Download, Page } from '@playwright/test';

import { closeIncident } from '@/domain/closing/close-incident';
import { addNote } from '@/domain/notes/notes';
import { addUnits } from '@/domain/units/add-units';

import { expect, test } from './support/fixtures';

async function seedClosedIncident(admin: ApiSession): Promise<IncidentWriter> {
  const incident = await startSeededIncident(admin, {
    address: '418 Alder Street',
    minutesAgo: 60,
  });
  // Uploaded out of time order, as entries from an offline device are.
  incident.run(addNote, { text: 'Fire is out' }, 20);
  incident.run(addUnits, { units: [buildUnit('Engine 1')], status: 'onScene' }, 5);
  incident.run(addNote, { text: 'Smoke showing' }, 2);
  incident.run(closeIncident, undefined, 30);
  await incident.upload();
  return incident;
}

async function downloadExport(page: Page, formatName: RegExp): Promise<Download> {
  await page.getByRole('button', { name: 'Export' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: formatName }).click();
  return download;
}

test('acceptance check 8: a CSV export has one row per log entry, in time order', async ({
  admin,
  openDevice,
}) => {
  await seedClosedIncident(admin);
  const page = await openDevice({ session: admin });
  await page.getByRole('button', { name: /418 Alder Street/ }).click();

  const download = await downloadExport(page, /^CSV file/);

  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(header).toBe('Time,Elapsed,Kind,Entry,Author,Status,Entry ID');
  expect(rows).toEqual([
    expect.stringMatching(/-0[78]:00,0:00:00,Started,/),
    expect.stringContaining(',0:02:00,Note,Smoke showing,Dana Morgan,'),
    expect.stringContaining(',0:05:00,Unit added,Engine 1 on scene,'),
    expect.stringContaining(',0:20:00,Note,Fire is out,'),
    expect.stringContaining(',0:30:00,Closed,'),
  ]);
});

test('a PDF export reaches the share sheet as a whole file', async ({ admin, openDevice }) => {
  const incident = await seedClosedIncident(admin);
  const page = await openDevice({
    session: admin,
    layout: 'phone',
    path: `/incidents/${incident.id}`,
  });

  const download = await downloadExport(page, /^Incident report/);

  expect(download.suggestedFilename()).toMatch(/^\d{4}-\d\d-\d\d-418-alder-street-report\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});
