import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../../testing/test-server.js';
import { listRecords } from '../../log/summary.js';
import { createLinkedCad } from './linked-cad.js';

const server = useTestServer();

describe('refusals', () => {
  test('a wrong key answers 401 and shows as the last error', async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    await postDispatch({}, 'wrong-key').expect(401);

    expect((await admin.api.get('/integrations')).body.cad.lastError.code).toBe('invalidKey');
  });

  test("a member's session token is not a CAD key", async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    await postDispatch({}, admin.token).expect(401);
  });

  test('an invalid message answers 400 and shows as the last error', async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    await postDispatch({ dispatchedAt: '02/13/2016 08:14:57 PM' }).expect(400);

    expect((await admin.api.get('/integrations')).body.cad.lastError).toMatchObject({
      code: 'invalidMessage',
      detail: expect.stringContaining('dispatchedAt'),
    });
  });

  test('500 units are accepted and 501 are not', async () => {
    const { dispatch, postDispatch } = await createLinkedCad(server);
    const units = Array.from({ length: 501 }, (_, index) => ({
      callSign: `E${index}`,
      crew: ['Pat Doe'],
    }));

    expect(listRecords(await dispatch({ units: units.slice(1) }), 'unitOnScene')).toHaveLength(500);
    expect((await postDispatch({ units }).expect(400)).body.message).toContain('500');
  });

  test('wrong keys are throttled, and the right key still gets through', async () => {
    const { postDispatch } = await createLinkedCad(server);
    server.clock.advance(60 * 60_000);
    for (let index = 0; index < 20; index += 1) await postDispatch({}, 'wrong-key').expect(401);

    await postDispatch({}, 'wrong-key').expect(429);
    await postDispatch().expect(200);
  });
});
