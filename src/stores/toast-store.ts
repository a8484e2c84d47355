import { createStore, type StoreApi } from 'zustand/vanilla';

const DURATIONS_MS = { neutral: 6000, danger: 10_000 };

export interface Toast {
  id: number;
  message: string;
  tone: keyof typeof DURATIONS_MS;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. The new one dismisses itself. */
  showToast(toast: Pick<Toast, 'message' | 'action'> & Partial<Pick<Toast, 'tone'>>): void;
  /** Does nothing when another toast has replaced `toastId`. */
  dismissToast(toastId: number): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let lastToastId = 0;
  let dismissTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast({ message, action, tone = 'neutral' }) {
      lastToastId += 1;
      const id = lastToastId;
      clearTimeout(dismissTimeout);
      dismissTimeout = setTimeout(() => get().dismissToast(id), DURATIONS_MS[tone]);
      set({ toast: { id, message, action, tone } });
    },
    dismissToast(toastId) {
      if (get().toast?.id === toastId) set({ toast: null });
    },
  }));
}
