import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HazardRibbon } from '@/components/board/hazard-ribbon';
import { UnitColumn } from '@/components/board/unit-column';
import { useDragState } from '@/components/drag/drag-context';
import { useAdapters } from '@/hooks/use-adapters';
import { useLayout } from '@/hooks/use-layout';

import { useDashboard } from './dashboard-context';
import { PromptDock } from './prompt-dock';
import { splitTabs } from './split-tabs';
import type { DashboardTab } from './types';

interface TabPageProps {
  tab: DashboardTab;
  isActive: boolean;
}

const TabPage = memo(function TabPage({ tab, isActive }: TabPageProps): ReactElement {
  const { isTablet } = useLayout();
  if (tab.id === 'tasks') return <tab.Component />;
  return (
    <View className={isTablet ? 'flex-1 flex-row' : 'flex-1'}>
      {isTablet ? <UnitColumn /> : <HazardRibbon />}
      <View className="flex-1">
        <View className="flex-1">
          <tab.Component />
        </View>
        {isActive && <PromptDock />}
      </View>
    </View>
  );
});

export function DashboardPager(): ReactElement {
  const { Pager } = useAdapters().pager;
  const { isTablet } = useLayout();
  const { registry, activeTabId, selectTab } = useDashboard();
  const isItemHeld = useDragState((state) => state.isHeld);

  const { barTabs, moreTabs } = splitTabs(registry.tabs, isTablet);
  const tabs = [...barTabs, ...moreTabs];
  const activeIndex = tabs.findIndex(({ id }) => id === activeTabId);

  return (
    <Pager
      pageIndex={activeIndex}
      isSwipeEnabled={activeTabId !== 'map' && !isItemHeld}
      onPageChange={(index) => selectTab(tabs[index]?.id ?? activeTabId)}
    >
      {tabs.map((tab, index) => (
        <View key={tab.id} aria-hidden={index !== activeIndex} className="flex-1">
          {/* Only the pages that a swipe can reveal are mounted. */}
          {Math.abs(index - activeIndex) <= 1 && (
            <TabPage tab={tab} isActive={index === activeIndex} />
          )}
        </View>
      ))}
    </Pager>
  );
}
