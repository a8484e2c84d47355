import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { EmptyState } from '@/components/common/empty-state';
import type { TabBadge } from '@/components/dashboard/types';
import { listChecklists } from '@/domain/checklists/checklists';
import type { IncidentState } from '@/domain/log/types';
import { useColumnCount } from '@/hooks/use-column-count';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

import { ChecklistCard } from './checklist-card';

const MIN_COLUMN_WIDTH = 380;

export function getChecklistsBadge(state: IncidentState): TabBadge | null {
  const count = listChecklists(state).filter(({ isDue }) => isDue).length;
  return count > 0 && state.incident.status === 'active' ? { count, tone: 'warning' } : null;
}

export function ChecklistsTab(): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { columnCount, onLayout } = useColumnCount(MIN_COLUMN_WIDTH);
  const checklists = useIncidentState(listChecklists);
  return (
    <ScrollView contentContainerClassName="grow p-3 pb-20" onLayout={onLayout}>
      {checklists.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title={t('checklists.empty')}
          description={isReadOnly ? undefined : t('checklists.emptyDetail')}
        />
      ) : (
        <CardGrid columnCount={columnCount}>
          {checklists.map((checklist) => (
            <ChecklistCard key={checklist.id} checklist={checklist} />
          ))}
        </CardGrid>
      )}
    </ScrollView>
  );
}
