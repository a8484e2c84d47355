import FileOutput from 'lucide-react-native/icons/file-output';

import type { MenuItem } from '@/components/dashboard/types';
import { useIncidentState } from '@/hooks/use-incident-state';

import { ExportSheet } from './export-sheet';

/** A closed incident has the after-action bar's button instead. */
function useIsActive(): boolean {
  return useIncidentState(({ incident }) => incident.status === 'active');
}

export const EXPORT_ITEM: MenuItem = {
  id: 'export',
  labelKey: 'export.title',
  icon: FileOutput,
  useIsVisible: useIsActive,
  Sheet: ExportSheet,
};
