import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToastClearance } from '@/components/ui/toast/toast-provider';

interface ScreenFooterProps {
  paddingHorizontal: number;
  children: ReactNode;
}

/** The bar below a screen's content. Toasts rise clear of it while the screen is focused. */
export function ScreenFooter({ paddingHorizontal, children }: ScreenFooterProps): ReactElement {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useToastClearance(isFocused ? height : 0);
  return (
    <View
      className="border-t border-outline py-3"
      style={{ paddingHorizontal }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
