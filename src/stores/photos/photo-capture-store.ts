import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FixOptions } from '@/adapters/location/types';
import type { PickedPhoto } from '@/adapters/photo-picker/types';
import { undoEntry } from '@/domain/log/undo-entry';
import { addAbortListener } from '@/lib/async';
import { StorageWriteError } from '@/services/storage/versioned-storage';

import type { FeatureStoreContext } from '../feature-store-context';

const MAX_EDGE_PX = 1920;
const PICKING_KEY = 'pickingIncidentId';
/** A photo is stored only after its position is known, and the next one waits for that. */
const PHOTO_FIX_OPTIONS: FixOptions = { maxAgeMs: 60_000, timeoutMs: 3_000 };

export interface PhotoCaptureState {
  isCameraDenied: boolean;
  /** True from the moment a picker opens until its photos are stored. */
  isBusy: boolean;
  /** The incident that picked photos are being resized and stored for. */
  savingIncidentId: string | null;
  addPhotos(incidentId: string, source: 'camera' | 'library'): Promise<void>;
}

/** Takes or picks photos and adds them. It outlives the Photos tab, as does a save in progress. */
export function createPhotoCaptureStore(context: FeatureStoreContext): StoreApi<PhotoCaptureState> {
  const { appState, haptics, location, photoPicker } = context.adapters;
  const { photos, storage, writer } = context.departmentServices;
  const { showToast } = context.toastStore.getState();
  const { t } = context.translator;

  function showFailure(error: unknown): void {
    haptics.play('error');
    const message = t(
      error instanceof StorageWriteError ? 'sync.toast.storageFull' : 'photos.failed',
    );
    showToast({ message, tone: 'danger' });
  }

  function undoEntries(incidentId: string, entryIds: string[]): void {
    try {
      entryIds.forEach((entryId) => writer.runCommand(incidentId, undoEntry, { entryId }));
    } catch (error) {
      showFailure(error);
    }
  }

  async function savePhotos(incidentId: string, pickedPhotos: PickedPhoto[]): Promise<void> {
    if (pickedPhotos.length === 0) return;
    store.setState({ savingIncidentId: incidentId });
    const pickedAt = context.services.clock.getTime();
    const locationResult = await location.getCurrentPosition(PHOTO_FIX_OPTIONS);
    const position = locationResult.status === 'granted' ? locationResult.position : null;

    const entryIds: string[] = [];
    for (const { uri, takenAt } of pickedPhotos) {
      const jpeg = await photoPicker.encodeJpeg(uri, MAX_EDGE_PX);
      const entry = await photos.add(incidentId, { takenAt: takenAt ?? pickedAt, position }, jpeg);
      if (!entry) throw new Error(`Incident ${incidentId} is no longer on this device`);
      entryIds.push(entry.id);
    }
    haptics.play('success');
    showToast({
      message: t('photos.added', { count: entryIds.length }),
      action: { label: t('common.undo'), onPress: () => undoEntries(incidentId, entryIds) },
    });
  }

  async function runPicker(
    incidentId: string,
    pickPhotos: () => Promise<PickedPhoto[] | 'denied'>,
  ): Promise<void> {
    if (store.getState().isBusy) return;
    store.setState({ isBusy: true });
    storage.tryWrite(PICKING_KEY, incidentId);
    try {
      const result = await pickPhotos();
      if (result === 'denied') store.setState({ isCameraDenied: true });
      else await savePhotos(incidentId, result);
    } catch (error) {
      showFailure(error);
    } finally {
      storage.remove(PICKING_KEY);
      store.setState({ isBusy: false, savingIncidentId: null });
    }
  }

  async function refreshCameraPermission(): Promise<void> {
    const permission = await photoPicker.getCameraPermission().catch(() => 'undetermined');
    if (permission !== 'undetermined') store.setState({ isCameraDenied: permission === 'denied' });
  }

  const store = createStore<PhotoCaptureState>(() => ({
    isCameraDenied: false,
    isBusy: false,
    savingIncidentId: null,
    addPhotos: (incidentId, source) =>
      runPicker(
        incidentId,
        source === 'camera' ? photoPicker.takePhoto : photoPicker.pickFromLibrary,
      ),
  }));

  void refreshCameraPermission();
  addAbortListener(context.signal, appState.subscribe(refreshCameraPermission));
  const interruptedIncidentId = storage.read(PICKING_KEY, z.string());
  if (interruptedIncidentId)
    void runPicker(interruptedIncidentId, photoPicker.recoverInterruptedPick);
  return store;
}
