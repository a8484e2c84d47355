import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { DragTray } from '@/components/drag/drag-tray';
import { Draggable } from '@/components/drag/draggable';
import { AddTaskSheet } from '@/components/incidents/add-task-sheet';
import { GuideHighlight } from '@/components/simulator/guide-highlight';
import type { AssignTaskInput } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { AddTile } from './add-tile';
import { TaskChip } from './task-chip';

interface TaskPaletteProps {
  onAssign: (input: AssignTaskInput) => void;
  footer?: ReactNode;
}

export function TaskPalette({ onAssign, footer }: TaskPaletteProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { activeTabId, selectedTaskId, selectTask } = useDashboard();
  const tasks = useIncidentState(listTasks);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const selectedTask = tasks.find(({ id }) => id === selectedTaskId);

  return (
    <DragTray
      title={t('board.palette.title')}
      hint={t('board.palette.hint')}
      instruction={selectedTask && t('board.palette.tapUnit', { task: selectedTask.name })}
      isActive={activeTabId === 'tasks'}
      footer={
        <>
          {footer}
          <GuideHighlight controls={['tasks']} />
        </>
      }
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
        icon={Plus}
        onPress={() => setIsAddingTask(true)}
      />
      {isAddingTask && <AddTaskSheet onClose={() => setIsAddingTask(false)} />}
    </DragTray>
  );
}
