import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { fetchPdfText } from '../../../testing/test-exports.js';
import { buildChange, getMinuteTime, startWorkingFire } from '../../../testing/test-fireground.js';
import { appendEntry, startIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const server = useTestServer();
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
  server.clock.set(getMinuteTime(20 * 60));
  incidentId = await startWorkingFire(admin);
});

describe('ICS 214', () => {
  it.each([
    ['the incident name', '1. Incident Name 418 Alder Street Structure fire'],
    ['the operational period', 'From Mar 14, 2026 10:00:00 UTC-04:00'],
    ['the commander', '3. Name Dana Morgan 4. ICS Position Incident Commander'],
    ['the resources', 'Engine 1: Łukasz Nguyễn, 1 unnamed Engine Riverton Fire'],
    ['the activities', '03/14/2026 10:05 Engine 1 assigned Fire attack'],
    ['the preparer', '8. Prepared by Dana Morgan'],
  ])('fills in %s', async (_subject, expectedText) => {
    expect(await fetchPdfText(admin, incidentId, 'ics214')).toContain(expectedText);
  });

  it('gives the offset of a time after a daylight saving change', async () => {
    incidentId = await startIncident(admin, { startedAt: '2025-11-02T05:30:00.000Z' });
    await appendEntry(admin, incidentId, { at: '2025-11-02T06:30:00.000Z', text: 'Rekindle' });

    expect(await fetchPdfText(admin, incidentId, 'ics214')).toContain(
      '11/02/2025 01:30 Incident started 11/02/2025 01:30 UTC-05:00 Rekindle',
    );
  });

  it('leaves out an action that was undone', async () => {
    const change = buildChange('unitOnScene', { callSign: 'Ladder 9' });
    const entry = await appendEntry(admin, incidentId, {
      text: 'Ladder 9 on scene',
      changes: [change],
    });
    await appendEntry(admin, incidentId, {
      kind: 'undo',
      text: 'Undone: Ladder 9 on scene',
      undoesEntryId: entry.id,
      changes: [buildChange('unitOnScene', { deletedAt: getMinuteTime(0) }, change.recordId)],
    });

    expect(await fetchPdfText(admin, incidentId, 'ics214')).not.toContain('Ladder 9');
  });
});
