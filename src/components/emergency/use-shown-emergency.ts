import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
import type { IncidentState } from '@/domain/log/types';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { useEmergencyPanel } from '@/hooks/use-emergency-panel';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

function listEmergencyIds(state: IncidentState): string[] {
  if (state.incident.status !== 'active') return [];
  return [...listOpenMaydays(state), getOpenEvacuation(state)].flatMap(
    (emergency) => emergency?.id ?? [],
  );
}

interface ShownEmergency {
  /** The Mayday or evacuation whose panel is showing. */
  shownId: string | undefined;
  hidePanel: () => void;
}

export function useShownEmergency(): ShownEmergency {
  const { isTablet } = useLayout();
  const emergencyIds = useIncidentState(listEmergencyIds);
  const { selectedId, hiddenIds, hidePanels } = useEmergencyPanel((state) => state);
  // A phone's panel is a sheet, which must not open over whatever the user is doing.
  const defaultId = isTablet ? emergencyIds.find((id) => !hiddenIds.includes(id)) : undefined;
  return {
    shownId: emergencyIds.find((id) => id === selectedId) ?? defaultId,
    hidePanel: () => hidePanels(emergencyIds),
  };
}
