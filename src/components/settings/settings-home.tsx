import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { SetupList } from '@/components/department/setup-list';
import { useLayout } from '@/hooks/use-layout';

import { DEFAULT_SECTION_ID } from './registry';
import { SectionMenu } from './section-menu';
import { SectionScreen } from './section-screen';

export function SettingsHome(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  if (isTablet) return <SectionScreen sectionId={DEFAULT_SECTION_ID} />;
  return (
    <Screen title={t('settings.title')}>
      <SetupList />
      <SectionMenu onSelect={(id) => router.push(`/settings/${id}`)} />
    </Screen>
  );
}
