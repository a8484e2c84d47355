import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import { downloadExport, fetchCsvRows } from '../../../testing/test-exports.js';
import { buildChange, getMinuteTime } from '../../../testing/test-fireground.js';
import {
  appendEntry,
  buildIncidentChange,
  closeIncident,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const server = useTestServer();
let department: TestDepartment;
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  incidentId = await startIncident(admin);
  server.clock.set(getMinuteTime(24 * 60));
});

describe('CSV export', () => {
  it('has one row per entry in time order, whatever the upload order', async () => {
    await appendEntry(admin, incidentId, { text: 'Second', at: getMinuteTime(9) });
    await appendEntry(admin, incidentId, { text: 'First', at: getMinuteTime(2) });

    const rows = await fetchCsvRows(admin, incidentId);

    expect(rows.map((row) => row.Entry)).toEqual(['Incident started', 'First', 'Second']);
  });

  it("gives times in the department's zone with the offset, across midnight", async () => {
    await appendEntry(admin, incidentId, { at: '2026-03-15T04:30:05.000Z' });

    const rows = await fetchCsvRows(admin, incidentId);

    expect(rows.map((row) => [row.Time, row.Elapsed])).toEqual([
      ['2026-03-14T10:00:00-04:00', '0:00:00'],
      ['2026-03-15T00:30:05-04:00', '14:30:05'],
    ]);
  });

  it('tells apart the repeated hour at the end of daylight saving time', async () => {
    const autumnId = await startIncident(admin, { startedAt: '2025-11-02T05:30:00.000Z' });
    await appendEntry(admin, autumnId, { at: '2025-11-02T06:30:00.000Z' });

    const rows = await fetchCsvRows(admin, autumnId);

    expect(rows.map((row) => row.Time)).toEqual([
      '2025-11-02T01:30:00-04:00',
      '2025-11-02T01:30:00-05:00',
    ]);
  });

  it.each(['=SUM(A1:A9)', '+1', '-1', '@home'])('keeps %s as text', async (text) => {
    await appendEntry(admin, incidentId, { text });

    expect((await fetchCsvRows(admin, incidentId))[1]?.Entry).toBe(`'${text}`);
  });

  it.each(['Said "out", then left', 'Line one\nLine two', 'José Peña 🚒'])(
    'preserves %j in one row',
    async (text) => {
      await appendEntry(admin, incidentId, { text });

      expect((await fetchCsvRows(admin, incidentId)).map((row) => row.Entry)).toEqual([
        'Incident started',
        text,
      ]);
    },
  );

  it('starts with a byte order mark, so that Excel reads accents', async () => {
    expect([...(await downloadExport(admin, incidentId, 'csv')).subarray(0, 3)]).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  it('shows a deleted note with its original text, marked as deleted', async () => {
    const note = await appendEntry(admin, incidentId, { text: 'Wrong house' });
    const changes = [buildChange('note', { deletedAt: getMinuteTime(1) }, note.id)];
    await appendEntry(admin, incidentId, { kind: 'noteDeleted', at: getMinuteTime(1), changes });

    expect((await fetchCsvRows(admin, incidentId))[1]).toMatchObject({
      Entry: 'Wrong house',
      Status: 'Deleted',
    });
  });

  it('marks an undone entry', async () => {
    const change = buildChange('division', { name: 'Roof' });
    const entry = await appendEntry(admin, incidentId, { changes: [change] });
    const changes = [buildChange('division', { deletedAt: getMinuteTime(0) }, change.recordId)];
    await appendEntry(admin, incidentId, { kind: 'undo', undoesEntryId: entry.id, changes });

    expect((await fetchCsvRows(admin, incidentId))[1]?.Status).toBe('Undone');
  });

  it('marks an entry that arrived after the close', async () => {
    await closeIncident(admin, incidentId, getMinuteTime(30));
    await appendEntry(admin, incidentId, { at: getMinuteTime(10), baseSequence: 1 });

    expect((await fetchCsvRows(admin, incidentId))[1]?.Status).toBe('Arrived after close');
  });

  it('is unchanged after its author and unit are renamed and retired', async () => {
    const author = await department.signIn('officer', { name: 'Lee Shaw' });
    const unitId = randomUUID();
    await admin.api
      .post('/units')
      .send({ id: unitId, callSign: 'Engine 1', type: 'engine', capacity: 4 })
      .expect(204);
    const changes = [buildChange('unitOnScene', { unitId, callSign: 'Engine 1' })];
    await appendEntry(author, incidentId, { text: 'Engine 1 on scene', changes });
    await closeIncident(admin, incidentId);
    const expectedRows = await fetchCsvRows(admin, incidentId);

    await admin.api
      .patch(`/members/${author.member.id}`)
      .send({ name: 'Lee Ito', isActive: false })
      .expect(204);
    await admin.api
      .patch(`/units/${unitId}`)
      .send({ callSign: 'Reserve 9', isRetired: true })
      .expect(204);

    expect(await fetchCsvRows(admin, incidentId)).toEqual(expectedRows);
  });
});

describe('GET /export/:incidentId', () => {
  it('names the file after the local date and the address, in ASCII', async () => {
    const id = await startIncident(admin, { address: '9 Rue Émile "Zola" / Apt 2' });

    const response = await admin.api.get(`/export/${id}?format=csv`).expect(200);

    expect(response.headers['content-disposition']).toBe(
      'attachment; filename=2026-03-14-9-rue-emile-zola-apt-2-log.csv',
    );
  });

  it('refuses an unknown format', async () => {
    await admin.api.get(`/export/${incidentId}?format=docx`).expect(400);
  });

  it('requires a session', async () => {
    await server.api.get(`/export/${incidentId}?format=csv`).expect(401);
  });

  it("does not find another department's incident", async () => {
    const { admin: otherDepartmentAdmin } = await createTestDepartment(server);

    await otherDepartmentAdmin.api.get(`/export/${incidentId}?format=csv`).expect(404);
  });

  it('does not find a deleted incident', async () => {
    const changes = [buildIncidentChange(incidentId, { deletedAt: getMinuteTime(1) })];
    await appendEntry(admin, incidentId, { kind: 'incidentDeleted', changes });

    await admin.api.get(`/export/${incidentId}?format=csv`).expect(404);
  });
});
