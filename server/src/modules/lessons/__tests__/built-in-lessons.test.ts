import { beforeAll, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { addLesson, installBuiltInLessons, removeLesson } from '../catalog.js';
import { type Lesson, lessonListSchema } from '../schemas.js';
import { buildLesson } from './media-fixtures.js';

const server = useTestServer();

beforeAll(() => installBuiltInLessons(server.dependencies.database));

async function fetchLessons(user?: TestUser): Promise<Lesson[]> {
  const { api } = user ?? (await createTestDepartment(server)).admin;
  return lessonListSchema.parse((await api.get('/lessons').expect(200)).body).lessons;
}

describe('built-in lessons', () => {
  it('lists the six lessons in teaching order', async () => {
    expect((await fetchLessons()).map(({ title }) => title)).toEqual([
      'Starting an incident',
      'Assigning and timers',
      'PAR and Mayday',
      'Map and measure',
      'Working offline',
      'Transfer and export',
    ]);
  });

  it('keeps each video under 90 seconds and 2 MB', async () => {
    for (const { durationSec, playerUrl } of await fetchLessons()) {
      const response = await fetch(playerUrl.replace('/player', '/video'));

      expect(durationSec).toBeLessThan(90);
      expect((await response.arrayBuffer()).byteLength).toBeLessThan(2_000_000);
      expect(response.headers.get('Content-Type')).toBe('video/mp4');
    }
  });

  it('keeps the watched state when they are installed again', async () => {
    const { admin } = await createTestDepartment(server);
    await admin.api.put('/lessons/starting-an-incident/watched').expect(204);

    await installBuiltInLessons(server.dependencies.database);

    expect((await fetchLessons(admin))[0]?.isWatched).toBe(true);
  });

  it('refuses to replace one', async () => {
    await expect(
      addLesson(server.dependencies.database, buildLesson('working-offline')),
    ).rejects.toThrow('built-in lesson');
  });

  it('refuses to remove one', async () => {
    await expect(removeLesson(server.dependencies.database, 'working-offline')).rejects.toThrow(
      'not an added lesson',
    );
  });
});
