import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { appendEntry, closeIncident, startIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { initializeRecord, updateRecord } from '../../log/build-change.js';

const server = useTestServer();

function buildJpeg(byteCount = 64): Buffer {
  return Buffer.alloc(byteCount, 1).fill(Buffer.from([0xff, 0xd8, 0xff]), 0, 3);
}

async function logPhoto(
  author: TestUser,
): Promise<{ incidentId: string; photoId: string; path: string }> {
  const incidentId = await startIncident(author);
  const photoId = randomUUID();
  const changes = [initializeRecord('photo', photoId, { takenAt: TEST_START_TIME })];
  await appendEntry(author, incidentId, { kind: 'photoAdded', changes });
  return { incidentId, photoId, path: `/incidents/${incidentId}/photos/${photoId}` };
}

function uploadImage(user: TestUser, path: string, image = buildJpeg()): Test {
  return user.api.put(path).type('image/jpeg').send(image);
}

describe('uploading a photo', () => {
  it('makes it readable by the department', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const { path } = await logPhoto(admin);

    await uploadImage(admin, path).expect(204);

    await (
      await signIn('member')
    ).api
      .get(path)
      .expect('Content-Type', 'image/jpeg')
      .expect(buildJpeg());
  });

  it('is refused for another member, even after a backdated entry that names it', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const { incidentId, photoId, path } = await logPhoto(admin);
    const member = await signIn('member');
    const changes = [initializeRecord('photo', photoId, {})];
    await appendEntry(member, incidentId, { at: '2026-03-14T13:00:00Z', changes });

    await uploadImage(member, path).expect(403);
  });

  it('keeps the first image when repeated', async () => {
    const { admin } = await createTestDepartment(server);
    const { path } = await logPhoto(admin);
    await uploadImage(admin, path);

    await uploadImage(admin, path, buildJpeg(128)).expect(204);

    await admin.api.get(path).expect(buildJpeg());
  });

  it('works after the incident has closed', async () => {
    const { admin } = await createTestDepartment(server);
    const { incidentId, path } = await logPhoto(admin);
    await closeIncident(admin, incidentId);

    await uploadImage(admin, path).expect(204);
  });

  it('tells waiting devices', async () => {
    const { admin } = await createTestDepartment(server);
    await uploadImage(admin, (await logPhoto(admin)).path);

    const response = await admin.api.get('/sync/snapshot');

    expect(response.body).toHaveProperty('resourceVersions.photos');
  });

  it.each([
    ['the same device', 'tablet-1', 204],
    ['another device', 'tablet-2', 403],
  ])('by another member on %s (%s) answers %i', async (_description, deviceId, status) => {
    const { signIn } = await createTestDepartment(server);
    const { path } = await logPhoto(await signIn('member', { deviceId: 'tablet-1' }));

    await uploadImage(await signIn('member', { deviceId }), path).expect(status);
  });

  it('is refused when the log has no such photo', async () => {
    const { admin } = await createTestDepartment(server);
    const path = `/incidents/${await startIncident(admin)}/photos/${randomUUID()}`;

    expect((await uploadImage(admin, path)).body).toMatchObject({ code: 'photoNotLogged' });
  });

  it.each([
    ['is not a JPEG', 415, Buffer.from('<html></html>')],
    ['is over 10 MB', 413, buildJpeg(10 * 1024 * 1024 + 1)],
  ])('that %s answers %i', async (_description, status, image) => {
    const { admin } = await createTestDepartment(server);

    await uploadImage(admin, (await logPhoto(admin)).path, image).expect(status);
  });
});

describe('reading a photo', () => {
  it('says so when its image has not arrived', async () => {
    const { admin } = await createTestDepartment(server);

    const response = await admin.api.get((await logPhoto(admin)).path).expect(404);

    expect(response.body).toMatchObject({ code: 'photoNotUploaded' });
  });

  it('is refused to another department and without a session', async () => {
    const { admin } = await createTestDepartment(server);
    const { path } = await logPhoto(admin);
    await uploadImage(admin, path);

    await (await createTestDepartment(server)).admin.api.get(path).expect(404);
    await server.api.get(path).expect(401);
  });

  it('is refused once the photo is deleted', async () => {
    const { admin } = await createTestDepartment(server);
    const { incidentId, photoId, path } = await logPhoto(admin);
    await uploadImage(admin, path);

    await appendEntry(admin, incidentId, {
      changes: [updateRecord('photo', photoId, { deletedAt: TEST_START_TIME })],
    });

    await admin.api.get(path).expect(404);
  });
});
