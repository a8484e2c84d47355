import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ArrivalStatusControl } from '@/components/board/arrival-status-control';
import { Button } from '@/components/ui/button';
import { StepperField, TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { addUnits, ARRIVAL_STATUSES } from '@/domain/units/add-units';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { createCallSignSchema, MAX_CALL_SIGN_LENGTH } from './call-sign-schema';
import { MAX_NAME_LENGTH } from './person-text';

const DEFAULT_HEAD_COUNT = 4;
const MAX_HEAD_COUNT = 30;

function splitNames(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((name) => name.trim().slice(0, MAX_NAME_LENGTH))
    .filter(Boolean);
}

interface MutualAidSheetProps {
  onDone: () => void;
  onClose: () => void;
}

export function MutualAidSheet({ onDone, onClose }: MutualAidSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const state = useIncidentState((value) => value);
  const schema = z
    .object({
      callSign: createCallSignSchema(state, t),
      agency: z.string().trim(),
      headCount: z.number(),
      names: z.string(),
      status: z.enum(ARRIVAL_STATUSES),
    })
    .refine(({ names, headCount }) => splitNames(names).length <= headCount, {
      path: ['names'],
      message: t('staffing.mutualAid.tooManyNames'),
    });
  const { control, handleSubmit, formState } = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      callSign: '',
      agency: '',
      headCount: DEFAULT_HEAD_COUNT,
      names: '',
      status: 'onScene',
    },
  });

  const submitForm = handleSubmit(({ callSign, agency, headCount, names, status }) => {
    const crew = Array.from({ length: headCount }, (_, index) => ({
      name: splitNames(names)[index] ?? null,
    }));
    if (runCommand(addUnits, { units: [{ unitId: null, callSign, agency, crew }], status }))
      onDone();
  });

  return (
    <Sheet
      title={t('staffing.mutualAid.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('staffing.mutualAid.submit')} className="flex-1" onPress={submitForm} />
      }
    >
      <TextField
        control={control}
        name="callSign"
        label={t('staffing.callSign')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_CALL_SIGN_LENGTH}
      />
      <TextField
        control={control}
        name="agency"
        label={t('staffing.mutualAid.agency')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <StepperField
        control={control}
        name="headCount"
        label={t('staffing.mutualAid.headCount')}
        min={1}
        max={MAX_HEAD_COUNT}
      />
      <TextField
        control={control}
        name="names"
        label={t('staffing.mutualAid.names')}
        hint={t('staffing.mutualAid.namesHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <ArrivalStatusControl value={field.value} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}
