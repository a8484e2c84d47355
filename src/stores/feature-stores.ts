import type { StoreApi } from 'zustand/vanilla';

import type { IncidentList } from '@/api/generated/types.gen';
import type { CachedResource } from '@/services/resources/cached-resource';

import { type AlertStores, createAlertStores } from './alerts/alerts-store';
import {
  createEmergencyPanelStore,
  type EmergencyPanelState,
} from './emergency/emergency-panel-store';
import type { FeatureStoreContext } from './feature-store-context';
import { createClosedIncidentsResource } from './incidents/closed-incidents-resource';
import { createMapStores, type MapStores } from './map/map-stores';
import { createPhotoCaptureStore, type PhotoCaptureState } from './photos/photo-capture-store';
import { createSimulatorStore, type SimulatorStore } from './simulator/simulator-store';

export interface FeatureStores extends AlertStores {
  closedIncidents: CachedResource<IncidentList>;
  emergencyPanel: StoreApi<EmergencyPanelState>;
  map: MapStores;
  photoCapture: StoreApi<PhotoCaptureState>;
  simulator: SimulatorStore;
}

/** Creates every feature's store. Called once at each sign-in. */
export function createFeatureStores(context: FeatureStoreContext): FeatureStores {
  return {
    closedIncidents: createClosedIncidentsResource(context),
    ...createAlertStores(context),
    emergencyPanel: createEmergencyPanelStore(),
    simulator: createSimulatorStore(context),
    map: createMapStores(context),
    photoCapture: createPhotoCaptureStore(context),
  };
}
