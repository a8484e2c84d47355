import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { MaydayHistory } from '@/components/mayday/mayday-history';
import { useLeadingToastAction } from '@/components/ui/toast/toast-provider';
import { getCurrentPar } from '@/domain/par/current-par';
import { useColumnCount } from '@/hooks/use-column-count';
import { COMPACT_FONT_SCALE, MaxFontScaleContext, useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { ParCrewList } from './par-crew-list';
import { ParEmptyState } from './par-empty-state';
import { ParHeader } from './par-header';
import { ParHistory } from './par-history';
import { useIsParOverdue } from './par-status';

const MIN_COLUMN_WIDTH = 390;

export function ParTab(): ReactElement {
  const { isTablet } = useLayout();
  const { columnCount, onLayout } = useColumnCount(MIN_COLUMN_WIDTH * useFontScale());
  const par = useIncidentState(getCurrentPar);
  const isOverdue = useIsParOverdue(par);
  // A trailing Undo would receive the tap that is aimed at the Accounted button under the toast.
  useLeadingToastAction(useDashboard().activeTabId === 'par');
  const header = par && (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <ParHeader par={par} isOverdue={isOverdue} />
    </MaxFontScaleContext>
  );
  return (
    <View className="flex-1" onLayout={onLayout}>
      {isTablet && header && <View className="px-4 pb-1 pt-2">{header}</View>}
      {/* A new PAR starts at the top, where the hazard zone is. The padding clears the toast. */}
      <ScrollView
        key={par?.check.id}
        contentContainerClassName={`grow gap-3 pb-20 pt-2 ${isTablet ? 'px-4' : 'px-3'}`}
      >
        {/* A phone has no height to spare for a fixed header under the emergency bars. */}
        {!isTablet && header}
        {par ? (
          <ParCrewList rows={par.rows} isOverdue={isOverdue} columnCount={columnCount} />
        ) : (
          <ParEmptyState />
        )}
        <MaydayHistory />
        <ParHistory />
      </ScrollView>
    </View>
  );
}
