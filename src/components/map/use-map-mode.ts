import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import type { MeasuredLine } from '@/domain/map/measurement';

import type { Placement } from './placement';

/** What a touch on the map does. */
export type MapMode =
  | { type: 'browse'; selectedId?: string }
  | { type: 'measure'; line: MeasuredLine | null }
  | { type: 'place'; placement: Placement };

export const BROWSE_MODE: MapMode = { type: 'browse' };

/** Android's Back button leaves measuring or placing before it leaves the incident. */
export function useMapMode(): [MapMode, (mode: MapMode) => void] {
  const [mode, setMode] = useState(BROWSE_MODE);
  const isToolActive = useDashboard().activeTabId === 'map' && mode.type !== 'browse';

  useEffect(() => {
    if (!isToolActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setMode(BROWSE_MODE);
      return true;
    });
    return () => subscription.remove();
  }, [isToolActive]);

  return [mode, setMode];
}
