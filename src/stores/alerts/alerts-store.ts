import { createStore, type StoreApi } from 'zustand/vanilla';

import { addAbortListener } from '@/lib/async';
import { createAlertHistory } from '@/services/alerts/alert-history';
import { createAlertScheduler } from '@/services/alerts/alert-scheduler';
import { listIncidentAlerts } from '@/services/alerts/incident-alerts';
import { createIncidentInvolvement } from '@/services/alerts/incident-involvement';
import type { Alert } from '@/services/alerts/types';
import { writeDueEntries } from '@/services/alerts/write-due-entries';

import type { FeatureStoreContext } from '../feature-store-context';
import { type AlertPreferencesState, createAlertPreferencesStore } from './alert-preferences-store';

export interface ImmediateAlert extends Pick<Alert, 'id' | 'title' | 'body'> {
  incidentId: string;
  /** Defaults to `notice`. */
  level?: 'notice' | 'alarm';
}

export interface AlertsState {
  /** The ids of the emergencies whose tone is playing. */
  soundingAlertIds: readonly string[];
  /** The first open Mayday, evacuation or Missing of an incident whose dashboard is not open. */
  offscreenAlert: Alert | null;
  /** Stops the tone of the current emergencies. They stay open, and a new one sounds again. */
  silence(): void;
  /** Delivers an alert that no incident log plans, such as a dispatch, once per `id`. */
  showAlert(alert: ImmediateAlert): void;
  dismissAlert(id: string): void;
  /** Marks the incident's dashboard as open, until the returned function is called. */
  trackOpenIncident(incidentId: string): () => void;
}

export interface AlertStores {
  alerts: StoreApi<AlertsState>;
  alertPreferences: StoreApi<AlertPreferencesState>;
}

/** Writes due entries and delivers alerts from sign-in until sign-out, whatever screen is open. */
export function createAlertStores(context: FeatureStoreContext): AlertStores {
  const { adapters, services, departmentServices, translator, signal } = context;
  const channelNames = translator.t('alerts.channels', { returnObjects: true });
  const scheduler = createAlertScheduler({ ...adapters, channelNames });
  const involvement = createIncidentInvolvement(departmentServices);
  const history = createAlertHistory(departmentServices.storage);
  const alertPreferences = createAlertPreferencesStore(context);
  const immediateAlerts = new Map<string, Alert>();
  let incidentAlerts: Alert[] = [];
  let plannedIncidentCount = 0;

  const store = createStore<AlertsState>((_set, get) => ({
    soundingAlertIds: [],
    offscreenAlert: null,
    silence() {
      history.setSilencedIds([...history.listSilencedIds(), ...get().soundingAlertIds]);
      planAlerts();
    },
    showAlert({ incidentId, level = 'notice', ...alert }) {
      if (history.wasAnnouncedEarlier(alert.id)) return;
      history.addAnnouncedId(alert.id);
      const at = services.clock.getTime();
      const policy = { level, isMandatory: false, isInAppOnly: false };
      immediateAlerts.set(alert.id, { ...alert, ...policy, at, target: { incidentId } });
      updateScheduler();
    },
    dismissAlert(id) {
      if (immediateAlerts.delete(id)) updateScheduler();
    },
    trackOpenIncident: involvement.trackOpenIncident,
  }));

  function updateScheduler(): void {
    if (signal.aborted) return;
    const now = services.clock.getTime();
    scheduler.update([...incidentAlerts, ...immediateAlerts.values()], {
      now,
      clockOffsetMs: now - adapters.clock.getTime(),
      isForeground: adapters.appState.isForeground(),
      openIncidentId: involvement.store.getState().openIncidentId,
      isSoundEnabled: alertPreferences.getState().isSoundEnabled,
      silencedAlertIds: history.listSilencedIds(),
    });
  }

  function planAlerts(): void {
    const { openIncidentId } = involvement.store.getState();
    const incidents = involvement.listIncidents();
    plannedIncidentCount = incidents.length;
    incidentAlerts = incidents.flatMap((incident) => listIncidentAlerts(incident, translator.t));
    const emergencyIds = incidentAlerts
      .filter(({ level }) => level === 'emergency')
      .map(({ id }) => id);
    // A Mayday that an undo reopens sounds again.
    const silencedAlertIds = history.listSilencedIds().filter((id) => emergencyIds.includes(id));
    history.setSilencedIds(silencedAlertIds);
    store.setState({
      soundingAlertIds: emergencyIds.filter((id) => !silencedAlertIds.includes(id)),
      offscreenAlert:
        incidentAlerts.find(
          ({ isMandatory, target }) => isMandatory && target.incidentId !== openIncidentId,
        ) ?? null,
    });
    updateScheduler();
  }

  function handleTick(): void {
    const incidents = involvement.listIncidents();
    writeDueEntries(departmentServices, incidents, services.clock.getTime());
    // An incident's download completes without a change to its state.
    if (incidents.length === plannedIncidentCount) updateScheduler();
    else planAlerts();
  }

  const unsubscribers = [
    // The ticker also fires when the app enters the foreground or the background.
    services.ticker.subscribe(handleTick),
    departmentServices.incidents.store.subscribe(planAlerts),
    involvement.store.subscribe(planAlerts),
    alertPreferences.subscribe(({ permission }, previous) => {
      if (previous.permission !== null && permission !== previous.permission)
        scheduler.invalidateTriggers();
      updateScheduler();
    }),
  ];
  addAbortListener(signal, () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    scheduler.cancelAll();
  });

  planAlerts();
  scheduler.cancelStale();
  return { alerts: store, alertPreferences };
}
