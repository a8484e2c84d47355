import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../../testing/test-clock.js';
import { createTestDepartment, type TestUser } from '../../../../testing/test-department.js';
import {
  appendEntry,
  buildEntry,
  buildIncidentChange,
  buildStartedEntry,
  createTestIncident,
  fetchLog,
  postEntries,
  startIncident,
  tryEntry,
} from '../../../../testing/test-incident.js';
import { useTestServer } from '../../../../testing/test-server.js';
import { initializeRecord, updateRecord } from '../../build-change.js';
import type { Change } from '../../changes.js';

const server = useTestServer();
const VICTIM_ID = randomUUID();
const ADD_VICTIM = initializeRecord('victim', VICTIM_ID, { tag: 'V1' });
const REMOVE_VICTIM = updateRecord('victim', VICTIM_ID, { deletedAt: TEST_START_TIME });

function tryUndo(
  user: TestUser,
  incidentId: string,
  undoesEntryId: string,
  changes: Change[] = [REMOVE_VICTIM],
): Promise<string> {
  return tryEntry(user, incidentId, { kind: 'undo', undoesEntryId, changes });
}

describe('an undo is accepted', () => {
  test('in the same batch as its entry', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const entry = buildEntry(admin, incidentId, { changes: [ADD_VICTIM] });
    const undo = buildEntry(admin, incidentId, {
      undoesEntryId: entry.id,
      changes: [REMOVE_VICTIM],
    });

    expect(await postEntries(admin, incidentId, [entry, undo])).toMatchObject([
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
  });

  test('for the resolution of a Mayday', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const maydayId = randomUUID();
    await appendEntry(admin, incidentId, { changes: [initializeRecord('mayday', maydayId, {})] });
    const { id } = await appendEntry(admin, incidentId, {
      changes: [updateRecord('mayday', maydayId, { resolvedAt: TEST_START_TIME })],
    });
    const changes = [updateRecord('mayday', maydayId, { resolvedAt: null })];

    expect(await tryUndo(admin, incidentId, id, changes)).toBe('accepted');
  });
});

describe('an undo is refused', () => {
  test('for an unknown entry', async () => {
    const { admin, incidentId } = await createTestIncident(server);

    expect(await tryUndo(admin, incidentId, randomUUID())).toBe('notFound');
  });

  test("for another incident's entry", async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { id } = await appendEntry(admin, await startIncident(admin), { changes: [ADD_VICTIM] });

    expect(await tryUndo(admin, incidentId, id)).toBe('notFound');
  });

  test("for another member's entry", async () => {
    const { admin, signIn, incidentId } = await createTestIncident(server);
    const { id } = await appendEntry(await signIn('member'), incidentId, { changes: [ADD_VICTIM] });

    expect(await tryUndo(admin, incidentId, id)).toBe('forbidden');
  });

  test.each(['mayday', 'missingAlert', 'evacuation'] as const)(
    'for the entry that opens a %s',
    async (recordType) => {
      const { admin, incidentId } = await createTestIncident(server);
      const changes = [initializeRecord(recordType, randomUUID(), {}), ADD_VICTIM];
      const { id } = await appendEntry(admin, incidentId, { changes });

      expect(await tryUndo(admin, incidentId, id)).toBe('forbidden');
    },
  );

  test.each(['started', 'sharingStarted', 'resourceRequested'])(
    "for the caller's own %s entry",
    async (kind) => {
      const { admin, incidentId } = await createTestIncident(server);
      const request = { incidentId, resourceType: 'Engine', qty: 1, isDraft: true };
      await admin.api.post('/eoc/requests').send(request).expect(200);
      await admin.api.post(`/incidents/${incidentId}/share`).expect(200);
      const entry = (await fetchLog(admin, incidentId)).find((stored) => stored.kind === kind);
      const changes = [buildIncidentChange(incidentId, { address: '' })];

      expect(await tryUndo(admin, incidentId, entry?.id ?? '', changes)).toBe('forbidden');
    },
  );

  test('for another undo', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { id } = await appendEntry(admin, incidentId, { changes: [ADD_VICTIM] });
    const undo = await appendEntry(admin, incidentId, {
      undoesEntryId: id,
      changes: [REMOVE_VICTIM],
    });

    expect(await tryUndo(admin, incidentId, undo.id)).toBe('forbidden');
  });

  test.each([
    { description: 'nothing', changes: [] },
    { description: 'another record', changes: [updateRecord('victim', randomUUID(), {})] },
  ])('when it changes $description', async ({ changes }) => {
    const { admin, incidentId } = await createTestIncident(server);
    const { id } = await appendEntry(admin, incidentId, { changes: [ADD_VICTIM] });

    expect(await tryUndo(admin, incidentId, id, changes)).toBe('invalidEntry');
  });

  test("as an incident's first entry", async () => {
    const { admin } = await createTestDepartment(server);
    const entry = { ...buildStartedEntry(admin), undoesEntryId: randomUUID() };

    await admin.api
      .post('/incidents')
      .send({ entry })
      .expect(400, /undoesEntryId/);
  });
});
