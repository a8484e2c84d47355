import type { Change } from '@/api/generated/types.gen';
import { applyLogEntry } from '@/domain/log/reduce-log-entries';
import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';

import { buildEntry, getTimestamp, mergeStates, runCommand } from './incident';
import { withDueEntries } from './safety';

/** Later than the edits that the tests merge, and earlier than any timer limit or automatic PAR. */
const SYNC_MINUTE = 9;

/** Returns the state that two devices reach once they have merged and written any repair. */
export function syncDevices(first: IncidentState, second: IncidentState): IncidentState {
  return withDueEntries(mergeStates(first, second), SYNC_MINUTE);
}

/** Adds the entry that the server writes for a CAD message. */
export function withCadEntry(
  state: IncidentState,
  changes: Change[],
  minute: number,
): IncidentState {
  const at = getTimestamp(minute);
  return applyLogEntry(state, buildEntry({ at, memberId: null, kind: 'cadUpdate', changes }));
}

/** Undoes the latest entry of `source` in `state`. */
export function withUndo(state: IncidentState, minute: number, source = state): IncidentState {
  const input = { entryId: source.entries.at(-1)?.id ?? '' };
  return runCommand(state, undoEntry, input, { at: getTimestamp(minute) });
}
