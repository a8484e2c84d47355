import type { TFunction } from 'i18next';

import type { Hydrant } from '@/api/generated/types.gen';
import { getCompassPoint, getDistanceMeters, toRoundedFeet } from '@/lib/geo/distance';
import type { Position } from '@/lib/geo/position';

export function formatHydrantLabel(t: TFunction, { label }: Hydrant): string {
  return label || t('map.hydrant.noLabel');
}

/** "H-41 · 1,200 GPM". An out-of-service hydrant says so in place of its flow. */
export function formatHydrant(t: TFunction, hydrant: Hydrant): string {
  const { gpm, isInService } = hydrant;
  const flow = gpm === null ? t('map.hydrant.untested') : t('map.hydrant.gpm', { gpm });
  return `${formatHydrantLabel(t, hydrant)} · ${isInService ? flow : t('map.hydrant.outOfService')}`;
}

/** "210 ft northeast". */
export function formatOffset(t: TFunction, from: Position, to: Position): string {
  return t('map.offset', {
    feet: toRoundedFeet(getDistanceMeters(from, to)),
    direction: t(`map.directions.${getCompassPoint(from, to)}`),
  });
}
