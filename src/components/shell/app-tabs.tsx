import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HasSafeAreaContext } from '@/components/common/screen';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { useLayout } from '@/hooks/use-layout';
import { useSafeAreaPadding } from '@/hooks/use-safe-area-padding';

import { BottomBar } from './bottom-bar';
import { listNavigationItems } from './navigation-items';
import { Sidebar } from './sidebar';

interface TabSceneProps {
  children: ReactNode;
}

function TabScene({ children }: TabSceneProps): ReactElement {
  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  // The navigation bar pads the remaining edge.
  const safeAreaPadding = useSafeAreaPadding(['top', 'right', isTablet ? 'bottom' : 'left']);
  return (
    <View className="flex-1 bg-background" style={safeAreaPadding}>
      {isFocused && <OfflineBanner />}
      <HasSafeAreaContext value>{children}</HasSafeAreaContext>
    </View>
  );
}

/** The app's destinations: a sidebar on a tablet, a bottom bar on a phone. */
export function AppTabs(): ReactElement {
  const { isTablet } = useLayout();
  const NavigationBar = isTablet ? Sidebar : BottomBar;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <NavigationBar items={listNavigationItems(props)} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
