import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { Platform } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { createModalQueue, type ModalQueueState } from './modal-queue';

const DISMISSAL_DELAY_MS = Platform.select({ ios: 120, default: 0 });

const ModalQueueContext = createContext<StoreApi<ModalQueueState> | null>(null);

interface SheetProviderProps {
  children: ReactNode;
}

export function SheetProvider({ children }: SheetProviderProps): ReactElement {
  const [queue] = useState(() => createModalQueue(DISMISSAL_DELAY_MS));
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

export function useModalQueue<Result>(selector: (state: ModalQueueState) => Result): Result {
  const queue = useContext(ModalQueueContext);
  if (!queue) throw new Error('useModalQueue must be called inside SheetProvider');
  return useStore(queue, selector);
}
