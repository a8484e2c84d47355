import { markLessonWatched } from '@/api/generated/sdk.gen';

import { stallRequests } from '../support/conditions';
import { LAYOUTS } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const layout of LAYOUTS) {
  test(`training on a ${layout}`, async ({ admin, openDevice }) => {
    await markLessonWatched({ client: admin.client, path: { videoId: 'starting-an-incident' } });
    const page = await openDevice({ layout, session: admin, path: '/training' });
    await expect(page.getByText('1 of 6 lessons watched')).toBeVisible();
    await captureScreen(page, 'training');

    await page.getByRole('button', { name: /Assigning and timers/ }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    await captureScreen(page, 'lesson');

    await page.context().setOffline(true);
    await page.getByRole('button', { name: /PAR and Mayday/ }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'lesson-offline');
  });

  test(`training with no lessons on a ${layout}`, async ({ server, admin, openDevice }) => {
    const lessonsUrl = `${server.url}/lessons`;
    const page = await openDevice({ layout, session: admin });
    const failRequests = await stallRequests(page, lessonsUrl);
    await page.getByRole('tab', { name: 'Training' }).click();
    await captureScreen(page, 'training-loading');

    failRequests();
    await expect(page.getByText('Couldn’t load the lessons')).toBeVisible();
    await captureScreen(page, 'training-error');

    await page.context().setOffline(true);
    await expect(page.getByText('Lessons need a connection')).toBeVisible();
    await captureScreen(page, 'training-offline');

    await page.context().setOffline(false);
    await page.route(lessonsUrl, (route) => route.fulfill({ json: { lessons: [] } }));
    await page.reload();
    await expect(page.getByText('No lessons yet')).toBeVisible();
    await captureScreen(page, 'training-empty');
  });
}
