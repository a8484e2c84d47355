import { router, Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

import { DEFAULT_SECTION_ID } from './registry';
import { SectionMenu } from './section-menu';

function SectionColumn(): ReactElement {
  const { t } = useTranslation();
  const sectionId = usePathname().split('/')[2] ?? DEFAULT_SECTION_ID;
  return (
    <View className="w-[248px] border-r border-outline">
      <View className="mx-4 mb-3 mt-6 min-h-13 justify-center">
        <Text role="heading" variant="title">
          {t('settings.title')}
        </Text>
      </View>
      <ScrollView contentContainerClassName="px-4 pb-6 pt-1">
        <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
          <SectionMenu
            selectedSectionId={sectionId}
            onSelect={(id) => router.dismissTo(`/settings/${id}`)}
          />
        </MaxFontScaleContext>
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
