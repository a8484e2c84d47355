import { createStore, type StoreApi } from 'zustand';

export interface ModalQueueState {
  /** The one modal that may be on screen. */
  presentedId: string | null;
  /** Asks for the screen, and returns the function that gives it up. */
  requestPresentation: (id: string) => () => void;
}

/**
 * iOS refuses to present a modal while another is presented or still being dismissed. The latest
 * request therefore replaces the presented modal after `dismissalDelayMs`, and the earlier modal
 * returns when the later one closes.
 */
export function createModalQueue(dismissalDelayMs: number): StoreApi<ModalQueueState> {
  let requestedIds: string[] = [];
  let isDismissing = false;

  return createStore<ModalQueueState>((set, get) => {
    function presentLatest(): void {
      const latestId = requestedIds.at(-1) ?? null;
      const { presentedId } = get();
      if (isDismissing || latestId === presentedId) return;
      if (presentedId === null || dismissalDelayMs === 0) {
        set({ presentedId: latestId });
        return;
      }
      isDismissing = true;
      set({ presentedId: null });
      setTimeout(() => {
        isDismissing = false;
        presentLatest();
      }, dismissalDelayMs);
    }

    return {
      presentedId: null,
      requestPresentation(id) {
        requestedIds = [...requestedIds, id];
        presentLatest();
        return () => {
          requestedIds = requestedIds.filter((requestedId) => requestedId !== id);
          presentLatest();
        };
      },
    };
  });
}
