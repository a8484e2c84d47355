import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Unlink}
      title={t('shell.notFound.title')}
      description={t('shell.notFound.description')}
      action={{ label: t('shell.goToIncidents'), onPress: () => router.replace('/') }}
    />
  );
}
