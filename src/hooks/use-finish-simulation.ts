import { useRouter } from 'expo-router';

import { closeIncident } from '@/domain/closing/close-incident';

import { useIncidentState } from './use-incident-state';
import { useRunCommand } from './use-run-command';

/** Returns a function that closes the simulation, if it is still active, and opens its debrief. */
export function useFinishSimulation(): () => void {
  const router = useRouter();
  const runCommand = useRunCommand();
  const { id, status } = useIncidentState(({ incident }) => incident);

  return () => {
    const isClosed =
      status === 'closed' || runCommand(closeIncident, undefined, { hasToast: false }) !== null;
    if (isClosed) router.replace(`/incidents/${id}/debrief`);
  };
}
