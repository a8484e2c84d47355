import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Shift } from '@/api/generated';
import { zShift } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ChoiceField, TextField } from '@/components/ui/form';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';
import { addCalendarDays } from '@/lib/calendar-date';
import { fromWallClock, toWallClock, type WallClock } from '@/lib/time-zone';

import { WallClockField } from './wall-clock-field';
import { DEFAULT_SHIFT_CHANGE_TIME, wallClockSchema } from './wall-clock-schema';

const MAX_SHIFT_DAYS = 14;
const DAY_MS = 86_400_000;

interface ShiftSheetProps {
  /** Omit it to add a shift on `date`. */
  shift?: Shift;
  date: string;
  onClose: () => void;
}

export function ShiftSheet({ shift, date, onClose }: ShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const queueEdit = useQueueSettingsEdit();
  const { platoons, department } = useSettings((settings) => settings);
  const [id] = useState(() => shift?.id ?? ids.createId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const toEpochMs = (wallClock: WallClock): number => fromWallClock(wallClock, department.timezone);
  const collection = 'shifts';

  const schema = z
    .object({
      label: withTrim(zShift.shape.label),
      platoonId: zShift.shape.platoonId,
      start: wallClockSchema,
      end: wallClockSchema,
    })
    .refine(({ start, end }) => toEpochMs(end) > toEpochMs(start), {
      path: ['end'],
      error: t('shifts.form.endBeforeStart'),
    })
    .refine(({ start, end }) => toEpochMs(end) - toEpochMs(start) <= MAX_SHIFT_DAYS * DAY_MS, {
      path: ['end'],
      error: t('shifts.form.tooLong', { dayCount: MAX_SHIFT_DAYS }),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, { label: t('shifts.form.labelRequired') }),
    defaultValues: shift
      ? {
          label: shift.label,
          platoonId: shift.platoonId,
          start: toWallClock(Date.parse(shift.start), department.timezone),
          end: toWallClock(Date.parse(shift.end), department.timezone),
        }
      : {
          label: '',
          platoonId: null,
          start: { date, time: DEFAULT_SHIFT_CHANGE_TIME },
          end: { date: addCalendarDays(date, 1), time: DEFAULT_SHIFT_CHANGE_TIME },
        },
  });

  const saveShift = handleSubmit(({ label, platoonId, start, end }) => {
    // A shift that is named after its platoon takes the name of the platoon that replaces it.
    const getPlatoonLabel = (labelId?: string | null): string | undefined =>
      platoons.find((platoon) => platoon.id === labelId)?.label;
    const values = {
      label:
        label === getPlatoonLabel(shift?.platoonId) ? (getPlatoonLabel(platoonId) ?? label) : label,
      platoonId,
      start: new Date(toEpochMs(start)).toISOString(),
      end: new Date(toEpochMs(end)).toISOString(),
      assignments: shift && platoonId === shift.platoonId ? shift.assignments : null,
    };
    const summary = t('shifts.editSummary', { label, date: start.date });
    const isQueued = queueEdit(
      shift
        ? { action: 'update', collection, id, fields: pickChangedFields(shift, values), summary }
        : { action: 'create', collection, record: { id, ...values }, summary },
    );
    if (isQueued) onClose();
  });

  function deleteShift(): void {
    const summary = t('shifts.deleteSummary', { label: shift?.label, date });
    if (queueEdit({ action: 'delete', collection, id, summary })) onClose();
  }

  return (
    <FormSheet
      title={t(shift ? 'shifts.form.editTitle' : 'shifts.form.addTitle')}
      isDirty={formState.isDirty}
      secondaryAction={
        shift && { label: t('common.delete'), onPress: () => setIsConfirmingDelete(true) }
      }
      onSubmit={saveShift}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label={t('shifts.form.label')}
        placeholder={t('shifts.form.labelExample')}
        autoFocus={!shift}
      />
      <WallClockField control={control} name="start" label={t('shifts.form.start')} />
      <WallClockField control={control} name="end" label={t('shifts.form.end')} />
      {platoons.length > 0 && (
        <ChoiceField
          control={control}
          name="platoonId"
          label={t('shifts.regularCrews')}
          hint={shift?.assignments ? t('shifts.form.platoonHint') : undefined}
          options={[
            ...platoons.map((platoon) => ({ value: platoon.id, label: platoon.label })),
            { value: null, label: t('shifts.form.noPlatoon') },
          ]}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title={t('shifts.form.deleteTitle')}
        message={t('shifts.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteShift}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </FormSheet>
  );
}
