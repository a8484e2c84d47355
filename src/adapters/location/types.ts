import type { Position } from '@/lib/geo/position';

export type LocationResult =
  | { status: 'granted'; position: Position }
  | { status: 'denied' }
  /** Location services are off, or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface FixOptions {
  /** The age up to which the system's last fix is used without waiting for a new one. */
  maxAgeMs: number;
  /** Does not include the time that the user takes to answer the permission prompt. */
  timeoutMs: number;
}

export interface LocationAdapter {
  /** Requests the permission if it is undetermined. Never rejects. */
  getCurrentPosition: (options?: FixOptions) => Promise<LocationResult>;
}
