import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { IncidentRecord } from '@/domain/log/types';

const LINK_LIFETIME_HOURS = 24;
const TOKEN_PATTERN = /\/shared\/([\w-]{20,})/;

/** Finds the token in a browser link or an app link, even inside a pasted message. */
export function findShareToken(text: string): string | null {
  return TOKEN_PATTERN.exec(text)?.[1] ?? null;
}

export function isSharingExpired(
  { closedAt }: Pick<IncidentRecord<'incident'>, 'closedAt'>,
  now: number,
): boolean {
  return (
    closedAt !== null && now >= Date.parse(closedAt) + hoursToMilliseconds(LINK_LIFETIME_HOURS)
  );
}
