import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToastClearance } from '@/components/ui/toast/toast-provider';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';

import { useDashboard } from './dashboard-context';
import { SlotList } from './slot-list';

interface DashboardFooterProps {
  children: ReactNode;
}

/** The bars above the tab bar. Toasts rise clear of their buttons. */
export function DashboardFooter({ children }: DashboardFooterProps): ReactElement {
  const { registry } = useDashboard();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
        <SlotList slots={registry.footers} />
        {children}
      </MaxFontScaleContext>
    </View>
  );
}
