import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/segmented-control';

import { type ControlledFieldProps, Field } from './field';

interface MultiChoiceFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string[]
> {
  options: readonly Option<string>[];
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: MultiChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;

  function toggleValue(value: string): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={icon}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </Field>
  );
}
