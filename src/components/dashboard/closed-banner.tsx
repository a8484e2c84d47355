import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIncidentState } from '@/hooks/use-incident-state';
import { formatDateTime } from '@/lib/time';

import { useDashboard } from './dashboard-context';

export function ClosedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const closedAt = useIncidentState((state) => state.incident.closedAt);
  if (closedAt === null) return null;
  return (
    <Banner
      variant="strip"
      tone="neutral"
      icon={Lock}
      title={t('dashboard.closedAt', { time: formatDateTime(closedAt, timezone) })}
      description={t('dashboard.readOnly')}
      className="min-h-10 border-b border-outline"
    />
  );
}
