import { type ErrorBoundaryProps, router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { AppThemeProvider } from './app-theme-provider';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => SplashScreen.hide(), []);

  // An incident that fails on every render must not lock the commander out of the others.
  async function openIncidentList(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <AppThemeProvider>
      <View className="flex-1 bg-background">
        <EmptyState
          isError
          title={t('shell.crash.title')}
          description={t('shell.crash.description')}
          action={{ label: t('shell.crash.reload'), icon: RotateCw, onPress: retry }}
        >
          <Button
            variant="link"
            label={t('shell.crash.goToIncidents')}
            onPress={openIncidentList}
          />
          <Text
            selectable
            variant="caption"
            tone="muted"
            numberOfLines={3}
            className="max-w-md text-center"
          >
            {error.message}
          </Text>
        </EmptyState>
      </View>
    </AppThemeProvider>
  );
}
