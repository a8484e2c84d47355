import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { useAdapters } from '@/hooks/use-adapters';

import { useDragContext, useDragState, useDropZone } from './drag-context';
import type { DragItem } from './drag-store';

/** The direction that starts a drag. Movement across it scrolls the list that holds the item. */
export type DragAxis = 'horizontal' | 'vertical';

const ACTIVATION_OFFSET: [number, number] = [-8, 8];

function createPan(axis: DragAxis): PanGesture {
  const pan = Gesture.Pan().runOnJS(true).maxPointers(1);
  return axis === 'horizontal'
    ? pan.activeOffsetX(ACTIVATION_OFFSET)
    : pan.activeOffsetY(ACTIVATION_OFFSET);
}

interface DraggableProps {
  item: DragItem;
  axis: DragAxis;
  isDisabled?: boolean;
  onDrop: (targetId: string) => void;
  children: ReactNode;
}

export function Draggable({
  item,
  axis,
  isDisabled = false,
  onDrop,
  children,
}: DraggableProps): ReactElement {
  const { store, position } = useDragContext();
  const { haptics } = useAdapters();
  const zone = useDropZone();
  const isDragged = useDragState((state) => state.item?.id === item.id);
  const { hold, start, move, stop } = store.getState();

  // A second finger on another item must neither move nor end the drag in progress.
  const ownsDrag = (): boolean => store.getState().item?.id === item.id;
  const isIdle = (): boolean => store.getState().item === null;

  const pan = createPan(axis)
    .withTestId(`drag-${item.label}`)
    .enabled(!isDisabled)
    .onBegin(hold)
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      if (!isIdle()) return;
      position.set({ x, y });
      start(item, zone, { x, y });
      haptics.play('selection');
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      if (!ownsDrag()) return;
      position.set({ x, y });
      move({ x, y });
    })
    .onEnd((_event, isCompleted) => {
      const { targetId } = store.getState();
      if (isCompleted && ownsDrag() && targetId !== null) onDrop(targetId);
    })
    .onFinalize(() => {
      if (ownsDrag() || isIdle()) stop();
    });

  // Another device can remove the item mid-drag, and then its gesture never finalizes.
  useEffect(
    () => () => {
      if ((store.getState().item?.id ?? item.id) === item.id) stop();
    },
    [store, stop, item.id],
  );

  return (
    <GestureDetector gesture={pan} touchAction={axis === 'horizontal' ? 'pan-y' : 'pan-x'}>
      <View
        collapsable={false}
        aria-disabled={isDragged}
        className={isDragged ? 'opacity-40' : 'opacity-100'}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
