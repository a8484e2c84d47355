import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unlinkIntegration } from '@/api/generated/sdk.gen';
import type { IntegrationKind } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';

import { useRefreshIntegrations } from './use-integrations';

interface UnlinkSheetProps {
  kind: IntegrationKind;
  onClose: () => void;
}

export function UnlinkSheet({ kind, onClose }: UnlinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const unlink = useMutation({
    mutationFn: () => unlinkIntegration({ client: apiClient, path: { kind } }),
    onSuccess: useRefreshIntegrations(),
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t(`integrations.${kind}.unlinkTitle`)}
      message={t(`integrations.${kind}.unlinkMessage`)}
      confirmLabel={t('integrations.unlink')}
      isLoading={unlink.isPending}
      error={unlink.error && getErrorMessage(unlink.error)}
      onConfirm={() => unlink.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
