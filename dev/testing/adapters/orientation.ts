import type { Orientation, OrientationAdapter } from '@/adapters/orientation/types';

export interface TestOrientation extends OrientationAdapter {
  getLock: () => Orientation | null;
}

export function createTestOrientation(): TestOrientation {
  let currentLock: Orientation | null = null;
  return {
    async lock(orientation) {
      currentLock = orientation;
    },
    getLock: () => currentLock,
  };
}
