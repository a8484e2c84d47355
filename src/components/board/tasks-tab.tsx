import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { PromptDock } from '@/components/dashboard/prompt-dock';
import { DropZoneProvider } from '@/components/drag/drag-provider';
import { LatestEntries } from '@/components/log/latest-entries';
import { GuideHighlight } from '@/components/simulator/guide-highlight';
import { CheckInSheet } from '@/components/staffing/check-in-sheet';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { listActiveUnits, listReleasedUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { AddUnitsSheet } from './add-units-sheet';
import { type ArrivalActions, ArrivalTiles } from './arrival-tiles';
import { MAX_REGULAR_UNIT_COUNT } from './board-layout';
import { DuplicateTaskSheet } from './duplicate-task-sheet';
import { EmptyBoard } from './empty-board';
import { ReleasedUnits } from './released-units';
import { TaskPalette } from './task-palette';
import { UnitBoard } from './unit-board';
import { useTaskAssignment } from './use-task-assignment';

export function TasksTab(): ReactElement {
  const { isTablet } = useLayout();
  const { mode, activeTabId, selectedTaskId, openUnit } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const { requestAssignment, unconfirmedInput, dismissConfirmation } = useTaskAssignment();
  const [openSheet, setOpenSheet] = useState<'addUnits' | 'checkIn' | null>(null);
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

  const closeSheet = (): void => setOpenSheet(null);
  const arrivalActions: ArrivalActions | undefined = isReadOnly
    ? undefined
    : { onAddUnits: () => setOpenSheet('addUnits'), onCheckIn: () => setOpenSheet('checkIn') };
  // A crowded tablet board needs every cell and row for units, so its tiles move under the tasks.
  const hasArrivalFooter = isTablet && isCrowded;
  // An empty board has nothing to assign a task to, and a phone needs the height.
  const hasPalette = !isReadOnly && (isTablet || !isEmpty);

  function renderUnits(): ReactElement {
    if (hasOnlyReleasedUnits && isReadOnly) return <ReleasedUnits />;
    if (isEmpty) return <EmptyBoard actions={arrivalActions} />;
    return (
      <UnitBoard
        onUnitPress={pressUnit}
        arrivalActions={hasArrivalFooter ? undefined : arrivalActions}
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
        {hasPalette && (
          <TaskPalette
            onAssign={requestAssignment}
            footer={
              hasArrivalFooter &&
              arrivalActions && (
                <ArrivalTiles {...arrivalActions} className="border-t border-outline px-3 py-2" />
              )
            }
          />
        )}
      </View>
      {openSheet === 'addUnits' && <AddUnitsSheet onClose={closeSheet} />}
      {openSheet === 'checkIn' && (
        <CheckInSheet unit={null} onDone={closeSheet} onClose={closeSheet} />
      )}
      {unconfirmedInput && (
        <DuplicateTaskSheet input={unconfirmedInput} onClose={dismissConfirmation} />
      )}
    </DropZoneProvider>
  );
}
