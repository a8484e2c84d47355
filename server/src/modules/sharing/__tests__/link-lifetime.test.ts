import { hoursToMilliseconds } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';

import { shareLinks } from '../../../db/schema/sharing.js';
import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import {
  appendEntry,
  buildIncidentChange,
  closeIncident,
  fetchLog,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { listSharedIds, startSharing } from './share-requests.js';

const server = useTestServer();
let department: TestDepartment;
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  incidentId = await startIncident(admin);
});

async function stopSharing(): Promise<void> {
  await admin.api.delete(`/incidents/${incidentId}/share`).expect(204);
}

describe('the end of a link', () => {
  it('comes at once when sharing stops', async () => {
    const { token } = await startSharing(admin, incidentId);

    await stopSharing();

    await server.api.get(`/shared/${token}`).expect(404);
    await server.api.get(`/shared/${token}/report`).expect(404, /This link no longer works/);
  });

  it('is final when sharing starts again', async () => {
    const { token } = await startSharing(admin, incidentId);
    await stopSharing();

    await startSharing(admin, incidentId);

    await server.api.get(`/shared/${token}`).expect(404);
  });

  it('is final when a restore brings its row back', async () => {
    const { token } = await startSharing(admin, incidentId);
    await stopSharing();

    await server.dependencies.database.insert(shareLinks).values({ incidentId, token });

    await server.api.get(`/shared/${token}`).expect(404);
    expect(await listSharedIds(admin)).toEqual([]);
  });

  it('is logged once when the request is repeated', async () => {
    await startSharing(admin, incidentId);
    await stopSharing();
    await stopSharing();

    expect(
      (await fetchLog(admin, incidentId)).filter(({ kind }) => kind === 'sharingStopped'),
    ).toHaveLength(1);
  });

  it('comes 24 hours after the incident closes', async () => {
    const { token } = await startSharing(admin, incidentId);
    await closeIncident(admin, incidentId);

    server.clock.advance(hoursToMilliseconds(24) - 1);
    await server.api.get(`/shared/${token}`).expect(200);
    server.clock.advance(1);
    await server.api.get(`/shared/${token}`).expect(404);
  });

  it('cannot be extended by sharing again', async () => {
    await closeIncident(admin, incidentId);
    server.clock.advance(hoursToMilliseconds(24));

    await admin.api.post(`/incidents/${incidentId}/share`).expect(409, /sharingExpired/);
  });

  it('comes when the incident is deleted', async () => {
    const { token } = await startSharing(admin, incidentId);
    const changes = [
      buildIncidentChange(incidentId, { deletedAt: server.clock.now().toISOString() }),
    ];

    await appendEntry(admin, incidentId, { kind: 'incidentDeleted', changes });

    await server.api.get(`/shared/${token}`).expect(404);
  });
});

describe('an unknown token', () => {
  it('is not found when it holds a NUL', async () => {
    await server.api.get('/shared/abc%00def').expect(404);
  });

  it('is throttled without affecting a working link', async () => {
    const { token } = await startSharing(admin, incidentId);
    for (let index = 0; index < 100; index += 1) await server.api.get(`/shared/unknown-${index}`);

    await server.api.get('/shared/unknown').expect(429);
    await server.api.get('/shared/unknown/report').expect(429, /This link no longer works/);
    await server.api.get(`/shared/${token}`).expect(200);
  });
});
