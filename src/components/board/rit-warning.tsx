import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Banner } from '@/components/ui/banner';
import { getRitTask, isRitMissing } from '@/domain/tasks/rit';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

interface RitWarningProps {
  /** Called after Assign, so that a sheet around the warning can close and reveal the board. */
  onAssign?: () => void;
}

export function RitWarning({ onAssign }: RitWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { selectTask } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const ritTask = useIncidentState((state) =>
    isRitMissing(state) ? getRitTask(state) : undefined,
  );
  if (!ritTask) return null;

  const action = {
    label: t('board.rit.assign'),
    onPress: (): void => {
      selectTask(ritTask.id);
      onAssign?.();
    },
  };
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('board.rit.missing')}
      action={isReadOnly ? undefined : action}
    />
  );
}
