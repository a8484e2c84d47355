import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { DragContext, DropZoneContext } from './drag-context';
import { DragPreview } from './drag-preview';
import { createDragStore } from './drag-store';
import { createDropZone } from './drop-zone';

interface ProviderProps {
  children: ReactNode;
}

/** Belongs in a view that fills the screen, so that no pane clips the dragged item. */
export function DragProvider({ children }: ProviderProps): ReactElement {
  const [store] = useState(createDragStore);
  const position = useSharedValue({ x: 0, y: 0 });
  const value = useMemo(() => ({ store, position }), [store, position]);

  useEffect(() => store.getState().stop, [store]);

  return (
    <DragContext value={value}>
      {children}
      <DragPreview />
    </DragContext>
  );
}

/** Connects the `Draggable` items inside it to the targets of its one `DropScrollView`. */
export function DropZoneProvider({ children }: ProviderProps): ReactElement {
  const [zone] = useState(createDropZone);
  return <DropZoneContext value={zone}>{children}</DropZoneContext>;
}
