import type { Test } from 'supertest';
import { expect, test } from 'vitest';

import { runTransaction } from '../../../db/database.js';
import {
  createTestDepartment,
  TEST_PASSWORD,
  type TestUser,
} from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createInvitation } from '../invitations.js';

const NEW_PASSWORD = 'a brand new password';
const server = useTestServer({ TRUSTED_PROXY_COUNT: '1' });

async function inviteMember({ member }: TestUser): Promise<string> {
  const { code } = await runTransaction(server.dependencies.database, (transaction) =>
    createInvitation(transaction, member.id, server.clock.now()),
  );
  return code;
}

async function createInvitedAdmin(): Promise<{ admin: TestUser; code: string }> {
  const { admin } = await createTestDepartment(server);
  return { admin, code: await inviteMember(admin) };
}

function acceptCode(code: string, password = NEW_PASSWORD): Test {
  return server.api.post('/auth/invitations/accept').send({ code, password });
}

test('a code signs the member in', async () => {
  const { admin, code } = await createInvitedAdmin();

  const { body } = await acceptCode(code).expect(200);

  expect(body).toMatchObject({ token: expect.any(String), member: { id: admin.member.id } });
});

test('a code replaces the password', async () => {
  const { admin, code } = await createInvitedAdmin();
  const { email } = admin.member;

  await acceptCode(code).expect(200);

  await server.api.post('/auth/session').send({ email, password: NEW_PASSWORD }).expect(200);
  await server.api.post('/auth/session').send({ email, password: TEST_PASSWORD }).expect(401);
});

test("a code ends the member's earlier sessions", async () => {
  const { admin, code } = await createInvitedAdmin();

  await acceptCode(code).expect(200);

  await admin.api.get('/auth/session').expect(401);
});

test('a code is read without its case and dashes', async () => {
  const { code } = await createInvitedAdmin();

  await acceptCode(code.toLowerCase().replaceAll('-', ' ')).expect(200);
});

test('only one of two simultaneous uses succeeds', async () => {
  const { code } = await createInvitedAdmin();

  const responses = await Promise.all([acceptCode(code), acceptCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after seven days', async () => {
  const { code } = await createInvitedAdmin();

  server.clock.advance(7 * 24 * 60 * 60_000);

  expect((await acceptCode(code).expect(400)).body.code).toBe('invalidInvitation');
});

test('a new code cancels the previous one', async () => {
  const { admin, code } = await createInvitedAdmin();

  await inviteMember(admin);

  await acceptCode(code).expect(400);
});

test('a password that is too short does not use up the code', async () => {
  const { code } = await createInvitedAdmin();

  await acceptCode(code, 'short').expect(400);

  await acceptCode(code).expect(200);
});

test('guessing is refused after 20 failures', async () => {
  const guessCode = (): Test => acceptCode('0000-0000-0000').set('X-Forwarded-For', '203.0.113.9');
  for (let index = 0; index < 20; index += 1) await guessCode().expect(400);

  await guessCode().expect(429);
});
