import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import { PromptDock } from '@/components/dashboard/prompt-dock';
import { DropZoneProvider } from '@/components/drag/drag-provider';
import { LatestEntries } from '@/components/log/latest-entries';
import { GuideHighlight } from '@/components/simulator/guide-highlight';
import { Button } from '@/components/ui/button';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { listActiveUnits, listReleasedUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { AddUnitsSheet } from './add-units-sheet';
import { MAX_REGULAR_UNIT_COUNT } from './board-layout';
import { DuplicateTaskSheet } from './duplicate-task-sheet';
import { ReleasedUnits } from './released-units';
import { TaskPalette } from './task-palette';
import { UnitBoard } from './unit-board';
import { useTaskAssignment } from './use-task-assignment';

export function TasksTab(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { mode, activeTabId, selectedTaskId, openUnit } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const { requestAssignment, unconfirmedInput, dismissConfirmation } = useTaskAssignment();
  const [isAdding, setIsAdding] = useState(false);
  const { isEmpty, isCrowded, hasOnlyReleasedUnits } = useIncidentState((state) => {
    const unitCount = listActiveUnits(state).length;
    const isBoardEmpty = unitCount + listPeopleWithoutUnit(state).length === 0;
    return {
      isEmpty: isBoardEmpty,
      isCrowded: unitCount > MAX_REGULAR_UNIT_COUNT,
      hasOnlyReleasedUnits: isBoardEmpty && listReleasedUnits(state).length > 0,
    };
  });

  const pressUnit = useCallback(
    (unitOnSceneId: string) => {
      if (selectedTaskId === null || isReadOnly) openUnit(unitOnSceneId);
      else requestAssignment({ unitOnSceneId, taskId: selectedTaskId });
    },
    [selectedTaskId, isReadOnly, openUnit, requestAssignment],
  );

  const addAction = { label: t('board.add.title'), icon: Plus, onPress: () => setIsAdding(true) };
  // A crowded tablet board needs every cell and row for units, so Add moves under the tasks.
  const hasAddFooter = isTablet && isCrowded && !isReadOnly;

  function renderUnits(): ReactElement {
    if (hasOnlyReleasedUnits && isReadOnly) return <ReleasedUnits />;
    if (isEmpty) {
      return (
        <ScrollView contentContainerClassName="grow">
          {isReadOnly ? (
            <EmptyState icon={Truck} title={t('board.empty.readOnlyTitle')} />
          ) : (
            <EmptyState
              icon={Truck}
              title={t('board.empty.title')}
              description={t('board.empty.description')}
              action={addAction}
            />
          )}
        </ScrollView>
      );
    }
    return (
      <UnitBoard
        onUnitPress={pressUnit}
        onAddPress={isReadOnly || hasAddFooter ? undefined : addAction.onPress}
        footer={isTablet && !isCrowded && mode !== 'shared' && <LatestEntries />}
      />
    );
  }

  return (
    <DropZoneProvider>
      <View className={isTablet ? 'flex-1 flex-row' : 'flex-1'}>
        <View className="flex-1">
          <View className="flex-1">
            {renderUnits()}
            <GuideHighlight controls={['units']} />
          </View>
          {activeTabId === 'tasks' && <PromptDock />}
        </View>
        {!isReadOnly && (
          <TaskPalette
            onAssign={requestAssignment}
            footer={
              hasAddFooter && (
                <View className="border-t border-outline px-3 py-2">
                  <Button label={addAction.label} className="px-2" onPress={addAction.onPress} />
                </View>
              )
            }
          />
        )}
      </View>
      {isAdding && <AddUnitsSheet onClose={() => setIsAdding(false)} />}
      {unconfirmedInput && (
        <DuplicateTaskSheet input={unconfirmedInput} onClose={dismissConfirmation} />
      )}
    </DropZoneProvider>
  );
}
