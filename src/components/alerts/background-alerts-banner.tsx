import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { useAlertPreferences } from '@/hooks/use-alerts';
import { useIncidentState } from '@/hooks/use-incident-state';

/** Warns that a PAR or timer alert will not arrive on time once the app leaves the screen. */
export function BackgroundAlertsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useAlertPreferences();
  const [isDismissed, setIsDismissed] = useState(false);
  const hasAlerts = useIncidentState(
    ({ incident }) => incident.status === 'active' && !incident.isSimulation,
  );
  if (!hasAlerts || isDismissed || permission === null || permission === 'granted') return null;

  return (
    <View className="flex-row items-center bg-warning-soft">
      <Banner
        variant="strip"
        tone="warning"
        icon={BellOff}
        title={t('alerts.permission.off')}
        description={t(`alerts.permission.${permission}`)}
        action={{ label: t('alerts.permission.allow'), onPress: () => void requestPermission() }}
        className="flex-1 pr-0"
      />
      <IconButton
        icon={X}
        tone="warning"
        label={t('alerts.permission.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}
