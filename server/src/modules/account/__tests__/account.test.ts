import { describe, expect, it } from 'vitest';

import {
  createTestDepartment,
  TEST_PASSWORD,
  type TestUser,
} from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { newSessionSchema } from '../../auth/schemas.js';
import { deviceListSchema, type SignedInDevice } from '../schemas.js';

const server = useTestServer();

const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: 'a longer password' };

async function signInOnPhone({ member }: TestUser): Promise<TestUser['api']> {
  const credentials = { email: member.email, password: TEST_PASSWORD, deviceName: 'Phone' };
  const response = await server.api.post('/auth/session').send(credentials).expect(200);
  return server.api.auth(newSessionSchema.parse(response.body).token, { type: 'bearer' });
}

async function fetchDevices(user: TestUser): Promise<SignedInDevice[]> {
  return deviceListSchema.parse((await user.api.get('/account/devices').expect(200)).body).devices;
}

describe('PUT /account/password', () => {
  it('replaces the password', async () => {
    const { admin } = await createTestDepartment(server);
    const { email } = admin.member;

    await admin.api.put('/account/password').send(PASSWORD_CHANGE).expect(204);

    await server.api.post('/auth/session').send({ email, password: TEST_PASSWORD }).expect(401);
    await server.api
      .post('/auth/session')
      .send({ email, password: 'a longer password' })
      .expect(200);
  });

  it("signs out every device but the caller's", async () => {
    const { admin } = await createTestDepartment(server);
    const phone = await signInOnPhone(admin);

    await admin.api.put('/account/password').send(PASSWORD_CHANGE).expect(204);

    await phone.get('/settings').expect(401);
    await admin.api.get('/settings').expect(200);
  });

  it('refuses a wrong current password without a 401', async () => {
    const { admin } = await createTestDepartment(server);

    const response = await admin.api
      .put('/account/password')
      .send({ ...PASSWORD_CHANGE, currentPassword: 'wrong' });

    expect(response).toMatchObject({ status: 400, body: { code: 'wrongPassword' } });
  });

  it('throttles after ten wrong passwords', async () => {
    const { admin } = await createTestDepartment(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await admin.api
        .put('/account/password')
        .send({ ...PASSWORD_CHANGE, currentPassword: 'wrong' });
    }

    await admin.api.put('/account/password').send(PASSWORD_CHANGE).expect(429);
  });
});

describe('devices', () => {
  it("lists only the caller's own, the current one first", async () => {
    const { admin, signIn } = await createTestDepartment(server);
    await signIn('member');
    server.clock.advance(1000);
    await signInOnPhone(admin);

    expect(await fetchDevices(admin)).toMatchObject([
      { isCurrent: true },
      { name: 'Phone', isCurrent: false },
    ]);
  });

  it('signs out a revoked device', async () => {
    const { admin } = await createTestDepartment(server);
    const phone = await signInOnPhone(admin);
    const [, device] = await fetchDevices(admin);

    await admin.api.delete(`/account/devices/${device?.id}`).expect(204);

    await phone.get('/settings').expect(401);
  });

  it("refuses to revoke another member's device", async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const [device] = await fetchDevices(admin);

    await (await signIn('member')).api.delete(`/account/devices/${device?.id}`).expect(404);
  });
});
