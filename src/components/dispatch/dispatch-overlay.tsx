import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isNewDispatch } from '@/domain/dispatch/dispatches';
import type { IncidentRecord } from '@/domain/log/types';
import { useAlerts } from '@/hooks/use-alerts';
import { useIncidentStates } from '@/hooks/use-incident-states';
import { useOpenAlertTarget } from '@/hooks/use-open-alert-target';
import { useServices } from '@/hooks/use-services';
import { useToastStore } from '@/hooks/use-toast-store';

interface DispatchAlertProps {
  incident: IncidentRecord<'incident'>;
}

/** Alerts once on mount. It is unmounted, withdrawing the alert, when someone takes command. */
function DispatchAlert({ incident }: DispatchAlertProps): null {
  const { t } = useTranslation();
  const showAlert = useAlerts((alerts) => alerts.showAlert);
  const dismissAlert = useAlerts((alerts) => alerts.dismissAlert);
  const showToast = useToastStore((state) => state.showToast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const openTarget = useOpenAlertTarget();
  const incidentId = incident.id;

  const title = t('integrations.dispatch.alertTitle', { type: incident.type });
  const body = incident.address || t('integrations.dispatch.noAddress');
  const message = `${title} · ${body}`;
  const toastId = useToastStore(({ toast }) => (toast?.message === message ? toast.id : null));
  const isIncidentOpen = usePathname() === `/incidents/${incidentId}`;

  const announceDispatch = useEffectEvent((alertId: string) => {
    showAlert({ id: alertId, incidentId, title, body });
    const openIncident = (): void => openTarget({ incidentId });
    showToast({
      message,
      action: { label: t('integrations.dispatch.open'), onPress: openIncident },
    });
  });

  useEffect(() => {
    if (isIncidentOpen && toastId !== null) dismissToast(toastId);
  }, [dismissToast, isIncidentOpen, toastId]);

  useEffect(() => {
    const alertId = `dispatch:${incidentId}`;
    announceDispatch(alertId);
    return () => dismissAlert(alertId);
  }, [dismissAlert, incidentId]);
  return null;
}

/** Announces each new dispatch on whatever screen is open. */
export function DispatchOverlay(): ReactElement {
  const { clock } = useServices();
  const incidents = useIncidentStates((states) =>
    states.filter((state) => isNewDispatch(state, clock.getTime())).map(({ incident }) => incident),
  );
  return (
    <>
      {incidents.map((incident) => (
        <DispatchAlert key={incident.id} incident={incident} />
      ))}
    </>
  );
}
