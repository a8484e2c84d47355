import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../../testing/test-clock.js';
import { createTestDepartment, type TestUser } from '../../../../testing/test-department.js';
import { getMinuteTime } from '../../../../testing/test-fireground.js';
import {
  appendEntry,
  buildEntry,
  buildIncidentChange,
  closeIncident,
  createTestIncident,
  postEntries,
  postEntry,
  startIncident,
  tryEntry,
  tryIncidentFields,
} from '../../../../testing/test-incident.js';
import { useTestServer } from '../../../../testing/test-server.js';
import { initializeRecord, updateRecord } from '../../build-change.js';

const server = useTestServer();
const DELETE = { deletedAt: TEST_START_TIME };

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

describe.each(['mayday', 'missingAlert'] as const)('deleting an incident with a %s', (type) => {
  async function openEmergency(user: TestUser, incidentId: string): Promise<string> {
    const recordId = randomUUID();
    server.clock.set(getMinuteTime(10));
    const changes = [initializeRecord(type, recordId, { resolvedAt: null })];
    await appendEntry(user, incidentId, { at: getMinuteTime(10), changes });
    return recordId;
  }

  test('is refused even when the deletion was written offline before it opened', async () => {
    const { admin, signIn, incidentId } = await createTestIncident(server);
    await openEmergency(await signIn('member'), incidentId);
    const changes = [buildIncidentChange(incidentId, DELETE)];

    expect(
      await tryEntry(admin, incidentId, { at: getMinuteTime(1), baseSequence: 1, changes }),
    ).toBe('emergencyOpen');
  });

  test('is refused when it opens earlier in the same batch', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const entries = [
      initializeRecord(type, randomUUID(), {}),
      buildIncidentChange(incidentId, DELETE),
    ].map((change) => buildEntry(admin, incidentId, { changes: [change] }));

    expect(await postEntries(admin, incidentId, entries)).toMatchObject([
      { status: 'accepted' },
      { error: { code: 'emergencyOpen' } },
    ]);
  });

  test('is accepted once it is resolved', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const recordId = await openEmergency(admin, incidentId);
    const at = getMinuteTime(10);
    const changes = [updateRecord(type, recordId, { resolvedAt: at })];
    await appendEntry(admin, incidentId, { at, changes });

    expect(await tryIncidentFields(admin, incidentId, DELETE)).toBe('accepted');
  });

  test('is accepted after the close, when nothing can resolve it', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    await openEmergency(admin, incidentId);
    await closeIncident(admin, incidentId, getMinuteTime(10));

    expect(await tryIncidentFields(admin, incidentId, DELETE)).toBe('accepted');
  });
});
