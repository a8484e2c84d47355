import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useEmergencyCommands } from '@/hooks/use-emergency-commands';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

/** One tap logs a Mayday and starts its clock. It asks nothing first. */
export function MaydayButton(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { writeAccess } = useDepartmentServices();
  const { declareMayday } = useEmergencyCommands();
  const isActive = useIncidentState((state) => state.incident.status === 'active');
  // With large text, a phone needs the icon's width for the PAR countdown.
  const hasIcon = useFontScale() === 1 || isTablet;
  if (!isActive) return null;

  function handlePress(): void {
    // A Mayday does not wait for the user to find "Work offline".
    writeAccess.unlock();
    declareMayday({});
  }

  return (
    <Pressable
      aria-label={t('mayday.declare')}
      className={`flex-row items-center justify-center gap-2 rounded-control bg-danger-solid ${isTablet ? 'min-h-14 px-5' : 'min-h-13 px-3.5'}`}
      onPress={handlePress}
    >
      {hasIcon && <Icon as={Siren} size={22} tone="on-danger" />}
      <Text
        tone="on-danger"
        maxFontSizeMultiplier={1.1}
        className={isTablet ? 'font-extrabold text-[18px] leading-6' : 'font-extrabold text-lg'}
      >
        {t('mayday.button')}
      </Text>
    </Pressable>
  );
}
