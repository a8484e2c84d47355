import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useFontScale } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

import { MAP_STYLES } from '../map-styles';

interface MapPanelProps {
  label: string;
  /** Buttons, which move under the content when it would get less than `minContentWidth`. */
  actions?: ReactNode;
  minContentWidth?: number;
  /** Full width, under everything else. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The card at the bottom of the map. It scrolls when large text makes it taller than the map. */
export function MapPanel({
  label,
  actions,
  minContentWidth = 260,
  footer,
  children,
}: MapPanelProps): ReactElement {
  const { isTablet } = useLayout();
  const flexBasis = minContentWidth * useFontScale();
  return (
    <Card role="group" aria-label={label} className="shrink p-0" style={MAP_STYLES.floating}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName={isTablet ? 'gap-2.5 p-3.5' : 'gap-2 p-2.5'}
      >
        <View className="flex-row flex-wrap items-center gap-2.5">
          <View className="shrink grow-[100] pl-1.5" style={{ flexBasis }}>
            {children}
          </View>
          {actions ? (
            <View className="max-w-full grow flex-row flex-wrap justify-end gap-2.5">
              {actions}
            </View>
          ) : null}
        </View>
        {footer}
      </ScrollView>
    </Card>
  );
}
