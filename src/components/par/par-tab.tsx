import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MaydayHistory } from '@/components/mayday/mayday-history';
import { getCurrentPar } from '@/domain/par/current-par';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { ParCrewList } from './par-crew-list';
import { ParEmptyState } from './par-empty-state';
import { ParHeader } from './par-header';
import { ParHistory } from './par-history';
import { useIsParOverdue } from './par-status';

export function ParTab(): ReactElement {
  const { isTablet } = useLayout();
  const par = useIncidentState(getCurrentPar);
  const isOverdue = useIsParOverdue(par);
  return (
    <View className={isTablet ? 'w-full max-w-[820px] flex-1 self-center px-4' : 'flex-1 px-3'}>
      {par && (
        <View className="pt-2">
          <ParHeader par={par} isOverdue={isOverdue} />
        </View>
      )}
      {/* A new PAR starts at the top, where the hazard zone is. The padding clears the toast. */}
      <ScrollView key={par?.check.id} className="mt-3" contentContainerClassName="grow gap-4 pb-20">
        {par ? <ParCrewList rows={par.rows} isOverdue={isOverdue} /> : <ParEmptyState />}
        <MaydayHistory />
        <ParHistory />
      </ScrollView>
    </View>
  );
}
