import { createFormControl } from '@gluestack-ui/core/form-control/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useId } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const FormControl = createFormControl({
  Root: View,
  Label: View,
  LabelText: Text,
  LabelAstrick: Text,
  Helper: Text,
  HelperText: Text,
  Error: View,
  ErrorText: Text,
  ErrorIcon: Icon,
});

const fieldStyle = tva({ base: 'gap-1.5' });

/** The props of a control bound to the form field `name`, which holds a `Value`. */
export interface ControlledFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  className?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, className, children }: FieldProps): ReactElement {
  const id = useId();
  return (
    <FormControl id={id} isInvalid={Boolean(error)} className={fieldStyle({ class: className })}>
      <FormControl.Label>
        <FormControl.Label.Text variant="detail" className="font-semibold">
          {label}
        </FormControl.Label.Text>
      </FormControl.Label>
      {children}
      <FormControl.Error
        accessible
        role="alert"
        aria-live="polite"
        className="flex-row items-center gap-1.5"
      >
        <FormControl.Error.Icon as={CircleAlert} size={16} tone="danger" />
        <FormControl.Error.Text variant="detail" tone="danger" className="flex-1 font-medium">
          {error}
        </FormControl.Error.Text>
      </FormControl.Error>
      {hint && !error ? (
        <FormControl.Helper variant="detail" tone="muted">
          {hint}
        </FormControl.Helper>
      ) : null}
    </FormControl>
  );
}
