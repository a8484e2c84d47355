import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { PromptCard } from '@/components/emergency/prompt-card';
import { Button } from '@/components/ui/button';
import { getCurrentPar } from '@/domain/par/current-par';
import { hasOpenMayday } from '@/domain/safety/open-emergencies';
import { useIncidentState } from '@/hooks/use-incident-state';

import { useIsParOverdue } from './par-status';

/** Points to an open PAR from the other tabs, and names its pending crews after 3 minutes. */
export function ParPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { activeTabId, selectTab } = useDashboard();
  const par = useIncidentState(getCurrentPar);
  const hasMayday = useIncidentState(hasOpenMayday);
  const isOverdue = useIsParOverdue(par);
  const isParTabActive = activeTabId === 'par';
  if (!par?.isOpen || hasMayday || (isParTabActive && !isOverdue)) return null;

  return (
    <PromptCard
      icon={isOverdue ? AlarmClock : Users}
      tone={isOverdue ? 'warning' : 'accent'}
      title={isOverdue ? t('par.prompt.overdue') : t('par.prompt.due')}
      description={
        isOverdue
          ? par.pendingRows.map(({ crew }) => crew.name).join(', ')
          : t('par.prompt.remaining', { count: par.pendingRows.length })
      }
    >
      {!isParTabActive && (
        <Button
          label={t('alerts.open')}
          aria-label={t('par.openTab')}
          onPress={() => selectTab('par')}
        />
      )}
    </PromptCard>
  );
}
