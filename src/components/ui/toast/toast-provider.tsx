import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useModalQueue } from '@/components/ui/sheet/sheet-provider';

import { ToastHost } from '.';

const SetClearanceContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);
const SetIsActionLeadingContext = createContext<Dispatch<boolean>>(() => undefined);

interface ToastProviderProps {
  children: ReactNode;
}

/** Shows toasts above the tab bar. An open sheet covers this window and shows them itself. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const isSheetOpen = useModalQueue((state) => state.presentedId !== null);
  const [clearance, setClearance] = useState(0);
  const [isActionLeading, setIsActionLeading] = useState(false);
  return (
    <SetClearanceContext value={setClearance}>
      <SetIsActionLeadingContext value={setIsActionLeading}>{children}</SetIsActionLeadingContext>
      {!isSheetOpen && (
        <ToastHost edge="bottom" clearance={clearance} isActionLeading={isActionLeading} />
      )}
    </SetClearanceContext>
  );
}

/** Raises toasts by `height`, off a control docked above the tab bar. Several calls add up. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(SetClearanceContext);
  useEffect(() => {
    setClearance((total) => total + height);
    return () => setClearance((total) => total - height);
  }, [height, setClearance]);
}

/** Moves a toast's action to its leading edge while `isEnabled`, off a list's trailing buttons. */
export function useLeadingToastAction(isEnabled: boolean): void {
  const setIsActionLeading = useContext(SetIsActionLeadingContext);
  useEffect(() => {
    if (!isEnabled) return;
    setIsActionLeading(true);
    return () => setIsActionLeading(false);
  }, [isEnabled, setIsActionLeading]);
}
