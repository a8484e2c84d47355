import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/emergency/prompt-card';
import { Button } from '@/components/ui/button';
import { needsTemplate } from '@/domain/dispatch/dispatches';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

import { TemplateSheet } from './template-sheet';

/** Asks for a template when CAD's call type is not mapped to one. */
export function TemplatePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const callType = useIncidentState((state) => (needsTemplate(state) ? state.incident.type : null));
  const [isChoosing, setIsChoosing] = useState(false);
  if (callType === null || isReadOnly) return null;

  return (
    <PromptCard
      icon={ClipboardList}
      tone="accent"
      title={t('integrations.dispatch.templateTitle')}
      description={t('integrations.dispatch.templateDescription', { type: callType })}
    >
      <Button label={t('integrations.dispatch.choose')} onPress={() => setIsChoosing(true)} />
      {isChoosing && <TemplateSheet onClose={() => setIsChoosing(false)} />}
    </PromptCard>
  );
}
