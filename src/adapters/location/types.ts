import type { Position } from '@/lib/geo/position';

export type LocationResult =
  | { status: 'granted'; position: Position }
  | { status: 'denied' }
  /** Location services are off, or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationAdapter {
  /** Requests the permission if it is undetermined. Never rejects. */
  getCurrentPosition: () => Promise<LocationResult>;
}
