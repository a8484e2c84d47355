import type { FlowColor } from './schemas.js';

/** The NFPA 291 classes. */
export function getFlowColor(gpm: number | null): FlowColor {
  if (gpm === null) return 'gray';
  if (gpm >= 1_500) return 'blue';
  if (gpm >= 1_000) return 'green';
  return gpm >= 500 ? 'orange' : 'red';
}
