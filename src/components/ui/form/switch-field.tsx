import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Switch } from '@/components/ui/switch';

import type { ControlledFieldProps } from './field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...switchProps
}: ControlledFieldProps<Values, boolean>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Switch description={hint} value={field.value} onChange={field.onChange} {...switchProps} />
  );
}
