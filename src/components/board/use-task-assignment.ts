import { useCallback, useState } from 'react';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { assignTask, type AssignTaskInput, needsConfirmation } from '@/domain/tasks/assign-task';
import { useIncidentContext } from '@/hooks/incident-context';

interface TaskAssignment {
  /** Assigns the task and returns true, unless another unit holds it. */
  requestAssignment: (input: AssignTaskInput) => boolean;
  /** The request that waits for `DuplicateTaskSheet`. */
  unconfirmedInput: AssignTaskInput | null;
  dismissConfirmation: () => void;
}

/** The one path from a drag, a tap or the unit sheet to an assignment. */
export function useTaskAssignment(): TaskAssignment {
  const { store, runCommand } = useIncidentContext();
  const { selectTask } = useDashboard();
  const [unconfirmedInput, setUnconfirmedInput] = useState<AssignTaskInput | null>(null);

  const requestAssignment = useCallback(
    (input: AssignTaskInput) => {
      const isDuplicate = needsConfirmation(store.getState(), input);
      selectTask(null);
      if (isDuplicate) setUnconfirmedInput(input);
      else runCommand(assignTask, input);
      return !isDuplicate;
    },
    [store, runCommand, selectTask],
  );

  return {
    requestAssignment,
    unconfirmedInput,
    dismissConfirmation: () => setUnconfirmedInput(null),
  };
}
