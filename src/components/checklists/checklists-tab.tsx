import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { EmptyState } from '@/components/common/empty-state';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import type { TabBadge } from '@/components/dashboard/types';
import { type ChecklistSummary, listChecklists } from '@/domain/checklists/checklists';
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

function getSortRank({ isDue, checkedCount, items }: ChecklistSummary): number {
  if (isDue) return 0;
  return checkedCount < items.length ? 1 : 2;
}

interface ChecklistCardsProps {
  columnCount: number;
}

/** Due checklists first and finished ones last, as of mounting, so no card moves under a finger. */
function ChecklistCards({ columnCount }: ChecklistCardsProps): ReactElement {
  const checklists = useIncidentState(listChecklists);
  const [ranksById] = useState(
    () => new Map(checklists.map((checklist) => [checklist.id, getSortRank(checklist)])),
  );
  const getRank = ({ id }: ChecklistSummary): number =>
    ranksById.get(id) ?? Number.MAX_SAFE_INTEGER;
  return (
    <CardGrid columnCount={columnCount}>
      {[...checklists]
        .sort((first, second) => getRank(first) - getRank(second))
        .map((checklist) => (
          <ChecklistCard key={checklist.id} checklist={checklist} />
        ))}
    </CardGrid>
  );
}

export function ChecklistsTab(): ReactElement {
  const { t } = useTranslation();
  const { activeTabId } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const { columnCount, onLayout } = useColumnCount(MIN_COLUMN_WIDTH);
  const hasChecklists = useIncidentState((state) => listChecklists(state).length > 0);
  return (
    <ScrollView contentContainerClassName="grow p-3 pb-20" onLayout={onLayout}>
      {hasChecklists ? (
        // The key sorts the cards again each time the tab is opened.
        <ChecklistCards key={activeTabId} columnCount={columnCount} />
      ) : (
        <EmptyState
          icon={ListChecks}
          title={t('checklists.empty')}
          description={isReadOnly ? undefined : t('checklists.emptyDetail')}
        />
      )}
    </ScrollView>
  );
}
