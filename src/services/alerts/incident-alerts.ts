import type { TFunction } from 'i18next';

import type { AlertKind, AlertLevel } from '@/domain/alerts/types';
import { listPlannedAlerts } from '@/domain/planned-alerts';
import { hasOpenMayday } from '@/domain/safety/open-emergencies';

import type { InvolvedIncident } from './incident-involvement';
import type { Alert } from './types';

interface AlertPolicy {
  level: AlertLevel;
  /** The dashboard tab that a tap on the notification opens. */
  tab: string;
  /** Always sounds, and also reaches a device that has only visited the incident. */
  isMandatory?: boolean;
  /** Makes no sound during a Mayday. */
  isRoutine?: boolean;
}

const POLICIES: Record<AlertKind, AlertPolicy> = {
  mayday: { level: 'emergency', tab: 'par', isMandatory: true },
  evacuation: { level: 'emergency', tab: 'par', isMandatory: true },
  missing: { level: 'alarm', tab: 'par', isMandatory: true },
  timerAlarm: { level: 'alarm', tab: 'tasks' },
  parUnanswered: { level: 'alarm', tab: 'par', isRoutine: true },
  parDue: { level: 'alarm', tab: 'par', isRoutine: true },
  timerWarning: { level: 'notice', tab: 'tasks', isRoutine: true },
  checklist: { level: 'notice', tab: 'checklists', isRoutine: true },
};

/** Lists the incident's planned alerts that concern this device, with their text and level. */
export function listIncidentAlerts(
  { state, involvement }: InvolvedIncident,
  t: TFunction,
): Alert[] {
  const { incidentId, incident } = state;
  const hasMayday = hasOpenMayday(state);
  return listPlannedAlerts(state).flatMap(({ id, kind, at, subject }) => {
    const { level, tab, isMandatory = false, isRoutine = false } = POLICIES[kind];
    if ((involvement === 'visited' && !isMandatory) || (hasMayday && isRoutine)) return [];
    return {
      id,
      kind,
      at,
      level,
      title: t(`alerts.titles.${kind}`, { subject }).trim(),
      body: incident.address || incident.type,
      target: { incidentId, tab },
      isMandatory,
      isInAppOnly: incident.isSimulation,
    };
  });
}
