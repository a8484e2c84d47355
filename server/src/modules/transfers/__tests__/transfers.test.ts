import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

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
  fetchSummary,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const TWO_MINUTES_MS = 120_000;
const server = useTestServer();

interface Scene extends TestDepartment {
  captain: TestUser;
  incidentId: string;
  path: string;
}

async function createScene(): Promise<Scene> {
  const department = await createTestDepartment(server);
  const captain = await department.signIn('officer', { name: 'Lee Shaw' });
  const incidentId = await startIncident(department.admin);
  return { ...department, captain, incidentId, path: `/incidents/${incidentId}/transfer` };
}

/** Dana Morgan has offered command to Lee Shaw. */
async function createPendingScene(): Promise<Scene> {
  const scene = await createScene();
  const body = { toMemberId: scene.captain.member.id, toName: 'Capt Shaw' };
  await scene.admin.api.post(scene.path).send(body).expect(200);
  return scene;
}

async function fetchTexts({ admin, incidentId }: Scene): Promise<string[]> {
  return (await fetchLog(admin, incidentId)).slice(2).map(({ text }) => text);
}

async function fetchCommander({ admin, incidentId }: Scene): Promise<string | null | undefined> {
  return (await fetchSummary(admin, incidentId)).incident.icName;
}

describe('candidates', () => {
  it('are the signed-in members of the department, without the IC', async () => {
    const scene = await createScene();
    await (await scene.signIn('member')).api.delete('/auth/session').expect(204);
    await createTestDepartment(server);

    const response = await scene.admin.api.get(`${scene.path}/candidates`).expect(200);

    expect(response.body).toMatchObject({ candidates: [{ name: 'Lee Shaw' }] });
  });
});

describe('requesting a transfer', () => {
  it('logs the request and leaves the IC unchanged', async () => {
    const scene = await createPendingScene();

    const [, entry] = await fetchLog(scene.admin, scene.incidentId);

    expect(entry?.text).toBe('Transfer of command requested from Dana Morgan to Capt Shaw');
    expect(await fetchCommander(scene)).toBe('Dana Morgan');
  });

  it('logs a repeated request once', async () => {
    const { admin, captain, incidentId, path } = await createScene();
    const body = { id: randomUUID(), toMemberId: captain.member.id };

    await admin.api.post(path).send(body).expect(200);
    await admin.api.post(path).send(body).expect(200);

    expect(await fetchLog(admin, incidentId)).toHaveLength(2);
  });

  it('allows one of two simultaneous requests', async () => {
    const { admin, captain, path, signIn } = await createScene();
    const firefighter = await signIn('member');

    const responses = await Promise.all([
      admin.api.post(path).send({ toMemberId: captain.member.id }),
      captain.api.post(path).send({ toMemberId: firefighter.member.id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is refused to a member who is not the IC', async () => {
    const { captain, path, signIn } = await createScene();

    await (
      await signIn('member')
    ).api
      .post(path)
      .send({ toMemberId: captain.member.id })
      .expect(403);
  });

  it('is refused for a receiver in another department', async () => {
    const { admin, path } = await createScene();
    const otherDepartmentAdmin = (await createTestDepartment(server)).admin;

    const response = await admin.api
      .post(path)
      .send({ toMemberId: otherDepartmentAdmin.member.id });

    expect(response.body).toMatchObject({ code: 'receiverUnavailable' });
  });

  it('is refused on a closed incident', async () => {
    const { admin, captain, incidentId, path } = await createScene();
    await closeIncident(admin, incidentId);

    const response = await admin.api.post(path).send({ toMemberId: captain.member.id });

    expect(response.body).toMatchObject({ code: 'incidentClosed' });
  });
});

describe('answering', () => {
  it('makes the receiver the IC on accept', async () => {
    const scene = await createPendingScene();

    await scene.captain.api.post(`${scene.path}/accept`).expect(200);

    const response = await scene.admin.api.get(`/incidents/${scene.incidentId}`);
    expect(response.body).toMatchObject({
      icMemberId: scene.captain.member.id,
      icName: 'Capt Shaw',
    });
    expect(await fetchTexts(scene)).toEqual(['Capt Shaw accepted command from Dana Morgan']);
  });

  it('logs two simultaneous accepts once', async () => {
    const scene = await createPendingScene();

    await Promise.all([1, 2].map(() => scene.captain.api.post(`${scene.path}/accept`).expect(200)));

    expect(await fetchTexts(scene)).toHaveLength(1);
  });

  it('lets one of a simultaneous accept and cancel succeed', async () => {
    const scene = await createPendingScene();

    const [accept, cancel] = await Promise.all([
      scene.captain.api.post(`${scene.path}/accept`),
      scene.admin.api.post(`${scene.path}/cancel`),
    ]);

    expect([accept.status, cancel.status].sort()).toEqual([200, 409]);
    expect(await fetchCommander(scene)).toBe(accept.ok ? 'Capt Shaw' : 'Dana Morgan');
  });

  it('keeps the IC on decline', async () => {
    const scene = await createPendingScene();

    await scene.captain.api.post(`${scene.path}/decline`).expect(200);

    expect(await fetchTexts(scene)).toEqual(['Capt Shaw declined command']);
    expect(await fetchCommander(scene)).toBe('Dana Morgan');
  });

  it('is refused to anyone but the receiver', async () => {
    const { admin, path } = await createPendingScene();

    await admin.api.post(`${path}/accept`).expect(403);
  });

  it('is refused after someone else has assumed command', async () => {
    const scene = await createPendingScene();
    const chief = await scene.signIn('officer');
    const commander = { icMemberId: chief.member.id, icName: 'DC Ellis' };
    await appendEntry(chief, scene.incidentId, {
      changes: [buildIncidentChange(scene.incidentId, commander)],
    });

    await scene.captain.api.post(`${scene.path}/accept`).expect(409);

    expect(await fetchCommander(scene)).toBe('DC Ellis');
  });

  it('is refused when there is no transfer', async () => {
    const { captain, path } = await createScene();

    await captain.api.post(`${path}/accept`).expect(409);
  });
});

describe('the two-minute limit', () => {
  const EXPIRY_TEXT =
    'Transfer of command from Dana Morgan to Capt Shaw canceled: no answer in 2 minutes';

  it('allows an accept just before it', async () => {
    const { captain, path } = await createPendingScene();
    server.clock.advance(TWO_MINUTES_MS - 1);

    await captain.api.post(`${path}/accept`).expect(200);
  });

  it('refuses an accept at the limit, although the job has not run', async () => {
    const scene = await createPendingScene();
    server.clock.advance(TWO_MINUTES_MS);

    await scene.captain.api.post(`${scene.path}/accept`).expect(409);

    expect(await fetchTexts(scene)).toEqual([EXPIRY_TEXT]);
  });

  it('cancels the transfer after a server restart, with no further request', async () => {
    const scene = await createPendingScene();
    server.clock.advance(TWO_MINUTES_MS);

    await server.restart();
    server.startWorkers();

    await vi.waitFor(
      async () => {
        expect(await fetchTexts(scene)).toEqual([EXPIRY_TEXT]);
      },
      { timeout: 15_000 },
    );
    await server.restart();
  });
});
