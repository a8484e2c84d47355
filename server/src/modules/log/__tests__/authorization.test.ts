import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import {
  appendEntry,
  buildEntry,
  buildIncidentChange,
  closeIncident,
  createTestIncident,
  postEntries,
  postEntry,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { initializeRecord, updateRecord } from '../build-change.js';
import type { Change, RecordFields } from '../changes.js';

const server = useTestServer();
const CLOSE = { status: 'closed', closedAt: TEST_START_TIME } as const;
const DELETE = { deletedAt: TEST_START_TIME };

/** Returns `accepted`, or the code of the rejection. The entry's kind is always `note`. */
async function tryChange(user: TestUser, incidentId: string, change: Change): Promise<string> {
  const result = await postEntry(user, incidentId, { changes: [change] });
  return result.status === 'accepted' ? result.status : result.error.code;
}

function tryIncidentFields(
  user: TestUser,
  incidentId: string,
  fields: RecordFields<'incident'>,
): Promise<string> {
  return tryChange(user, incidentId, buildIncidentChange(incidentId, fields));
}

describe('closing and command', () => {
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

  test("a member's offline claim to a vacant command is logged, and a later IC stands", async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const incidentId = await startIncident(admin, { icMemberId: null, icName: null });
    const member = await signIn('member');
    const buildClaim = (user: TestUser, at: string) => ({
      at,
      changes: [buildIncidentChange(incidentId, { icMemberId: user.member.id })],
    });
    server.clock.set('2026-03-14T15:00:00Z');
    await appendEntry(admin, incidentId, buildClaim(admin, '2026-03-14T14:10:00Z'));

    await appendEntry(member, incidentId, buildClaim(member, '2026-03-14T14:05:00Z'));

    expect((await admin.api.get(`/incidents/${incidentId}`)).body.icMemberId).toBe(admin.member.id);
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

describe('what no device may write', () => {
  test.each([{ source: 'cad' }, { isSimulation: true }, { isShared: true }] as const)(
    'the incident field %o',
    async (fields) => {
      const { admin, incidentId } = await createTestIncident(server);

      expect(await tryIncidentFields(admin, incidentId, fields)).toBe('forbidden');
    },
  );

  test('a simulation cannot become real', async () => {
    const { admin } = await createTestDepartment(server);
    const incidentId = await startIncident(admin, { isSimulation: true });

    expect(await tryIncidentFields(admin, incidentId, { isSimulation: false })).toBe('forbidden');
  });

  test.each(['transfer', 'resourceRequest', 'dispatch', 'dispatchUnit'] as const)(
    'a %s record',
    async (recordType) => {
      const { admin, incidentId } = await createTestIncident(server);

      expect(await tryChange(admin, incidentId, updateRecord(recordType, randomUUID(), {}))).toBe(
        'forbidden',
      );
    },
  );

  test.each(['mayday', 'missingAlert'] as const)(
    'the deletion of a %s record',
    async (recordType) => {
      const { admin, incidentId } = await createTestIncident(server);

      expect(
        await tryChange(admin, incidentId, updateRecord(recordType, randomUUID(), DELETE)),
      ).toBe('forbidden');
    },
  );

  test("another incident's record", async () => {
    const { admin, incidentId } = await createTestIncident(server);

    expect(
      await tryChange(admin, incidentId, buildIncidentChange(await startIncident(admin), CLOSE)),
    ).toBe('invalidEntry');
  });
});

describe.each(['note', 'photo', 'marker'] as const)('deleting a %s', (recordType) => {
  async function createRecord(user: TestUser, incidentId: string): Promise<string> {
    const id = randomUUID();
    await appendEntry(
      user,
      incidentId,
      recordType === 'note' ? { id } : { changes: [initializeRecord(recordType, id, {})] },
    );
    return id;
  }

  test('is allowed for its author, also after the close, and is audited', async () => {
    const { admin, signIn, incidentId } = await createTestIncident(server);
    const author = await signIn('member', { name: 'Ana Ortiz' });
    const recordId = await createRecord(author, incidentId);
    await closeIncident(admin, incidentId);

    expect(await tryChange(author, incidentId, updateRecord(recordType, recordId, DELETE))).toBe(
      'accepted',
    );
    expect((await admin.api.get('/audit-events')).body.events).toMatchObject([
      {
        actorName: 'Ana Ortiz',
        text: `Deleted a ${recordType} from Structure fire at 418 Alder Street`,
      },
    ]);
  });

  test('is refused for anyone else, even after a backdated entry that names it', async () => {
    const { admin, signIn, incidentId } = await createTestIncident(server);
    const recordId = await createRecord(await signIn('member'), incidentId);
    await appendEntry(admin, incidentId, {
      at: '2026-03-14T13:00:00Z',
      changes: [initializeRecord(recordType, recordId, {})],
    });

    expect(await tryChange(admin, incidentId, updateRecord(recordType, recordId, DELETE))).toBe(
      'forbidden',
    );
  });
});

test('a note and its deletion are accepted in one batch', async () => {
  const { admin, incidentId } = await createTestIncident(server);
  const note = buildEntry(admin, incidentId);
  const deletion = buildEntry(admin, incidentId, {
    changes: [updateRecord('note', note.id, DELETE)],
  });

  expect(await postEntries(admin, incidentId, [note, deletion])).toMatchObject([
    { status: 'accepted' },
    { status: 'accepted' },
  ]);
});

test('an entry that is not a note cannot be deleted as one', async () => {
  const { admin, incidentId } = await createTestIncident(server);
  const { id } = await appendEntry(admin, incidentId, { kind: 'timerAlarm' });

  expect(await tryChange(admin, incidentId, updateRecord('note', id, DELETE))).toBe('forbidden');
});

describe('deleting an incident', () => {
  test('its creator deletes an active one, which then answers 404', async () => {
    const member = await (await createTestDepartment(server)).signIn('member');
    const incidentId = await startIncident(member);

    expect(await tryIncidentFields(member, incidentId, DELETE)).toBe('accepted');
    expect((await member.api.get('/incidents')).body.incidents).toEqual([]);
    expect((await member.api.get(`/incidents/${incidentId}/log`).expect(404)).body.code).toBe(
      'incidentDeleted',
    );
  });

  test('a deletion that also edits a field is still audited', async () => {
    const { admin, incidentId } = await createTestIncident(server);

    await tryIncidentFields(admin, incidentId, { ...DELETE, lat: 1 });

    expect((await admin.api.get('/audit-events')).body.events).toMatchObject([
      { text: 'Deleted the incident Structure fire at 418 Alder Street' },
    ]);
  });

  test('nobody else deletes an active one', async () => {
    const { signIn, incidentId } = await createTestIncident(server);

    expect(await tryIncidentFields(await signIn('admin'), incidentId, DELETE)).toBe('forbidden');
  });

  test('only an admin deletes a closed one', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const creator = await signIn('officer');
    const incidentId = await startIncident(creator);
    await closeIncident(creator, incidentId);

    expect(await tryIncidentFields(creator, incidentId, DELETE)).toBe('forbidden');
    expect(await tryIncidentFields(admin, incidentId, DELETE)).toBe('accepted');
  });

  test('a deletion cannot carry an edit into a closed incident', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const noteId = (await appendEntry(admin, incidentId)).id;
    await closeIncident(admin, incidentId);
    const changes = [
      updateRecord('note', noteId, DELETE),
      buildIncidentChange(incidentId, { address: 'Edited' }),
    ];

    expect(await postEntry(admin, incidentId, { changes })).toMatchObject({
      error: { code: 'incidentClosed' },
    });
  });

  test('a deleted incident rejects new entries and accepts a repeat of its deletion', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const deletion = buildEntry(admin, incidentId, {
      changes: [buildIncidentChange(incidentId, DELETE)],
    });
    await postEntries(admin, incidentId, [deletion]);

    expect(
      await postEntries(admin, incidentId, [deletion, buildEntry(admin, incidentId)]),
    ).toMatchObject([{ status: 'accepted' }, { error: { code: 'incidentDeleted' } }]);
  });
});
