import { runServerCommand } from '@dev/stack/server-process';

import { expect, test } from './support/fixtures';

const VIDEO_TITLE = 'Video: Starting an incident';

test('a lesson plays from the server, seeks by range, and counts as watched', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice({ session: admin, path: '/training' });
  await expect(page.getByText('0 of 6 lessons watched')).toBeVisible();
  const videoResponse = page.waitForResponse(/\/video\?/);

  await page.getByRole('button', { name: /Starting an incident/ }).click();

  expect((await videoResponse).status()).toBe(206);
  const video = page.getByTitle(VIDEO_TITLE).contentFrame().locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
  await video.evaluate((element: HTMLVideoElement) => {
    element.currentTime = element.duration - 1;
  });
  await page.getByText('Watched', { exact: true }).last().waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('1 of 6 lessons watched')).toBeVisible();
});

test('a video that fails to load offers a retry', async ({ admin, openDevice }) => {
  const page = await openDevice({ session: admin, layout: 'phone', path: '/training' });
  await page.context().route(/\/video\?/, (route) => route.abort());
  await page.getByRole('button', { name: /Starting an incident/ }).click();
  await expect(page.getByText('The video didn’t load')).toBeVisible();

  await page.context().unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTitle(VIDEO_TITLE).contentFrame().locator('video')).toHaveJSProperty(
    'readyState',
    4,
  );
});

test('the provider adds a lesson with a command', async ({ server, admin, openDevice }) => {
  const videoId = '--video-id=radio-reports';
  const video = `--video=${require.resolve('../server/lessons/working-offline/video.mp4')}`;

  await runServerCommand(server.databaseUrl, 'add-lesson', [
    videoId,
    '--title=Radio reports',
    video,
  ]);

  try {
    const page = await openDevice({ session: admin, path: '/training' });
    await expect(page.getByRole('button', { name: /Lesson 7.*Radio reports/ })).toBeVisible();
  } finally {
    await runServerCommand(server.databaseUrl, 'remove-lesson', [videoId]);
  }
});
