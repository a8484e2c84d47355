import { markLessonWatched } from '@/api/generated/sdk.gen';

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
}
