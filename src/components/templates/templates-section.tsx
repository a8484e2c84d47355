import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated';
import { CATEGORY_ICONS } from '@/components/incidents/category-icons';
import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { buildBlankTemplate } from '@/domain/settings/template-edits';
import { useSettings } from '@/hooks/use-settings';

import { TemplateBasicsSheet } from './template-basics-sheet';

export function TemplatesSection(): ReactElement {
  const { t } = useTranslation();
  const templates = useSettings((settings) => settings.templates);
  const [isAdding, setIsAdding] = useState(false);
  const retiredTemplates = templates.filter(({ isRetired }) => isRetired);

  function renderRow(template: Template, index: number): ReactElement {
    const { id, incidentType, category, tasks, parIntervalMin, isRetired } = template;
    return (
      <ListRow
        key={id}
        title={incidentType}
        subtitle={t('templates.summary', { count: tasks.length, parIntervalMin })}
        leading={
          <IconTile icon={CATEGORY_ICONS[category]} tone={isRetired ? 'neutral' : 'accent'} />
        }
        hasDivider={index > 0}
        onPress={() => router.push(`/settings/templates/${id}`)}
      />
    );
  }

  return (
    <SettingsScreen
      title={t('templates.title')}
      action={{ label: t('templates.add'), onPress: () => setIsAdding(true) }}
    >
      <SettingsGroup title={t('templates.inUseGroup')} hint={t('templates.reviewHint')}>
        {templates.filter(({ isRetired }) => !isRetired).map(renderRow)}
      </SettingsGroup>
      {retiredTemplates.length > 0 && (
        <SettingsGroup title={t('settings.retiredGroup')}>
          {retiredTemplates.map(renderRow)}
        </SettingsGroup>
      )}
      {isAdding && (
        <TemplateBasicsSheet
          title={t('templates.form.addTitle')}
          template={buildBlankTemplate(templates)}
          onCreated={(id) => router.push(`/settings/templates/${id}`)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </SettingsScreen>
  );
}
