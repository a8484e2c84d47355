import { createStore, type StoreApi } from 'zustand';

import type { DropZone, Point } from './drop-zone';

export interface DragItem {
  id: string;
  label: string;
  isHighRisk?: boolean;
}

export interface DragState {
  /** True from the moment a finger touches a draggable item, before it has moved. */
  isHeld: boolean;
  item: DragItem | null;
  targetId: string | null;
  hold: () => void;
  start: (item: DragItem, zone: DropZone, point: Point) => void;
  move: (point: Point) => void;
  stop: () => void;
}

const FRAME_INTERVAL_MS = 16;
const SCROLL_DISTANCE_PER_FRAME = 12;
// A finger that only crosses an edge on its way to a target must not move the targets.
const FRAMES_BEFORE_SCROLL = 16;
// An entry from another device, or a banner, can move the targets mid-drag.
const FRAMES_PER_MEASUREMENT = 12;

export function createDragStore(): StoreApi<DragState> {
  let activeZone: DropZone | null = null;
  let latestPoint: Point = { x: 0, y: 0 };
  let frameCount = 0;
  let edgeFrameCount = 0;
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  return createStore<DragState>((set, get) => {
    function updateTarget(): void {
      const targetId = activeZone?.findTarget(latestPoint) ?? null;
      if (targetId !== get().targetId) set({ targetId });
    }

    function advanceFrame(): void {
      frameCount += 1;
      if (frameCount % FRAMES_PER_MEASUREMENT === 0) activeZone?.measure();
      const direction = activeZone?.getEdgeDirection(latestPoint) ?? 0;
      edgeFrameCount = direction === 0 ? 0 : edgeFrameCount + 1;
      if (edgeFrameCount > FRAMES_BEFORE_SCROLL) {
        activeZone?.scrollBy(direction * SCROLL_DISTANCE_PER_FRAME);
      }
      updateTarget();
    }

    return {
      isHeld: false,
      item: null,
      targetId: null,
      hold: () => set({ isHeld: true }),
      start(item, zone, point) {
        activeZone = zone;
        latestPoint = point;
        edgeFrameCount = 0;
        zone.measure();
        clearInterval(frameTimer);
        frameTimer = setInterval(advanceFrame, FRAME_INTERVAL_MS);
        set({ item });
      },
      move(point) {
        latestPoint = point;
        updateTarget();
      },
      stop() {
        activeZone = null;
        clearInterval(frameTimer);
        set({ isHeld: false, item: null, targetId: null });
      },
    };
  });
}
