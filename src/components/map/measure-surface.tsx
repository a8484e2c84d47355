import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MeasuredLine } from '@/domain/map/measurement';
import { isSamePosition, type Position } from '@/lib/geo/position';
import {
  getAnchoredCamera,
  type ScreenPoint,
  snapToPosition,
  unprojectPoint,
} from '@/lib/geo/viewport';

import type { CameraControls } from './canvas/use-map-camera';

const MIN_SWIPE_POINTS = 8;
/** An end this close to a pin takes the pin's exact position, so a gloved finger is accurate. */
const SNAP_RADIUS_POINTS = 24;

interface MeasureSurfaceProps {
  controls: CameraControls;
  snapPositions: Position[];
  line: MeasuredLine | null;
  onChange: (line: MeasuredLine) => void;
}

/** Covers the map while measuring. One finger swipes or taps a line; two pan and zoom. */
export function MeasureSurface({
  controls,
  snapPositions,
  line,
  onChange,
}: MeasureSurfaceProps): ReactElement {
  const swipeStartRef = useRef<ScreenPoint>({ x: 0, y: 0 });
  const pinchStartRef = useRef({ position: controls.initialCamera.center, zoom: 0 });

  const getPositionAt = (point: ScreenPoint): Position =>
    snapToPosition(controls.getViewport(), point, snapPositions, SNAP_RADIUS_POINTS);

  function recordSwipeStart({ x, y }: ScreenPoint): void {
    swipeStartRef.current = { x, y };
  }

  function measureSwipe(point: ScreenPoint): void {
    onChange({ from: getPositionAt(swipeStartRef.current), to: getPositionAt(point) });
  }

  /** The first tap sets the start, and the second the end. */
  function measureTap(point: ScreenPoint): void {
    const position = getPositionAt(point);
    onChange({
      from: line && isSamePosition(line.from, line.to) ? line.from : position,
      to: position,
    });
  }

  function recordPinchStart({ focalX, focalY }: { focalX: number; focalY: number }): void {
    const viewport = controls.getViewport();
    pinchStartRef.current = {
      position: unprojectPoint(viewport, { x: focalX, y: focalY }),
      zoom: viewport.zoom,
    };
  }

  function followPinch(event: {
    focalX: number;
    focalY: number;
    scale: number;
    numberOfPointers: number;
  }): void {
    // The focal point jumps to the remaining finger when the other lifts.
    if (event.numberOfPointers < 2) return;
    const { position, zoom } = pinchStartRef.current;
    const anchor = { position, point: { x: event.focalX, y: event.focalY } };
    controls.moveCamera(
      getAnchoredCamera(controls.getViewport(), anchor, zoom + Math.log2(event.scale)),
      0,
    );
  }

  /* eslint-disable react-hooks/refs -- the builders only store these callbacks for later events */
  const gesture = Gesture.Race(
    Gesture.Pinch().runOnJS(true).onStart(recordPinchStart).onUpdate(followPinch),
    Gesture.Pan()
      .withTestId('measure-swipe')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(MIN_SWIPE_POINTS)
      .onBegin(recordSwipeStart)
      .onStart(measureSwipe)
      .onUpdate(measureSwipe),
    Gesture.Tap()
      .withTestId('measure-tap')
      .runOnJS(true)
      .maxDistance(MIN_SWIPE_POINTS)
      .onEnd(measureTap),
  );
  /* eslint-enable react-hooks/refs */

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
