import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  appendEntry,
  buildEntry,
  createTestIncident,
  postEntries,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { initializeRecord, updateRecord } from '../build-change.js';

const server = useTestServer();

describe('validation', () => {
  const victimId = randomUUID();

  test.each([
    { title: 'NUL in its text', overrides: { text: 'a\0b' } },
    { title: 'an unpaired surrogate in its text', overrides: { text: 'a\ud83d' } },
    {
      title: 'NUL in a field',
      overrides: { changes: [updateRecord('victim', victimId, { tag: '\0' })] },
    },
    { title: '4,001 characters', overrides: { text: 'x'.repeat(4001) } },
    {
      title: 'an unknown record type',
      overrides: { changes: [{ recordType: 'x', recordId: victimId, fields: {} }] },
    },
    {
      title: 'an unknown field',
      overrides: { changes: [{ recordType: 'victim', recordId: victimId, fields: { x: 1 } }] },
    },
    { title: 'the year 0', overrides: { at: '0000-01-01T00:00:00Z' } },
    {
      title: 'the year 0 in a field',
      overrides: {
        changes: [updateRecord('victim', victimId, { foundAt: '0000-01-01T00:00:00Z' })],
      },
    },
    { title: 'no id', overrides: { id: undefined } },
  ])('an entry with $title is rejected, and its neighbors are stored', async ({ overrides }) => {
    const { admin, incidentId } = await createTestIncident(server);
    const invalidEntry = { ...buildEntry(admin, incidentId), ...overrides };

    const results = await postEntries(admin, incidentId, [
      buildEntry(admin, incidentId),
      invalidEntry,
      buildEntry(admin, incidentId),
    ]);

    expect(results).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', error: { code: 'invalidEntry' } },
      { status: 'accepted' },
    ]);
  });

  test('values that are not objects are rejected one by one', async () => {
    const { admin, incidentId } = await createTestIncident(server);

    const results = await postEntries(admin, incidentId, [null, 7, []]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  });

  test('a batch of 101 answers 400 and names the limit', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const entries = Array.from({ length: 101 }, () => buildEntry(admin, incidentId));

    const response = await admin.api
      .post(`/incidents/${incidentId}/log`)
      .send({ entries })
      .expect(400);

    expect(response.body.message).toContain('100');
  });

  test('an entry that refers to a record from a rejected entry is rejected with it', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const unitId = randomUUID();

    const results = await postEntries(admin, incidentId, [
      buildEntry(admin, incidentId, {
        text: '\0',
        changes: [initializeRecord('unitOnScene', unitId, {})],
      }),
      buildEntry(admin, incidentId, {
        changes: [updateRecord('victim', victimId, { unitOnSceneId: unitId })],
      }),
    ]);

    expect(results[1]).toMatchObject({ error: { code: 'dependencyRejected' } });
  });

  test('a rejected entry does not block a record that already exists', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const changes = [initializeRecord('unitOnScene', randomUUID(), {})];
    await appendEntry(admin, incidentId, { changes });

    const results = await postEntries(admin, incidentId, [
      buildEntry(admin, incidentId, { text: '\0', changes }),
      buildEntry(admin, incidentId, { changes }),
    ]);

    expect(results[1]).toMatchObject({ status: 'accepted' });
  });
});
