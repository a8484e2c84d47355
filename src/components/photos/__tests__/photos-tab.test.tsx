import { FakeApiError } from '@dev/fake-server/route';
import { PHOTO_URL } from '@dev/fake-server/routes/photos';
import { OFFICER } from '@dev/testing/builders/department';
import {
  buildIncident,
  getTimestamp,
  INCIDENT_ID,
  runCommand,
} from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import {
  advanceApp,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '@dev/testing/render-app';
import { createTestAdapters } from '@dev/testing/test-adapters';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { v4 } from 'uuid';

import { closeIncident } from '@/domain/closing/close-incident';
import { addPhoto, listPhotos, type Photo } from '@/domain/photos/photos';

const WITH_PHOTO = runCommand(buildIncident(), addPhoto, {
  photoId: v4(),
  takenAt: null,
  position: null,
});

function renderTab(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({
    route: `/incidents/${INCIDENT_ID}?tab=photos`,
    incidents: [buildIncident()],
    ...options,
  });
}

function listStoredPhotos({ server }: RenderedApp): Photo[] {
  return listPhotos(server.database.getIncident(INCIDENT_ID));
}

describe('adding a photo', () => {
  it('stamps it with the time and the location', async () => {
    const app = await renderTab();
    app.adapters.location.setResult({ status: 'granted', position: { lat: 42.37, lon: -71.1 } });

    await pressControl('Take photo');

    expect(screen.getByRole('button', { name: 'Photo at 14:01, BC Morgan' })).toBeOnTheScreen();
    expect(listStoredPhotos(app)).toMatchObject([
      { takenAt: getTimestamp(1), lat: 42.37, lon: -71.1 },
    ]);
  });

  it('limits the wait for the location to 3 seconds', async () => {
    const app = await renderTab();
    const locationSpy = jest.spyOn(app.adapters.location, 'getCurrentPosition');

    await pressControl('Take photo');

    expect(locationSpy).toHaveBeenCalledWith(expect.objectContaining({ timeoutMs: 3_000 }));
  });

  it('leaves out the location when it is denied', async () => {
    const app = await renderTab();
    app.adapters.location.setResult({ status: 'denied' });

    await pressControl('From library');

    expect(listStoredPhotos(app)).toMatchObject([{ lat: null, lon: null }]);
  });

  it('offers only the library when the camera is denied', async () => {
    const adapters = createTestAdapters();
    adapters.photoPicker.cameraPermission = 'denied';

    await renderTab({ adapters });

    expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'From library' })).toBeOnTheScreen();
  });

  it('opens the system settings from the denied-camera banner', async () => {
    const adapters = createTestAdapters();
    adapters.photoPicker.cameraPermission = 'denied';
    await renderTab({ adapters });

    await pressControl('Settings');

    expect(adapters.appState.openedSettingsCount).toBe(1);
  });

  it('writes nothing when the picker is canceled', async () => {
    const app = await renderTab();
    app.adapters.photoPicker.photos = [];

    await pressControl('Take photo');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('says that nothing was saved when storage is full', async () => {
    const app = await renderTab();
    app.adapters.files.isFull = true;

    await pressControl('Take photo');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(listStoredPhotos(app)).toEqual([]);
  });

  it('can be undone', async () => {
    const app = await renderTab();
    await pressControl('Take photo');

    await pressControl('Undo');

    expect(listStoredPhotos(app)).toEqual([]);
  });

  it('recovers a photo when Android ended the app while the camera was open', async () => {
    const adapters = createTestAdapters();
    adapters.photoPicker.takePhoto = () => new Promise(() => undefined);
    const app = await renderTab({ adapters });
    await pressControl('Take photo');
    adapters.photoPicker.interruptedPhotos = [{ uri: 'file:///camera/2.jpg', takenAt: null }];

    await app.restart();

    expect(listStoredPhotos(app)).toHaveLength(1);
  });
});

describe('upload state', () => {
  it('reads "Waiting to upload" offline', async () => {
    const app = await renderTab();
    await app.setConnected(false);

    await pressControl('Take photo');

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('lets a refused upload be retried from the viewer', async () => {
    const app = await renderTab();
    app.server.injectFault('PUT', PHOTO_URL, new FakeApiError(403, 'forbidden'));
    await pressControl('Take photo');
    await pressControl(/Not uploaded$/);

    await pressControl('Retry');

    expect(app.server.listRequests('PUT', PHOTO_URL)).toHaveLength(2);
    expect(screen.queryByText(/didn’t accept this photo/)).not.toBeOnTheScreen();
  });

  it("says that another device's image has not arrived", async () => {
    await renderTab({ incidents: [WITH_PHOTO] });
    await advanceApp(200);

    expect(screen.getByText('Still on the device that took it')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('shows the next photo after a swipe to the left', async () => {
    await renderTab();
    await pressControl('Take photo');
    await advanceApp(60_000);
    await pressControl('Take photo');
    await pressControl(/^Photo at 14:02/);

    await advanceApp(0, () =>
      fireGestureHandler(getByGestureTestId('photo-swipe'), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: -120 },
        { state: State.END, translationX: -120 },
      ]),
    );

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});

describe('deleting a photo', () => {
  it('is possible for its author, also after the incident has closed', async () => {
    const app = await renderTab({ incidents: [runCommand(WITH_PHOTO, closeIncident, undefined)] });
    await advanceApp(200);
    await pressControl(/^Photo at/);

    await pressControl('Delete photo');
    await pressControl('Delete');

    expect(listStoredPhotos(app)).toEqual([]);
  });

  it('is not offered to anyone else', async () => {
    await renderTab({ incidents: [WITH_PHOTO], member: OFFICER });

    await pressControl(/^Photo at/);

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete photo' })).not.toBeOnTheScreen();
  });
});
