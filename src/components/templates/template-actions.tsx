import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useSettings } from '@/hooks/use-settings';

import { TemplateBasicsSheet } from './template-basics-sheet';
import { useUpdateTemplate } from './use-update-template';

interface TemplateActionsProps {
  template: Template;
}

export function TemplateActions({ template }: TemplateActionsProps): ReactElement {
  const { t } = useTranslation();
  const updateTemplate = useUpdateTemplate(template);
  const { id, incidentType, isRetired } = template;
  const isLastInUse = useSettings(({ templates }) =>
    templates.every((other) => other.isRetired || other.id === id),
  );
  const [isDuplicating, setIsDuplicating] = useState(false);
  const retirementAction = isRetired ? 'restore' : 'retire';

  return (
    <Card className="p-0">
      <ListRow
        icon={Copy}
        title={t('templates.duplicate')}
        trailing={null}
        onPress={() => setIsDuplicating(true)}
      />
      <ListRow
        icon={isRetired ? ArchiveRestore : Archive}
        title={t(`templates.${retirementAction}`)}
        subtitle={t(isLastInUse ? 'templates.lastInUse' : `templates.${retirementAction}Hint`)}
        trailing={null}
        isDisabled={isLastInUse}
        hasDivider
        onPress={() => updateTemplate({ isRetired: !isRetired })}
      />
      {isDuplicating && (
        <TemplateBasicsSheet
          title={t('templates.duplicate')}
          template={{
            ...template,
            id: undefined,
            incidentType: t('templates.copyName', { incidentType }),
            isRetired: false,
          }}
          onCreated={(copyId) => router.replace(`/settings/templates/${copyId}`)}
          onClose={() => setIsDuplicating(false)}
        />
      )}
    </Card>
  );
}
