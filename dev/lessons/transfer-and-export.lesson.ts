import { getButton } from '../../e2e/support/controls';
import { expect, test } from '../../e2e/support/fixtures';
import { createAccount } from '../seed/accounts';
import { getDialogButton, getTab, openAlderFire } from './navigation';
import { Recorder } from './recorder';
import { saveLesson } from './save-lesson';

test('Transfer and export', async ({ demo, openDevice }) => {
  const deputy = await createAccount(demo.admin, {
    name: 'Alex Barnes',
    rank: 'Deputy chief',
    role: 'officer',
  });
  const page = await openDevice({ session: demo.admin });
  await openAlderFire(page);
  const deputyPage = await openDevice({ session: deputy });
  await openAlderFire(deputyPage);
  const recorder = new Recorder(page);

  await recorder.showCaption('To hand over, open the menu and tap Transfer command.', async () => {
    await recorder.tap(getButton(page, 'Incident menu'));
    await recorder.tap(getDialogButton(page, 'Transfer command'));
  });
  await recorder.showCaption(
    'Pick a signed-in member. You can also record a transfer made by radio.',
    () => recorder.tap(getDialogButton(page, /Alex Barnes/)),
  );

  recorder.page = deputyPage;
  await expect(getButton(deputyPage, 'Accept command')).toBeVisible();
  await recorder.captureThumbnail();
  await recorder.showCaption(
    'On their device they get a short briefing, and two minutes to answer.',
    () => recorder.highlight(getButton(deputyPage, 'Accept command')),
  );
  await recorder.showCaption(
    'Once they accept, command changes on every device and both steps are logged.',
    async () => {
      await recorder.tap(getButton(deputyPage, 'Accept command'));
      await recorder.tap(getTab(deputyPage, 'Log'));
    },
  );
  await recorder.showCaption(
    'When the job is done, close the incident from the menu.',
    async () => {
      await recorder.tap(getButton(deputyPage, 'Incident menu'));
      await recorder.tap(getDialogButton(deputyPage, 'Close incident'));
    },
  );
  await recorder.showCaption(
    'Bugle first lists anything still open. Check it before you close: every unit is released.',
    () => recorder.highlight(deputyPage.getByRole('dialog').getByRole('status').first()),
  );
  await recorder.showCaption('You can export at any time, before or after closing.', async () => {
    await recorder.tap(getDialogButton(deputyPage, 'Cancel'));
    await recorder.tap(getButton(deputyPage, 'Incident menu'));
    await recorder.tap(getDialogButton(deputyPage, 'Export'));
  });
  await recorder.showCaption(
    'Choose the PDF report, an ICS 214 or a spreadsheet, then send or save it.',
    () => recorder.highlight(getDialogButton(deputyPage, /Incident report/)),
  );

  await saveLesson(recorder, {
    videoId: 'transfer-and-export',
    position: 6,
    title: 'Transfer and export',
    summary: 'Hand over command, close the incident and send the report.',
  });
});
