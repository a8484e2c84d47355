import type { IncidentState } from '@/domain/log/types';
import { getDistanceMeters } from '@/lib/geo/distance';
import { getPosition } from '@/lib/geo/position';

import { isNewDispatch } from './dispatches';

/** About 1,000 ft: a command post parks that far from a large fire, and CAD's pin is approximate. */
const NEARBY_METERS = 300;

export interface NewLocation {
  address: string;
  lat: number | null;
  lon: number | null;
}

export type NearbyIncident = { state: IncidentState } & (
  { reason: 'sameAddress' | 'unclaimed' } | { reason: 'distance'; distanceMeters: number }
);

function splitStreetLine(address: string): string[] {
  const [streetLine = ''] = address.toLowerCase().split(',');
  return streetLine.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function isSameWord(first: string, second: string): boolean {
  if (/^\d+$/.test(first) || /^\d+$/.test(second)) return first === second;
  // An abbreviation keeps some of its word's letters, in order: St, Rd, Blvd.
  const [shorter = '', longer = ''] = [first, second].sort((a, b) => a.length - b.length);
  let matchedCount = 0;
  for (const letter of longer) if (letter === shorter[matchedCount]) matchedCount += 1;
  return shorter[0] === longer[0] && matchedCount === shorter.length;
}

/** Tolerates abbreviations and a missing suffix, because a false warning costs only one tap. */
function isSameAddress(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [first, second]
    .map(splitStreetLine)
    .sort((a, b) => a.length - b.length);
  const isSpecific = shorter.length >= Math.min(2, longer.length) && shorter.length > 0;
  return isSpecific && shorter.every((word, index) => isSameWord(word, longer[index] ?? ''));
}

function matchIncident(
  state: IncidentState,
  location: NewLocation,
  now: number,
): NearbyIncident | null {
  const { incident } = state;
  if (isSameAddress(location.address, incident.address)) return { state, reason: 'sameAddress' };
  const [from, to] = [getPosition(location), getPosition(incident)];
  if (from && to) {
    const distanceMeters = getDistanceMeters(from, to);
    return distanceMeters <= NEARBY_METERS ? { state, reason: 'distance', distanceMeters } : null;
  }
  // With nothing to compare, a dispatch that is still waiting for an IC is probably this call.
  const hasNoAddress = location.address.trim() === '';
  return hasNoAddress && isNewDispatch(state, now) ? { state, reason: 'unclaimed' } : null;
}

/** Finds a running incident that a new one at `location` would probably duplicate. */
export function findNearbyIncident(
  states: readonly IncidentState[],
  location: NewLocation,
  now: number,
): NearbyIncident | null {
  const matches = states
    .filter(({ incident }) => incident.status === 'active' && !incident.isSimulation)
    .flatMap((state) => matchIncident(state, location, now) ?? []);
  return matches.find(({ reason }) => reason !== 'unclaimed') ?? matches[0] ?? null;
}
