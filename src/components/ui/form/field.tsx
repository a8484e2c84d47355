import { tva } from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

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
  return (
    <View className={fieldStyle({ class: className })}>
      <Text variant="detail" className="font-semibold">
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
          <Icon as={CircleAlert} size={16} tone="danger" />
          <Text variant="detail" tone="danger" className="flex-1 font-medium">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
