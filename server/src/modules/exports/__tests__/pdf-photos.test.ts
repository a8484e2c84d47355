import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { downloadExport, fetchPdfText } from '../../../testing/test-exports.js';
import { buildChange, getMinuteTime, startWorkingFire } from '../../../testing/test-fireground.js';
import { appendEntry } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';

const server = useTestServer();
let admin: TestUser;
let incidentId: string;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
  server.clock.set(getMinuteTime(20 * 60));
  incidentId = await startWorkingFire(admin);
});

describe('photos in the report', () => {
  const JPEG_STREAM_FILTER = '/DCTDecode';

  async function addPhoto(image: Buffer): Promise<string> {
    const photoId = randomUUID();
    const changes = [buildChange('photo', { takenAt: getMinuteTime(0) }, photoId)];
    await appendEntry(admin, incidentId, { kind: 'photoAdded', text: 'Side C photo', changes });
    await admin.api
      .put(`/incidents/${incidentId}/photos/${photoId}`)
      .type('image/jpeg')
      .send(image)
      .expect(204);
    return photoId;
  }

  function readJpeg(): Promise<Buffer> {
    return readFile(new URL('photo.jpg', import.meta.url));
  }

  it('embeds an uploaded image', async () => {
    await addPhoto(await readJpeg());

    expect((await downloadExport(admin, incidentId, 'pdf')).includes(JPEG_STREAM_FILTER)).toBe(
      true,
    );
  });

  it('leaves out a deleted image and marks its log entry', async () => {
    const photoId = await addPhoto(await readJpeg());
    const changes = [buildChange('photo', { deletedAt: getMinuteTime(1) }, photoId)];

    await appendEntry(admin, incidentId, { kind: 'photoDeleted', at: getMinuteTime(1), changes });

    expect((await downloadExport(admin, incidentId, 'pdf')).includes(JPEG_STREAM_FILTER)).toBe(
      false,
    );
    expect(await fetchPdfText(admin, incidentId)).toContain('[Deleted] Side C photo');
  });

  it('prints a notice in place of a damaged image', async () => {
    await addPhoto((await readJpeg()).subarray(0, 30));

    expect(await fetchPdfText(admin, incidentId)).toContain('This photo cannot be printed');
  });
});
