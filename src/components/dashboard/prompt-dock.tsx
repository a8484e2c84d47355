import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { useToastClearance } from '@/components/ui/toast/toast-provider';
import { useLayout } from '@/hooks/use-layout';

import { useDashboard } from './dashboard-context';
import { SlotList } from './slot-list';

/** Takes its height from the bottom of a tab, so a prompt neither covers nor moves a unit. */
export function PromptDock(): ReactElement {
  const { isTablet } = useLayout();
  const { registry } = useDashboard();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <ScrollView
      className="max-h-[45%] shrink-0 grow-0"
      contentContainerClassName={isTablet ? 'px-4' : 'px-3'}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <SlotList slots={registry.prompts} />
    </ScrollView>
  );
}
