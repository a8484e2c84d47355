import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Switch } from '@/components/ui/switch';
import { useAdapters } from '@/hooks/use-adapters';
import { useAlertPreferences } from '@/hooks/use-alerts';

/** This device's alert sound and notification permission. */
export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { sound } = useAdapters();
  const { isSoundEnabled, setSoundEnabled, permission, requestPermission } = useAlertPreferences();
  return (
    <View className="gap-3">
      <Switch
        label={t('alerts.settings.sound')}
        description={t('alerts.settings.soundDetail')}
        value={isSoundEnabled}
        onChange={setSoundEnabled}
      />
      {permission === 'granted' && (
        <Banner
          tone="success"
          icon={BellRing}
          title={t('alerts.permission.granted')}
          description={t('alerts.permission.grantedDetail')}
        />
      )}
      {permission !== null && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('alerts.permission.off')}
          description={t(`alerts.permission.${permission}`)}
          action={{ label: t('alerts.permission.allow'), onPress: () => void requestPermission() }}
        />
      )}
      <Button
        label={t('alerts.settings.test')}
        icon={Volume2}
        variant="secondary"
        onPress={() => void sound.play('alarm')}
      />
    </View>
  );
}
