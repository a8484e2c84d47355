import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Draggable } from '@/components/drag/draggable';
import { AddTaskSheet } from '@/components/incidents/add-task-sheet';
import { GuideHighlight } from '@/components/simulator/guide-highlight';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useToastClearance } from '@/components/ui/toast/toast-provider';
import type { AssignTaskInput } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { AddTile } from './add-tile';
import { TaskChip } from './task-chip';

const WIDE_TABLET_MIN_WIDTH = 1150;

interface TaskPaletteProps {
  onAssign: (input: AssignTaskInput) => void;
}

/** A column beside the board on a tablet, and a row under it on a phone. */
export function TaskPalette({ onAssign }: TaskPaletteProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { width } = useWindowDimensions();
  const { activeTabId, selectedTaskId, selectTask } = useDashboard();
  const tasks = useIncidentState(listTasks);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const [height, setHeight] = useState(0);
  // A toast on top of a phone's palette would turn the next tap on a task into Undo.
  useToastClearance(!isTablet && activeTabId === 'tasks' ? height : 0);
  const selectedTask = tasks.find(({ id }) => id === selectedTaskId);

  const tabletClassName =
    width >= WIDE_TABLET_MIN_WIDTH ? 'w-[232px] border-l' : 'w-[200px] border-l';
  return (
    <View
      role="region"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      aria-label={t('board.palette.title')}
      className={`border-outline bg-surface ${isTablet ? tabletClassName : 'border-t'}`}
    >
      <View
        aria-live="polite"
        className="flex-row items-center justify-between gap-2 px-3 pb-1.5 pt-2.5"
      >
        <SectionLabel
          numberOfLines={1}
          tone={selectedTask && !isTablet ? 'accent' : 'muted'}
          className="shrink"
        >
          {selectedTask && !isTablet
            ? t('board.palette.tapUnit', { task: selectedTask.name })
            : t('board.palette.title')}
        </SectionLabel>
        {(isTablet || !selectedTask) && (
          <Text variant="caption" tone={selectedTask ? 'accent' : 'muted'} className="text-[13px]">
            {t(selectedTask ? 'board.palette.selectedHint' : 'board.palette.hint')}
          </Text>
        )}
      </View>
      <ScrollView
        horizontal={!isTablet}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-[7px] px-3 pb-2.5"
      >
        {tasks.map((task) => (
          <Draggable
            key={task.id}
            item={{ id: task.id, label: task.name, isHighRisk: task.riskLevel === 'high' }}
            axis={isTablet ? 'horizontal' : 'vertical'}
            onDrop={(unitOnSceneId) => onAssign({ unitOnSceneId, taskId: task.id })}
          >
            <TaskChip
              task={task}
              hasGrip
              isSelected={task === selectedTask}
              onPress={() => selectTask(task === selectedTask ? null : task.id)}
            />
          </Draggable>
        ))}
        <AddTile
          label={t('board.palette.addTask')}
          className="rounded-control"
          onPress={() => setIsAddingTask(true)}
        />
      </ScrollView>
      <GuideHighlight controls={['tasks']} />
      {isAddingTask && <AddTaskSheet onClose={() => setIsAddingTask(false)} />}
    </View>
  );
}
