import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useModalQueue } from '@/components/ui/sheet/sheet-provider';

import { ToastHost } from '.';

const SetClearanceContext = createContext<(clearance: number) => void>(() => undefined);

interface ToastProviderProps {
  children: ReactNode;
}

/** Shows toasts above the tab bar. An open sheet covers this window and shows them itself. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const isSheetOpen = useModalQueue((state) => state.presentedId !== null);
  const [clearance, setClearance] = useState(0);
  return (
    <SetClearanceContext value={setClearance}>
      {children}
      {!isSheetOpen && <ToastHost edge="bottom" clearance={clearance} />}
    </SetClearanceContext>
  );
}

/** While mounted, raises toasts by `clearance` points, off controls docked above the tab bar. */
export function useToastClearance(clearance: number): void {
  const setClearance = useContext(SetClearanceContext);
  useEffect(() => {
    setClearance(clearance);
    return () => setClearance(0);
  }, [clearance, setClearance]);
}
