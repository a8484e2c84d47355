import type { LayoutRectangle, ScrollView, View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface DropZoneViews {
  viewport: View;
  scrollView: ScrollView;
  content: View;
}

/** The geometry of a vertically scrolling pane of drop targets. Points are screen coordinates. */
export interface DropZone {
  setViews: (views: DropZoneViews | null) => void;
  setTarget: (targetId: string, view: View | null) => void;
  setScrollOffset: (offset: number) => void;
  measure: () => void;
  findTarget: (point: Point) => string | null;
  /** Returns -1 near the top edge, 1 near the bottom edge and 0 anywhere else. */
  getEdgeDirection: (point: Point) => number;
  scrollBy: (distance: number) => void;
}

const EMPTY_RECTANGLE: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };
const EDGE_INSIDE_HEIGHT = 48;
const EDGE_OUTSIDE_HEIGHT = 24;

function containsPoint({ x, y, width, height }: LayoutRectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function createDropZone(): DropZone {
  const targetViews = new Map<string, View>();
  // Relative to the scrolled content, so scrolling does not invalidate them.
  const targetRectangles = new Map<string, LayoutRectangle>();
  let views: DropZoneViews | null = null;
  let viewport = EMPTY_RECTANGLE;
  let scrollOffset = 0;

  return {
    setViews(nextViews) {
      views = nextViews;
    },

    setTarget(targetId, view) {
      targetRectangles.delete(targetId);
      if (view) targetViews.set(targetId, view);
      else targetViews.delete(targetId);
    },

    setScrollOffset(offset) {
      scrollOffset = offset;
    },

    measure() {
      if (!views) return;
      views.viewport.measure((_left, _top, width, height, x, y) => {
        viewport = { x, y, width, height };
      });
      for (const [targetId, view] of targetViews) {
        view.measureLayout(views.content, (x, y, width, height) => {
          targetRectangles.set(targetId, { x, y, width, height });
        });
      }
    },

    findTarget(point) {
      // A target that has scrolled out of view is not under the finger.
      if (!containsPoint(viewport, point)) return null;
      const contentPoint = { x: point.x - viewport.x, y: point.y - viewport.y + scrollOffset };
      const match = [...targetRectangles].find(([, bounds]) => containsPoint(bounds, contentPoint));
      return match?.[0] ?? null;
    },

    getEdgeDirection(point) {
      const height = EDGE_INSIDE_HEIGHT + EDGE_OUTSIDE_HEIGHT;
      const topY = viewport.y - EDGE_OUTSIDE_HEIGHT;
      const bottomY = viewport.y + viewport.height - EDGE_INSIDE_HEIGHT;
      if (containsPoint({ ...viewport, y: topY, height }, point)) return -1;
      return containsPoint({ ...viewport, y: bottomY, height }, point) ? 1 : 0;
    },

    scrollBy(distance) {
      views?.scrollView.scrollTo({ y: Math.max(scrollOffset + distance, 0), animated: false });
    },
  };
}
