import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/card-grid';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listTasks } from '@/domain/tasks/tasks';
import type { UnitSummary } from '@/domain/units/types';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';

import { DuplicateTaskSheet } from './duplicate-task-sheet';
import { TaskChip } from './task-chip';
import { useTaskAssignment } from './use-task-assignment';

interface TaskPickerSheetProps {
  unit: UnitSummary;
  onDone: () => void;
  onClose: () => void;
}

export function TaskPickerSheet({ unit, onDone, onClose }: TaskPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const tasks = useIncidentState(listTasks);
  const hasLargeText = useFontScale() > COMPACT_FONT_SCALE;
  const { requestAssignment, unconfirmedInput } = useTaskAssignment();

  return (
    <Sheet title={t('board.sheet.pickTask', { callSign: unit.callSign })} onClose={onClose}>
      {tasks.length === 0 && <Text tone="muted">{t('board.sheet.noTasks')}</Text>}
      <CardGrid columnCount={hasLargeText ? 1 : 2}>
        {tasks.map((task) => (
          <TaskChip
            key={task.id}
            task={task}
            hasGrip={false}
            isSelected={task.id === unit.task?.id}
            onPress={() => {
              if (requestAssignment({ unitOnSceneId: unit.id, taskId: task.id })) onDone();
            }}
          />
        ))}
      </CardGrid>
      {unconfirmedInput && <DuplicateTaskSheet input={unconfirmedInput} onClose={onDone} />}
    </Sheet>
  );
}
