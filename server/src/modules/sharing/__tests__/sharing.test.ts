import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import {
  buildIncidentChange,
  fetchLog,
  postEntry,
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

describe('starting to share', () => {
  it('gives a link that works with no session', async () => {
    const { token, url } = await startSharing(admin, incidentId);

    await server.api.get(`/shared/${token}`).expect(200);
    await server.api.get(url.replace(server.url, '')).expect(200).expect('Content-Type', /html/);
  });

  it('gives concurrent requests one link and one log entry', async () => {
    const [first, second] = await Promise.all([
      startSharing(admin, incidentId),
      startSharing(admin, incidentId),
    ]);

    expect(second).toEqual(first);
    expect((await fetchLog(admin, incidentId)).map(({ kind }) => kind)).toEqual([
      'started',
      'sharingStarted',
    ]);
  });

  it('is allowed to an IC who is not an officer', async () => {
    const member = await department.signIn('member');
    const ownIncidentId = await startIncident(member);

    await member.api.post(`/incidents/${ownIncidentId}/share`).expect(200);
  });

  it.each(['post', 'delete'] as const)('refuses %s from any other member', async (method) => {
    const member = await department.signIn('member');

    await member.api[method](`/incidents/${incidentId}/share`).expect(403);
  });

  it("does not find another department's incident", async () => {
    const { admin: otherDepartmentAdmin } = await createTestDepartment(server);

    await otherDepartmentAdmin.api.post(`/incidents/${incidentId}/share`).expect(404);
  });

  it('cannot be done with a log entry', async () => {
    const changes = [buildIncidentChange(incidentId, { isShared: true })];

    expect(await postEntry(admin, incidentId, { changes })).toMatchObject({ status: 'rejected' });
  });

  it('keeps the token out of the incident log and the request log', async () => {
    const { token } = await startSharing(admin, incidentId);
    await server.api.get(`/shared/${token}`).expect(200);
    await server.api.get(`/shared/${token}/report`).expect(200);

    expect(JSON.stringify([await fetchLog(admin, incidentId), server.logLines])).not.toContain(
      token,
    );
  });
});

describe('GET /shared', () => {
  it('lists only the incidents that have sharing on', async () => {
    await startIncident(admin);
    await startSharing(admin, incidentId);

    expect(await listSharedIds(await department.signIn('member'))).toEqual([incidentId]);
  });

  it("leaves out another department's links", async () => {
    await startSharing(admin, incidentId);

    expect(await listSharedIds((await createTestDepartment(server)).admin)).toEqual([]);
  });

  it('requires a session', async () => {
    await server.api.get('/shared').expect(401);
  });
});
