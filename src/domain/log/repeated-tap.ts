import type { IncidentState } from './types';

const REPEATED_TAP_INTERVAL_MS = 2000;

/**
 * True when `deviceTime` is just after the tap that wrote `entryId`. An entry's `at` cannot tell:
 * after the clock is set back it advances by 1 ms an entry, however much time has passed.
 */
export function isRepeatedTap(
  { entries }: IncidentState,
  entryId: string | undefined,
  deviceTime: string,
): boolean {
  const entry = entries.findLast(({ id }) => id === entryId);
  if (!entry) return false;
  const elapsedMs = Date.parse(deviceTime) - Date.parse(entry.deviceTime);
  return elapsedMs >= 0 && elapsedMs < REPEATED_TAP_INTERVAL_MS;
}
