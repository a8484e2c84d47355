import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSettings } from '@/hooks/use-settings';

/** Returns why the server would refuse to send a request, or null. */
export function useSendRestriction(): 'simulation' | 'notLinked' | null {
  const isSimulation = useIncidentState(({ incident }) => incident.isSimulation);
  const isLinked = useSettings(({ linkedIntegrations }) => linkedIntegrations.includes('eoc'));
  if (isSimulation) return 'simulation';
  return isLinked ? null : 'notLinked';
}

/** Says so when a request made now would not reach the EOC at once. */
export function SendNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reason = useSendRestriction() ?? (isOnline ? null : 'offline');
  if (reason === null) return null;
  return (
    <Banner
      tone={reason === 'simulation' ? 'accent' : 'warning'}
      icon={reason === 'offline' ? CloudOff : Info}
      title={t(`eoc.${reason}`)}
      description={t(`eoc.${reason}Description`)}
    />
  );
}
