import type { OrientationAdapter } from '@/adapters/orientation/types';

/** A browser window has no orientation to lock: the preview follows the window's size. */
export const browserOrientation: OrientationAdapter = {
  lock: () => Promise.resolve(),
};
