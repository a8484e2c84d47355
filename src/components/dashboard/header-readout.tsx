import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

interface HeaderReadoutProps {
  label: string;
  /** A `Text` with the `heading` variant on a tablet, `subheading` on a phone. */
  children: ReactNode;
}

/** A labeled value beside the incident clock. */
export function HeaderReadout({ label, children }: HeaderReadoutProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View className={isTablet ? 'min-w-24 max-w-48 border-l border-outline pl-3.5' : 'shrink'}>
      <Text variant="label" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {children}
    </View>
  );
}
