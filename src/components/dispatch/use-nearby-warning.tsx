import { type ReactElement, useState } from 'react';

import {
  findNearbyIncident,
  type NearbyIncident,
  type NewLocation,
} from '@/domain/dispatch/nearby-incident';
import { useIncidentStates } from '@/hooks/use-incident-states';
import { useServices } from '@/hooks/use-services';

import { NearbyIncidentSheet } from './nearby-incident-sheet';

interface NearbyWarning {
  /** Calls `start` at once, or after the user confirms that a nearby incident is a different one. */
  startUnlessNearby: (location: NewLocation, start: () => void) => void;
  /** Render it among the children of the sheet that starts the incident. */
  warningSheet: ReactElement | null;
}

export function useNearbyWarning(onOpenIncident: (incidentId: string) => void): NearbyWarning {
  const { clock } = useServices();
  const states = useIncidentStates((allStates) => allStates);
  const [warning, setWarning] = useState<{ nearby: NearbyIncident; start: () => void } | null>(
    null,
  );

  return {
    startUnlessNearby(location, start) {
      const nearby = findNearbyIncident(states, location, clock.getTime());
      if (nearby) setWarning({ nearby, start });
      else start();
    },
    warningSheet: warning && (
      <NearbyIncidentSheet
        nearby={warning.nearby}
        onOpen={() => onOpenIncident(warning.nearby.state.incidentId)}
        onStartAnyway={warning.start}
        onClose={() => setWarning(null)}
      />
    ),
  };
}
