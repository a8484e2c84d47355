import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';

import type { DragState } from './drag-store';
import type { DropZone, Point } from './drop-zone';

interface DragContextValue {
  store: StoreApi<DragState>;
  /** The finger's position. It moves the preview without a React render. */
  position: SharedValue<Point>;
}

export const DragContext = createContext<DragContextValue | null>(null);
export const DropZoneContext = createContext<DropZone | null>(null);

export function useDragContext(): DragContextValue {
  const value = useContext(DragContext);
  if (!value) throw new Error('useDragContext must be called inside DragProvider');
  return value;
}

export function useDragState<Result>(selector: (state: DragState) => Result): Result {
  return useStore(useDragContext().store, selector);
}

export function useDropZone(): DropZone {
  const zone = useContext(DropZoneContext);
  if (!zone) throw new Error('useDropZone must be called inside DropZoneProvider');
  return zone;
}
