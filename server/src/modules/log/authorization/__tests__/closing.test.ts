import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../../testing/test-clock.js';
import { createTestDepartment } from '../../../../testing/test-department.js';
import {
  appendEntry,
  buildIncidentChange,
  closeIncident,
  createTestIncident,
  postEntry,
  startIncident,
  tryIncidentFields,
} from '../../../../testing/test-incident.js';
import { useTestServer } from '../../../../testing/test-server.js';

const server = useTestServer();
const CLOSE = { status: 'closed', closedAt: TEST_START_TIME } as const;

describe('closing an incident', () => {
  test.each([
    { role: 'member', expected: 'forbidden' },
    { role: 'officer', expected: 'accepted' },
  ] as const)('a $role who is not the IC closes: $expected', async ({ role, expected }) => {
    const { signIn, incidentId } = await createTestIncident(server);

    expect(await tryIncidentFields(await signIn(role), incidentId, CLOSE)).toBe(expected);
  });

  test('a member who is the IC closes', async () => {
    const member = await (await createTestDepartment(server)).signIn('member');

    expect(await tryIncidentFields(member, await startIncident(member), CLOSE)).toBe('accepted');
  });

  test("the author's role decides, not the uploader's", async () => {
    const { signIn, incidentId } = await createTestIncident(server);
    const author = await signIn('member', { deviceId: 'tablet-1' });
    const uploader = await signIn('admin', { deviceId: 'tablet-1' });

    const result = await postEntry(uploader, incidentId, {
      memberId: author.member.id,
      changes: [buildIncidentChange(incidentId, CLOSE)],
    });

    expect(result).toMatchObject({ error: { code: 'forbidden' } });
  });

  test('a former IC cannot close with a backdated entry', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const member = await signIn('member');
    const incidentId = await startIncident(member);
    server.clock.set('2026-03-14T15:00:00Z');
    await appendEntry(admin, incidentId, {
      at: '2026-03-14T14:10:00Z',
      changes: [buildIncidentChange(incidentId, { icMemberId: admin.member.id })],
    });

    expect(await tryIncidentFields(member, incidentId, CLOSE)).toBe('forbidden');
  });

  test("a close with no closedAt takes its entry's time", async () => {
    const { admin, incidentId } = await createTestIncident(server);

    await tryIncidentFields(admin, incidentId, { status: 'closed' });

    expect((await admin.api.get(`/incidents/${incidentId}`)).body.closedAt).toBe(TEST_START_TIME);
  });

  test('a late entry cannot reopen an incident', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    await closeIncident(admin, incidentId);

    const result = await postEntry(admin, incidentId, {
      baseSequence: 1,
      changes: [buildIncidentChange(incidentId, { status: 'active' })],
    });

    expect(result).toMatchObject({ error: { code: 'forbidden' } });
  });
});
