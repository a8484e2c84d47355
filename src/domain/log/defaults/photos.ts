import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const PHOTO_DEFAULTS: RecordDefaults<'photo'> = {
  photo: { takenAt: EPOCH, lat: null, lon: null },
};
