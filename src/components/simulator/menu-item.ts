import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { MenuItem } from '@/components/dashboard/types';
import { useIncidentState } from '@/hooks/use-incident-state';

import { EndSimulationSheet } from './end-simulation-sheet';

function useIsSimulationActive(): boolean {
  return useIncidentState(({ incident }) => incident.isSimulation && incident.status === 'active');
}

export const END_SIMULATION_ITEM: MenuItem = {
  id: 'endSimulation',
  labelKey: 'simulator.end.title',
  icon: ClipboardCheck,
  useIsVisible: useIsSimulationActive,
  Sheet: EndSimulationSheet,
};
