import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettingsSections } from './use-settings-sections';

interface SectionScreenProps {
  sectionId: string;
}

export function SectionScreen({ sectionId }: SectionScreenProps): ReactElement {
  const section = useSettingsSections().find(({ id }) => id === sectionId);
  return section ? <section.Component /> : <Redirect href="/settings" />;
}
