import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { TemplateSheet } from '@/components/dispatch/template-sheet';
import { TemplateTaskList } from '@/components/incidents/template-task-list';
import type { IconComponent } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { needsTemplate } from '@/domain/dispatch/dispatches';
import { addTemplate } from '@/domain/incidents/edit-incident';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';

interface TemplateEmptyStateProps {
  icon: IconComponent;
  title: string;
}

/** The empty state of a tab whose content comes from a template, with the way to add one. */
export function TemplateEmptyState(props: TemplateEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const isUnmappedDispatch = useIncidentState(needsTemplate);
  const [isOpen, setIsOpen] = useState(false);
  if (isReadOnly) return <EmptyState {...props} />;

  const label = t('dashboard.template.add');
  const closeSheet = (): void => setIsOpen(false);
  return (
    <EmptyState
      {...props}
      description={t('dashboard.template.description')}
      action={{ label, icon: Plus, onPress: () => setIsOpen(true) }}
    >
      {isOpen && isUnmappedDispatch && <TemplateSheet onClose={closeSheet} />}
      <Sheet isOpen={isOpen && !isUnmappedDispatch} title={label} onClose={closeSheet}>
        <TemplateTaskList
          onSelect={(template) => {
            runCommand(addTemplate, { template });
            closeSheet();
          }}
        />
      </Sheet>
    </EmptyState>
  );
}
