import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { deleteIncident } from '@/domain/incidents/delete-incident';
import { useRunCommand } from '@/hooks/use-run-command';

interface DeleteIncidentSheetProps {
  onClose: () => void;
}

export function DeleteIncidentSheet({ onClose }: DeleteIncidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();

  function confirmDeletion(): void {
    onClose();
    if (runCommand(deleteIncident, undefined, { isAllowedWhenClosed: true })) router.dismissTo('/');
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('incidents.delete.title')}
      message={t('incidents.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
