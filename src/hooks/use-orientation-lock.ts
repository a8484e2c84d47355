import { useEffect } from 'react';

import { useAdapters } from './use-adapters';
import { useLayout } from './use-layout';

/** Holds a tablet in landscape and a phone in portrait. */
export function useOrientationLock(): void {
  const { orientation } = useAdapters();
  const { isTablet } = useLayout();

  useEffect(() => {
    // A multitasking window cannot be locked. The layout then follows the window's size.
    orientation.lock(isTablet ? 'landscape' : 'portrait').catch(() => undefined);
  }, [orientation, isTablet]);
}
