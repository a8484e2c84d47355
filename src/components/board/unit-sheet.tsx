import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DivisionChoice } from '@/components/divisions/division-choice';
import { CrewSection } from '@/components/staffing/crew-section';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { canSetStatus, setUnitStatus } from '@/domain/units/set-unit-status';
import { getUnitSummary } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { joinDetails } from '@/lib/join-details';

import { StatusChoice } from './status-choice';
import { TaskPickerSheet } from './task-picker-sheet';
import { UnitOverview } from './unit-overview';

interface UnitSheetProps {
  unitOnSceneId: string;
  onClose: () => void;
}

/** Everything about one unit. A change of task, status or timer closes it; a crew edit does not. */
export function UnitSheet({ unitOnSceneId, onClose }: UnitSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const unit = useIncidentState((state) => getUnitSummary(state, unitOnSceneId));
  const [isPickingTask, setIsPickingTask] = useState(false);
  if (!unit) return null;

  const isEditable = !isReadOnly && unit.status !== 'released';

  function releaseUnit(): void {
    runCommand(setUnitStatus, { unitOnSceneId, status: 'released' });
    onClose();
  }

  return (
    <Sheet
      title={unit.callSign}
      subtitle={joinDetails(unit.division?.name, unit.agency)}
      onClose={onClose}
      footer={
        isEditable && (
          <>
            <Button
              label={t('board.sheet.release')}
              icon={LogOut}
              variant="secondary"
              isDisabled={!canSetStatus(unit, 'released')}
              className="flex-1"
              onPress={releaseUnit}
            />
            <Button
              label={t(unit.task ? 'board.sheet.changeTask' : 'board.sheet.assignTask')}
              icon={ClipboardList}
              className="flex-1 px-2"
              onPress={() => setIsPickingTask(true)}
            />
          </>
        )
      }
    >
      <UnitOverview unit={unit} onDone={onClose} />
      {isEditable && <StatusChoice unit={unit} onDone={onClose} />}
      {isEditable && <DivisionChoice unit={unit} />}
      <CrewSection unit={unit} isEditable={isEditable} />

      {isPickingTask && (
        <TaskPickerSheet unit={unit} onDone={onClose} onClose={() => setIsPickingTask(false)} />
      )}
    </Sheet>
  );
}
