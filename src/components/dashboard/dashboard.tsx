import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DragProvider } from '@/components/drag/drag-provider';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useLayout } from '@/hooks/use-layout';

import { ClosedBanner } from './closed-banner';
import { DashboardFooter } from './dashboard-footer';
import { DashboardHeader } from './dashboard-header';
import { DashboardPager } from './dashboard-pager';
import { DashboardProvider } from './dashboard-provider';
import { filterRegistry } from './filter-registry';
import { DASHBOARD_REGISTRY } from './registry';
import { SlotList } from './slot-list';
import { StatusStrip } from './status-strip';
import { TabBar } from './tab-bar';
import type { DashboardMode } from './types';

interface DashboardProps {
  mode?: DashboardMode;
  timezone: string;
  onBack: () => void;
  /** Shown under the status strip. */
  banner?: ReactNode;
  /** Shown above the tab bar. */
  footer?: ReactNode;
}

/** The full-screen command dashboard of the incident that the nearest provider supplies. */
export function Dashboard({
  mode = 'live',
  timezone,
  onBack,
  banner,
  footer,
}: DashboardProps): ReactElement {
  const { isTablet } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const registry = useMemo(() => filterRegistry(DASHBOARD_REGISTRY, mode), [mode]);
  const isActive = useIncidentState((state) => state.incident.status === 'active');
  useKeepAwake(isActive && mode !== 'replay');

  return (
    <View className="flex-1 bg-surface">
      <DragProvider>
        <DashboardProvider mode={mode} timezone={timezone} registry={registry}>
          <View
            className="flex-1"
            style={{
              paddingTop: top,
              paddingBottom: bottom,
              paddingLeft: left,
              paddingRight: right,
            }}
          >
            <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
              <DashboardHeader onBack={onBack} />
              <SlotList slots={registry.alerts} />
              {isActive && <StatusStrip />}
              {!isActive && mode === 'live' && <ClosedBanner />}
              <SlotList slots={registry.banners} />
              {banner}
            </MaxFontScaleContext>
            <View className="flex-1 flex-row bg-background">
              <DashboardPager />
              <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
                {isTablet && <SlotList slots={registry.sidePanels} />}
              </MaxFontScaleContext>
            </View>
            <DashboardFooter>{footer}</DashboardFooter>
            <TabBar />
          </View>
        </DashboardProvider>
      </DragProvider>
    </View>
  );
}
