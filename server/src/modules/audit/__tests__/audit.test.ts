import { describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createRecord } from '../../../testing/test-settings.js';
import { type AuditPage, auditPageSchema } from '../schemas.js';

const server = useTestServer();

async function fetchPage(admin: TestUser, query: object = {}): Promise<AuditPage> {
  return auditPageSchema.parse(
    (await admin.api.get('/audit-events').query(query).expect(200)).body,
  );
}

describe('GET /audit-events', () => {
  it('says who made a change and when', async () => {
    const { admin } = await createTestDepartment(server);

    await createRecord(admin, 'members', { role: 'officer' });

    expect((await fetchPage(admin)).events).toMatchObject([
      {
        actorName: 'Dana Morgan',
        at: '2026-03-14T14:00:00.000Z',
        text: 'Added Sam Bell as an officer',
      },
    ]);
  });

  it('filters by category', async () => {
    const { admin } = await createTestDepartment(server);
    await createRecord(admin, 'members', { role: 'officer' });
    await admin.api.delete(`/shifts/${await createRecord(admin, 'shifts')}`).expect(204);

    expect((await fetchPage(admin, { category: 'deletion' })).events).toMatchObject([
      { category: 'deletion' },
    ]);
  });

  it('continues from the cursor after 50 events', async () => {
    const { admin } = await createTestDepartment(server);
    for (let index = 0; index <= 50; index += 1) {
      await createRecord(admin, 'members', { name: `Member ${index}`, role: 'officer' });
    }

    const { nextCursor } = await fetchPage(admin);

    expect(await fetchPage(admin, { cursor: nextCursor })).toMatchObject({
      events: [{ text: 'Added Member 0 as an officer' }],
      nextCursor: null,
    });
  });
});
