import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useFinishSimulation } from '@/hooks/use-finish-simulation';

interface EndSimulationSheetProps {
  onClose: () => void;
}

export function EndSimulationSheet({ onClose }: EndSimulationSheetProps): ReactElement {
  const { t } = useTranslation();
  const finishSimulation = useFinishSimulation();
  return (
    <ConfirmSheet
      title={t('simulator.end.title')}
      message={t('simulator.end.message')}
      confirmLabel={t('simulator.end.confirm')}
      onConfirm={() => {
        onClose();
        finishSimulation();
      }}
      onClose={onClose}
    />
  );
}
