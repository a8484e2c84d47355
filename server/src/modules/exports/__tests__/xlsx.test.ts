import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { fetchSheets } from '../../../testing/test-exports.js';
import { getMinuteTime, startWorkingFire } from '../../../testing/test-fireground.js';
import { appendEntry } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const server = useTestServer();
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
  server.clock.set(getMinuteTime(60));
  incidentId = await startWorkingFire(admin);
});

describe('XLSX export', () => {
  it('has the log first, then a sheet for each report table', async () => {
    expect(Object.keys(await fetchSheets(admin, incidentId))).toEqual([
      'Log',
      'Summary',
      'Command history',
      'Benchmarks',
      'Units',
      'Assignments',
      'PARs',
      'Maydays',
      'Victims',
    ]);
  });

  it("stores a time as a date on the department's wall clock", async () => {
    const { Log: rows } = await fetchSheets(admin, incidentId);

    expect(rows?.[1]?.[0]).toEqual(new Date('2026-03-14T10:00:00Z'));
  });

  it('names the time zone and its offset', async () => {
    const { Summary: rows } = await fetchSheets(admin, incidentId);

    expect(rows).toContainEqual(['Time zone', 'America/New_York (UTC-04:00)']);
  });

  it.each(['=SUM(A1:A9)', '<b>José</b> & "Łukasz"'])('keeps %s as text', async (text) => {
    await appendEntry(admin, incidentId, { text, at: getMinuteTime(30) });

    expect((await fetchSheets(admin, incidentId)).Log?.at(-1)?.[3]).toBe(text);
  });

  it('stays readable when a note holds a character that XML forbids', async () => {
    await appendEntry(admin, incidentId, { text: 'Bell\u0007 rang', at: getMinuteTime(30) });

    expect((await fetchSheets(admin, incidentId)).Log?.at(-1)?.[3]).toBe('Bell rang');
  });
});
