import { createContext, use } from 'react';

import type { LogEntry } from '@/api/generated/types.gen';
import type { Command, IncidentState } from '@/domain/log/types';
import type { ReadonlyStore } from '@/lib/readonly-store';

export interface RunCommandOptions {
  /** False suppresses the toast, and with it the offer to undo. */
  hasToast?: boolean;
  /** For the commands that a closed incident accepts, such as deletion. */
  isAllowedWhenClosed?: boolean;
}

/** Returns the written entry, or null when nothing was written. The user is told of a failure. */
export type RunCommand = <Input>(
  command: Command<Input>,
  input: Input,
  options?: RunCommandOptions,
) => LogEntry | null;

export interface IncidentContextValue {
  store: ReadonlyStore<IncidentState>;
  isReadOnly: boolean;
  runCommand: RunCommand;
}

export const IncidentContext = createContext<IncidentContextValue | null>(null);

export function useIncidentContext(): IncidentContextValue {
  const value = use(IncidentContext);
  if (!value) throw new Error('useIncidentContext must be called under an incident provider');
  return value;
}
