import { getTaskChip, getUnitCard } from '../../e2e/support/board';
import { getButton } from '../../e2e/support/controls';
import { expect, test } from '../../e2e/support/fixtures';
import { getDialogButton, openAlderFire } from './navigation';
import { Recorder } from './recorder';
import { saveLesson } from './save-lesson';

test('Assigning and timers', async ({ demo, openDevice }) => {
  const page = await openDevice({ session: demo.admin });
  await openAlderFire(page);
  await expect(getUnitCard(page, 'Ladder 2')).toBeVisible();
  const recorder = new Recorder(page);
  await recorder.captureThumbnail();

  await recorder.showCaption('To give an order, drag a task onto a unit.', () =>
    recorder.drag(getTaskChip(page, 'Roof ventilation'), getUnitCard(page, 'Ladder 2')),
  );
  await recorder.showCaption(
    'A red border means a high-risk task. That crew is in the hazard zone.',
    () => recorder.highlight(getUnitCard(page, 'Ladder 2')),
  );
  await recorder.showCaption(
    'With gloves on, tap the task and then the unit. Undo takes it back.',
    async () => {
      await recorder.tap(getTaskChip(page, 'Secondary search'));
      await recorder.tap(getUnitCard(page, 'Engine 71'));
      await recorder.tap(getButton(page, 'Undo'));
    },
  );
  await recorder.showCaption(
    'Each unit has a timer. It turns amber at the warning time, here 10 minutes.',
    () => recorder.highlight(getUnitCard(page, 'Engine 2')),
  );
  await recorder.showCaption(
    'At the alarm time, here 20 minutes, it turns red and sounds. Relieve that crew.',
    () => recorder.highlight(getUnitCard(page, 'Engine 1')),
  );
  await recorder.showCaption(
    'Give a task that is already held, and Bugle asks whether to add a unit or relieve one.',
    async () => {
      await recorder.drag(getTaskChip(page, 'Fire attack'), getUnitCard(page, 'Engine 71'));
      await recorder.tap(getDialogButton(page, 'Relieve Engine 1'));
    },
  );
  await recorder.showCaption(
    'The timer follows the air, not the task. After a cylinder change, tap the unit, then Fresh air.',
    async () => {
      await recorder.tap(getUnitCard(page, 'Engine 1'));
      await recorder.tap(getDialogButton(page, 'Fresh air'));
    },
  );

  await saveLesson(recorder, {
    videoId: 'assigning-and-timers',
    position: 2,
    title: 'Assigning and timers',
    summary: 'Give orders by drag or tap, read the timers and relieve a crew.',
  });
});
