import type { FeatureStoreContext } from './feature-store-context';
import { createClosedIncidentsResource } from './incidents/closed-incidents-resource';
import { createAlertStores } from './alerts/alerts-store';
import { createEmergencyPanelStore } from './emergency/emergency-panel-store';
import { createSimulatorStore } from './simulator/simulator-store';
import { createMapStores } from './map/map-stores';
import { createPhotoCaptureStore } from './photos/photo-capture-store';

export type FeatureStores = ReturnType<typeof createFeatureStores>;

/** Creates every feature's store. Called once at each sign-in. */
export function createFeatureStores(context: FeatureStoreContext) {
  return {
    closedIncidents: createClosedIncidentsResource(context),
    ...createAlertStores(context),
    emergencyPanel: createEmergencyPanelStore(),
    simulator: createSimulatorStore(context),
    map: createMapStores(context),
    photoCapture: createPhotoCaptureStore(context),
  };
}
