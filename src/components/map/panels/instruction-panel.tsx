import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';

import { MapPanel } from './map-panel';

interface InstructionPanelProps {
  title: string;
  description: string;
  /** Its buttons. */
  children: ReactNode;
}

export function InstructionPanel({
  title,
  description,
  children,
}: InstructionPanelProps): ReactElement {
  return (
    <MapPanel label={title} minContentWidth={200} actions={children}>
      <Text variant="subheading" numberOfLines={2} aria-live="polite" className="font-bold">
        {title}
      </Text>
      <Text variant="detail" tone="muted">
        {description}
      </Text>
    </MapPanel>
  );
}
