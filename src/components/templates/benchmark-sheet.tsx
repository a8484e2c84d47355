import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Template, TemplateBenchmark } from '@/api/generated';
import { zTemplateBenchmark } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { ChoiceField, TextField } from '@/components/ui/form';
import {
  buildBenchmarkPatch,
  hasOtherWithName,
  listTriggeredChecklists,
} from '@/domain/settings/template-edits';

import { useElementEditor } from './use-element-editor';

const NERIS_CODES = zTemplateBenchmark.shape.nerisCode.unwrap().options;

interface BenchmarkSheetProps {
  template: Template;
  /** Omit it to add a benchmark. */
  benchmark?: TemplateBenchmark;
  onClose: () => void;
}

export function BenchmarkSheet({
  template,
  benchmark,
  onClose,
}: BenchmarkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, saveFields, removeAction } = useElementEditor(
    template,
    'benchmarks',
    benchmark,
    onClose,
  );
  const schema = zTemplateBenchmark.extend({
    name: withTrim(
      zTemplateBenchmark.shape.name.refine(
        (name) => !hasOtherWithName(template.benchmarks, id, name),
        t('templates.benchmarks.nameInUse'),
      ),
    ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, { name: t('templates.benchmarks.nameRequired') }),
    defaultValues: benchmark ?? { id, name: '', nerisCode: null },
  });
  const [triggeredChecklist] = listTriggeredChecklists(template, benchmark?.name);

  return (
    <FormSheet
      title={t(benchmark ? 'templates.benchmarks.editTitle' : 'templates.benchmarks.addTitle')}
      isDirty={formState.isDirty}
      secondaryAction={triggeredChecklist ? undefined : removeAction}
      onSubmit={handleSubmit((values) => saveFields(buildBenchmarkPatch(template, values)))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('templates.elementName')}
        hint={
          triggeredChecklist &&
          t('templates.benchmarks.opensChecklist', { name: triggeredChecklist.name })
        }
        autoFocus={!benchmark}
      />
      <ChoiceField
        control={control}
        name="nerisCode"
        label={t('templates.benchmarks.nerisTime')}
        hint={t('templates.benchmarks.nerisHint')}
        options={[
          { value: null, label: t('templates.benchmarks.noNerisTime') },
          ...NERIS_CODES.map((value) => ({ value, label: t(`templates.nerisCodes.${value}`) })),
        ]}
      />
    </FormSheet>
  );
}
