import { getButton } from '../../e2e/support/controls';
import { test } from '../../e2e/support/fixtures';
import { getIncidentPin, getMapPoint, getPin, waitForMap } from '../../e2e/support/map';
import { getTab, openAlderFire } from './navigation';
import { Recorder } from './recorder';
import { saveLesson } from './save-lesson';

test('Map and measure', async ({ demo, openDevice }) => {
  const page = await openDevice({ session: demo.admin });
  await openAlderFire(page);
  await getTab(page, 'Map').tap();
  await waitForMap(page);
  const recorder = new Recorder(page);
  const measureSwitch = page.getByRole('switch', { name: 'Measure' });
  const hydrant = getPin(page, /^Hydrant H-41 /);

  await recorder.showCaption(
    'The Map tab shows the incident, your units, markers and hydrants.',
    () => recorder.highlight(getIncidentPin(page)),
  );
  await recorder.showCaption('Each hydrant shows its flow in GPM, in the color of its class.', () =>
    recorder.highlight(hydrant),
  );
  await recorder.showCaption(
    'To measure, tap the ruler and swipe between two points.',
    async () => {
      await recorder.tap(measureSwitch);
      await recorder.drag(getIncidentPin(page), hydrant);
    },
  );
  await recorder.captureThumbnail();
  await recorder.showCaption(
    'You get the distance, the nearest hydrant and the least hose you need. The real lay is longer.',
    () => recorder.highlight(page.getByRole('group', { name: 'Measure' })),
  );
  await recorder.showCaption('One tap adds the measurement to the log.', () =>
    recorder.tap(getButton(page, 'Add to log')),
  );
  await recorder.showCaption(
    'Press and hold to place a roadblock, a hazard or staging. Every device sees it.',
    async () => {
      await recorder.longPress(await getMapPoint(page, 0.55, 0.22), page.getByRole('dialog'));
      await recorder.tap(getButton(page, 'Roadblock'));
    },
  );
  await recorder.showCaption(
    'If the building has a pre-plan, it is one tap away, even with no signal.',
    () => recorder.highlight(page.getByRole('button', { name: /^Pre-plan/ })),
  );

  await saveLesson(recorder, {
    videoId: 'map-and-measure',
    position: 4,
    title: 'Map and measure',
    summary: 'Find water, measure the lay and mark the scene.',
  });
});
