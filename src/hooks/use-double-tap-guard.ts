import { useRef } from 'react';

import { useServices } from './use-services';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * For a control whose action changes after a tap. The returned function runs `action` unless it
 * ran one within the last `DOUBLE_TAP_INTERVAL_MS`.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const lastTapTimeRef = useRef(0);

  return (action) => {
    const now = clock.getTime();
    if (Math.abs(now - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = now;
    action();
  };
}
