import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetProvider } from '@/components/ui/sheet/sheet-provider';
import { ToastProvider } from '@/components/ui/toast/toast-provider';
import { useOrientationLock } from '@/hooks/use-orientation-lock';
import { useSessionStore } from '@/hooks/use-session-store';

import { AppThemeProvider } from './app-theme-provider';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

interface AppProvidersProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
export function AppProviders({ children }: AppProvidersProps): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const isRestoringSession = useSessionStore((state) => state.status === 'restoring');
  // The system font is better than no app, so a font error also ends the wait.
  const isReady = (hasFonts || fontError !== null) && !isRestoringSession;

  useOrientationLock();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <SheetProvider>
            <ToastProvider>{children}</ToastProvider>
          </SheetProvider>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
