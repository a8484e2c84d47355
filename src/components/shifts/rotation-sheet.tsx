import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver } from '@/components/settings/form-validation';
import { ChoiceField, StepperField, SwitchField, TextField } from '@/components/ui/form';
import {
  getRotationEndDate,
  MAX_PATTERN_LENGTH,
  parsePattern,
  ROTATION_PATTERNS,
} from '@/domain/shifts/rotation';
import { listShiftsStartingBetween } from '@/domain/shifts/shift-calendar';
import { useSettings } from '@/hooks/use-settings';

import { usePlatoonForLetter } from './use-platoon-for-letter';
import { useQueueRotation } from './use-queue-rotation';
import { WallClockField } from './wall-clock-field';
import { DEFAULT_SHIFT_CHANGE_TIME, wallClockSchema } from './wall-clock-schema';

const ROTATION_KINDS = ['twentyFourFortyEight', 'fortyEightNinetySix', 'kelly', 'custom'] as const;
const DEFAULT_MONTH_COUNT = 12;
const MAX_MONTH_COUNT = 24;

const schema = z
  .object({
    kind: z.enum(ROTATION_KINDS),
    customPattern: z.string(),
    start: wallClockSchema,
    end: wallClockSchema,
    monthCount: z.int(),
    isReplacing: z.boolean(),
  })
  .refine(({ kind, customPattern }) => kind !== 'custom' || parsePattern(customPattern) !== null, {
    path: ['customPattern'],
  });

interface RotationSheetProps {
  firstDate: string;
  onClose: () => void;
}

export function RotationSheet({ firstDate, onClose }: RotationSheetProps): ReactElement {
  const { t } = useTranslation();
  const queueRotation = useQueueRotation();
  const firstPlatoon = usePlatoonForLetter()('A');
  const { shifts, department } = useSettings((settings) => settings);
  const shiftChange = { date: firstDate, time: DEFAULT_SHIFT_CHANGE_TIME };
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      customPattern: t('shifts.rotation.patternInvalid', { maxLength: MAX_PATTERN_LENGTH }),
    }),
    defaultValues: {
      kind: ROTATION_KINDS[0],
      customPattern: '',
      start: shiftChange,
      end: shiftChange,
      monthCount: DEFAULT_MONTH_COUNT,
      isReplacing: true,
    },
  });
  const [kind, start, monthCount] = useWatch({ control, name: ['kind', 'start', 'monthCount'] });
  const period = { firstDate: start.date, monthCount };
  const existingShifts = listShiftsStartingBetween(
    shifts,
    start.date,
    getRotationEndDate(period),
    department.timezone,
  );

  const saveRotation = handleSubmit(({ customPattern, end, isReplacing }) => {
    const rotation = {
      ...period,
      pattern: kind === 'custom' ? (parsePattern(customPattern) ?? '') : ROTATION_PATTERNS[kind],
      startTime: start.time,
      endTime: kind === 'custom' ? end.time : start.time,
      timeZone: department.timezone,
    };
    if (queueRotation(rotation, isReplacing ? existingShifts.map(({ id }) => id) : [])) onClose();
  });

  return (
    <FormSheet
      title={t('shifts.rotation.title')}
      submitLabel={t('shifts.rotation.generate')}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={saveRotation}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('shifts.rotation.kind')}
        hint={kind === 'custom' ? undefined : t(`shifts.rotation.hints.${kind}`)}
        options={ROTATION_KINDS.map((value) => ({
          value,
          label: t(`shifts.rotation.kinds.${value}`),
        }))}
      />
      {kind === 'custom' && (
        <TextField
          control={control}
          name="customPattern"
          label={t('shifts.rotation.pattern')}
          placeholder={t('shifts.rotation.patternExample')}
          hint={t('shifts.rotation.patternHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <WallClockField
        control={control}
        name="start"
        label={t('shifts.rotation.start')}
        hint={
          kind === 'custom'
            ? undefined
            : t('shifts.rotation.startHint', { label: firstPlatoon.label })
        }
      />
      {kind === 'custom' && (
        <WallClockField
          control={control}
          name="end"
          modes={['time']}
          label={t('shifts.rotation.end')}
          hint={t('shifts.rotation.endHint')}
        />
      )}
      <StepperField
        control={control}
        name="monthCount"
        label={t('shifts.rotation.monthCount')}
        min={1}
        max={MAX_MONTH_COUNT}
      />
      {existingShifts.length > 0 && (
        <SwitchField
          control={control}
          name="isReplacing"
          label={t('shifts.rotation.replace', { count: existingShifts.length })}
          hint={t('shifts.rotation.replaceHint')}
        />
      )}
    </FormSheet>
  );
}
