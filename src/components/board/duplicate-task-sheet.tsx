import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getRecord } from '@/domain/log/records';
import { assignTask, type AssignTaskInput } from '@/domain/tasks/assign-task';
import { listTaskHolders } from '@/domain/tasks/tasks';
import { getUnitSummary } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

interface DuplicateTaskSheetProps {
  input: AssignTaskInput;
  onClose: () => void;
}

export function DuplicateTaskSheet({ input, onClose }: DuplicateTaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const holders = useIncidentState((state) => listTaskHolders(state, input.taskId));
  const taskName = useIncidentState((state) => getRecord(state, 'task', input.taskId)?.name);
  const callSign = useIncidentState(
    (state) => getUnitSummary(state, input.unitOnSceneId)?.callSign,
  );
  const count = holders.length;

  function confirmAssignment(confirmation: Partial<AssignTaskInput>): void {
    runCommand(assignTask, { ...input, ...confirmation });
    onClose();
  }

  return (
    <Sheet
      size="sm"
      title={t('board.duplicate.title', {
        count,
        holders: holders.map((holder) => holder.callSign).join(', '),
        task: taskName,
      })}
      onClose={onClose}
    >
      {count > 0 && <Text tone="muted">{t('board.duplicate.message', { callSign })}</Text>}
      <View className="gap-2.5">
        <Button
          label={t('board.duplicate.share', { count })}
          onPress={() => confirmAssignment({ isShared: true })}
        />
        {holders.map((holder) => (
          <Button
            key={holder.id}
            variant="secondary"
            label={t('board.duplicate.relieve', { callSign: holder.callSign })}
            onPress={() => confirmAssignment({ relievedUnitId: holder.id })}
          />
        ))}
        <Button variant="ghost" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
