import { type ErrorBoundaryProps, router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { AppThemeProvider } from './app-theme-provider';
import { MessageScreen } from './message-screen';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const [isShowingDetails, setIsShowingDetails] = useState(false);

  useEffect(() => SplashScreen.hide(), []);

  // An incident that fails on every render must not lock the commander out of the others.
  async function openIncidentList(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <AppThemeProvider>
      <MessageScreen
        isError
        title={t('shell.crash.title')}
        description={t('shell.crash.description')}
      >
        <View className="mt-2 w-full max-w-xs gap-2.5">
          <Button icon={RotateCw} label={t('shell.crash.reload')} onPress={retry} />
          <Button variant="outline" label={t('shell.goToIncidents')} onPress={openIncidentList} />
          {isShowingDetails ? (
            <Card>
              <Text selectable variant="detail" tone="muted">
                {error.message}
              </Text>
            </Card>
          ) : (
            <Button
              variant="link"
              label={t('shell.crash.showDetails')}
              onPress={() => setIsShowingDetails(true)}
            />
          )}
        </View>
      </MessageScreen>
    </AppThemeProvider>
  );
}
