import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the dashboard shows of its emergencies. The header, the bar and the PAR tab all set it. */
export interface EmergencyPanelState {
  /** The Mayday or evacuation that the user opened. */
  selectedId: string | null;
  /** A tablet shows an emergency's panel unasked, unless the user has hidden it. */
  hiddenIds: readonly string[];
  /** The crew whose Missing sheet is open. */
  missingCrewId: string | null;
  showPanel(id: string): void;
  hidePanels(ids: readonly string[]): void;
  setMissingCrewId(crewId: string | null): void;
}

export function createEmergencyPanelStore(): StoreApi<EmergencyPanelState> {
  return createStore<EmergencyPanelState>((set) => ({
    selectedId: null,
    hiddenIds: [],
    missingCrewId: null,
    showPanel: (selectedId) => set({ selectedId, hiddenIds: [], missingCrewId: null }),
    hidePanels: (hiddenIds) => set({ selectedId: null, hiddenIds }),
    setMissingCrewId: (missingCrewId) => set({ missingCrewId }),
  }));
}
