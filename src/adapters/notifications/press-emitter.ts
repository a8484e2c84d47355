import type { NotificationsAdapter, NotificationTarget } from './types';

interface PressEmitter {
  emit(target: NotificationTarget): void;
  subscribe: NotificationsAdapter['subscribeToPress'];
}

/** Passes notification taps to one listener, and buffers the latest tap while there is none. */
export function createPressEmitter(): PressEmitter {
  let currentListener: ((target: NotificationTarget) => void) | null = null;
  let bufferedTarget: NotificationTarget | null = null;

  function emitPress(target: NotificationTarget): void {
    bufferedTarget = currentListener ? null : target;
    currentListener?.(target);
  }

  return {
    emit: emitPress,
    subscribe(listener) {
      currentListener = listener;
      if (bufferedTarget) emitPress(bufferedTarget);
      return () => {
        currentListener = null;
      };
    },
  };
}
