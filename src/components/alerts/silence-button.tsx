import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ButtonVariant } from '@/components/ui/button/variants';
import { IconButton } from '@/components/ui/icon-button';
import { useAlerts } from '@/hooks/use-alerts';
import { useLayout } from '@/hooks/use-layout';

interface SilenceButtonProps {
  variant: ButtonVariant;
}

/** Shown while the emergency tone plays. */
export function SilenceButton({ variant }: SilenceButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isSounding = useAlerts((state) => state.soundingAlertIds.length > 0);
  const silence = useAlerts((state) => state.silence);
  if (!isSounding) return null;

  const props = { label: t('alerts.silence'), icon: VolumeX, variant, onPress: silence };
  return isTablet ? <Button {...props} /> : <IconButton {...props} />;
}
