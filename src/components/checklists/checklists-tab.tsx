import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import { TemplateEmptyState } from '@/components/dashboard/template-empty-state';
import type { TabBadge } from '@/components/dashboard/types';
import { Text } from '@/components/ui/text';
import { type ChecklistSummary, listChecklists } from '@/domain/checklists/checklists';
import type { IncidentState } from '@/domain/log/types';
import { useColumnCount } from '@/hooks/use-column-count';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';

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
  const { columnCount, onLayout } = useColumnCount(MIN_COLUMN_WIDTH * useFontScale());
  const checklists = useIncidentState(listChecklists);
  const doneCount = checklists.filter(
    ({ checkedCount, items }) => checkedCount === items.length,
  ).length;
  return (
    <ScrollView contentContainerClassName="grow gap-3 p-3 pb-20" onLayout={onLayout}>
      {checklists.length > 0 ? (
        <>
          <Text role="heading" variant="heading" isTabular>
            {t('checklists.title', { done: doneCount, count: checklists.length })}
          </Text>
          {/* The key sorts the cards again each time the tab is opened. */}
          <ChecklistCards key={activeTabId} columnCount={columnCount} />
        </>
      ) : (
        <TemplateEmptyState icon={ListChecks} title={t('checklists.empty')} />
      )}
    </ScrollView>
  );
}
