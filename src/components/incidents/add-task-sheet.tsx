import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { SwitchField, TextField } from '@/components/ui/form';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { addTask, addTemplate } from '@/domain/incidents/edit-incident';
import { hasTaskNamed } from '@/domain/incidents/template-changes';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { TemplateTaskList } from './template-task-list';

const TASK_NAME_MAX_LENGTH = 60;

interface AddTaskSheetProps {
  onClose: () => void;
}

export function AddTaskSheet({ onClose }: AddTaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const state = useIncidentState((incidentState) => incidentState);
  const [source, setSource] = useState(state.incident.templateId === null ? 'template' : 'task');
  const schema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('incidents.addTask.nameRequired'))
      .refine((name) => !hasTaskNamed(state, name), t('incidents.addTask.nameTaken')),
    isHighRisk: z.boolean(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', isHighRisk: false },
  });

  const submitTask = handleSubmit((task) => {
    if (runCommand(addTask, task)) onClose();
  });

  return (
    <Sheet
      title={t('incidents.addTask.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        source === 'task' && (
          <Button label={t('incidents.addTask.title')} className="flex-1" onPress={submitTask} />
        )
      }
    >
      <SegmentedControl
        label={t('incidents.addTask.source')}
        options={[
          { value: 'task', label: t('incidents.addTask.oneOff') },
          { value: 'template', label: t('incidents.addTask.fromTemplate') },
        ]}
        value={source}
        onChange={setSource}
      />
      {source === 'task' ? (
        <>
          <TextField
            control={control}
            name="name"
            label={t('incidents.addTask.name')}
            maxLength={TASK_NAME_MAX_LENGTH}
            returnKeyType="done"
          />
          <SwitchField
            control={control}
            name="isHighRisk"
            label={t('incidents.addTask.highRisk')}
            hint={t('incidents.addTask.highRiskHint')}
          />
        </>
      ) : (
        <TemplateTaskList
          onSelect={(template) => {
            if (runCommand(addTemplate, { template })) onClose();
          }}
        />
      )}
    </Sheet>
  );
}
