import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestDepartment } from '../../../testing/test-department.js';
import { closeIncident, fetchLog } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createPendingScene, createScene, fetchCommander } from './transfer-scene.js';

const server = useTestServer();

describe('candidates', () => {
  it('are the signed-in members of the department, without the IC', async () => {
    const scene = await createScene(server);
    await (await scene.signIn('member')).api.delete('/auth/session').expect(204);
    await createTestDepartment(server);

    const response = await scene.admin.api.get(`${scene.path}/candidates`).expect(200);

    expect(response.body).toMatchObject({ candidates: [{ name: 'Lee Shaw' }] });
  });
});

describe('requesting a transfer', () => {
  it('logs the request and leaves the IC unchanged', async () => {
    const scene = await createPendingScene(server);

    const [, entry] = await fetchLog(scene.admin, scene.incidentId);

    expect(entry?.text).toBe('Transfer of command requested from Dana Morgan to Capt Shaw');
    expect(await fetchCommander(scene)).toBe('Dana Morgan');
  });

  it('logs a repeated request once', async () => {
    const { admin, captain, incidentId, path } = await createScene(server);
    const body = { id: randomUUID(), toMemberId: captain.member.id };

    await admin.api.post(path).send(body).expect(200);
    await admin.api.post(path).send(body).expect(200);

    expect(await fetchLog(admin, incidentId)).toHaveLength(2);
  });

  it('allows one of two simultaneous requests', async () => {
    const { admin, captain, path, signIn } = await createScene(server);
    const firefighter = await signIn('member');

    const responses = await Promise.all([
      admin.api.post(path).send({ toMemberId: captain.member.id }),
      captain.api.post(path).send({ toMemberId: firefighter.member.id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is refused to a member who is not the IC', async () => {
    const { captain, path, signIn } = await createScene(server);

    await (
      await signIn('member')
    ).api
      .post(path)
      .send({ toMemberId: captain.member.id })
      .expect(403);
  });

  it('is refused for a receiver in another department', async () => {
    const { admin, path } = await createScene(server);
    const otherDepartmentAdmin = (await createTestDepartment(server)).admin;

    const response = await admin.api
      .post(path)
      .send({ toMemberId: otherDepartmentAdmin.member.id });

    expect(response.body).toMatchObject({ code: 'receiverUnavailable' });
  });

  it('is refused on a closed incident', async () => {
    const { admin, captain, incidentId, path } = await createScene(server);
    await closeIncident(admin, incidentId);

    const response = await admin.api.post(path).send({ toMemberId: captain.member.id });

    expect(response.body).toMatchObject({ code: 'incidentClosed' });
  });
});
