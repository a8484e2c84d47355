import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateScreen } from '@/components/templates/template-screen';

export default function TemplateRoute(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateScreen templateId={templateId} />;
}
