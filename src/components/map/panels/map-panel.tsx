import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useLayout } from '@/hooks/use-layout';

import { MAP_STYLES } from '../map-styles';

interface MapPanelProps {
  label: string;
  /** Buttons: beside the content on a tablet, and under it on a phone. */
  actions?: ReactNode;
  /** Full width, under everything else. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The card at the bottom of the map. */
export function MapPanel({ label, actions, footer, children }: MapPanelProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Card
      role="group"
      aria-label={label}
      className={isTablet ? 'gap-2.5 py-3.5 pl-5 pr-3.5' : 'gap-2.5 p-3'}
      style={MAP_STYLES.floating}
    >
      <View className={isTablet ? 'flex-row items-center gap-4' : 'gap-2.5'}>
        <View className={isTablet ? 'flex-1' : 'px-1'}>{children}</View>
        {actions ? <View className="flex-row flex-wrap gap-2.5">{actions}</View> : null}
      </View>
      {footer}
    </Card>
  );
}
