import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Template, TemplateTask } from '@/api/generated';
import { zTemplateTask } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { ChoiceField, SwitchField, TextField } from '@/components/ui/form';
import { hasOtherWithName, upsertElement } from '@/domain/settings/template-edits';

import { useElementEditor } from './use-element-editor';

interface TaskSheetProps {
  template: Template;
  /** Omit it to add a task. */
  task?: TemplateTask;
  onClose: () => void;
}

export function TaskSheet({ template, task, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, saveFields, removeAction } = useElementEditor(template, 'tasks', task, onClose);
  const schema = zTemplateTask.extend({
    name: withTrim(
      zTemplateTask.shape.name.refine(
        (name) => !hasOtherWithName(template.tasks, id, name),
        t('templates.tasks.nameInUse'),
      ),
    ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, { name: t('templates.tasks.nameRequired') }),
    defaultValues: task ?? { id, name: '', riskLevel: 'normal' as const, isRit: false },
  });

  return (
    <FormSheet
      title={t(task ? 'templates.tasks.editTitle' : 'templates.tasks.addTitle')}
      size="sm"
      isDirty={formState.isDirty}
      secondaryAction={removeAction}
      onSubmit={handleSubmit((values) =>
        saveFields({ tasks: upsertElement(template.tasks, values) }),
      )}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('templates.elementName')}
        autoFocus={!task}
      />
      <ChoiceField
        control={control}
        name="riskLevel"
        label={t('templates.tasks.risk')}
        hint={t('templates.tasks.riskHint')}
        options={[
          { value: 'normal', label: t('templates.tasks.normalRisk') },
          { value: 'high', label: t('templates.tasks.highRisk') },
        ]}
      />
      <SwitchField
        control={control}
        name="isRit"
        label={t('templates.tasks.rit')}
        hint={t('templates.tasks.ritHint')}
      />
    </FormSheet>
  );
}
