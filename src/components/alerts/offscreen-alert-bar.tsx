import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAlerts } from '@/hooks/use-alerts';
import { useOpenAlertTarget } from '@/hooks/use-open-alert-target';

import { SilenceButton } from './silence-button';

/** Keeps a Mayday, an evacuation or a Missing in view under every screen but its own dashboard. */
export function OffscreenAlertBar(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const openTarget = useOpenAlertTarget();
  const alert = useAlerts((state) => state.offscreenAlert);
  if (!alert) return null;

  return (
    <View
      role="alert"
      className="bg-danger-solid"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="flex-row items-center gap-2 py-1.5 pl-4 pr-3">
        <Icon as={Siren} size={24} tone="on-danger" />
        <View className="flex-1 pl-1">
          <Text variant="heading" tone="on-danger" numberOfLines={1} className="text-lg">
            {alert.title}
          </Text>
          <Text variant="detail" tone="on-danger" numberOfLines={1}>
            {alert.body}
          </Text>
        </View>
        <SilenceButton variant="onDanger" />
        <Button
          label={t('alerts.open')}
          variant="onDanger"
          onPress={() => openTarget(alert.target)}
        />
      </View>
    </View>
  );
}
