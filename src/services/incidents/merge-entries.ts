import { applyLogEntry, compareEntries, reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';

/** Above this many additions, one replay is cheaper than copying the state for each. */
const MAX_INCREMENTAL_COUNT = 25;

export interface EntryUpdate {
  entry: IncidentEntry;
  /** The entry in the state that has the same id. */
  previousEntry: IncidentEntry | undefined;
}

/** Compares JSON values. The server does not keep the order of keys. */
function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!(first instanceof Object) || !(second instanceof Object)) return first === second;
  const keys = new Set([...Object.keys(first), ...Object.keys(second)]);
  return [...keys].every((key) => isDeepEqual(Reflect.get(first, key), Reflect.get(second, key)));
}

/** False when the server clamped the time, or stored another device's entry with the same id. */
function hasSameEffect(first: IncidentEntry, second: IncidentEntry): boolean {
  return (
    first.at === second.at &&
    first.memberId === second.memberId &&
    isDeepEqual(first.changes, second.changes)
  );
}

function isOrderedAt(entries: readonly IncidentEntry[], index: number): boolean {
  const [previous, current, next] = [entries[index - 1], entries[index], entries[index + 1]];
  if (!current) return false;
  if (previous && compareEntries(previous, current) > 0) return false;
  return !next || compareEntries(current, next) <= 0;
}

/**
 * Adds and replaces entries. The usual cases replay nothing and keep every record's identity: a
 * new entry that is the latest, and a stored entry that replaces its own pending version.
 */
export function mergeEntries(state: IncidentState, updates: readonly EntryUpdate[]): IncidentState {
  const additions = updates.flatMap(({ entry, previousEntry }) => (previousEntry ? [] : [entry]));
  const entries = additions.length < updates.length ? [...state.entries] : undefined;
  const replacedIndexes: number[] = [];
  let isReplayNeeded = additions.length > MAX_INCREMENTAL_COUNT;

  for (const { entry, previousEntry } of updates) {
    if (!entries || !previousEntry) continue;
    const index = entries.lastIndexOf(previousEntry);
    entries[index] = entry;
    replacedIndexes.push(index);
    isReplayNeeded ||= !hasSameEffect(previousEntry, entry);
  }

  const replacedState = entries ? { ...state, entries } : state;
  const lastEntry = replacedState.entries.at(-1);
  additions.sort(compareEntries);
  isReplayNeeded ||=
    replacedIndexes.some((index) => !isOrderedAt(replacedState.entries, index)) ||
    additions.some((entry) => lastEntry && compareEntries(lastEntry, entry) > 0);

  return isReplayNeeded
    ? reduceLogEntries(state.incidentId, [...replacedState.entries, ...additions])
    : additions.reduce(applyLogEntry, replacedState);
}
