import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../../testing/test-clock.js';
import type { TestUser } from '../../../../testing/test-department.js';
import {
  appendEntry,
  buildEntry,
  closeIncident,
  createTestIncident,
  postEntries,
  tryChange,
} from '../../../../testing/test-incident.js';
import { useTestServer } from '../../../../testing/test-server.js';
import { initializeRecord, updateRecord } from '../../build-change.js';

const server = useTestServer();
const DELETE = { deletedAt: TEST_START_TIME };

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
