import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { fetchPdfPages, fetchPdfText } from '../../../testing/test-exports.js';
import { getMinuteTime, startWorkingFire } from '../../../testing/test-fireground.js';
import {
  appendEntry,
  buildEntry,
  buildIncidentChange,
  closeIncident,
  postEntries,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const server = useTestServer();
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
  server.clock.set(getMinuteTime(20 * 60));
  incidentId = await startWorkingFire(admin);
});

describe('PDF incident report', () => {
  it.each([
    ['the start with its offset', 'Mar 14, 2026 10:00:00 UTC-04:00'],
    ['a unit, its accented crew and its times', 'Engine 1 2 Łukasz Nguyễn, 1 unnamed – – 10:04:00'],
    ['an assignment', 'Engine 1 Fire attack High 10:05:00'],
    ['a benchmark with its NERIS name', 'Water on fire water_on_fire 10:07:00 0:07:00'],
    ['the NERIS time of command', 'command_established 10:00:00'],
    ['a PAR', '10:13:00 Manual 1 of 1 10:14:00 All accounted for'],
    ['a Mayday', '10:15:00 Engine 1 Who: FF Kim What: Fell through the floor – Not resolved'],
    ['a victim', 'Jane Roe Immediate 10:09:00 Rear bedroom Transported'],
    ['a photo that has not uploaded', 'Not yet uploaded from its device Photo 1 · 10:12:00'],
    ['a log entry', '10:10:00 0:10:00 Owner suspects arson Dana Morgan'],
    ['that an active incident is preliminary', 'Preliminary, still active'],
  ])('prints %s', async (_subject, expectedText) => {
    expect(await fetchPdfText(admin, incidentId)).toContain(expectedText);
  });

  it("ends each commander's term when the next one begins", async () => {
    const changes = [buildIncidentChange(incidentId, { icName: 'DC Ellis' })];
    await appendEntry(admin, incidentId, {
      at: getMinuteTime(20),
      text: 'Command transferred',
      changes,
    });
    await closeIncident(admin, incidentId, getMinuteTime(50));

    expect(await fetchPdfText(admin, incidentId)).toContain(
      'Dana Morgan 10:00:00 10:20:00 Incident started DC Ellis 10:20:00 10:50:00',
    );
  });

  it('dates a time that falls after midnight', async () => {
    await appendEntry(admin, incidentId, { at: getMinuteTime(15 * 60), text: 'Rekindle' });

    expect(await fetchPdfText(admin, incidentId)).toContain('Mar 15 01:00:00 15:00:00 Rekindle');
  });

  it('prints a duration of over 100 hours in full', async () => {
    server.clock.set(getMinuteTime(1000 * 60));

    expect(await fetchPdfText(admin, incidentId)).toContain('1000:00:00 Duration');
  });

  it('prints an emoji', async () => {
    await appendEntry(admin, incidentId, { text: 'Second 🚒 due' });

    expect(await fetchPdfText(admin, incidentId)).toContain('Second 🚒 due');
  });

  it('says where to find the characters that its fonts lack', async () => {
    await appendEntry(admin, incidentId, { text: '王伟' });

    expect(await fetchPdfText(admin, incidentId)).toContain(
      'only the CSV and Excel exports can show',
    );
  });

  it('has no notice about missing characters when it prints them all', async () => {
    expect(await fetchPdfText(admin, incidentId)).not.toContain('Boxes replace');
  });

  it.each(['pdf', 'ics214'] as const)(
    'prints the longest address in full in format %s',
    async (format) => {
      const address = `${'WAREHOUSE '.repeat(29)}DOCK-NINE`;
      incidentId = await startIncident(admin, { address });

      expect(await fetchPdfText(admin, incidentId, format)).toContain(address);
    },
  );

  it('numbers every page', async () => {
    const entries = Array.from({ length: 100 }, () => buildEntry(admin, incidentId));
    await postEntries(admin, incidentId, entries);

    const pages = await fetchPdfPages(admin, incidentId);

    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  });

  it('loses no line of a note that is taller than a page', async () => {
    const lines = Array.from({ length: 200 }, (_, index) => `line-${index}`);
    await appendEntry(admin, incidentId, { text: lines.join('\n') });

    expect((await fetchPdfText(admin, incidentId)).match(/line-\d+/g)).toEqual(lines);
  });

  it('loses no character of a word that is wider than its column', async () => {
    await appendEntry(admin, incidentId, { text: 'Ø'.repeat(500) });

    expect((await fetchPdfText(admin, incidentId)).match(/Ø/g)).toHaveLength(500);
  });
});
