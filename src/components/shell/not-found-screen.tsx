import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon={Unlink}
        title={t('shell.notFound.title')}
        description={t('shell.notFound.description')}
        action={{ label: t('shell.crash.goToIncidents'), onPress: () => router.replace('/') }}
      />
    </View>
  );
}
