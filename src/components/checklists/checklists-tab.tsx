import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import type { TabBadge } from '@/components/dashboard/types';
import { listChecklists } from '@/domain/checklists/checklists';
import type { IncidentState } from '@/domain/log/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

import { CardColumns } from './card-columns';
import { ChecklistCard } from './checklist-card';

export function getChecklistsBadge(state: IncidentState): TabBadge | null {
  const count = listChecklists(state).filter(({ isDue }) => isDue).length;
  return count > 0 && state.incident.status === 'active' ? { count, tone: 'warning' } : null;
}

export function ChecklistsTab(): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const checklists = useIncidentState(listChecklists);
  return (
    <ScrollView contentContainerClassName="grow p-3 pb-20">
      {checklists.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title={t('checklists.empty')}
          description={isReadOnly ? undefined : t('checklists.emptyDetail')}
        />
      ) : (
        <CardColumns minColumnWidth={380}>
          {checklists.map((checklist) => (
            <ChecklistCard key={checklist.id} checklist={checklist} />
          ))}
        </CardColumns>
      )}
    </ScrollView>
  );
}
