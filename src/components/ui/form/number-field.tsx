import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';

import { type ControlledFieldProps, Field } from './field';

/** Empty text is `null`. Other non-numeric text is `NaN`, which `z.number()` rejects. */
function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

type NumberFieldProps<Values extends FieldValues> = ControlledFieldProps<
  Values,
  number | null | undefined
> &
  Pick<InputProps, 'keyboardType' | 'placeholder' | 'editable' | 'autoFocus'> & {
    /** Shown after the number, such as "min". */
    unit?: string;
  };

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  unit,
  className,
  ...inputProps
}: NumberFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // Text such as "1." or "-" stays as typed until the form sets a different value.
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        label={label}
        value={text}
        keyboardType="number-pad"
        selectTextOnFocus
        isInvalid={fieldState.invalid}
        trailing={
          unit ? (
            <Text tone="muted" className="pr-3.5">
              {unit}
            </Text>
          ) : null
        }
        onChangeText={(nextText) => {
          setTypedText(nextText);
          onChange(parseNumber(nextText));
        }}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
