import { createContext, useContext } from 'react';

import type { DashboardMode, DashboardRegistry, DashboardTabId } from './types';

export interface DashboardContextValue {
  mode: DashboardMode;
  /** The department's time zone. A shared dashboard has no session to read it from. */
  timezone: string;
  /** Holds only what `mode` shows. */
  registry: DashboardRegistry;
  activeTabId: DashboardTabId;
  selectTab: (tabId: DashboardTabId) => void;
  /** The task that the next tap on a unit assigns. */
  selectedTaskId: string | null;
  /** Selecting a task also opens the Tasks tab. */
  selectTask: (taskId: string | null) => void;
  openUnit: (unitOnSceneId: string) => void;
}

export const DashboardContext = createContext<DashboardContextValue | null>(null);

export function useDashboard(): DashboardContextValue {
  const value = useContext(DashboardContext);
  if (!value) throw new Error('useDashboard must be called inside Dashboard');
  return value;
}
