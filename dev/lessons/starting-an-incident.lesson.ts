import { getButton } from '../../e2e/support/controls';
import { expect, test } from '../../e2e/support/fixtures';
import { getDialogButton, getTab } from './navigation';
import { Recorder } from './recorder';
import { saveLesson } from './save-lesson';

test('Starting an incident', async ({ demo, openDevice }) => {
  const page = await openDevice({ session: demo.admin });
  await expect(page.getByText('77 Mill Road')).toBeVisible();
  const recorder = new Recorder(page);

  await recorder.showCaption(
    'Running incidents are at the top of the list. Calls from CAD appear there on their own.',
    () => recorder.highlight(page.getByRole('button', { name: /418 Alder Street/ })),
  );
  await recorder.captureThumbnail();
  await recorder.showCaption('To start one yourself, tap New incident.', () =>
    recorder.tap(getButton(page, 'New incident')),
  );
  await recorder.showCaption(
    'Type the address if you have it. It can also wait until later.',
    async () => {
      await recorder.type(page.getByLabel('Address', { exact: true }), '35 Cedar Court');
      await expect(page.getByText('Pin set from the address')).toBeVisible();
    },
  );
  await recorder.showCaption(
    'Tap the incident type. The clock starts, and you have command.',
    async () => {
      await recorder.tap(getButton(page, 'Start Structure fire'));
      await recorder.highlight(page.getByRole('timer', { name: /^Incident clock/ }));
    },
  );
  await recorder.showCaption('The type brings its own tasks, benchmarks and checklists.', () =>
    recorder.highlight(page.getByRole('region', { name: 'Tasks' })),
  );
  await recorder.showCaption(
    'Add units as they arrive. Each brings the crew that is on duty.',
    async () => {
      await recorder.tap(getButton(page, 'Add unit or person'));
      await recorder.tap(page.getByRole('checkbox', { name: /^Engine 1/ }));
      await recorder.tap(page.getByRole('checkbox', { name: /^Engine 2/ }));
      await recorder.tap(getDialogButton(page, 'Add 2 units'));
    },
  );
  await recorder.showCaption(
    'Everything you do goes into the log with its time. There is nothing to save.',
    () => recorder.tap(getTab(page, 'Log')),
  );

  await saveLesson(recorder, {
    videoId: 'starting-an-incident',
    position: 1,
    title: 'Starting an incident',
    summary: 'Start the clock in two taps and put your first units on the board.',
  });
});
