import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { listPastPars } from '@/domain/par/par-history';
import { startPar } from '@/domain/par/start-par';
import { listCrews } from '@/domain/safety/crews';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';

/** Stands in for the current PAR while there is none. */
export function ParEmptyState(): ReactElement | null {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const minutes = useIncidentState((state) => state.incident.parIntervalMin);
  const hasCrews = useIncidentState((state) => listCrews(state).length > 0);
  const hasHistory = useIncidentState((state) => listPastPars(state).length > 0);

  if (isReadOnly) {
    return hasHistory ? null : <EmptyState icon={Users} title={t('par.empty.readOnly')} />;
  }
  if (!hasCrews) {
    return (
      <EmptyState
        icon={Users}
        title={t('par.empty.noCrews')}
        description={t('par.empty.noCrewsDetail', { minutes })}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={t('par.empty.noPar')}
      description={t('par.empty.noParDetail', { minutes })}
      action={{ label: t('par.start'), onPress: () => runCommand(startPar, undefined) }}
    />
  );
}
