import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToastClearance } from '@/components/ui/toast/toast-provider';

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
      <SlotList slots={registry.footers} />
      {children}
    </View>
  );
}
