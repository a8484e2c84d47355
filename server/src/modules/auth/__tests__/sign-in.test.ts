import { eq } from 'drizzle-orm';
import type { Test } from 'supertest';
import { describe, expect, test } from 'vitest';

import { sessions } from '../../../db/schema/auth.js';
import { members } from '../../../db/schema/members.js';
import {
  createTestDepartment,
  TEST_PASSWORD,
  type TestUser,
} from '../../../testing/test-department.js';
import { buildStartedEntry, postEntry, startIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { setSubscription } from '../../departments/service.js';

const DAY_MS = 24 * 60 * 60_000;
const server = useTestServer({ MAPBOX_ACCESS_TOKEN: 'pk.test', TRUSTED_PROXY_COUNT: '1' });

function signIn({ member }: TestUser, password = TEST_PASSWORD): Test {
  return server.api.post('/auth/session').send({ email: member.email, password });
}

async function failSignIn(user: TestUser, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1)
    await signIn(user, 'wrong password').expect(401);
}

describe('signing in', () => {
  test('returns a working token with the member, department and map token', async () => {
    const { id, admin } = await createTestDepartment(server);

    const { body } = await signIn(admin).expect(200);

    expect(body).toMatchObject({
      member: { name: 'Dana Morgan', role: 'admin' },
      department: { id, name: 'Riverton Fire', subscriptionActive: true },
      mapboxAccessToken: 'pk.test',
    });
    await server.api.get('/auth/session').auth(body.token, { type: 'bearer' }).expect(200);
  });

  test("ignores the email's case and surrounding spaces", async () => {
    const { admin } = await createTestDepartment(server);
    const email = ` ${admin.member.email?.toUpperCase() ?? ''} `;

    await server.api.post('/auth/session').send({ email, password: TEST_PASSWORD }).expect(200);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { admin } = await createTestDepartment(server);

    const wrongPassword = await signIn(admin, 'wrong password').expect(401);
    const unknownEmail = await server.api
      .post('/auth/session')
      .send({ email: 'nobody@example.org', password: 'x' })
      .expect(401);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('never returns the password hash or stores the token', async () => {
    const { admin } = await createTestDepartment(server);

    const response = await signIn(admin);

    expect(response.text).not.toContain('argon2');
    expect(
      JSON.stringify(await server.dependencies.database.select().from(sessions)),
    ).not.toContain(response.body.token);
  });
});

describe('sessions', () => {
  test('signing out revokes only that token', async () => {
    const { admin } = await createTestDepartment(server);
    const { body } = await signIn(admin);

    await admin.api.delete('/auth/session').expect(204);

    await admin.api.get('/auth/session').expect(401);
    await server.api.get('/auth/session').auth(body.token, { type: 'bearer' }).expect(200);
  });

  test('a session expires after 90 days without use', async () => {
    const { admin } = await createTestDepartment(server);

    server.clock.advance(90 * DAY_MS);

    await admin.api.get('/auth/session').expect(401);
  });

  test('use extends a session', async () => {
    const { admin } = await createTestDepartment(server);
    server.clock.advance(89 * DAY_MS);
    await admin.api.get('/auth/session').expect(200);

    server.clock.advance(89 * DAY_MS);

    await admin.api.get('/auth/session').expect(200);
  });

  test('a deactivated member loses their session and cannot sign in', async () => {
    const { admin } = await createTestDepartment(server);

    await server.dependencies.database
      .update(members)
      .set({ isActive: false })
      .where(eq(members.id, admin.member.id));

    await admin.api.get('/auth/session').expect(401);
    await signIn(admin).expect(401);
  });
});

describe('throttling', () => {
  test('the eleventh attempt is refused even with the right password', async () => {
    const { admin } = await createTestDepartment(server);
    await failSignIn(admin, 10);

    const response = await signIn(admin).expect(429);

    expect(response.body.code).toBe('tooManyAttempts');
  });

  test('the limit lifts after 15 minutes', async () => {
    const { admin } = await createTestDepartment(server);
    await failSignIn(admin, 10);

    server.clock.advance(15 * 60_000);

    await signIn(admin).expect(200);
  });

  test('the count survives a restart', async () => {
    const { admin } = await createTestDepartment(server);
    await failSignIn(admin, 10);

    await server.restart();

    await signIn(admin).expect(429);
  });

  test('failures from one address do not lock the member out elsewhere', async () => {
    const { admin } = await createTestDepartment(server);
    await failSignIn(admin, 10);

    await signIn(admin).set('X-Forwarded-For', '203.0.113.7').expect(200);
  });

  test('successful sign-ins are never counted', async () => {
    const { admin } = await createTestDepartment(server);

    await Promise.all(Array.from({ length: 25 }, () => signIn(admin).expect(200)));
  });

  test('a signed-in device is not slowed by failures from its address', async () => {
    const { admin } = await createTestDepartment(server);
    await failSignIn(admin, 10);

    await admin.api.get('/incidents').expect(200);
  });
});

describe('an inactive subscription', () => {
  test('is reported at sign-in', async () => {
    const { id, admin } = await createTestDepartment(server);
    await setSubscription(server.dependencies.database, id, false);

    const { body } = await signIn(admin).expect(200);

    expect(body.department.subscriptionActive).toBe(false);
  });

  test('stops a new session from starting an incident', async () => {
    const { id, admin } = await createTestDepartment(server);
    await setSubscription(server.dependencies.database, id, false);

    const { body } = await signIn(admin).expect(200);
    const response = await server.api
      .post('/incidents')
      .auth(body.token, { type: 'bearer' })
      .send({ entry: buildStartedEntry(admin) });

    expect(response.body.code).toBe('subscriptionInactive');
  });

  test("still accepts a running incident's entries", async () => {
    const { id, admin } = await createTestDepartment(server);
    const incidentId = await startIncident(admin);

    await setSubscription(server.dependencies.database, id, false);

    expect(await postEntry(admin, incidentId)).toMatchObject({ status: 'accepted' });
  });
});
