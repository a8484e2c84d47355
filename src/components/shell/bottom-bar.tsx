import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import type { NavigationItem } from './navigation-items';

interface BottomBarProps {
  items: readonly NavigationItem[];
}

export function BottomBar({ items }: BottomBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-outline bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row p-1.5">
        {items.map(({ routeName, icon, labelKey, shortLabelKey, isSelected, onPress }) => {
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={onPress}
              className={`min-h-14 flex-1 items-center justify-center gap-1 rounded-control ${isSelected ? 'bg-accent-soft' : ''}`}
            >
              <Icon as={icon} size={22} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                className={isSelected ? 'font-bold' : undefined}
              >
                {t(shortLabelKey ?? labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
