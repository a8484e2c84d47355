import { createStore } from 'zustand/vanilla';

import { getSettings } from '@/api/generated/sdk.gen';
import type { Department, Settings } from '@/api/generated/types.gen';
import { zSettings } from '@/api/generated/zod.gen';
import {
  applySettingsEdit,
  buildSettingsRequest,
  createEmptySettings,
  type SettingsEdit,
} from '@/domain/settings/settings-edit';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { QueuedRequest } from '../queue/types';
import type { WriteQueue } from '../queue/write-queue';
import type { CachedResource, ResourceDefinition, ResourceState } from './cached-resource';

export const SETTINGS_RESOURCE: ResourceDefinition<Settings> = {
  name: 'settings',
  schema: zSettings,
  load: (options) => getSettings(options),
};

export interface SettingsState {
  /** The server's settings with the queued edits applied. Empty until the first load. */
  data: Settings;
  status: ResourceState<Settings>['status'];
}

export interface SettingsResource {
  store: ReadonlyStore<SettingsState>;
  refresh(): void;
  /** @throws When the edit could not be stored. */
  queueEdit(edit: SettingsEdit): void;
  applyAcceptedRequest(request: QueuedRequest): void;
}

export function createSettingsResource(
  resource: CachedResource<Settings>,
  queue: WriteQueue,
  department: Department,
): SettingsResource {
  function buildState(): SettingsState {
    const { data = createEmptySettings(department), status } = resource.store.getState();
    const edits = queue.store.getState().requests.flatMap((request) => request.settingsEdit ?? []);
    return { data: edits.reduce(applySettingsEdit, data), status };
  }

  const store = createStore(buildState);
  resource.store.subscribe(() => store.setState(buildState()));
  queue.store.subscribe((state, previousState) => {
    if (state.requests !== previousState.requests) store.setState(buildState());
  });

  return {
    store,
    refresh: resource.refresh,
    queueEdit(settingsEdit) {
      const description = settingsEdit.summary;
      queue.appendRequest({ ...buildSettingsRequest(settingsEdit), description, settingsEdit });
    },
    applyAcceptedRequest({ settingsEdit }) {
      if (settingsEdit) resource.update((settings) => applySettingsEdit(settings, settingsEdit));
    },
  };
}
