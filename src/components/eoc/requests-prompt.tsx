import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/emergency/prompt-card';
import { Button } from '@/components/ui/button';
import { listRecords } from '@/domain/log/records';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useToastStore } from '@/hooks/use-toast-store';

import { RequestsSheet } from './requests-sheet';
import { useResourceRequests } from './use-resource-requests';

/** Tells whoever has the dashboard open each time the EOC answers. */
function useAnswerToasts(): void {
  const { t } = useTranslation();
  const { incidents } = useDepartmentServices();
  const incidentId = useIncidentState((state) => state.incidentId);
  const showToast = useToastStore((state) => state.showToast);

  useEffect(
    () =>
      incidents.store.subscribe(({ states }, previous) => {
        const state = states.get(incidentId);
        const previousRecords = previous.states.get(incidentId)?.records.resourceRequest;
        if (!state || !previousRecords) return;
        for (const { id, status, qty, resourceType } of listRecords(state, 'resourceRequest')) {
          const isAnswer = status === 'acknowledged' || status === 'filled' || status === 'refused';
          if (!isAnswer || previousRecords.get(id)?.status === status) continue;
          const message = t(`eoc.answers.${status}`, {
            summary: t('eoc.summary', { qty, resourceType }),
          });
          showToast({ message, tone: status === 'refused' ? 'danger' : 'neutral' });
        }
      }),
    [incidentId, incidents, showToast, t],
  );
}

/** Keeps a request that the EOC does not have in view, so nobody waits for help that isn't coming. */
export function RequestsPrompt(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = useIncidentState(({ incident }) => incident.status === 'active');
  const unsentCount = useResourceRequests().filter(({ status }) => status === 'queued').length;
  useAnswerToasts();

  return (
    <>
      {isActive && unsentCount > 0 && (
        <PromptCard
          icon={Radio}
          tone="warning"
          title={t('eoc.notSent')}
          description={t('eoc.notSentCount', { count: unsentCount })}
        >
          <Button label={t('eoc.view')} onPress={() => setIsOpen(true)} />
        </PromptCard>
      )}
      {isOpen && <RequestsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
