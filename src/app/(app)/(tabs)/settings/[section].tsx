import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionScreen } from '@/components/settings/section-screen';

export default function SettingsSectionRoute(): ReactElement {
  const { section } = useLocalSearchParams<{ section: string }>();
  return <SectionScreen sectionId={section} />;
}
