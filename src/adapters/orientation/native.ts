import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { OrientationAdapter } from './types';

export const nativeOrientation: OrientationAdapter = {
  lock: (orientation) =>
    lockAsync(
      orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
    ),
};
