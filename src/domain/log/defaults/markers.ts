import type { RecordDefaults } from '../types';

export const MARKER_DEFAULTS: RecordDefaults<'marker'> = {
  marker: { kind: 'other', lat: 0, lon: 0, note: '' },
};
