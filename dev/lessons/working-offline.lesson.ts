import { getTaskChip, getUnitCard } from '../../e2e/support/board';
import { getButton } from '../../e2e/support/controls';
import { expect, test } from '../../e2e/support/fixtures';
import { getTab, openAlderFire } from './navigation';
import { Recorder } from './recorder';
import { saveLesson } from './save-lesson';

test('Working offline', async ({ demo, openDevice }) => {
  const page = await openDevice({ session: demo.admin });
  await openAlderFire(page);
  const syncedStatus = page.getByText('Synced', { exact: true });
  const offlineBanner = page.getByRole('status').filter({ hasText: 'Offline — saving locally' });
  await expect(syncedStatus).toBeVisible();
  const recorder = new Recorder(page);

  await recorder.showCaption('Synced means that the server has everything from this device.', () =>
    recorder.highlight(syncedStatus),
  );
  await recorder.showCaption(
    'When the signal drops, a banner tells you. Nothing else changes.',
    async () => {
      await page.context().setOffline(true);
      await recorder.highlight(offlineBanner);
    },
  );
  await recorder.showCaption(
    'Keep commanding. Assignments, timers and PAR all work on this device.',
    async () => {
      await recorder.tap(getTaskChip(page, 'Roof ventilation'));
      await recorder.tap(getUnitCard(page, 'Ladder 2'));
    },
  );
  await recorder.showCaption('So do victims. One tap on a triage color adds one.', async () => {
    await recorder.tap(getTab(page, 'Victims'));
    await recorder.tap(getButton(page, 'Add delayed victim'));
  });
  await recorder.showCaption(
    'Each entry is stored at once with its time, and survives a restart.',
    async () => {
      await recorder.tap(getTab(page, 'Log'));
      await recorder.tap(getButton(page, 'Add note'));
      await recorder.type(page.getByLabel('Note', { exact: true }), 'Gas shut off on side B');
      await recorder.tap(getButton(page, 'Add to log'));
    },
  );
  await recorder.captureThumbnail();
  await recorder.showCaption(
    'The banner counts what is waiting. Other devices can’t see it yet, so use the radio.',
    () => recorder.highlight(offlineBanner),
  );
  await recorder.showCaption(
    'When the signal returns, everything uploads on its own, in order.',
    async () => {
      await page.context().setOffline(false);
      await recorder.highlight(syncedStatus);
    },
  );

  await saveLesson(recorder, {
    videoId: 'working-offline',
    position: 5,
    title: 'Working offline',
    summary: 'Keep running command with no signal, and lose nothing.',
  });
});
