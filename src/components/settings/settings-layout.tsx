import { router, Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFontScale } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

import { DEFAULT_SECTION_ID } from './registry';
import { SectionMenu } from './section-menu';

/** The column widens with the system text size, so that no section's name breaks. */
const FIXED_WIDTH = 192;
const SCALED_WIDTH = 56;

function SectionColumn(): ReactElement {
  const { t } = useTranslation();
  const width = FIXED_WIDTH + SCALED_WIDTH * useFontScale();
  const sectionId = usePathname().split('/')[2] ?? DEFAULT_SECTION_ID;
  return (
    <View className="border-r border-outline" style={{ width }}>
      <View className="mx-4 mb-3 mt-6 min-h-13 justify-center">
        <Text role="heading" variant="title">
          {t('settings.title')}
        </Text>
      </View>
      <ScrollView contentContainerClassName="px-4 pb-6 pt-1">
        <SectionMenu
          selectedSectionId={sectionId}
          onSelect={(id) => router.dismissTo(`/settings/${id}`)}
        />
      </ScrollView>
    </View>
  );
}

/** A tablet shows the sections beside the open one. A phone pushes each over the list. */
export function SettingsLayout(): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {isTablet && <SectionColumn />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false, animation: isTablet ? 'none' : 'default' }} />
      </View>
    </View>
  );
}
