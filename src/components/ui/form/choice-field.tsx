import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/segmented-control';

import { type ControlledFieldProps, Field } from './field';

interface ChoiceFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string | null | undefined
> {
  options: readonly Option<string | null>[];
  isDisabled?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  isDisabled,
  ...fieldProps
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value ?? ''}
            label={label}
            icon={icon}
            isSelected={value === field.value}
            isDisabled={isDisabled}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}
