import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

interface SettingsGroupProps {
  title: string;
  /** Shown below the card. */
  hint?: string;
  /** Pads the card, for content other than list rows. */
  isPadded?: boolean;
  children: ReactNode;
}

export function SettingsGroup({
  title,
  hint,
  isPadded,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      <Card className={isPadded ? 'gap-3' : 'p-0'}>{children}</Card>
      {hint ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
