import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@/adapters/notifications/types';
import { addAbortListener } from '@/lib/async';
import { createVersionedStorage } from '@/services/storage/versioned-storage';

import type { FeatureStoreContext } from '../feature-store-context';

const SOUND_KEY = 'isSoundEnabled';
const REQUESTED_KEY = 'hasRequestedPermission';

export interface AlertPreferencesState {
  isSoundEnabled: boolean;
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  setSoundEnabled(isSoundEnabled: boolean): void;
  /** Shows the system prompt, or the system settings once the prompt can no longer grant it. */
  requestPermission(): Promise<void>;
}

/** What the user and the system allow on this device, whoever is signed in. */
export function createAlertPreferencesStore({
  adapters: { appState, notifications, storage: storageAdapter },
  signal,
}: FeatureStoreContext): StoreApi<AlertPreferencesState> {
  const storage = createVersionedStorage(storageAdapter).createScope('alerts');

  const store = createStore<AlertPreferencesState>((set) => ({
    isSoundEnabled: storage.read(SOUND_KEY, z.boolean()) ?? true,
    permission: null,
    setSoundEnabled(isSoundEnabled) {
      storage.tryWrite(SOUND_KEY, isSoundEnabled);
      set({ isSoundEnabled });
    },
    async requestPermission() {
      const permission = await notifications.requestPermission();
      set({ permission });
      if (permission !== 'granted') await notifications.openPermissionSettings();
    },
  }));

  function setPermission(result: Promise<NotificationPermission>): void {
    // A permission that cannot be read is reported as missing, so the IC does not rely on it.
    void result.catch(() => 'denied' as const).then((permission) => store.setState({ permission }));
  }

  // Asking at the first sign-in keeps the system prompt away from a running incident.
  const hasRequested = storage.read(REQUESTED_KEY, z.boolean()) ?? false;
  setPermission(hasRequested ? notifications.getPermission() : notifications.requestPermission());
  storage.tryWrite(REQUESTED_KEY, true);

  addAbortListener(
    signal,
    appState.subscribe((isForeground) => {
      if (isForeground) setPermission(notifications.getPermission());
    }),
  );
  return store;
}
