import { useCallback } from 'react';

import type { Command } from '@/domain/log/types';

import { useAdapters } from './use-adapters';
import { useDepartmentServices } from './use-department-services';
import { useGuardedWrite } from './use-guarded-write';

type StartIncident = <Input>(command: Command<Input>, input: Input) => string | null;

/** The returned function gives the new incident's id, or null when nothing was stored. */
export function useStartIncident(): StartIncident {
  const { haptics } = useAdapters();
  const { writer } = useDepartmentServices();
  const runWrite = useGuardedWrite();

  return useCallback<StartIncident>(
    (command, input) => {
      const entry = runWrite(() => writer.startIncident(command, input));
      if (entry) haptics.play('success');
      return entry?.incidentId ?? null;
    },
    [haptics, runWrite, writer],
  );
}
