import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface ReadoutProps {
  label: string;
  className?: string;
  children: ReactNode;
}

export function Readout({ label, className, children }: ReadoutProps): ReactElement {
  return (
    <View accessible className={className}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-1.5">{children}</View>
    </View>
  );
}
