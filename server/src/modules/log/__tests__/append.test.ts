import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import {
  appendEntry,
  buildEntry,
  closeIncident,
  createTestIncident,
  fetchLog,
  postEntries,
  postEntry,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const server = useTestServer();

describe('storing', () => {
  test("an accepted result carries the stored entry, with its author's name", async () => {
    const { admin, incidentId } = await createTestIncident(server);

    const entry = await appendEntry(admin, incidentId, { text: 'Café 🔥 on side C' });

    expect(entry).toMatchObject({
      text: 'Café 🔥 on side C',
      memberName: 'Dana Morgan',
      sequence: 2,
    });
    expect((await fetchLog(admin, incidentId)).at(-1)).toEqual(entry);
  });

  test('a repeated entry is stored once and keeps its first content', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const entry = buildEntry(admin, incidentId, { text: 'First' });
    await postEntries(admin, incidentId, [entry, entry]);

    const results = await postEntries(admin, incidentId, [{ ...entry, text: 'Edited' }]);

    expect(results).toMatchObject([{ status: 'accepted', entry: { text: 'First' } }]);
    expect(await fetchLog(admin, incidentId)).toHaveLength(2);
  });

  test('simultaneous batches get sequences without gaps or repeats', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const buildBatch = (): unknown[] =>
      Array.from({ length: 10 }, () => buildEntry(admin, incidentId));

    await Promise.all(
      Array.from({ length: 8 }, () => postEntries(admin, incidentId, buildBatch())),
    );

    const sequences = (await fetchLog(admin, incidentId)).map(({ sequence }) => sequence);
    expect(sequences).toEqual(Array.from({ length: 81 }, (_, index) => index + 1));
  });

  test('a future time is clamped, and deviceTime keeps the raw value', async () => {
    const { admin, incidentId } = await createTestIncident(server);

    const entry = await appendEntry(admin, incidentId, { at: '2026-03-14T14:10:00.000Z' });

    expect(entry).toMatchObject({ at: TEST_START_TIME, deviceTime: '2026-03-14T14:10:00.000Z' });
  });

  test('a time with an offset is stored in UTC', async () => {
    const { admin, incidentId } = await createTestIncident(server);

    expect((await appendEntry(admin, incidentId, { at: '2026-03-14T08:30:00-05:00' })).at).toBe(
      '2026-03-14T13:30:00.000Z',
    );
  });

  test('the incident id comes from the URL', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const otherIncidentId = await startIncident(admin);

    await postEntries(admin, incidentId, [buildEntry(admin, otherIncidentId)]);

    expect(await fetchLog(admin, otherIncidentId)).toHaveLength(1);
  });

  test("an id from another incident's log is rejected", async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { id } = await appendEntry(admin, await startIncident(admin));

    expect(await postEntry(admin, incidentId, { id })).toMatchObject({
      error: { code: 'entryIdInUse' },
    });
  });

  test.each([
    `update log_entries set text = ''`,
    'delete from log_entries',
    'truncate log_entries',
  ])('the database refuses: %s', async (statement) => {
    await expect(server.dependencies.database.execute(sql.raw(statement))).rejects.toMatchObject({
      cause: { message: expect.stringContaining('append-only') },
    });
  });
});

describe('a closed incident', () => {
  test('accepts, as late, an entry from a device that had not seen the close', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { sequence } = await closeIncident(admin, incidentId);

    expect(await appendEntry(admin, incidentId, { baseSequence: sequence - 1 })).toMatchObject({
      isLate: true,
    });
  });

  test('rejects an entry from a device that had seen the close', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { sequence } = await closeIncident(admin, incidentId);

    expect(await postEntry(admin, incidentId, { baseSequence: sequence })).toMatchObject({
      error: { code: 'incidentClosed' },
    });
  });

  test('rejects an entry with no baseSequence', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    await closeIncident(admin, incidentId);

    expect(await postEntry(admin, incidentId)).toMatchObject({ error: { code: 'incidentClosed' } });
  });

  test('accepts a repeat of an entry from before the close', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { id } = await appendEntry(admin, incidentId);
    await closeIncident(admin, incidentId);

    expect(await appendEntry(admin, incidentId, { id })).toMatchObject({ isLate: false });
  });
});

describe('authors', () => {
  test('another member is the author if they signed in on the same device, even after signing out', async () => {
    const { signIn, incidentId } = await createTestIncident(server);
    const author = await signIn('member', { name: 'Ana Ortiz', deviceId: 'tablet-1' });
    await author.api.delete('/auth/session');
    const uploader = await signIn('member', { deviceId: 'tablet-1' });

    const entry = await appendEntry(uploader, incidentId, { memberId: author.member.id });

    expect(entry).toMatchObject({ memberId: author.member.id, memberName: 'Ana Ortiz' });
  });

  test.each([
    { title: 'on another device', authorDeviceId: 'tablet-1', uploaderDeviceId: 'tablet-2' },
    {
      title: 'when neither session names a device',
      authorDeviceId: undefined,
      uploaderDeviceId: undefined,
    },
  ])(
    'another member is refused as the author $title',
    async ({ authorDeviceId, uploaderDeviceId }) => {
      const { signIn, incidentId } = await createTestIncident(server);
      const author = await signIn('member', { deviceId: authorDeviceId });
      const uploader = await signIn('admin', { deviceId: uploaderDeviceId });

      expect(await postEntry(uploader, incidentId, { memberId: author.member.id })).toMatchObject({
        error: { code: 'authorNotAllowed' },
      });
    },
  );

  test('an entry with no author is stored as the uploader’s, never as the server’s', async () => {
    const { admin, incidentId } = await createTestIncident(server);

    expect((await appendEntry(admin, incidentId, { memberId: null })).memberId).toBe(
      admin.member.id,
    );
  });
});
