import { describe, expect, it } from 'vitest';

import {
  createTestDepartment,
  createUniqueEmail,
  TEST_PASSWORD,
  type TestUser,
} from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  buildRecord,
  createRecord,
  fetchAuditTexts,
  fetchSettings,
} from '../../../testing/test-settings.js';
import { invitationSchema } from '../request-schemas.js';

const server = useTestServer();

async function inviteMember(admin: TestUser, id: string, email: string): Promise<string> {
  const response = await admin.api.post(`/members/${id}/invitation`).send({ email }).expect(200);
  return invitationSchema.parse(response.body).code;
}

async function acceptInvitation(code: string, password = 'a new password'): Promise<number> {
  return (await server.api.post('/auth/invitations/accept').send({ code, password })).status;
}

describe('roster', () => {
  it('adds a member with no account', async () => {
    const { admin } = await createTestDepartment(server);

    const id = await createRecord(admin, 'members');

    const { members } = await fetchSettings(admin);
    expect(members).toContainEqual(expect.objectContaining({ id, email: null, hasAccount: false }));
  });

  it('applies a role change to an open session', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const otherAdmin = await signIn('admin');

    await admin.api.patch(`/members/${otherAdmin.member.id}`).send({ role: 'officer' }).expect(204);

    await otherAdmin.api.post('/units').send(buildRecord('units')).expect(403);
  });

  it('audits a role change once, however often it is sent', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'members');

    await admin.api.patch(`/members/${id}`).send({ role: 'officer' }).expect(204);
    await admin.api.patch(`/members/${id}`).send({ role: 'officer' }).expect(204);

    expect(await fetchAuditTexts(admin)).toEqual(['Changed Sam Bell from member to officer']);
  });
});

describe('the last admin', () => {
  it.each([
    ['demoted', { role: 'officer' }],
    ['deactivated', { isActive: false }],
  ])('cannot be %s', async (_description, patch) => {
    const { admin } = await createTestDepartment(server);

    const response = await admin.api.patch(`/members/${admin.member.id}`).send(patch);

    expect(response).toMatchObject({ status: 409, body: { code: 'lastAdmin' } });
  });

  it('is not replaced by an admin who has no account', async () => {
    const { admin } = await createTestDepartment(server);
    await createRecord(admin, 'members', { role: 'admin' });

    await admin.api.patch(`/members/${admin.member.id}`).send({ role: 'member' }).expect(409);
  });

  it('remains when two admins step down at once', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const admins = [admin, await signIn('admin')];

    const responses = await Promise.all(
      admins.map(({ api, member }) => api.patch(`/members/${member.id}`).send({ role: 'member' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('deactivation', () => {
  it("ends the member's sessions for good", async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const { api, member } = await signIn('member');

    await admin.api.patch(`/members/${member.id}`).send({ isActive: false }).expect(204);
    await admin.api.patch(`/members/${member.id}`).send({ isActive: true }).expect(204);

    await api.get('/settings').expect(401);
  });

  it('cancels an open invitation', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'members');
    const code = await inviteMember(admin, id, createUniqueEmail());

    await admin.api.patch(`/members/${id}`).send({ isActive: false }).expect(204);

    expect(await acceptInvitation(code)).toBe(400);
  });

  it('blocks a new invitation', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'members');
    await admin.api.patch(`/members/${id}`).send({ isActive: false }).expect(204);

    await admin.api
      .post(`/members/${id}/invitation`)
      .send({ email: createUniqueEmail() })
      .expect(409);
  });
});

describe('invitations', () => {
  it('lets the member sign in with the invited email', async () => {
    const { admin } = await createTestDepartment(server);
    const email = createUniqueEmail();
    const code = await inviteMember(
      admin,
      await createRecord(admin, 'members'),
      email.toUpperCase(),
    );

    await acceptInvitation(code, 'ladder truck');

    await server.api.post('/auth/session').send({ email, password: 'ladder truck' }).expect(200);
  });

  it('refuses an email that another member signs in with', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'members');

    const response = await admin.api
      .post(`/members/${id}/invitation`)
      .send({ email: admin.member.email });

    expect(response).toMatchObject({ status: 409, body: { code: 'emailInUse' } });
  });

  it('keeps the old password until a reset code is used', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const { member } = await signIn('member');
    const credentials = { email: member.email ?? '', password: TEST_PASSWORD };

    const code = await inviteMember(admin, member.id, credentials.email);
    await server.api.post('/auth/session').send(credentials).expect(200);
    await acceptInvitation(code);

    await server.api.post('/auth/session').send(credentials).expect(401);
  });
});
