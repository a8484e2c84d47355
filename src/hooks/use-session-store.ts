import type { SessionStoreState } from '@/stores/session-store';

import { useAppRuntime } from './app-provider';
import { useStoreSelector } from './use-store-selector';

/** The session's status and actions, on any screen. Signed-in screens use `useSession`. */
export function useSessionStore<Selection>(
  selector: (state: SessionStoreState) => Selection,
): Selection {
  return useStoreSelector(useAppRuntime().sessionStore, selector);
}
