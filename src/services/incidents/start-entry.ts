import type { LogEntry } from '@/api/generated/types.gen';

/** True for the entry that creates its incident. It is the first in server sequence. */
export function isStartEntry(entry: Pick<LogEntry, 'kind'>): boolean {
  return entry.kind === 'started';
}
