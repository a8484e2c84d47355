import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { listMissingCrews } from '@/domain/par/missing-crews';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { findOpenHighRiskAssignment } from '@/domain/tasks/assignments';
import { useIncidentState } from '@/hooks/use-incident-state';
import { joinDetails } from '@/lib/join-details';

/** A close ends every assignment that it has seen, so on a closed incident these raced with it. */
function listHazardZoneCallSigns(state: IncidentState): string[] {
  return listRecords(state, 'unitOnScene')
    .filter(({ id }) => findOpenHighRiskAssignment(state, id))
    .map(({ callSign }) => callSign);
}

/** Closing resolves nothing, and the closing device may not have seen an offline one's Mayday. */
export function UnresolvedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isClosed = useIncidentState((state) => state.incident.status === 'closed');
  const maydays = useIncidentState(listOpenMaydays);
  const missingCrews = useIncidentState(listMissingCrews);
  const names = useIncidentState(listHazardZoneCallSigns).join(', ');
  const description = joinDetails(
    ...maydays.map(({ crewName }) =>
      t('mayday.unresolved.mayday', { name: crewName || t('mayday.unknownCrew') }),
    ),
    ...missingCrews.map(({ name }) => t('par.missingSheet.title', { name })),
    names && t('mayday.unresolved.hazardZone', { names }),
  );
  if (!isClosed || description === '') return null;
  return (
    <Banner
      variant="strip"
      tone="danger"
      icon={Siren}
      title={t('mayday.unresolved.title')}
      description={description}
    />
  );
}
