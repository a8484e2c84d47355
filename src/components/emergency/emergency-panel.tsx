import type { ReactElement } from 'react';

import { EvacuationPanel } from '@/components/evacuation/evacuation-panel';
import { MaydayPanel } from '@/components/mayday/mayday-panel';
import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { useIncidentState } from '@/hooks/use-incident-state';

import { useShownEmergency } from './use-shown-emergency';

/** The panel of one Mayday or evacuation. The bars above the board switch between them. */
export function EmergencyPanel(): ReactElement | null {
  const { shownId, hidePanel } = useShownEmergency();
  const mayday = useIncidentState((state) =>
    listOpenMaydays(state).find(({ id }) => id === shownId),
  );
  const evacuation = useIncidentState(getOpenEvacuation);

  if (mayday) return <MaydayPanel key={mayday.id} mayday={mayday} onClose={hidePanel} />;
  if (!evacuation || evacuation.id !== shownId) return null;
  return <EvacuationPanel evacuation={evacuation} onClose={hidePanel} />;
}
