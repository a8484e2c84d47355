import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Logo } from '@/components/common/logo';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useSafeAreaPadding } from '@/hooks/use-safe-area-padding';
import { useSession } from '@/hooks/use-session';

import { AccountButton } from './account-button';
import type { NavigationItem } from './navigation-items';
import { SIDEBAR_CARDS } from './registry';

interface SidebarProps {
  items: readonly NavigationItem[];
}

export function Sidebar({ items }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const safeAreaPadding = useSafeAreaPadding(['top', 'bottom', 'left']);
  const { department } = useSession();
  return (
    <View className="border-r border-outline bg-surface" style={safeAreaPadding}>
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
        <ScrollView
          alwaysBounceVertical={false}
          className="w-[264px]"
          contentContainerClassName="grow gap-2.5 px-3.5 pb-3.5 pt-5"
        >
          <View className="mb-3.5 flex-row items-center gap-3 px-1.5">
            <Logo size={44} />
            <View className="flex-1">
              <Text variant="heading">{t('shell.appName')}</Text>
              <Text variant="detail" tone="muted" numberOfLines={2}>
                {department.name}
              </Text>
            </View>
          </View>
          <View role="tablist" className="grow gap-1">
            {items.map(({ routeName, icon, labelKey, isSelected, onPress }) => {
              const tone = isSelected ? 'accent' : 'muted';
              return (
                <Pressable
                  key={routeName}
                  role="tab"
                  aria-selected={isSelected}
                  onPress={onPress}
                  className={`min-h-13 flex-row items-center gap-3 rounded-control px-3.5 ${isSelected ? 'bg-accent-soft' : ''}`}
                >
                  <Icon as={icon} size={22} tone={tone} />
                  <Text
                    variant="subheading"
                    tone={tone}
                    className={`flex-1 ${isSelected ? 'font-bold' : 'font-medium'}`}
                  >
                    {t(labelKey)}
                  </Text>
                </Pressable>
              );
            })}
          </View>
          {SIDEBAR_CARDS.map((SidebarCard, index) => (
            <SidebarCard key={index} />
          ))}
          <AccountButton />
        </ScrollView>
      </MaxFontScaleContext>
    </View>
  );
}
