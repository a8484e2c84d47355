import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
import { useEmergencyCommands } from '@/hooks/use-emergency-commands';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { useEvacuationSummary } from './use-evacuation-summary';

/** The Mayday bar's way to order an evacuation: this tap and one to confirm. */
export function EvacuateButton(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { orderEvacuation } = useEmergencyCommands();
  const summary = useEvacuationSummary();
  const isEvacuating = useIncidentState((state) => getOpenEvacuation(state) !== undefined);
  const [isConfirming, setIsConfirming] = useState(false);

  const buttonProps = {
    label: t('mayday.evacuation.order'),
    icon: Megaphone,
    variant: 'onDanger',
    onPress: () => setIsConfirming(true),
  } as const;
  return (
    <>
      {!isEvacuating && (isTablet ? <Button {...buttonProps} /> : <IconButton {...buttonProps} />)}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('mayday.evacuation.confirmTitle')}
        message={summary}
        confirmLabel={t('mayday.evacuation.confirm')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          orderEvacuation();
        }}
      >
        <Text tone="muted">{t('mayday.evacuation.notTransmitted')}</Text>
      </ConfirmSheet>
    </>
  );
}
