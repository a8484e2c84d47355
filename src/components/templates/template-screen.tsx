import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Banner } from '@/components/ui/banner';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useSettings } from '@/hooks/use-settings';

import { TemplateActions } from './template-actions';
import { TemplateBasicsSheet } from './template-basics-sheet';
import { TemplateElements } from './template-elements';
import { TemplateLimits } from './template-limits';

function showTemplateList(): void {
  router.dismissTo('/settings/templates');
}

interface TemplateScreenProps {
  templateId: string;
}

/** Each edit is saved when its sheet closes, so the screen never holds unsaved input. */
export function TemplateScreen({ templateId }: TemplateScreenProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const template = useSettings(({ templates }) => templates.find(({ id }) => id === templateId));
  const [isEditingBasics, setIsEditingBasics] = useState(false);

  if (!template) {
    return (
      <SettingsScreen title={t('templates.title')} onBack={showTemplateList}>
        <EmptyState
          title={t('templates.notFound')}
          action={{ label: t('templates.showAll'), onPress: showTemplateList }}
        />
      </SettingsScreen>
    );
  }
  return (
    <SettingsScreen
      title={template.incidentType}
      subtitle={t('templates.appliesHint')}
      action={{
        label: t('templates.editBasics'),
        icon: Pencil,
        onPress: () => setIsEditingBasics(true),
      }}
      onBack={showTemplateList}
    >
      {template.isRetired && (
        <Banner tone="warning" icon={Archive} title={t('templates.retiredBanner')} />
      )}
      <TemplateLimits template={template} />
      <TemplateElements template={template} />
      {isAdmin && <TemplateActions template={template} />}
      {isEditingBasics && (
        <TemplateBasicsSheet
          title={t('templates.editBasics')}
          template={template}
          onClose={() => setIsEditingBasics(false)}
        />
      )}
    </SettingsScreen>
  );
}
