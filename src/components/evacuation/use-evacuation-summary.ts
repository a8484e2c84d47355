import { useTranslation } from 'react-i18next';

import { listHazardZoneCrews } from '@/domain/evacuation/evacuation-commands';
import { useIncidentState } from '@/hooks/use-incident-state';

/** Says what ordering an evacuation now would do. */
export function useEvacuationSummary(): string {
  const { t } = useTranslation();
  const names = useIncidentState((state) =>
    listHazardZoneCrews(state)
      .map(({ name }) => name)
      .join(', '),
  );
  return names ? t('mayday.evacuation.crews', { names }) : t('mayday.evacuation.noCrews');
}
