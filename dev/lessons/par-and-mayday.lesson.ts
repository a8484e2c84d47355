import { getButton } from '../../e2e/support/controls';
import { test } from '../../e2e/support/fixtures';
import { getEmergencyBar } from '../../e2e/support/safety';
import { getDialogButton, getTab, openAlderFire } from './navigation';
import { Recorder } from './recorder';
import { saveLesson } from './save-lesson';

test('PAR and Mayday', async ({ demo, openDevice }) => {
  const page = await openDevice({ session: demo.admin });
  await openAlderFire(page);
  const recorder = new Recorder(page);
  const dialog = page.getByRole('dialog');

  await recorder.showCaption(
    'A PAR starts on its own at the set interval. You can also start one at any time.',
    async () => {
      await recorder.tap(getTab(page, 'PAR'));
      await recorder.tap(getButton(page, 'Start PAR'));
    },
  );
  await recorder.showCaption(
    'Crews in the hazard zone come first. Tap Accounted as each one answers.',
    async () => {
      await recorder.tap(getButton(page, 'Engine 2 accounted'));
      await recorder.tap(getButton(page, 'Ladder 1 accounted'));
    },
  );
  await recorder.showCaption(
    'If a crew is short or silent, tap Missing and mark who.',
    async () => {
      await recorder.tap(getButton(page, 'Engine 1 missing'));
      await recorder.tap(dialog.getByRole('checkbox', { name: 'FF Kim' }));
      await recorder.tap(getButton(dialog, 'Close'));
    },
  );
  await recorder.showCaption('The red alert stays on every device until you mark them found.', () =>
    recorder.highlight(getEmergencyBar(page, /MISSING/)),
  );
  await recorder.showCaption(
    'For a Mayday, tap MAYDAY, then the unit. A new PAR starts for everyone.',
    async () => {
      await recorder.tap(getButton(page, 'Declare a Mayday'));
      await recorder.tap(getButton(page, 'Mayday from Engine 1'));
    },
  );
  await recorder.captureThumbnail();
  await recorder.showCaption('Record who, what, where and air without typing.', async () => {
    await recorder.tap(getButton(page, 'Who, what, where, air'));
    await recorder.tap(dialog.getByRole('checkbox', { name: 'Fell through floor' }));
    await recorder.tap(dialog.getByRole('checkbox', { name: 'Basement' }));
    await recorder.tap(dialog.getByRole('radio', { name: 'Half' }));
    await recorder.tap(getDialogButton(page, 'Done'));
  });
  await recorder.showCaption(
    'Deploy the RIT, then work down the checklist. Bugle warns you until a new RIT stands by.',
    async () => {
      await recorder.tap(getButton(page, 'Deploy Engine 4'));
      await recorder.tap(page.getByRole('checkbox', { name: 'Acknowledge the caller' }));
    },
  );
  await recorder.showCaption(
    'The Mayday stays open until you resolve it. Always follow your department’s procedure.',
    () => recorder.highlight(getButton(page, 'Resolve Mayday…')),
  );

  await saveLesson(recorder, {
    videoId: 'par-and-mayday',
    position: 3,
    title: 'PAR and Mayday',
    summary: 'Account for every crew, and run a Mayday from one panel.',
  });
});
