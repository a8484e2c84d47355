import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import { fetchCsvRows, fetchPdfPages, fetchSheets } from '../../../testing/test-exports.js';
import { getMinuteTime, startWorkingFire } from '../../../testing/test-fireground.js';
import {
  buildEntry,
  buildIncidentChange,
  buildStartedEntry,
  postEntries,
  postEntry,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import type { RecordFields } from '../../log/changes.js';

const server = useTestServer();
let department: TestDepartment;
let admin: TestUser;
let simulationId: string;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  server.clock.set(getMinuteTime(20));
  simulationId = await startWorkingFire(admin, { isSimulation: true });
});

describe('a simulation', () => {
  it('cannot be shared', async () => {
    await admin.api.post(`/incidents/${simulationId}/share`).expect(409, /simulationNotShareable/);

    await admin.api.get('/shared').expect(200, { incidents: [] });
  });

  it('cannot send a request to the EOC', async () => {
    const request = { incidentId: simulationId, resourceType: 'Water tender', qty: 2 };

    await admin.api
      .post('/eoc/requests')
      .send(request)
      .expect(409, /simulationNotSent/);
  });

  it('is absent from the incident list', async () => {
    await admin.api.get('/incidents').expect(200, { incidents: [], nextCursor: null });
  });

  it("does not reach another member's device", async () => {
    const officer = await department.signIn('officer');

    expect((await officer.api.get('/sync/snapshot').expect(200)).text).not.toContain(simulationId);
  });

  it.each<RecordFields<'incident'>>([
    { isSimulation: false },
    { source: 'manual' },
    { isSimulation: false, source: 'manual' },
  ])('cannot be relabeled with %j', async (fields) => {
    const changes = [buildIncidentChange(simulationId, fields)];

    expect(await postEntry(admin, simulationId, { at: getMinuteTime(20), changes })).toMatchObject({
      status: 'rejected',
    });
  });

  it('cannot be relabeled by starting it again as real', async () => {
    const fields = {
      type: 'Structure fire',
      startedAt: getMinuteTime(20),
      status: 'active',
      source: 'manual',
      isSimulation: false,
    } as const;
    const changes = [buildIncidentChange(simulationId, fields)];

    await admin.api.post('/incidents').send({
      entry: buildEntry(admin, simulationId, { kind: 'started', at: getMinuteTime(20), changes }),
    });

    await admin.api.get('/incidents').expect(200, { incidents: [], nextCursor: null });
  });

  it('cannot start with only one of its two flags', async () => {
    const entry = buildStartedEntry(admin, { source: 'simulation', isSimulation: false });

    await admin.api.post('/incidents').send({ entry }).expect(400);
  });
});

describe("a simulation's export", () => {
  it('is marked on every CSV row', async () => {
    const rows = await fetchCsvRows(admin, simulationId);

    expect(new Set(rows.map((row) => row.Simulation))).toEqual(new Set(['SIMULATION']));
  });

  it('is marked on every row of every sheet', async () => {
    const rows = Object.values(await fetchSheets(admin, simulationId)).flat();

    expect(new Set(rows.map(([firstCell]) => firstCell))).toEqual(
      new Set(['Simulation', 'SIMULATION']),
    );
  });

  it.each(['pdf', 'ics214'] as const)('is marked on every %s page', async (format) => {
    await postEntries(
      admin,
      simulationId,
      Array.from({ length: 60 }, () => buildEntry(admin, simulationId)),
    );

    const pages = await fetchPdfPages(admin, simulationId, format);

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter((page) => !page.includes('SIMULATION'))).toEqual([]);
  });

  it('is marked in its file name', async () => {
    await admin.api
      .get(`/export/${simulationId}?format=csv`)
      .expect('Content-Disposition', /filename=SIMULATION-/);
  });
});
