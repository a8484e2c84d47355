import { useIncidentContext } from './incident-context';

/** True in a closed incident, a replay, a shared view, and before "Work offline". */
export function useIsReadOnly(): boolean {
  return useIncidentContext().isReadOnly;
}
