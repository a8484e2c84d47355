import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import { CloseIncidentSheet } from '@/components/closing/close-incident-sheet';
import type { MenuItem } from '@/components/dashboard/types';
import { canDeleteIncident, hasCommandAuthority } from '@/domain/incidents/permissions';
import { hasOpenEmergency } from '@/domain/safety/emergency-alerts';
import { listOpenMissingAlerts } from '@/domain/safety/open-emergencies';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useSession } from '@/hooks/use-session';

import { AddTaskSheet } from './add-task-sheet';
import { DeleteIncidentSheet } from './delete-incident-sheet';
import { IncidentDetailsSheet } from './incident-details-sheet';

function useIsWritable(): boolean {
  return !useIsReadOnly();
}

function useCanClose(): boolean {
  const { member } = useSession();
  const hasAuthority = useIncidentState(({ incident }) => hasCommandAuthority(incident, member));
  return useIsWritable() && hasAuthority;
}

/** Deleting an active incident would end its open emergencies on every device. */
function useCanDelete(): boolean {
  const { member } = useSession();
  return useIncidentState((state) => {
    const hasEmergency = hasOpenEmergency(state) || listOpenMissingAlerts(state).length > 0;
    const isBlocked = state.incident.status === 'active' && hasEmergency;
    return !isBlocked && canDeleteIncident(state.incident, member);
  });
}

export const INCIDENT_DETAILS_ITEM: MenuItem = {
  id: 'incidentDetails',
  labelKey: 'incidents.details.title',
  icon: Pencil,
  useIsVisible: useIsWritable,
  Sheet: IncidentDetailsSheet,
};

export const ADD_TASK_ITEM: MenuItem = {
  id: 'addTask',
  labelKey: 'incidents.addTask.title',
  icon: ListPlus,
  useIsVisible: useIsWritable,
  Sheet: AddTaskSheet,
};

export const CLOSE_INCIDENT_ITEM: MenuItem = {
  id: 'closeIncident',
  labelKey: 'incidents.close.action',
  icon: CircleCheckBig,
  useIsVisible: useCanClose,
  Sheet: CloseIncidentSheet,
};

export const DELETE_INCIDENT_ITEM: MenuItem = {
  id: 'deleteIncident',
  labelKey: 'incidents.delete.action',
  icon: Trash,
  useIsVisible: useCanDelete,
  Sheet: DeleteIncidentSheet,
};
