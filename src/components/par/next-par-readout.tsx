import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderReadout } from '@/components/dashboard/header-readout';
import { Text } from '@/components/ui/text';
import { getCurrentPar } from '@/domain/par/current-par';
import { getNextParTime } from '@/domain/par/par-schedule';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { formatElapsed } from '@/lib/time';

import { useIsParOverdue } from './par-status';

/** The countdown to the next automatic PAR, or the state of the open one. */
export function NextParReadout(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isActive = useIncidentState((state) => state.incident.status === 'active');
  const par = useIncidentState(getCurrentPar);
  const dueTime = useIncidentState(getNextParTime);
  const isOverdue = useIsParOverdue(par);
  // Rounding up makes the countdown and the incident clock add up to the interval.
  const countdown = useNow((now) =>
    dueTime === null || par?.isOpen
      ? null
      : formatElapsed(Math.ceil((dueTime - now) / 1000) * 1000),
  );
  if (!isActive) return null;

  const openLabel = isOverdue ? t('par.overdue') : t('par.running');
  return (
    <HeaderReadout label={t('par.next')}>
      <Text
        variant={isTablet ? 'heading' : 'subheading'}
        tone={isOverdue ? 'danger' : 'default'}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="font-bold"
      >
        {par?.isOpen ? openLabel : (countdown ?? t('par.notScheduled'))}
      </Text>
    </HeaderReadout>
  );
}
