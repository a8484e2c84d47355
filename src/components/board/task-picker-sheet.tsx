import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listTasks } from '@/domain/tasks/tasks';
import type { UnitSummary } from '@/domain/units/types';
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
  const { requestAssignment, unconfirmedInput } = useTaskAssignment();

  return (
    <Sheet title={t('board.sheet.pickTask', { callSign: unit.callSign })} onClose={onClose}>
      {tasks.length === 0 && <Text tone="muted">{t('board.sheet.noTasks')}</Text>}
      <View className="-m-1 flex-row flex-wrap">
        {tasks.map((task) => (
          <View key={task.id} className="w-1/2 p-1">
            <TaskChip
              task={task}
              hasGrip={false}
              isSelected={task.id === unit.task?.id}
              onPress={() => {
                if (requestAssignment({ unitOnSceneId: unit.id, taskId: task.id })) onDone();
              }}
            />
          </View>
        ))}
      </View>
      {unconfirmedInput && <DuplicateTaskSheet input={unconfirmedInput} onClose={onDone} />}
    </Sheet>
  );
}
