import Menu from 'lucide-react-native/icons/menu';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuideHighlight } from '@/components/simulator/guide-highlight';
import { CountBadge } from '@/components/ui/badge';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { IncidentState } from '@/domain/log/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { useDashboard } from './dashboard-context';
import { splitTabs } from './split-tabs';
import type { DashboardTab, TabBadge } from './types';

const TONES_BY_URGENCY = ['danger', 'warning', 'primary'] as const;

/** Sums the badges of the most urgent tone, so a plain count never dilutes a warning. */
function combineBadges(state: IncidentState, tabs: readonly DashboardTab[]): TabBadge {
  const badges = tabs.flatMap((tab) => tab.getBadge?.(state) ?? []);
  const totals = TONES_BY_URGENCY.map((tone) => ({
    tone,
    count: badges.reduce((sum, badge) => sum + (badge.tone === tone ? badge.count : 0), 0),
  }));
  return totals.find(({ count }) => count > 0) ?? { count: 0, tone: 'primary' };
}

interface TabsBadgeProps {
  tabs: readonly DashboardTab[];
  className?: string;
}

function TabsBadge({ tabs, className }: TabsBadgeProps): ReactElement {
  const badge = useIncidentState((state) => combineBadges(state, tabs));
  return <CountBadge {...badge} className={className} />;
}

interface TabButtonProps {
  label: string;
  icon: IconComponent;
  /** The tabs that the button stands for: one, or those under More. */
  tabs: readonly DashboardTab[];
  onPress: () => void;
}

function TabButton({ label, icon, tabs, onPress }: TabButtonProps): ReactElement {
  const { activeTabId } = useDashboard();
  const isSelected = tabs.some(({ id }) => id === activeTabId);
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      className={`min-h-14 max-w-48 flex-1 items-center justify-center gap-1 rounded-control ${isSelected ? 'bg-accent-soft' : 'bg-transparent'}`}
      onPress={onPress}
    >
      <View>
        <Icon as={icon} size={22} tone={tone} />
        <TabsBadge tabs={tabs} className="absolute -top-1.5 left-4" />
      </View>
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={`text-[13px] ${isSelected ? 'font-bold' : 'font-medium'}`}
      >
        {label}
      </Text>
      <GuideHighlight controls={tabs.map(({ id }) => `${id}Tab`)} />
    </Pressable>
  );
}

export function TabBar(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { registry, selectTab } = useDashboard();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const { barTabs, moreTabs } = splitTabs(registry.tabs, isTablet);
  if (registry.tabs.length < 2) return null;

  return (
    <View
      role="tablist"
      className="flex-row justify-center gap-1 border-t border-outline px-2 py-1.5"
    >
      {barTabs.map((tab) => (
        <TabButton
          key={tab.id}
          label={t(`dashboard.tabs.${tab.id}`)}
          icon={tab.icon}
          tabs={[tab]}
          onPress={() => selectTab(tab.id)}
        />
      ))}
      {moreTabs.length > 0 && (
        <TabButton
          label={t('dashboard.more')}
          icon={Menu}
          tabs={moreTabs}
          onPress={() => setIsMoreOpen(true)}
        />
      )}
      <Sheet isOpen={isMoreOpen} title={t('dashboard.more')} onClose={() => setIsMoreOpen(false)}>
        <View className="-mx-5 -mb-4">
          {moreTabs.map((tab) => (
            <View key={tab.id}>
              <ListRow
                title={t(`dashboard.tabs.${tab.id}`)}
                icon={tab.icon}
                trailing={<TabsBadge tabs={[tab]} />}
                hasDivider
                onPress={() => {
                  setIsMoreOpen(false);
                  selectTab(tab.id);
                }}
              />
              <GuideHighlight controls={[`${tab.id}Tab`]} />
            </View>
          ))}
        </View>
      </Sheet>
    </View>
  );
}
