import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../../testing/test-clock.js';
import { createTestDepartment, type TestUser } from '../../../../testing/test-department.js';
import { getMinuteTime } from '../../../../testing/test-fireground.js';
import {
  appendEntry,
  buildEntry,
  buildIncidentChange,
  createTestIncident,
  postEntries,
  startIncident,
  tryEntry,
  tryIncidentFields,
} from '../../../../testing/test-incident.js';
import { useTestServer } from '../../../../testing/test-server.js';
import type { LogEntry } from '../../schemas.js';

const server = useTestServer();
const CLOSE = { status: 'closed', closedAt: TEST_START_TIME } as const;

function buildClaim(user: TestUser, incidentId: string, minute: number): Partial<LogEntry> {
  const fields = { icMemberId: user.member.id, icName: user.member.name };
  return { at: getMinuteTime(minute), changes: [buildIncidentChange(incidentId, fields)] };
}

async function fetchCommanderId(user: TestUser, incidentId: string): Promise<unknown> {
  return (await user.api.get(`/incidents/${incidentId}`).expect(200)).body.icMemberId;
}

describe('taking command', () => {
  test.each([
    { role: 'member', expected: 'forbidden' },
    { role: 'officer', expected: 'accepted' },
  ] as const)('a $role assumes command from the IC: $expected', async ({ role, expected }) => {
    const { signIn, incidentId } = await createTestIncident(server);
    const user = await signIn(role);

    expect(await tryIncidentFields(user, incidentId, { icMemberId: user.member.id })).toBe(
      expected,
    );
  });

  test('a member takes a vacant command and closes in the same batch', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const incidentId = await startIncident(admin, { icMemberId: null, icName: null });
    const member = await signIn('member');
    const entries = [{ icMemberId: member.member.id }, CLOSE].map((fields) =>
      buildEntry(member, incidentId, { changes: [buildIncidentChange(incidentId, fields)] }),
    );

    expect(await postEntries(member, incidentId, entries)).toMatchObject([
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
  });
});

describe("a member's claim that arrives after an admin took command at minute 10", () => {
  async function arrangeTakeover(
    firstCommander: 'nobody' | 'member' | 'officer',
  ): Promise<{ admin: TestUser; member: TestUser; incidentId: string }> {
    const { admin, signIn } = await createTestDepartment(server);
    const member = await signIn('member');
    const incidentId = await startIncident(
      firstCommander === 'member' ? member : await signIn('officer'),
      firstCommander === 'nobody' ? { icMemberId: null, icName: null } : {},
    );
    server.clock.set(getMinuteTime(60));
    await appendEntry(admin, incidentId, buildClaim(admin, incidentId, 10));
    return { admin, member, incidentId };
  }

  test.each([
    { firstCommander: 'nobody', minute: 5, expected: 'accepted' },
    { firstCommander: 'member', minute: 5, expected: 'accepted' },
    { firstCommander: 'officer', minute: 5, expected: 'forbidden' },
    { firstCommander: 'officer', minute: -5, expected: 'forbidden' },
    { firstCommander: 'nobody', minute: 10, expected: 'forbidden' },
    { firstCommander: 'nobody', minute: 90, expected: 'forbidden' },
  ] as const)(
    'dated minute $minute, with $firstCommander first in command, is $expected',
    async ({ firstCommander, minute, expected }) => {
      const { member, incidentId } = await arrangeTakeover(firstCommander);

      expect(await tryEntry(member, incidentId, buildClaim(member, incidentId, minute))).toBe(
        expected,
      );
    },
  );

  test.each(['nobody', 'member'] as const)(
    'leaves the admin in command, with %s first in command',
    async (firstCommander) => {
      const { admin, member, incidentId } = await arrangeTakeover(firstCommander);

      await appendEntry(member, incidentId, buildClaim(member, incidentId, 5));

      expect(await fetchCommanderId(admin, incidentId)).toBe(admin.member.id);
    },
  );

  test('gives no authority over the period that it claims', async () => {
    const { member, incidentId } = await arrangeTakeover('nobody');
    await appendEntry(member, incidentId, buildClaim(member, incidentId, 5));
    const changes = [buildIncidentChange(incidentId, CLOSE)];

    expect(await tryEntry(member, incidentId, { at: getMinuteTime(6), changes })).toBe('forbidden');
  });
});
