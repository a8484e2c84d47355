import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui/input';

import { type ControlledFieldProps, Field } from './field';

export type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<
  Values,
  string | null | undefined
> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        label={label}
        value={value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
