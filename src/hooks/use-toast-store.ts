import type { ToastState } from '@/stores/toast-store';

import { useAppRuntime } from './app-provider';
import { useStoreSelector } from './use-store-selector';

export function useToastStore<Selection>(selector: (state: ToastState) => Selection): Selection {
  return useStoreSelector(useAppRuntime().toastStore, selector);
}
