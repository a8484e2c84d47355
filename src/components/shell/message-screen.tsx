import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { useSafeAreaPadding } from '@/hooks/use-safe-area-padding';

/** An `EmptyState` that fills the window, outside the app's navigation. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View className="flex-1 bg-background" style={useSafeAreaPadding()}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <EmptyState {...props} />
      </ScrollView>
    </View>
  );
}
