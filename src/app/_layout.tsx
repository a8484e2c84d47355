import '../../global.css';

import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppOverlays } from '@/components/shell/app-overlays';
import { AppProviders } from '@/components/shell/app-providers';
import { STACK_OPTIONS } from '@/components/shell/stack-options';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }} />
      <AppOverlays />
    </AppProviders>
  );
}
