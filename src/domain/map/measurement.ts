import type { Hydrant } from '@/api/generated/types.gen';
import type { Command } from '@/domain/log/types';
import { getDistanceMeters, toRoundedFeet } from '@/lib/geo/distance';
import type { Position } from '@/lib/geo/position';

import { findWaterSupply, type HydrantDistance, type WaterSupply } from './hydrant-index';

const HOSE_LENGTH_FEET = 100;

export interface MeasuredLine {
  from: Position;
  to: Position;
}

export interface Measurement extends WaterSupply {
  /** Rounded to the nearest 10. */
  feet: number;
  /** Rounded to the nearest 1. */
  meters: number;
  /** A straight line understates the lay, so this is a minimum. */
  hoseLengthCount: number;
}

/** Measures a line and finds the water supply nearest to its end. */
export function measureLine({ from, to }: MeasuredLine, hydrants: readonly Hydrant[]): Measurement {
  const meters = getDistanceMeters(from, to);
  const feet = toRoundedFeet(meters);
  return {
    feet,
    meters: Math.round(meters),
    hoseLengthCount: Math.max(1, Math.ceil(feet / HOSE_LENGTH_FEET)),
    ...findWaterSupply(hydrants, to),
  };
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

function describeHydrant({ hydrant, meters }: HydrantDistance): string {
  const flow = hydrant.gpm === null ? 'untested' : `${formatCount(hydrant.gpm)} GPM`;
  const feet = toRoundedFeet(meters);
  const offset = feet > 0 ? `, ${formatCount(feet)} ft from the end point` : '';
  return `${hydrant.label || '(no label)'}, ${flow}${offset}`;
}

export const logMeasurement: Command<Measurement> = (_state, measurement) => {
  const { feet, meters, hoseLengthCount, nearest, outOfService } = measurement;
  const hoseLengths = `${formatCount(hoseLengthCount)} hose ${hoseLengthCount === 1 ? 'length' : 'lengths'}`;
  const sentences = [
    `Measured ${formatCount(feet)} ft (${formatCount(meters)} m), at least ${hoseLengths}`,
    nearest && `Nearest hydrant ${describeHydrant(nearest)}`,
    outOfService &&
      `Closer hydrant ${outOfService.hydrant.label || '(no label)'} is out of service`,
  ];
  return { kind: 'distanceMeasured', text: sentences.filter(Boolean).join('. '), changes: [] };
};
