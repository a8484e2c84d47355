export type Orientation = 'landscape' | 'portrait';

export interface OrientationAdapter {
  lock: (orientation: Orientation) => Promise<void>;
}
