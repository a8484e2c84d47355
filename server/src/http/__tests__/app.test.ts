import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestDepartment, TEST_PASSWORD } from '../../testing/test-department.js';
import { useTestServer } from '../../testing/test-server.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';
const server = useTestServer({ CORS_ORIGINS: PREVIEW_ORIGIN });

describe('errors', () => {
  test('an unknown route answers in the error shape', async () => {
    const response = await server.api.get('/nothing').expect(404);

    expect(response.body).toEqual({ code: 'routeNotFound', message: expect.any(String) });
  });

  test('malformed JSON answers 400', async () => {
    const response = await server.api
      .post('/auth/session')
      .type('json')
      .send('{"email":')
      .expect(400);

    expect(response.body.code).toBe('invalidRequest');
  });

  test('a body above 1 MB answers 413 and names the limit', async () => {
    const response = await server.api
      .post('/auth/session')
      .send({ email: 'x'.repeat(1024 * 1024) })
      .expect(413);

    expect(response.body.message).toBe('body must be at most 1048576 bytes');
  });

  test('an invalid number is named with its value', async () => {
    const { admin } = await createTestDepartment(server);

    const response = await admin.api.get('/incidents?limit=0').expect(400);

    expect(response.body.message).toMatch(/^limit: .*, received 0$/);
  });

  test('a path that is not UTF-8 answers 400', async () => {
    await server.api.get('/incidents/%E0%A4%A').expect(400);
  });
});

describe('headers', () => {
  test("successes and failures both carry the server's time", async () => {
    const expectedTime = String(server.clock.now().getTime());

    await server.api.get('/health').expect(200).expect('X-Server-Time', expectedTime);
    await server.api.get('/incidents').expect(401).expect('X-Server-Time', expectedTime);
  });

  test('a matching ETag answers 304, also beside the no-cache that fetch adds', async () => {
    const { admin } = await createTestDepartment(server);
    const etag = (await admin.api.get('/settings').expect(200)).get('ETag') ?? '';

    await admin.api
      .get('/settings')
      .set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' })
      .expect(304);
  });

  test('CORS admits a listed origin', async () => {
    await server.api
      .get('/health')
      .set('Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Allow-Origin', PREVIEW_ORIGIN);
  });

  test('CORS does not admit another origin', async () => {
    const response = await server.api.get('/health').set('Origin', 'https://other.example');

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });
});

test('the request log names routes and holds no password, token or URL', async () => {
  const { admin } = await createTestDepartment(server);
  const pathSecret = randomUUID();

  const response = await server.api
    .post('/auth/session')
    .send({ email: admin.member.email, password: TEST_PASSWORD });
  await admin.api.get(`/incidents/${pathSecret}`);
  await server.api.get(`/unknown/${pathSecret}`);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/incidents/:incidentId","status":404');
  for (const secret of [TEST_PASSWORD, response.body.token, admin.token, pathSecret]) {
    expect(log).not.toContain(secret);
  }
});
