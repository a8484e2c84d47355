import { describe, expect, it, vi } from 'vitest';

import { appendEntry, buildIncidentChange } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createPendingScene, createScene, fetchCommander, fetchTexts } from './transfer-scene.js';

const TWO_MINUTES_MS = 120_000;
const server = useTestServer();

describe('answering', () => {
  it('makes the receiver the IC on accept', async () => {
    const scene = await createPendingScene(server);

    await scene.captain.api.post(`${scene.path}/accept`).expect(200);

    const response = await scene.admin.api.get(`/incidents/${scene.incidentId}`);
    expect(response.body).toMatchObject({
      icMemberId: scene.captain.member.id,
      icName: 'Capt Shaw',
    });
    expect(await fetchTexts(scene)).toEqual(['Capt Shaw accepted command from Dana Morgan']);
  });

  it('logs two simultaneous accepts once', async () => {
    const scene = await createPendingScene(server);

    await Promise.all([1, 2].map(() => scene.captain.api.post(`${scene.path}/accept`).expect(200)));

    expect(await fetchTexts(scene)).toHaveLength(1);
  });

  it('lets one of a simultaneous accept and cancel succeed', async () => {
    const scene = await createPendingScene(server);

    const [accept, cancel] = await Promise.all([
      scene.captain.api.post(`${scene.path}/accept`),
      scene.admin.api.post(`${scene.path}/cancel`),
    ]);

    expect([accept.status, cancel.status].sort()).toEqual([200, 409]);
    expect(await fetchCommander(scene)).toBe(accept.ok ? 'Capt Shaw' : 'Dana Morgan');
  });

  it('keeps the IC on decline', async () => {
    const scene = await createPendingScene(server);

    await scene.captain.api.post(`${scene.path}/decline`).expect(200);

    expect(await fetchTexts(scene)).toEqual(['Capt Shaw declined command']);
    expect(await fetchCommander(scene)).toBe('Dana Morgan');
  });

  it('is refused to anyone but the receiver', async () => {
    const { admin, path } = await createPendingScene(server);

    await admin.api.post(`${path}/accept`).expect(403);
  });

  it('is refused after someone else has assumed command', async () => {
    const scene = await createPendingScene(server);
    const chief = await scene.signIn('officer');
    const commander = { icMemberId: chief.member.id, icName: 'DC Ellis' };
    await appendEntry(chief, scene.incidentId, {
      changes: [buildIncidentChange(scene.incidentId, commander)],
    });

    await scene.captain.api.post(`${scene.path}/accept`).expect(409);

    expect(await fetchCommander(scene)).toBe('DC Ellis');
  });

  it('is refused when there is no transfer', async () => {
    const { captain, path } = await createScene(server);

    await captain.api.post(`${path}/accept`).expect(409);
  });
});

describe('the two-minute limit', () => {
  const EXPIRY_TEXT =
    'Transfer of command from Dana Morgan to Capt Shaw canceled: no answer in 2 minutes';

  it('allows an accept just before it', async () => {
    const { captain, path } = await createPendingScene(server);
    server.clock.advance(TWO_MINUTES_MS - 1);

    await captain.api.post(`${path}/accept`).expect(200);
  });

  it('refuses an accept at the limit, although the job has not run', async () => {
    const scene = await createPendingScene(server);
    server.clock.advance(TWO_MINUTES_MS);

    await scene.captain.api.post(`${scene.path}/accept`).expect(409);

    expect(await fetchTexts(scene)).toEqual([EXPIRY_TEXT]);
  });

  it('cancels the transfer after a server restart, with no further request', async () => {
    const scene = await createPendingScene(server);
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
