import type { ReactElement } from 'react';

import { SilenceButton } from '@/components/alerts/silence-button';
import { EvacuateButton } from '@/components/evacuation/evacuate-button';
import { MissingSheet } from '@/components/par/missing-sheet';
import { findMissingCrew } from '@/domain/par/missing-crews';
import { hasOpenMayday } from '@/domain/safety/open-emergencies';
import { useEmergencyPanel } from '@/hooks/use-emergency-panel';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { EvacuationBar, MaydayBar } from './emergency-bars';
import { EmergencyPanel } from './emergency-panel';
import { UnresolvedBanner } from './unresolved-banner';
import { useShownEmergency } from './use-shown-emergency';

/** The emergency bars of a live dashboard, with their buttons and the sheets that they open. */
export function EmergencyAlerts(): ReactElement {
  const { isTablet } = useLayout();
  const isReadOnly = useIsReadOnly();
  const { shownId } = useShownEmergency();
  const { showPanel, missingCrewId, setMissingCrewId } = useEmergencyPanel((state) => state);
  const hasMayday = useIncidentState(hasOpenMayday);
  const missingCrew = useIncidentState((state) => findMissingCrew(state, missingCrewId ?? ''));

  return (
    <>
      <MaydayBar
        shownId={shownId}
        onShowPanel={showPanel}
        onOpenMissing={isReadOnly ? undefined : setMissingCrewId}
      >
        {hasMayday && <SilenceButton variant="onDanger" />}
        {hasMayday && !isReadOnly && <EvacuateButton />}
      </MaydayBar>
      <EvacuationBar shownId={shownId} onShowPanel={showPanel}>
        {!hasMayday && <SilenceButton variant="outline" />}
      </EvacuationBar>
      <UnresolvedBanner />
      {!isTablet && <EmergencyPanel />}
      {missingCrew && !isReadOnly && (
        <MissingSheet missingCrew={missingCrew} onClose={() => setMissingCrewId(null)} />
      )}
    </>
  );
}

/** The same bars for a replay or a shared dashboard, which have no sound and no panels. */
export function ReadOnlyEmergencyAlerts(): ReactElement {
  return (
    <>
      <MaydayBar />
      <EvacuationBar />
      <UnresolvedBanner />
    </>
  );
}
