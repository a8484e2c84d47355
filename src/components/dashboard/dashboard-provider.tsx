import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';

import { UnitSheet } from '@/components/board/unit-sheet';

import { DashboardContext, type DashboardContextValue } from './dashboard-context';
import type { DashboardMode, DashboardRegistry, DashboardTabId } from './types';

interface DashboardProviderProps {
  mode: DashboardMode;
  timezone: string;
  registry: DashboardRegistry;
  children: ReactNode;
}

/** The active tab is the route's `tab` parameter, so a notification or a link can open any tab. */
export function DashboardProvider({
  mode,
  timezone,
  registry,
  children,
}: DashboardProviderProps): ReactElement {
  const router = useRouter();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const activeTabId = registry.tabs.find(({ id }) => id === tab)?.id ?? 'tasks';
  const [selectedTaskId, setSelectedTaskId] = useState<string | null>(null);
  const [openUnitId, setOpenUnitId] = useState<string | null>(null);

  const selectTab = useCallback(
    (tabId: DashboardTabId) => {
      setSelectedTaskId(null);
      router.setParams({ tab: tabId });
    },
    [router],
  );

  const selectTask = useCallback(
    (taskId: string | null) => {
      setSelectedTaskId(taskId);
      if (taskId !== null) router.setParams({ tab: 'tasks' });
    },
    [router],
  );

  const value = useMemo<DashboardContextValue>(
    () => ({
      mode,
      timezone,
      registry,
      activeTabId,
      selectTab,
      selectedTaskId,
      selectTask,
      openUnit: setOpenUnitId,
    }),
    [mode, timezone, registry, activeTabId, selectTab, selectedTaskId, selectTask],
  );

  return (
    <DashboardContext value={value}>
      {children}
      {openUnitId !== null && (
        <UnitSheet unitOnSceneId={openUnitId} onClose={() => setOpenUnitId(null)} />
      )}
    </DashboardContext>
  );
}
