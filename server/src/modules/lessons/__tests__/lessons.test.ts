import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { setSubscription } from '../../departments/service.js';
import { addLesson, type LessonInput, removeLesson } from '../catalog.js';
import { type Lesson, lessonListSchema } from '../schemas.js';
import { buildLesson, buildMp4 } from './media-fixtures.js';

const server = useTestServer();

async function fetchLesson(user: TestUser, videoId: string): Promise<Lesson | undefined> {
  const { body } = await user.api.get('/lessons').expect(200);
  return lessonListSchema.parse(body).lessons.find((lesson) => lesson.videoId === videoId);
}

async function setUpLesson(overrides?: Partial<LessonInput>) {
  const department = await createTestDepartment(server);
  const input = buildLesson(randomUUID(), overrides);
  await addLesson(server.dependencies.database, input);
  const lesson = await fetchLesson(department.admin, input.videoId);
  if (!lesson) throw new Error(`lesson ${input.videoId} is not listed`);
  const getPath = (name: string) =>
    `/lessons/${input.videoId}/${name}${new URL(lesson.playerUrl).search}`;
  return { department, input, lesson, getPath };
}

describe('lesson list', () => {
  it('reads the length from the video and the transcript from the captions', async () => {
    const { lesson } = await setUpLesson();

    expect(lesson).toMatchObject({ durationSec: 42, transcript: ['Key the radio.', 'Speak.'] });
  });

  it('has no thumbnail URL for a lesson without one', async () => {
    const { lesson } = await setUpLesson({ thumbnail: null });

    expect(lesson.thumbnailUrl).toBeNull();
  });

  it('marks a lesson as watched only for the member who watched it', async () => {
    const { department, lesson } = await setUpLesson();
    const trainee = await department.signIn('member');

    await trainee.api.put(`/lessons/${lesson.videoId}/watched`).expect(204);
    await trainee.api.put(`/lessons/${lesson.videoId}/watched`).expect(204);

    expect(await fetchLesson(trainee, lesson.videoId)).toMatchObject({ isWatched: true });
    expect(await fetchLesson(department.admin, lesson.videoId)).toMatchObject({ isWatched: false });
  });

  it('refuses a department whose subscription is inactive', async () => {
    const { department } = await setUpLesson();
    await setSubscription(server.dependencies.database, department.id, false);

    await department.admin.api.get('/lessons').expect(403);
  });
});

describe('lesson media', () => {
  it('serves the player page at the listed URL without a session', async () => {
    const { lesson } = await setUpLesson();

    const response = await fetch(lesson.playerUrl);

    expect(await response.text()).toContain('<video controls');
  });

  it('serves the whole video when no range is requested', async () => {
    const { input, getPath } = await setUpLesson();

    const response = await server.api
      .get(getPath('video'))
      .expect(200)
      .expect('Accept-Ranges', 'bytes');

    expect(response.body).toEqual(input.video);
  });

  it.each([
    ['bytes=4-7', 'bytes 4-7/142', 'ftyp'],
    ['bytes=136-', 'bytes 136-141/142', 'frames'],
    ['bytes=-3', 'bytes 139-141/142', 'mes'],
    ['bytes=140-9999', 'bytes 140-141/142', 'es'],
  ])('answers %s with 206 and %s', async (range, contentRange, expectedText) => {
    const { getPath } = await setUpLesson();

    const response = await server.api
      .get(getPath('video'))
      .set('Range', range)
      .expect(206)
      .expect('Content-Range', contentRange);

    expect(String(response.body)).toBe(expectedText);
  });

  it('answers a range past the end with 416', async () => {
    const { getPath } = await setUpLesson();

    await server.api
      .get(getPath('video'))
      .set('Range', 'bytes=142-')
      .expect(416)
      .expect('Content-Range', 'bytes */142');
  });

  it('sends the whole video when it was replaced during playback', async () => {
    const { input, getPath } = await setUpLesson();
    const { headers } = await server.api.get(getPath('video'));
    await addLesson(server.dependencies.database, { ...input, video: buildMp4(9, 'other') });

    await server.api
      .get(getPath('video'))
      .set({ Range: 'bytes=4-7', 'If-Range': String(headers.etag) })
      .expect(200);
  });

  it.each(['player', 'video', 'thumbnail', 'captions'])(
    'refuses the %s with the grant of another lesson',
    async (name) => {
      const first = await setUpLesson();
      const second = await setUpLesson();

      await server.api
        .get(first.getPath(name).replace(first.input.videoId, second.input.videoId))
        .expect(403);
    },
  );

  it('refuses a grant after two days', async () => {
    const { getPath } = await setUpLesson();

    server.clock.advance(2 * 86_400_000);

    await server.api.get(getPath('video')).expect(403);
  });
});

describe('adding and removing a lesson', () => {
  it.each([
    ['text as the video', { video: Buffer.from('not a video at all') }, 'complete MP4'],
    ['a truncated video', { video: buildMp4(42).subarray(0, 140) }, 'complete MP4'],
    ['a thumbnail that is not JPEG', { thumbnail: Buffer.from('GIF89a') }, 'JPEG'],
    ['SubRip captions', { captions: '1\n00:00:00,000 --> 00:00:01,000\nHello' }, 'WebVTT'],
  ])('refuses %s', async (_name, overrides, expectedMessage) => {
    await expect(
      addLesson(server.dependencies.database, buildLesson('invalid', overrides)),
    ).rejects.toThrow(expectedMessage);
  });

  it('replaces the lesson that has the same videoId', async () => {
    const { department, input } = await setUpLesson();

    await addLesson(server.dependencies.database, {
      ...input,
      title: 'Size-up',
      video: buildMp4(7),
    });

    expect(await fetchLesson(department.admin, input.videoId)).toMatchObject({
      title: 'Size-up',
      durationSec: 7,
    });
  });

  it('removes a lesson that has been watched', async () => {
    const { department, input } = await setUpLesson();
    await department.admin.api.put(`/lessons/${input.videoId}/watched`).expect(204);

    await removeLesson(server.dependencies.database, input.videoId);

    expect(await fetchLesson(department.admin, input.videoId)).toBeUndefined();
  });
});
