import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Stepper, type StepperProps } from '@/components/ui/stepper';

import { type ControlledFieldProps, Field } from './field';

type StepperFieldProps<Values extends FieldValues> = ControlledFieldProps<Values, number> &
  Pick<StepperProps, 'min' | 'max'>;

export function StepperField<Values extends FieldValues>({
  control,
  name,
  min,
  max,
  ...fieldProps
}: StepperFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <Stepper
        label={fieldProps.label}
        value={field.value}
        min={min}
        max={max}
        onChange={field.onChange}
      />
    </Field>
  );
}
