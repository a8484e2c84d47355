import Megaphone from 'lucide-react-native/icons/megaphone';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useToastClearance } from '@/components/ui/toast/toast-provider';
import { useAlerts } from '@/hooks/use-alerts';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useOpenAlertTarget } from '@/hooks/use-open-alert-target';

import { SilenceButton } from './silence-button';

const MAYDAY_STYLE = {
  icon: Siren,
  className: 'bg-danger-solid',
  tone: 'on-danger',
  buttonVariant: 'onDanger',
} as const;
const EVACUATION_STYLE = {
  icon: Megaphone,
  className: 'bg-warning-solid',
  tone: 'on-warning',
  buttonVariant: 'outline',
} as const;

/** Keeps a Mayday, an evacuation or a Missing in view under every screen but its own dashboard. */
export function OffscreenAlertBar(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const openTarget = useOpenAlertTarget();
  const alert = useAlerts((state) => state.offscreenAlert);
  const [height, setHeight] = useState(0);
  useToastClearance(alert ? height : 0);
  if (!alert) return null;

  const { icon, className, tone, buttonVariant } =
    alert.kind === 'evacuation' ? EVACUATION_STYLE : MAYDAY_STYLE;
  return (
    <View
      role="alert"
      className={className}
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
        <View className="flex-row items-center gap-2 py-1.5 pl-4 pr-3">
          <Icon as={icon} size={24} tone={tone} />
          <View className="flex-1 pl-1">
            <Text variant="heading" tone={tone} numberOfLines={1} className="text-lg">
              {alert.title}
            </Text>
            <Text variant="detail" tone={tone} numberOfLines={1}>
              {alert.body}
            </Text>
          </View>
          <SilenceButton variant={buttonVariant} />
          <Button
            label={t('alerts.open')}
            variant={buttonVariant}
            onPress={() => openTarget(alert.target)}
          />
        </View>
      </MaxFontScaleContext>
    </View>
  );
}
