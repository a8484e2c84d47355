import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui/input';

import { type ControlledFieldProps, Field } from './field';

export type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<
  Values,
  string | null | undefined
> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> & {
    /** Makes the return key "Next", which keeps the keyboard open. It should focus the next field. */
    onNext?: () => void;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  onNext,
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
        {...(onNext && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: onNext,
        })}
        {...inputProps}
      />
    </Field>
  );
}
