import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Template, TemplateChecklist } from '@/api/generated';
import { zChecklistTrigger } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver } from '@/components/settings/form-validation';
import { ChoiceField, NumberField, TextField } from '@/components/ui/form';
import { upsertElement } from '@/domain/settings/template-edits';

import { createChecklistSchema, toChecklist, toChecklistFormValues } from './checklist-form';
import { useElementEditor } from './use-element-editor';

const ITEM_INPUT_STYLE = { minHeight: 176 };

interface ChecklistSheetProps {
  template: Template;
  /** Omit it to add a checklist. */
  checklist?: TemplateChecklist;
  onClose: () => void;
}

export function ChecklistSheet({
  template,
  checklist,
  onClose,
}: ChecklistSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, saveFields, removeAction } = useElementEditor(
    template,
    'checklists',
    checklist,
    onClose,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, createChecklistSchema(t), {
      name: t('templates.checklists.nameRequired'),
    }),
    defaultValues: toChecklistFormValues(checklist),
  });
  const kind = useWatch({ control, name: 'kind' });

  const saveChecklist = handleSubmit((values) =>
    saveFields({ checklists: upsertElement(template.checklists, toChecklist(id, values)) }),
  );

  return (
    <FormSheet
      title={t(checklist ? 'templates.checklists.editTitle' : 'templates.checklists.addTitle')}
      isDirty={formState.isDirty}
      secondaryAction={removeAction}
      onSubmit={saveChecklist}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('templates.elementName')}
        autoFocus={!checklist}
      />
      <TextField
        control={control}
        name="itemText"
        label={t('templates.checklists.items')}
        hint={t('templates.checklists.itemsHint')}
        multiline
        style={ITEM_INPUT_STYLE}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('templates.checklists.trigger')}
        options={zChecklistTrigger.shape.kind.options.map((value) => ({
          value,
          label: t(`templates.checklists.triggerKinds.${value}`),
        }))}
      />
      {kind === 'elapsed' && (
        <NumberField
          control={control}
          name="minutes"
          label={t('templates.checklists.minutes')}
          hint={t('templates.checklists.minutesHint')}
          unit={t('templates.minuteUnit')}
        />
      )}
      {kind === 'unitCount' && (
        <NumberField
          control={control}
          name="unitCount"
          label={t('templates.checklists.unitCount')}
        />
      )}
      {kind === 'benchmark' && (
        <ChoiceField
          control={control}
          name="benchmarkName"
          label={t('templates.checklists.benchmark')}
          hint={
            template.benchmarks.length === 0 ? t('templates.checklists.noBenchmarks') : undefined
          }
          options={template.benchmarks.map(({ name }) => ({ value: name, label: name }))}
        />
      )}
    </FormSheet>
  );
}
