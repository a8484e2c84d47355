import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { fetchSheets } from '../../../testing/test-exports.js';
import { buildChange, getMinuteTime } from '../../../testing/test-fireground.js';
import {
  appendEntry,
  buildIncidentChange,
  closeIncident,
  fetchLog,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { fetchSettings } from '../../../testing/test-settings.js';
import { dispatchResultSchema } from '../../cad/schemas.js';
import type { Change } from '../../log/changes.js';
import type { StoredLogEntry } from '../../log/schemas.js';

const CAD_KEY = 'a-cad-key-for-this-test';

const server = useTestServer();
const unitOnSceneId = randomUUID();
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
  server.clock.set(getMinuteTime(120));
  incidentId = await startIncident(admin);
});

function appendChanges(minute: number, ...changes: Change[]): Promise<StoredLogEntry> {
  return appendEntry(admin, incidentId, { at: getMinuteTime(minute), changes });
}

/** Returns a column's cells, without its header. */
async function fetchColumn(sheetName: string, header: string): Promise<unknown[]> {
  const [headers = [], ...rows] = (await fetchSheets(admin, incidentId))[sheetName] ?? [];
  return rows.map((row) => row[headers.indexOf(header)]);
}

async function postDispatch(units: object[]): Promise<void> {
  await admin.api.put('/integrations/cad').send({ key: CAD_KEY }).expect(204);
  const call = { dispatchId: 'F-1', type: 'Structure fire', address: '418 Alder Street' };
  const response = await server.api
    .post(`/cad/${admin.member.departmentId}`)
    .auth(CAD_KEY, { type: 'bearer' })
    .send({ ...call, dispatchedAt: getMinuteTime(0), units })
    .expect(200);
  ({ incidentId } = dispatchResultSchema.parse(response.body));
}

describe('an assignment with no end of its own', () => {
  const assignmentId = randomUUID();

  beforeEach(async () => {
    await appendChanges(
      5,
      buildChange('assignment', { unitOnSceneId, assignedAt: getMinuteTime(5) }, assignmentId),
      buildChange('unitOnScene', { callSign: 'Engine 1', assignmentId }, unitOnSceneId),
    );
  });

  it('ends when another device gave its unit a new status', async () => {
    await appendChanges(8, buildChange('unitOnScene', { assignmentId: null }, unitOnSceneId));
    await closeIncident(admin, incidentId, getMinuteTime(90));

    expect(await fetchColumn('Assignments', 'Duration')).toEqual(['0:03:00']);
  });

  it('stays open when an undo gives it back to its unit', async () => {
    await appendChanges(8, buildChange('unitOnScene', { assignmentId: null }, unitOnSceneId));
    await appendChanges(9, buildChange('unitOnScene', { assignmentId }, unitOnSceneId));

    expect(await fetchColumn('Assignments', 'Duration')).toEqual([null]);
  });

  it('ends at a close that did not know of it', async () => {
    await closeIncident(admin, incidentId, getMinuteTime(30));

    expect(await fetchColumn('Assignments', 'Duration')).toEqual(['0:25:00']);
  });
});

describe('the unit table', () => {
  it('leaves out a crew that dispatch replaced en route', async () => {
    await postDispatch([{ callSign: 'E1', crew: ['Ana Ortiz', 'Sam Bell'] }]);
    await postDispatch([{ callSign: 'E1', status: 'onScene', crew: ['Lee Shaw'] }]);

    expect(await fetchColumn('Units', 'Crew')).toEqual(['Lee Shaw']);
  });

  it('keeps a person who checked out after arriving', async () => {
    await appendChanges(
      20,
      buildChange('unitOnScene', { arrivedAt: getMinuteTime(4) }, unitOnSceneId),
      buildChange('crewMembership', {
        name: 'Ana Ortiz',
        unitOnSceneId,
        checkedOutAt: getMinuteTime(20),
      }),
    );

    expect(await fetchColumn('Units', 'Crew')).toEqual(['Ana Ortiz']);
  });

  it('clears a unit at a close that did not know of it', async () => {
    await appendChanges(4, buildChange('unitOnScene', { callSign: 'Engine 1' }));
    await closeIncident(admin, incidentId, getMinuteTime(30));

    expect(await fetchColumn('Units', 'Clear')).toEqual([new Date('2026-03-14T10:30:00Z')]);
  });
});

describe('the command history', () => {
  it('leaves out a change of command that was undone', async () => {
    const entry = await appendChanges(5, buildIncidentChange(incidentId, { icName: 'DC Ellis' }));
    await appendEntry(admin, incidentId, {
      at: getMinuteTime(6),
      kind: 'undo',
      undoesEntryId: entry.id,
      changes: [buildIncidentChange(incidentId, { icName: 'Dana Morgan' })],
    });

    expect(await fetchColumn('Command history', 'Incident commander')).toEqual(['Dana Morgan']);
  });
});

describe('a closed incident', () => {
  it.each([
    ['renamed', { incidentType: 'House fire' }],
    ['emptied', { tasks: [], benchmarks: [], checklists: [] }],
    ['retired', { isRetired: true }],
  ])('keeps its log and report after its template is %s', async (_action, patch) => {
    const [template] = (await fetchSettings(admin)).templates;
    await postDispatch([{ callSign: 'E1' }]);
    await closeIncident(admin, incidentId, getMinuteTime(30));
    const expectedLog = await fetchLog(admin, incidentId);
    const expectedSheets = await fetchSheets(admin, incidentId);

    await admin.api.patch(`/templates/${template?.id}`).send(patch).expect(204);

    expect(JSON.stringify(expectedLog)).toContain(template?.id);
    expect(await fetchLog(admin, incidentId)).toEqual(expectedLog);
    expect(await fetchSheets(admin, incidentId)).toEqual(expectedSheets);
  });
});
