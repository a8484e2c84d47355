import { describe, expect, it } from 'vitest';

import { createTestDepartment } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  createRecord,
  fetchSettings,
  fetchSettingsVersion,
} from '../../../testing/test-settings.js';

const server = useTestServer();

describe('GET /settings', () => {
  it('is readable by every role', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    await createRecord(admin, 'units', { callSign: 'Ladder 7' });

    const { units } = await fetchSettings(await signIn('member'));

    expect(units).toMatchObject([{ callSign: 'Ladder 7' }]);
  });

  it('holds no password hash', async () => {
    const { admin } = await createTestDepartment(server);

    expect((await admin.api.get('/settings')).text).not.toContain('argon2');
  });

  it('answers 304 while nothing has changed', async () => {
    const { admin } = await createTestDepartment(server);
    const etag = (await admin.api.get('/settings')).get('ETag') ?? '';

    await admin.api.get('/settings').set('If-None-Match', etag).expect(304);
  });

  it('is reported as changed by /sync after a write', async () => {
    const { admin } = await createTestDepartment(server);
    const previousVersion = await fetchSettingsVersion(admin);

    await createRecord(admin, 'members');

    expect(await fetchSettingsVersion(admin)).toBeGreaterThan(previousVersion);
  });
});

describe('PATCH /department', () => {
  it('changes only the fields that it receives', async () => {
    const { admin } = await createTestDepartment(server);

    await admin.api.patch('/department').send({ timezone: 'America/Denver' }).expect(204);

    const { department } = await fetchSettings(admin);
    expect(department).toMatchObject({ name: 'Riverton Fire', timezone: 'America/Denver' });
  });

  it.each([
    ['an unknown time zone', { timezone: 'Mars/Olympus' }],
    ['a blank name', { name: '  ' }],
    ['a change to the subscription', { subscriptionActive: true }],
  ])('refuses %s', async (_description, patch) => {
    const { admin } = await createTestDepartment(server);

    await admin.api.patch('/department').send(patch).expect(400);
  });
});
