import { type RunCommand, useIncidentContext } from './incident-context';

/** Returns the function that writes to the current incident. Its identity is stable. */
export function useRunCommand(): RunCommand {
  return useIncidentContext().runCommand;
}
