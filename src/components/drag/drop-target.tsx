import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDragState, useDropZone } from './drag-context';

interface DropTargetProps {
  id: string;
  width: number;
  /** Receives true while a dragged item is over this target. */
  children: (isOver: boolean) => ReactNode;
}

export function DropTarget({ id, width, children }: DropTargetProps): ReactElement {
  const zone = useDropZone();
  const isOver = useDragState((state) => state.targetId === id);
  const setView = useCallback((view: View | null) => zone.setTarget(id, view), [zone, id]);

  return (
    <View ref={setView} testID={`drop-target-${id}`} collapsable={false} style={{ width }}>
      {isOver && (
        <View className="absolute -inset-1 rounded-[18px] bg-accent/30" style={styles.halo} />
      )}
      {children(isOver)}
    </View>
  );
}

const styles = StyleSheet.create({ halo: { pointerEvents: 'none' } });
