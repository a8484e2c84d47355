import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { hasTaskNamed } from '@/domain/incidents/template-changes';
import { useIncidentState } from '@/hooks/use-incident-state';

import { CATEGORY_ICONS } from './category-icons';
import { useActiveTemplates } from './use-active-templates';

interface TemplateTaskListProps {
  onSelect: (template: Template) => void;
}

/** Lists the templates, each with the tasks that it would add to this incident. */
export function TemplateTaskList({ onSelect }: TemplateTaskListProps): ReactElement {
  const { t } = useTranslation();
  const state = useIncidentState((incidentState) => incidentState);
  const templates = useActiveTemplates().filter(({ tasks }) => tasks.length > 0);
  const hasTemplate = state.incident.templateId !== null;

  if (templates.length === 0)
    return <Text tone="muted">{t('incidents.new.noTemplatesDescription')}</Text>;
  return (
    <>
      <Text variant="detail" tone="muted">
        {t(hasTemplate ? 'incidents.addTask.templateHint' : 'incidents.addTask.firstTemplateHint')}
      </Text>
      <Card className="p-0">
        {templates.map((template, index) => {
          const names = template.tasks
            .map(({ name }) => name)
            .filter((name) => !hasTaskNamed(state, name));
          const isAdded = hasTemplate && names.length === 0;
          return (
            <ListRow
              key={template.id}
              icon={CATEGORY_ICONS[template.category]}
              title={template.incidentType}
              subtitle={
                names.length === 0
                  ? t('incidents.addTask.noNewTasks')
                  : t('incidents.addTask.newTasks', {
                      count: names.length,
                      names: names.join(', '),
                    })
              }
              trailing={isAdded ? null : <Icon as={Plus} tone="accent" />}
              hasDivider={index > 0}
              isDisabled={isAdded}
              onPress={() => onSelect(template)}
            />
          );
        })}
      </Card>
    </>
  );
}
