import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Template } from '@/api/generated';
import { zIncidentCategory, zTemplate, zTemplatePatch } from '@/api/generated/zod.gen';
import { CATEGORY_ICONS } from '@/components/incidents/category-icons';
import { FormSheet } from '@/components/settings/form-sheet';
import {
  createFormResolver,
  formatRangeError,
  withTrim,
} from '@/components/settings/form-validation';
import { ChoiceField, NumberField, TextField } from '@/components/ui/form';
import { getRehabMin } from '@/domain/incidents/template-changes';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { isSameName } from '@/domain/settings/search-records';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

const rehabMinSchema = zTemplatePatch.shape.rehabMin.unwrap();

interface TemplateBasicsSheetProps {
  title: string;
  /** Without an id, it is the starting point of a new template. */
  template: Omit<Template, 'id'> & { id?: string };
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function TemplateBasicsSheet({
  title,
  template,
  onCreated,
  onClose,
}: TemplateBasicsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const queueEdit = useQueueSettingsEdit();
  const templates = useSettings((settings) => settings.templates);
  const [initialTemplate] = useState(() => ({
    ...template,
    id: template.id ?? ids.createId(),
    rehabMin: getRehabMin(template),
  }));
  const { id } = initialTemplate;

  const isNameFree = (name: string): boolean =>
    !templates.some((other) => other.id !== id && isSameName(other.incidentType, name));
  const schema = zTemplate
    .pick({ category: true, parIntervalMin: true, unitTimerWarnMin: true, unitTimerAlarmMin: true })
    .extend({
      rehabMin: rehabMinSchema,
      incidentType: withTrim(
        zTemplate.shape.incidentType.refine(isNameFree, t('templates.form.nameInUse')),
      ),
    })
    .refine(({ unitTimerWarnMin, unitTimerAlarmMin }) => unitTimerWarnMin < unitTimerAlarmMin, {
      path: ['unitTimerAlarmMin'],
      error: t('templates.form.alarmNotAfterWarning'),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      incidentType: t('templates.form.nameRequired'),
      parIntervalMin: formatRangeError(t, zTemplate.shape.parIntervalMin),
      unitTimerWarnMin: formatRangeError(t, zTemplate.shape.unitTimerWarnMin),
      unitTimerAlarmMin: formatRangeError(t, zTemplate.shape.unitTimerAlarmMin),
      rehabMin: formatRangeError(t, rehabMinSchema),
    }),
    defaultValues: initialTemplate,
  });

  const saveTemplate = handleSubmit((values) => {
    const edit = { collection: 'templates', summary: t('templates.editSummary', values) } as const;
    const isQueued = queueEdit(
      template.id
        ? { ...edit, action: 'update', id, fields: pickChangedFields(initialTemplate, values) }
        : { ...edit, action: 'create', record: { ...initialTemplate, ...values } },
    );
    if (!isQueued) return;
    onClose();
    onCreated?.(id);
  });

  const unit = t('templates.minuteUnit');
  return (
    <FormSheet title={title} isDirty={formState.isDirty} onSubmit={saveTemplate} onClose={onClose}>
      <TextField
        control={control}
        name="incidentType"
        label={t('templates.form.name')}
        placeholder={t('templates.form.nameExample')}
        autoFocus={!template.id}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('templates.form.category')}
        options={zIncidentCategory.options.map((value) => ({
          value,
          label: t(`templates.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="parIntervalMin"
          label={t('templates.limits.par')}
          unit={unit}
          className="flex-1"
        />
        <NumberField
          control={control}
          name="rehabMin"
          label={t('templates.limits.rehab')}
          unit={unit}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="unitTimerWarnMin"
          label={t('templates.limits.warning')}
          unit={unit}
          className="flex-1"
        />
        <NumberField
          control={control}
          name="unitTimerAlarmMin"
          label={t('templates.limits.alarm')}
          unit={unit}
          className="flex-1"
        />
      </View>
    </FormSheet>
  );
}
