import RadioTower from 'lucide-react-native/icons/radio-tower';

import type { MenuItem } from '@/components/dashboard/types';
import { useIncidentState } from '@/hooks/use-incident-state';

import { RequestsSheet } from './requests-sheet';

function useHasRequestsToShow(): boolean {
  return useIncidentState(
    ({ incident, records }) => incident.status === 'active' || records.resourceRequest.size > 0,
  );
}

export const EOC_REQUESTS_ITEM: MenuItem = {
  id: 'eocRequests',
  labelKey: 'eoc.title',
  icon: RadioTower,
  useIsVisible: useHasRequestsToShow,
  Sheet: RequestsSheet,
};
