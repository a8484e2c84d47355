import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/incidents/category-icons';
import { useActiveTemplates } from '@/components/incidents/use-active-templates';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { chooseTemplate } from '@/domain/dispatch/dispatches';
import { useRunCommand } from '@/hooks/use-run-command';

interface TemplateSheetProps {
  onClose: () => void;
}

export function TemplateSheet({ onClose }: TemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const templates = useActiveTemplates();

  return (
    <Sheet
      title={t('integrations.dispatch.templateTitle')}
      subtitle={t('integrations.dispatch.templateSubtitle')}
      onClose={onClose}
    >
      {templates.length === 0 ? (
        <Text tone="muted">{t('incidents.new.noTemplatesDescription')}</Text>
      ) : (
        <Card className="p-0">
          {templates.map((template, index) => (
            <ListRow
              key={template.id}
              icon={CATEGORY_ICONS[template.category]}
              title={template.incidentType}
              subtitle={t('incidents.new.parInterval', { count: template.parIntervalMin })}
              hasDivider={index > 0}
              onPress={() => {
                if (runCommand(chooseTemplate, { template })) onClose();
              }}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
