import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePreplan } from '@/api/generated/sdk.gen';
import type { Preplan } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useServices } from '@/hooks/use-services';

interface PreplanDeleteSheetProps {
  preplan: Preplan;
  onClose: () => void;
}

export function PreplanDeleteSheet({ preplan, onClose }: PreplanDeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { hydrants, preplans } = useFeatureStores().map;
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({
    mutationFn: () => deletePreplan({ client: apiClient, path: { preplanId: preplan.id } }),
    onSuccess: () => {
      preplans.update((list) => ({
        preplans: list.preplans.filter(({ id }) => id !== preplan.id),
      }));
      hydrants.refresh();
      onClose();
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('preplans.delete.title', { name: preplan.name })}
      message={t(`preplans.delete.${preplan.kind}`, { count: preplan.itemCount })}
      confirmLabel={t('common.delete')}
      error={deletion.error && getErrorMessage(deletion.error)}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
