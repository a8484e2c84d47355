import '../../global.css';

import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppProviders>
  );
}
