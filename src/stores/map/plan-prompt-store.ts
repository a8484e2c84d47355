import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FeatureStoreContext } from '@/stores/feature-store-context';

const STORAGE_KEY = 'dismissedPlanPrompts';
const MAX_DISMISSAL_COUNT = 100;

export interface PlanPromptState {
  /** Each key names an incident and a plan. */
  dismissedKeys: string[];
  dismissPrompt: (key: string) => void;
}

/** Remembers, on this device, which "pre-plan available" prompts the user has dismissed. */
export function createPlanPromptStore({
  departmentServices: { storage },
}: FeatureStoreContext): StoreApi<PlanPromptState> {
  return createStore<PlanPromptState>((set, get) => ({
    dismissedKeys: storage.read(STORAGE_KEY, z.array(z.string())) ?? [],
    dismissPrompt(key) {
      const dismissedKeys = [key, ...get().dismissedKeys].slice(0, MAX_DISMISSAL_COUNT);
      storage.tryWrite(STORAGE_KEY, dismissedKeys);
      set({ dismissedKeys });
    },
  }));
}
