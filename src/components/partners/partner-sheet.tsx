import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmPartnership, endPartnership, type Partner } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';

interface PartnerSheetProps {
  partner: Partner;
  onClose: () => void;
}

/** Confirms, declines, withdraws or ends a partnership, as its status allows. */
export function PartnerSheet({
  partner: { id, name, status },
  onClose,
}: PartnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const options = { client: apiClient, path: { id } };
  const confirmation = useMutation({
    mutationFn: () => confirmPartnership(options),
    onSuccess: onClose,
  });
  const ending = useMutation({ mutationFn: () => endPartnership(options), onSuccess: onClose });
  const error = confirmation.error ?? ending.error;

  return (
    <Sheet
      title={name}
      size="sm"
      error={error && getErrorMessage(error)}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(`inventory.partners.endActions.${status}`)}
            variant="destructive"
            isLoading={ending.isPending}
            className="flex-1"
            onPress={() => ending.mutate()}
          />
          {status === 'awaitingOurConfirmation' && (
            <Button
              label={t('inventory.partners.confirm')}
              isLoading={confirmation.isPending}
              className="flex-1"
              onPress={() => confirmation.mutate()}
            />
          )}
        </>
      }
    >
      <Text tone="muted">{t(`inventory.partners.messages.${status}`)}</Text>
    </Sheet>
  );
}
